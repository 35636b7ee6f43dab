import { StyleSheet, View } from 'react-native';
import ThemedLayoutPreview from '../../components/ThemedLayoutPreview';
import { SPACING } from '../../constants/design';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useTokens } from '../../hooks/useTokens';
import { selectVisibleLayouts } from '../../store/deck/selectors';

/** A picture of the user's own deck. */
const DeckPreview = () => {
  const { theme } = useTokens();
  const [layout] = useAppSelector(selectVisibleLayouts);
  return (
    <View aria-hidden style={styles.frame}>
      <ThemedLayoutPreview theme={theme} layout={layout} mode="static" />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignSelf: 'stretch',
    minHeight: 280,
    marginTop: SPACING.small,
  },
});

export default DeckPreview;
