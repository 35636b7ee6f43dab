import { memo, useMemo } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';
import ControlView from '../../components/controls/ControlView';
import { SPRING } from '../../constants/design';
import { useStableCallback } from '../../hooks/useStableCallback';
import type { Control } from '../../types/layout';
import type { Frame } from '../../utils/deck/gridGeometry';
import { ARRANGE_COMMANDS, type ArrangeCommand } from './arrangeCommands';
import { describeControlPosition, getControlName } from './describeControl';
import type { DragListener } from './useCanvasDrag';
import { useDragGesture } from './useDragGesture';

interface CanvasControlProps extends Frame {
  control: Control;
  isSelected: boolean;
  isDraggable: boolean;
  isDragged: boolean;
  onPress(control: Control): void;
  onDrag: DragListener;
  onArrange(control: Control, command: ArrangeCommand): void;
}

const DRAGGED_SCALE = 0.86;
const MAX_TAP_DISTANCE = 10;

/** A control as the deck draws it, which can be selected and dragged instead of operated. */
const CanvasControl = memo(
  ({
    control,
    left,
    top,
    width,
    height,
    isSelected,
    isDraggable,
    isDragged,
    onPress,
    onDrag,
    onArrange,
  }: CanvasControlProps) => {
    const { t } = useTranslation();
    const handlePress = useStableCallback(() => onPress(control));
    const [pan, offset] = useDragGesture(isDraggable, (dragOffset, phase) =>
      onDrag(control, 'body', dragOffset, phase),
    );
    const gesture = useMemo(
      () =>
        Gesture.Race(
          pan,
          Gesture.Tap()
            .maxDistance(MAX_TAP_DISTANCE)
            .runOnJS(true)
            .onStart(handlePress),
        ),
      [pan, handlePress],
    );
    const positionStyle = useAnimatedStyle(() => ({
      transform: [
        {
          translateX: isDragged
            ? left + offset.get().x
            : withSpring(left, SPRING.sheet),
        },
        {
          translateY: isDragged
            ? top + offset.get().y
            : withSpring(top, SPRING.sheet),
        },
        { scale: withSpring(isDragged ? DRAGGED_SCALE : 1, SPRING.sheet) },
      ],
    }));

    const handleAccessibilityAction = ({
      nativeEvent,
    }: AccessibilityActionEvent) => {
      const command = ARRANGE_COMMANDS.find(
        ({ name }) => name === nativeEvent.actionName,
      );
      if (command) {
        onArrange(control, command);
      } else {
        onPress(control);
      }
    };

    const isBlank = control.label === '' && !control.icon;
    return (
      <GestureDetector
        gesture={gesture}
        touchAction={isDraggable ? 'none' : 'auto'}
      >
        <Animated.View
          accessible
          role="button"
          aria-label={describeControlPosition(t, control)}
          aria-selected={isSelected}
          accessibilityActions={[
            { name: 'activate' },
            ...ARRANGE_COMMANDS.map(({ name }) => ({
              name,
              label: t(`layoutEditor.arrange.${name}`),
            })),
          ]}
          onAccessibilityAction={handleAccessibilityAction}
          style={[
            styles.control,
            { width, height },
            isDragged && styles.dragged,
            positionStyle,
          ]}
        >
          <View aria-hidden style={styles.face}>
            <ControlView
              control={
                isBlank
                  ? { ...control, label: getControlName(t, control) }
                  : control
              }
              width={width}
              height={height}
              mode="static"
            />
          </View>
        </Animated.View>
      </GestureDetector>
    );
  },
);

const styles = StyleSheet.create({
  control: { position: 'absolute', left: 0, top: 0 },
  dragged: { zIndex: 2, opacity: 0.85 },
  face: { pointerEvents: 'none' },
});

export default CanvasControl;
