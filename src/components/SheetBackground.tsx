import { View } from 'react-native';
import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { RADIUS } from '../constants/design';
import { createThemedStyles } from '../hooks/createThemedStyles';

/** Replaces the library's background, which screen readers announce as a slider, in English. */
const SheetBackground = ({ style }: BottomSheetBackgroundProps) => {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
};

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
    pointerEvents: 'none',
  },
}));

export default SheetBackground;
