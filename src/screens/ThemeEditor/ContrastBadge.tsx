import { View } from 'react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/design';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import {
  checkKeyContrast,
  fixKeyContrast,
  type ForegroundRole,
} from '../../utils/themes/themeContrast';
import type { ThemeEditor } from './useThemeEditor';

interface ContrastBadgeProps {
  editor: ThemeEditor;
  colorRole: ForegroundRole;
}

const MAX_FONT_SCALE = 1.3;

/** Has the same size in both states, so the picker below it never moves under a finger. */
const ContrastBadge = ({
  editor: { draft, setColor },
  colorRole,
}: ContrastBadgeProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { ratio, isLow } = checkKeyContrast(draft.colors, colorRole);
  const role = t(`themes.editor.role.${colorRole}`);
  const content = (
    <>
      <Icon
        icon={isLow ? TriangleAlert : CircleCheck}
        size={18}
        tone={isLow ? 'warning' : 'green'}
      />
      <View style={styles.labels}>
        <Text
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {t('themes.editor.contrast.ratio', { role, ratio })}
        </Text>
        <Text
          variant={isLow ? 'label' : 'caption'}
          tone={isLow ? 'warning' : 'secondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.verdict}
        >
          {t(
            isLow
              ? 'themes.editor.contrast.low'
              : 'themes.editor.contrast.good',
          )}
        </Text>
      </View>
    </>
  );
  if (!isLow) {
    return (
      <View accessible style={styles.badge}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t('themes.editor.contrast.fixLabel', { role })}
      onPress={() =>
        setColor(colorRole, fixKeyContrast(draft.colors, colorRole))
      }
      style={[styles.badge, styles.low]}
    >
      {content}
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors, tones }) => ({
  badge: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.tight,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  low: {
    borderStyle: 'dashed',
    borderColor: tones.warning.foreground,
    backgroundColor: tones.warning.surface,
  },
  labels: { flex: 1, alignItems: 'flex-start' },
  verdict: { fontSize: 11, lineHeight: 15 },
}));

export default ContrastBadge;
