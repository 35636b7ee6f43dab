import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { MIN_TOUCH_SIZE } from '../../constants/design';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { Control } from '../../types/layout';
import type { Frame } from '../../utils/deck/gridGeometry';
import type { DragListener } from './useCanvasDrag';
import { useDragGesture } from './useDragGesture';

interface ResizeHandleProps {
  control: Control;
  corner: 'topLeft' | 'bottomRight';
  frame: Frame;
  /** A hidden handle stays mounted, because its own drag may be in progress. */
  isHidden: boolean;
  onDrag: DragListener;
}

const DOT_SIZE = 18;

const ResizeHandle = ({
  control,
  corner,
  frame,
  isHidden,
  onDrag,
}: ResizeHandleProps) => {
  const styles = useStyles();
  const [pan] = useDragGesture(true, (offset, phase) =>
    onDrag(control, corner, offset, phase),
  );
  const { left, top, width, height } = frame;
  const position =
    corner === 'topLeft'
      ? { left, top }
      : { left: left + width, top: top + height };
  return (
    <GestureDetector gesture={pan}>
      <View
        testID={`resize-${corner}`}
        collapsable={false}
        style={[styles.target, position]}
      >
        <View style={[styles.dot, isHidden && styles.hidden]} />
      </View>
    </GestureDetector>
  );
};

const useStyles = createThemedStyles(({ colors, tones }) => ({
  target: {
    position: 'absolute',
    zIndex: 4,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    margin: -MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 3,
    borderRadius: DOT_SIZE / 2,
    borderColor: colors.background,
    backgroundColor: tones.accent.foreground,
  },
  hidden: { opacity: 0 },
}));

export default ResizeHandle;
