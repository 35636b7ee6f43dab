import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { useTokens } from '../../../hooks/useTokens';
import { MIN_DETAILED_SIDE } from '../../../utils/deck/controlMetrics';
import {
  calculateValueDegrees,
  joinValueTicks,
} from '../../../utils/deck/dialTicks';
import { createStepScale, formatStep } from '../../../utils/deck/stepScale';
import type { ControlFrameProps } from '../controlProps';
import ControlText from '../ControlText';
import KnobDial from './KnobDial';
import KnobIcon from './KnobIcon';
import { calculateKnobLayout } from './knobLayout';
import KnobPointer from './KnobPointer';
import Panel from '../Panel';
import PanelLabel from '../PanelLabel';
import { getPreviewStepIndex, getUnitSuffix } from '../readoutFormat';

const StaticKnob = (frame: ControlFrameProps) => {
  const { control } = frame;
  const { key, panel, numeralFont } = useTokens().deck;
  const scale = createStepScale(control);
  const layout = calculateKnobLayout(frame, scale);
  const { capDiameter, tickPaths, readoutSize } = layout;
  const stepIndex = getPreviewStepIndex(scale);
  const ratio = scale ? stepIndex / scale.stepCount : 0;
  const rotate = `${scale ? calculateValueDegrees(ratio) : 0}deg`;
  const capContent = scale ? (
    <ControlText
      color={key.text}
      fontSize={readoutSize}
      fontFamily={numeralFont}
    >
      {formatStep(scale, stepIndex) + getUnitSuffix(control, scale)}
    </ControlText>
  ) : (
    <KnobIcon control={control} capDiameter={capDiameter} />
  );
  return (
    <Panel frame={frame}>
      <KnobDial
        layout={layout}
        litTicks={
          <Path d={joinValueTicks(tickPaths, ratio)} stroke={panel.highlight} />
        }
      >
        <View style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}>
          <KnobPointer
            capDiameter={capDiameter}
            color={scale ? key.text : panel.highlight}
          />
        </View>
        {capDiameter >= MIN_DETAILED_SIDE && capContent}
      </KnobDial>
      <PanelLabel frame={frame}>{control.label}</PanelLabel>
    </Panel>
  );
};

export default StaticKnob;
