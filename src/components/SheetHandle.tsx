import { View } from 'react-native';
import { SPACING } from '../constants/design';
import { createThemedStyles } from '../hooks/createThemedStyles';

/** Replaces the library's handle, which screen readers announce as a slider, in English. */
const SheetHandle = () => {
  const styles = useStyles();
  return <View testID="sheet-handle" style={styles.handle} />;
};

const useStyles = createThemedStyles(({ colors }) => ({
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: SPACING.gap,
    borderRadius: 2,
    backgroundColor: colors.track,
  },
}));

export default SheetHandle;
