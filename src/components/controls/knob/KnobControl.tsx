import { useMemo } from 'react';
import { useTokens } from '../../../hooks/useTokens';
import AdjustableTarget from '../AdjustableTarget';
import type { ControlProps } from '../controlProps';
import KnobFace from './KnobFace';
import { calculateKnobLayout } from './knobLayout';
import Panel from '../Panel';
import PanelLabel from '../PanelLabel';
import { useKnobHandlers } from './useKnobHandlers';
import { usePanelLabel } from '../usePanelLabel';
import { useStepper } from '../useStepper';
import { useTouchGesture } from '../useTouchGesture';

const KnobControl = (props: ControlProps) => {
  const { control, width, height, isDisabled } = props;
  const { panel } = useTokens().deck;
  const label = usePanelLabel(props);
  const [stepper, settledStepIndex] = useStepper(props);
  const layout = useMemo(
    () => calculateKnobLayout({ control, width, height }, stepper.scale),
    [control, width, height, stepper.scale],
  );
  const handlers = useKnobHandlers(stepper, layout, control.resetValue);
  const gesture = useTouchGesture(props, handlers);
  return (
    <AdjustableTarget
      controlProps={props}
      gesture={gesture}
      stepper={stepper}
      settledStepIndex={settledStepIndex}
    >
      <Panel frame={props}>
        <KnobFace
          control={control}
          layout={layout}
          stepper={stepper}
          originIndex={handlers.originIndex}
          color={isDisabled ? panel.text : panel.highlight}
        />
        <PanelLabel frame={props}>{label}</PanelLabel>
      </Panel>
    </AdjustableTarget>
  );
};

export default KnobControl;
