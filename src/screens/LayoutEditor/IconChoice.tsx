import { memo } from 'react';
import { Pressable } from 'react-native';
import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import Icon from '../../components/Icon';
import { CONTROL_ICONS } from '../../constants/controlIcons';
import { RADIUS } from '../../constants/design';
import { createThemedStyles } from '../../hooks/createThemedStyles';

interface IconChoiceProps {
  /** The empty name stands for no icon. */
  name: string;
  size: number;
  isSelected: boolean;
  onPress(name: string): void;
}

const IconChoice = memo(
  ({ name, size, isSelected, onPress }: IconChoiceProps) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const restingTone = name === '' ? 'secondary' : 'neutral';
    return (
      <Pressable
        role="radio"
        aria-label={name.replaceAll('-', ' ') || t('layoutEditor.icon.none')}
        aria-checked={isSelected}
        onPress={() => onPress(name)}
        style={({ pressed }) => [
          styles.choice,
          { width: size, height: size },
          (isSelected || pressed) && styles.selected,
        ]}
      >
        <Icon
          icon={CONTROL_ICONS[name] ?? Ban}
          size={24}
          tone={isSelected ? 'accent' : restingTone}
        />
      </Pressable>
    );
  },
);

const useStyles = createThemedStyles(({ tones }) => ({
  choice: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  selected: {
    borderWidth: 1,
    borderColor: tones.accent.foreground,
    backgroundColor: tones.accent.surface,
  },
}));

export default IconChoice;
