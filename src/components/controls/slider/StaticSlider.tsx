import { StyleSheet, View } from 'react-native';
import { useTokens } from '../../../hooks/useTokens';
import { createStepScale, formatStep } from '../../../utils/deck/stepScale';
import type { ControlFrameProps } from '../controlProps';
import ControlText from '../ControlText';
import { getPreviewStepIndex } from '../readoutFormat';
import {
  calculateSliderLayout,
  createFillTransform,
  createThumbTransform,
} from './sliderLayout';
import SliderPanel from './SliderPanel';
import SliderThumb from './SliderThumb';
import SliderTrack from './SliderTrack';

const StaticSlider = (frame: ControlFrameProps) => {
  const { panel, numeralFont } = useTokens().deck;
  const scale = createStepScale(frame.control);
  const layout = calculateSliderLayout(frame, scale);
  const stepIndex = getPreviewStepIndex(scale);
  const position = scale
    ? (stepIndex / scale.stepCount - 0.5) * layout.travel
    : 0;
  const readout = (
    <ControlText
      color={panel.text}
      fontSize={layout.readoutSize}
      fontFamily={numeralFont}
    >
      {formatStep(scale, stepIndex)}
    </ControlText>
  );
  const fillStyle = [
    StyleSheet.absoluteFill,
    { backgroundColor: panel.highlight },
    createFillTransform(layout, scale !== null, position),
  ];
  return (
    <SliderPanel
      frame={frame}
      layout={layout}
      label={frame.control.label}
      readout={readout}
    >
      <SliderTrack layout={layout} fill={<View style={fillStyle} />}>
        <View style={createThumbTransform(position)}>
          <SliderThumb layout={layout} />
        </View>
      </SliderTrack>
    </SliderPanel>
  );
};

export default StaticSlider;
