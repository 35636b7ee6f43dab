import { getPadKind } from '../../../utils/deck/padDrag';
import type { ControlProps } from '../controlProps';
import PadCursor from './PadCursor';
import PadFace from './PadFace';
import PanelHighlight from '../PanelHighlight';
import TouchTarget from '../TouchTarget';
import { usePadAccessibility } from './usePadAccessibility';
import { usePadHandlers } from './usePadHandlers';
import { usePadOutput } from './usePadOutput';
import { usePanelLabel } from '../usePanelLabel';
import { useTouchGesture } from '../useTouchGesture';

const PadControl = (props: ControlProps) => {
  const { control, width, height } = props;
  const kind = getPadKind(control.action);
  const label = usePanelLabel(props);
  const output = usePadOutput(props);
  const handlers = usePadHandlers(kind, output);
  const gesture = useTouchGesture(props, handlers);
  const accessibilityProps = usePadAccessibility(kind, output);
  return (
    <TouchTarget controlProps={props} gesture={gesture} {...accessibilityProps}>
      <PadFace control={control} width={width} height={height} label={label} />
      <PanelHighlight frame={props} isTouched={handlers.isTouched} />
      <PadCursor touch={handlers} width={width} height={height} />
    </TouchTarget>
  );
};

export default PadControl;
