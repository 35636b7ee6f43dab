import { View } from 'react-native';
import Plus from 'lucide-react-native/icons/plus';
import Icon from '../../components/Icon';
import { RADIUS } from '../../constants/design';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useTokens } from '../../hooks/useTokens';

interface InsertionMarkerProps {
  side: 'above' | 'below';
}

const BADGE_SIZE = 14;

/** A line in the gap between two cards that shows where the next new step goes. It takes no space. */
const InsertionMarker = ({ side }: InsertionMarkerProps) => {
  const styles = useStyles();
  const { accent } = useTokens().tones;
  return (
    <View style={[styles.marker, styles[side]]}>
      <View style={styles.line} />
      <View style={styles.badge}>
        <Icon icon={Plus} size={12} color={accent.onForeground} />
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ tones }) => ({
  marker: {
    position: 'absolute',
    start: RADIUS.card,
    // The badge is in the gutter, where the next card does not cover it.
    end: -BADGE_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  above: { top: -BADGE_SIZE / 2 },
  below: { bottom: -BADGE_SIZE / 2 },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BADGE_SIZE / 2,
    backgroundColor: tones.accent.foreground,
  },
  line: { flex: 1, height: 2, backgroundColor: tones.accent.foreground },
}));

export default InsertionMarker;
