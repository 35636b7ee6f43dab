import type { LucideIcon } from 'lucide-react-native';
import FastForward from 'lucide-react-native/icons/fast-forward';
import Play from 'lucide-react-native/icons/play';
import Rewind from 'lucide-react-native/icons/rewind';
import Sun from 'lucide-react-native/icons/sun';
import SunDim from 'lucide-react-native/icons/sun-dim';
import Volume1 from 'lucide-react-native/icons/volume-1';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { formatKey } from '../../utils/actions/shortcut';
import Icon from '../Icon';
import Text from '../Text';

interface KeyLegendProps {
  name: string;
  fontSize: number;
  color: string;
}

const MEDIA_KEY_ICONS: Record<string, LucideIcon | undefined> = {
  brightnessdown: SunDim,
  brightnessup: Sun,
  previoustrack: Rewind,
  playpause: Play,
  nexttrack: FastForward,
  mute: VolumeX,
  volumedown: Volume1,
  volumeup: Volume2,
};
const WORD_FONT_SIZE = 11;
/** A keycap has a fixed size, so its legend grows less than other text. */
const MAX_FONT_SCALE = 1.2;

const KeyLegend = ({ name, fontSize, color }: KeyLegendProps) => {
  const icon = MEDIA_KEY_ICONS[name];
  if (icon) {
    return <Icon icon={icon} size={fontSize + 2} color={color} />;
  }
  const legend = formatKey(name);
  return (
    <Text
      variant="label"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={{ color, fontSize: legend.length > 1 ? WORD_FONT_SIZE : fontSize }}
    >
      {legend}
    </Text>
  );
};

export default KeyLegend;
