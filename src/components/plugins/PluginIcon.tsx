import Puzzle from 'lucide-react-native/icons/puzzle';
import { CONTROL_ICONS } from '../../constants/controlIcons';
import IconTile from '../IconTile';

interface PluginIconProps {
  /** A key of CONTROL_ICONS. */
  name?: string;
  size?: number;
}

const PluginIcon = ({ name = '', size }: PluginIconProps) => (
  <IconTile icon={CONTROL_ICONS[name] ?? Puzzle} tone="purple" size={size} />
);

export default PluginIcon;
