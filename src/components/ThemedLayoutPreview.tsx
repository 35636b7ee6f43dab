import { memo } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../constants/design';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import type { Layout } from '../types/layout';
import type { Theme } from '../types/theme';
import ControlGrid from './controls/ControlGrid';
import DeckBackground from './controls/DeckBackground';
import ThemeProvider from './ThemeProvider';

interface ThemedLayoutPreviewProps {
  theme: Theme;
  layout: Layout;
  mode: 'demo' | 'static';
}

/** Fills its parent with `layout` as the deck draws it in `theme`. */
const ThemedLayoutPreview = memo(
  ({ theme, layout, mode }: ThemedLayoutPreviewProps) => {
    const styles = useStyles();
    const [size, handleLayout] = useMeasuredSize();
    return (
      <ThemeProvider theme={theme}>
        <DeckBackground testID="theme-preview" style={styles.frame}>
          <View style={styles.bounds} onLayout={handleLayout}>
            {size && <ControlGrid layout={layout} mode={mode} {...size} />}
          </View>
        </DeckBackground>
      </ThemeProvider>
    );
  },
);

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.chip,
    borderColor: colors.inputBorder,
  },
  bounds: { position: 'absolute', inset: SPACING.gap },
}));

export default ThemedLayoutPreview;
