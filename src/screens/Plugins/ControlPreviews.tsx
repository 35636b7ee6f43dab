import { View } from 'react-native';
import Icon from '../../components/Icon';
import { getPluginIcon } from '../../components/plugins/PluginIcon';
import Text from '../../components/Text';
import { RADIUS, SPACING } from '../../constants/design';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { Plugin } from '../../types/plugin';

interface ControlPreviewsProps {
  plugin: Plugin;
}

const MAX_PREVIEW_COUNT = 4;

/** The first of a plugin's ready-made controls, drawn as small keys. */
const ControlPreviews = ({
  plugin: { controls, actions },
}: ControlPreviewsProps) => {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {controls
        .slice(0, MAX_PREVIEW_COUNT)
        .map(({ label, action, tint }, index) => (
          <View key={index} style={styles.preview}>
            <Icon
              icon={getPluginIcon(
                actions.find(({ id }) => id === action)?.icon,
              )}
              tone={tint}
            />
            <Text
              variant="label"
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.label}
            >
              {label}
            </Text>
          </View>
        ))}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 6 },
  preview: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.tight,
    paddingHorizontal: SPACING.tight,
    paddingVertical: SPACING.gap,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.input,
  },
  label: { fontSize: 11 },
}));

export default ControlPreviews;
