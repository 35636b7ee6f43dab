import { StyleSheet, View } from 'react-native';
import Ban from 'lucide-react-native/icons/ban';
import Icon from '../../components/Icon';
import { useTokens } from '../../hooks/useTokens';
import { applyAlpha } from '../../utils/color';
import type { Frame } from '../../utils/deck/gridGeometry';

interface AreaOutlineProps extends Frame {
  status: 'selected' | 'accepted' | 'refused';
  borderRadius: number;
}

const FILL_ALPHA = 0.25;
const BADGE_SIZE = 26;

/** Marks the selected control, or the cells that a drag has snapped to. */
const AreaOutline = ({ status, ...shape }: AreaOutlineProps) => {
  const { foreground, onForeground } =
    useTokens().tones[status === 'refused' ? 'danger' : 'accent'];
  return (
    <View
      testID={`area-${status}`}
      style={[
        styles.outline,
        shape,
        { borderColor: foreground },
        status !== 'selected' && {
          backgroundColor: applyAlpha(foreground, FILL_ALPHA),
        },
      ]}
    >
      {status === 'refused' && (
        <View style={[styles.badge, { backgroundColor: foreground }]}>
          <Icon icon={Ban} size={18} color={onForeground} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    zIndex: 3,
    borderWidth: 2,
    pointerEvents: 'none',
  },
  badge: {
    position: 'absolute',
    top: -BADGE_SIZE / 2,
    right: -BADGE_SIZE / 2,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BADGE_SIZE / 2,
  },
});

export default AreaOutline;
