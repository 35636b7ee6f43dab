import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';
import Icon from '../../components/Icon';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { CONTROL_ICONS } from '../../constants/controlIcons';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../constants/design';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { Tint } from '../../types/layout';
import IconSearch from './IconSearch';

interface IconFieldProps {
  icon: string | undefined;
  tint: Tint | undefined;
  onChange(icon: string | undefined): void;
  /** The text field beside the icon. */
  children: ReactNode;
}

const IconField = ({ icon = '', tint, onChange, children }: IconFieldProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const glyph = CONTROL_ICONS[icon];
  const handleSelect = (name: string) => {
    setIsOpen(false);
    onChange(name || undefined);
  };
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <Text variant="label" tone="secondary">
          {t('layoutEditor.field.icon')}
        </Text>
        <Touchable
          aria-label={t('layoutEditor.icon.choose')}
          pressedScale={0.92}
          onPress={() => setIsOpen(true)}
          style={styles.button}
        >
          <Icon
            icon={glyph ?? ImagePlus}
            size={24}
            tone={glyph ? tint : 'secondary'}
          />
        </Touchable>
      </View>
      <View style={styles.text}>{children}</View>
      <Sheet
        isOpen={isOpen}
        title={t('layoutEditor.icon.choose')}
        size="full"
        onClose={() => setIsOpen(false)}
      >
        <IconSearch selectedName={icon} onSelect={handleSelect} />
      </Sheet>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING.gap },
  field: { alignItems: 'flex-start', gap: 6 },
  button: {
    width: 60,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.input,
  },
  text: { flex: 1 },
}));

export default IconField;
