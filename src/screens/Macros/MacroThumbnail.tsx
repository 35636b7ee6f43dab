import { View } from 'react-native';
import { STEP_APPEARANCE } from '../../components/macros/stepAppearance';
import { RADIUS, SPACING } from '../../constants/design';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useTokens } from '../../hooks/useTokens';
import type { Step } from '../../types/macro';
import { analyzeNesting } from '../../utils/macros/macroBlocks';

interface MacroThumbnailProps {
  steps: Step[];
}

const MAX_BAR_COUNT = 5;
const INDENT_WIDTH = 6;

/** Draws a macro's first steps as bars, with the colors and indentation of the editor. */
const MacroThumbnail = ({ steps }: MacroThumbnailProps) => {
  const styles = useStyles();
  const { tones } = useTokens();
  return (
    <View style={styles.tile}>
      {analyzeNesting(steps.slice(0, MAX_BAR_COUNT)).map(({ depth }, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              marginStart: depth * INDENT_WIDTH,
              backgroundColor:
                tones[STEP_APPEARANCE[steps[index].type].tone].foreground,
            },
          ]}
        />
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: 40,
    height: 40,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.small,
    borderRadius: RADIUS.segment,
    backgroundColor: colors.border,
  },
  bar: { height: 3, borderRadius: 2 },
}));

export default MacroThumbnail;
