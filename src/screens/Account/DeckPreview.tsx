import { View } from 'react-native';
import ControlGrid from '../../components/controls/ControlGrid';
import DeckBackground from '../../components/controls/DeckBackground';
import { RADIUS, SPACING } from '../../constants/design';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { selectVisibleLayouts } from '../../store/deck/selectors';

/** A picture of the user's own deck. */
const DeckPreview = () => {
  const styles = useStyles();
  const [layout] = useAppSelector(selectVisibleLayouts);
  const [size, handleLayout] = useMeasuredSize();
  return (
    <DeckBackground aria-hidden style={styles.frame}>
      <View style={styles.gridArea} onLayout={handleLayout}>
        {size && <ControlGrid layout={layout} mode="static" {...size} />}
      </View>
    </DeckBackground>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: '100%',
    aspectRatio: 4 / 3,
    marginTop: SPACING.small,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: colors.inputBorder,
  },
  gridArea: { position: 'absolute', inset: SPACING.card },
}));

export default DeckPreview;
