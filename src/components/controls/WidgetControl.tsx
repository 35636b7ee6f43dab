import DeckWidget from '../widgets/DeckWidget';
import type { ControlFrameProps } from './controlProps';
import Panel from './Panel';

const WidgetControl = (frame: ControlFrameProps) => (
  <Panel frame={frame}>
    <DeckWidget
      kind={frame.control.widget ?? 'clock'}
      width={frame.width}
      height={frame.height}
    />
  </Panel>
);

export default WidgetControl;
