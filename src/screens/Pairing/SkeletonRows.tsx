import { View } from 'react-native';
import Card from '../../components/Card';
import { SPACING } from '../../constants/design';
import { createThemedStyles } from '../../hooks/createThemedStyles';

const ROW_OPACITIES = [1, 0.5];

/** Occupies the list during a scan, so the header does not move when the scan has a result. */
const SkeletonRows = () => {
  const styles = useStyles();
  return ROW_OPACITIES.map(opacity => (
    <Card key={opacity} aria-hidden style={[styles.row, { opacity }]}>
      <View style={[styles.block, styles.icon]} />
      <View style={styles.labels}>
        <View style={[styles.block, styles.title]} />
        <View style={[styles.block, styles.subtitle]} />
      </View>
    </Card>
  ));
};

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.card,
    paddingVertical: 12,
  },
  labels: { flex: 1, gap: SPACING.small },
  block: { borderRadius: 10, backgroundColor: colors.border },
  icon: { width: 48, height: 48 },
  title: { width: '40%', height: 12 },
  subtitle: { width: '65%', height: 10 },
}));

export default SkeletonRows;
