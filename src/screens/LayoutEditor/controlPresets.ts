import type { LucideIcon } from 'lucide-react-native';
import CircleGauge from 'lucide-react-native/icons/circle-gauge';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Clock from 'lucide-react-native/icons/clock';
import Command from 'lucide-react-native/icons/command';
import Cpu from 'lucide-react-native/icons/cpu';
import MoonStar from 'lucide-react-native/icons/moon-star';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import Touchpad from 'lucide-react-native/icons/touchpad';
import type {
  CellSpan,
  ControlType,
  DeckWidgetKind,
  Tint,
} from '../../types/layout';

interface ControlPreset {
  icon: LucideIcon;
  tone: Tint;
  /** The span of a new control, where there is room for it. */
  span: CellSpan;
}

export const CONTROL_PRESETS: Record<ControlType, ControlPreset> = {
  key: { icon: Command, tone: 'blue', span: { w: 1, h: 1 } },
  knob: { icon: CircleGauge, tone: 'green', span: { w: 2, h: 2 } },
  slider: { icon: SlidersVertical, tone: 'orange', span: { w: 1, h: 2 } },
  pad: { icon: Touchpad, tone: 'purple', span: { w: 2, h: 2 } },
  sceneKey: { icon: Clapperboard, tone: 'red', span: { w: 2, h: 1 } },
  widget: { icon: Clock, tone: 'blue', span: { w: 2, h: 1 } },
};

export const WIDGET_ICONS: Record<DeckWidgetKind, LucideIcon> = {
  clock: Clock,
  stats: Cpu,
  prayer: MoonStar,
};
