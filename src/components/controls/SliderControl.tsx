import { useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useTokens } from '../../hooks/useTokens';
import { calculateStepLength, measureSliderMove } from '../../utils/sliderDrag';
import AdjustableTarget from './AdjustableTarget';
import type { ControlProps } from './controlProps';
import Readout from './Readout';
import SliderFader from './SliderFader';
import { calculateSliderLayout, type SliderLayout } from './sliderLayout';
import SliderPanel from './SliderPanel';
import { usePanelLabel } from './usePanelLabel';
import { useStepper, type Stepper } from './useStepper';
import { useTouchGesture, type TouchHandlers } from './useTouchGesture';

/** Only movement counts, never the point of touch-down, so the value cannot jump. */
function useSliderHandlers(
  { scale, beginSteps, moveSteps, endSteps }: Stepper,
  { isVertical, travel }: SliderLayout,
  breadth: number,
): TouchHandlers {
  const previousPoint = useSharedValue({ x: 0, y: 0 });
  return useMemo(() => {
    const stepLength = calculateStepLength(travel, scale?.stepCount ?? null);
    const track = { isVertical, breadth, stepLength };
    return {
      onStart: point => {
        'worklet';
        previousPoint.set(point);
        beginSteps();
      },
      onMove: point => {
        'worklet';
        moveSteps(measureSliderMove(track, previousPoint.get(), point));
        previousPoint.set(point);
      },
      onFingersChange: point => {
        'worklet';
        previousPoint.set(point);
      },
      onEnd: endSteps,
    };
  }, [
    scale,
    isVertical,
    travel,
    breadth,
    previousPoint,
    beginSteps,
    moveSteps,
    endSteps,
  ]);
}

const SliderControl = (props: ControlProps) => {
  const { control, width, height, isDisabled } = props;
  const { panel } = useTokens().deck;
  const label = usePanelLabel(props);
  const [stepper, settledStepIndex] = useStepper(props);
  const layout = useMemo(
    () => calculateSliderLayout({ control, width, height }, stepper.scale),
    [control, width, height, stepper.scale],
  );
  const handlers = useSliderHandlers(
    stepper,
    layout,
    layout.isVertical ? width : height,
  );
  const gesture = useTouchGesture(props, handlers);
  const readout = (
    <Readout
      stepper={stepper}
      color={stepper.scale ? panel.text : panel.highlight}
      fontSize={layout.readoutSize}
      width={layout.readoutWidth}
      textAlign={layout.isVertical ? 'center' : 'right'}
    />
  );
  return (
    <AdjustableTarget
      controlProps={props}
      gesture={gesture}
      stepper={stepper}
      settledStepIndex={settledStepIndex}
    >
      <SliderPanel
        frame={props}
        layout={layout}
        label={label}
        readout={readout}
      >
        <SliderFader
          layout={layout}
          stepper={stepper}
          color={isDisabled ? panel.text : panel.highlight}
        />
      </SliderPanel>
    </AdjustableTarget>
  );
};

export default SliderControl;
