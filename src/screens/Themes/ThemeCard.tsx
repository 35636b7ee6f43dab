import { memo } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import ThemeProvider from '../../components/ThemeProvider';
import Touchable from '../../components/Touchable';
import { RADIUS } from '../../constants/design';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { getThemeName } from '../../i18n/getThemeName';
import type { Theme } from '../../types/theme';
import ThemeCardFace from './ThemeCardFace';

interface ThemeCardProps {
  theme: Theme;
  width: number;
  isActive: boolean;
  isSelected: boolean;
  onPress(theme: Theme): void;
}

const RING_OFFSET = 4;

const ThemeCard = memo(
  ({ theme, width, isActive, isSelected, onPress }: ThemeCardProps) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const name = getThemeName(t, theme);
    return (
      <Touchable
        aria-label={name}
        aria-selected={isActive}
        onPress={() => onPress(theme)}
        style={{ width }}
      >
        <ThemeProvider theme={theme}>
          <ThemeCardFace name={name} width={width} isActive={isActive} />
        </ThemeProvider>
        <View style={styles.outline} />
        {isSelected && <View style={styles.ring} />}
      </Touchable>
    );
  },
);

const useStyles = createThemedStyles(({ colors, tones }) => ({
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: colors.text,
    opacity: 0.16,
  },
  ring: {
    position: 'absolute',
    inset: -RING_OFFSET,
    borderWidth: 2,
    borderRadius: RADIUS.card + RING_OFFSET,
    borderColor: tones.accent.foreground,
  },
}));

export default ThemeCard;
