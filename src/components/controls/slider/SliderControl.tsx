import { useMemo } from 'react';
import { useTokens } from '../../../hooks/useTokens';
import AdjustableTarget from '../AdjustableTarget';
import type { ControlProps } from '../controlProps';
import Readout from '../Readout';
import SliderFader from './SliderFader';
import { calculateSliderLayout } from './sliderLayout';
import SliderPanel from './SliderPanel';
import { usePanelLabel } from '../usePanelLabel';
import { useSliderHandlers } from './useSliderHandlers';
import { useStepper } from '../useStepper';
import { useTouchGesture } from '../useTouchGesture';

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
