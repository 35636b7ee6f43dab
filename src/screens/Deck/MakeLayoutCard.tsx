import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { RADIUS, SPACING } from '../../constants/design';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useMakeLayoutCommand } from './useDeckCommands';

/** The offer in a tablet's side column, while the front app has no layout. */
const MakeLayoutCard = () => {
  const styles = useStyles();
  const command = useMakeLayoutCommand();
  return (
    command && (
      <Touchable onPress={() => command.onSelect()} style={styles.card}>
        <Icon icon={command.icon} size={16} tone="accent" />
        <Text variant="label" tone="secondary" style={styles.label}>
          {command.label}
        </Text>
      </Touchable>
    )
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    padding: SPACING.gap,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.card,
    borderColor: colors.track,
    backgroundColor: colors.sheet,
  },
  label: { flex: 1, fontSize: 11 },
}));

export default MakeLayoutCard;
