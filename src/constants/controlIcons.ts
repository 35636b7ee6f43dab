import type { LucideIcon } from 'lucide-react-native';
import BrushIcon from 'lucide-react-native/icons/brush';
import CircleDotIcon from 'lucide-react-native/icons/circle-dot';
import ClapperboardIcon from 'lucide-react-native/icons/clapperboard';
import ClipboardPasteIcon from 'lucide-react-native/icons/clipboard-paste';
import CopyIcon from 'lucide-react-native/icons/copy';
import CopyPlusIcon from 'lucide-react-native/icons/copy-plus';
import CropIcon from 'lucide-react-native/icons/crop';
import EraserIcon from 'lucide-react-native/icons/eraser';
import HandIcon from 'lucide-react-native/icons/hand';
import HistoryIcon from 'lucide-react-native/icons/history';
import HouseIcon from 'lucide-react-native/icons/house';
import ImageIcon from 'lucide-react-native/icons/image';
import LassoIcon from 'lucide-react-native/icons/lasso';
import LayersIcon from 'lucide-react-native/icons/layers';
import LayoutGridIcon from 'lucide-react-native/icons/layout-grid';
import MicOffIcon from 'lucide-react-native/icons/mic-off';
import MoveIcon from 'lucide-react-native/icons/move';
import PipetteIcon from 'lucide-react-native/icons/pipette';
import RadioIcon from 'lucide-react-native/icons/radio';
import Redo2Icon from 'lucide-react-native/icons/redo-2';
import SaveIcon from 'lucide-react-native/icons/save';
import ScalingIcon from 'lucide-react-native/icons/scaling';
import ScissorsIcon from 'lucide-react-native/icons/scissors';
import SquareDashedIcon from 'lucide-react-native/icons/square-dashed';
import StampIcon from 'lucide-react-native/icons/stamp';
import Undo2Icon from 'lucide-react-native/icons/undo-2';
import VideoIcon from 'lucide-react-native/icons/video';

/** The icons that a control or a layout can name. */
export const CONTROL_ICONS: Record<string, LucideIcon | undefined> = {
  brush: BrushIcon,
  'circle-dot': CircleDotIcon,
  clapperboard: ClapperboardIcon,
  'clipboard-paste': ClipboardPasteIcon,
  copy: CopyIcon,
  'copy-plus': CopyPlusIcon,
  crop: CropIcon,
  eraser: EraserIcon,
  hand: HandIcon,
  history: HistoryIcon,
  house: HouseIcon,
  image: ImageIcon,
  lasso: LassoIcon,
  layers: LayersIcon,
  'layout-grid': LayoutGridIcon,
  'mic-off': MicOffIcon,
  move: MoveIcon,
  pipette: PipetteIcon,
  radio: RadioIcon,
  'redo-2': Redo2Icon,
  save: SaveIcon,
  scaling: ScalingIcon,
  scissors: ScissorsIcon,
  'square-dashed': SquareDashedIcon,
  stamp: StampIcon,
  'undo-2': Undo2Icon,
  video: VideoIcon,
};
