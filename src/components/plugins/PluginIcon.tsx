import type { LucideIcon } from 'lucide-react-native';
import Puzzle from 'lucide-react-native/icons/puzzle';
import { CONTROL_ICONS } from '../../constants/controlIcons';
import IconTile from '../IconTile';

interface PluginIconProps {
  /** A key of CONTROL_ICONS. */
  name?: string;
  size?: number;
}

export function getPluginIcon(name = ''): LucideIcon {
  return CONTROL_ICONS[name] ?? Puzzle;
}

const PluginIcon = ({ name, size }: PluginIconProps) => (
  <IconTile icon={getPluginIcon(name)} tone="purple" size={size} />
);

export default PluginIcon;
