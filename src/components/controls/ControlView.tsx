import { memo, type ComponentType } from 'react';
import type { ControlType } from '../../types/layout';
import type { ControlProps } from './controlProps';
import KeyControl from './key/KeyControl';
import KnobControl from './knob/KnobControl';
import PadControl from './pad/PadControl';
import PadFace from './pad/PadFace';
import SliderControl from './slider/SliderControl';
import StaticKey from './key/StaticKey';
import StaticKnob from './knob/StaticKnob';
import StaticSlider from './slider/StaticSlider';
import WidgetControl from './WidgetControl';

type Components = Record<ControlType, ComponentType<ControlProps>>;

const INTERACTIVE_COMPONENTS: Components = {
  key: KeyControl,
  sceneKey: KeyControl,
  knob: KnobControl,
  slider: SliderControl,
  pad: PadControl,
  widget: WidgetControl,
};

const STATIC_COMPONENTS: Components = {
  key: StaticKey,
  sceneKey: StaticKey,
  knob: StaticKnob,
  slider: StaticSlider,
  pad: PadFace,
  widget: WidgetControl,
};

/** One control at the given size, in the theme of the nearest ThemeProvider. */
const ControlView = memo((props: ControlProps) => {
  const { type, min, max, step } = props.control;
  const components =
    props.mode === 'static' ? STATIC_COMPONENTS : INTERACTIVE_COMPONENTS;
  const Component = components[type];
  // A step index has no meaning on another scale, so an edit of the range resets the control.
  return <Component key={`${min}:${max}:${step}`} {...props} />;
});

export default ControlView;
