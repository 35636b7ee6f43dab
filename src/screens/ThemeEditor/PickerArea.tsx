import { useMemo } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useStableCallback } from '../../hooks/useStableCallback';
import type { Point } from '../../types/deck';
import { clamp } from '../../utils/number';

interface PickerAreaProps extends ViewProps {
  /** Each coordinate is a ratio from 0 to 1, from the top left. */
  position: Point;
  thumbColor: string;
  onMove(position: Point): void;
  onRelease(): void;
}

const THUMB_SIZE = 26;

/** A surface with a thumb that follows a finger. The thumb stays inside the surface. */
const PickerArea = ({
  position,
  thumbColor,
  onMove,
  onRelease,
  children,
  ...viewProps
}: PickerAreaProps) => {
  const styles = useStyles();
  const [size, handleLayout] = useMeasuredSize();
  const travel = size && {
    x: size.width - THUMB_SIZE,
    y: size.height - THUMB_SIZE,
  };
  const handleRelease = useStableCallback(onRelease);
  const handleTouch = useStableCallback(({ x, y }: Point) => {
    if (travel) {
      onMove({
        x: clamp((x - THUMB_SIZE / 2) / travel.x, 0, 1),
        y: clamp((y - THUMB_SIZE / 2) / travel.y, 0, 1),
      });
    }
  });
  const gesture = useMemo(() => {
    const reportTouch = ({ x, y }: Point) => {
      'worklet';
      scheduleOnRN(handleTouch, { x, y });
    };
    // Without a minimum distance, the gesture starts before the surrounding scroll view's does.
    return Gesture.Pan()
      .minDistance(0)
      .onBegin(reportTouch)
      .onUpdate(reportTouch)
      .onFinalize(() => {
        'worklet';
        scheduleOnRN(handleRelease);
      });
  }, [handleTouch, handleRelease]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        {...viewProps}
        onLayout={handleLayout}
      >
        {children}
        {travel && (
          <View
            style={[
              styles.thumb,
              {
                left: position.x * travel.x,
                top: position.y * travel.y,
                backgroundColor: thumbColor,
              },
            ]}
          />
        )}
      </View>
    </GestureDetector>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 3,
    borderRadius: THUMB_SIZE / 2,
    borderColor: colors.thumb,
    boxShadow: `0 1px 4px ${colors.backdrop}`,
  },
}));

export default PickerArea;
