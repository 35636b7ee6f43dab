import type { LucideIcon } from 'lucide-react-native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Code from 'lucide-react-native/icons/code';
import Coffee from 'lucide-react-native/icons/coffee';
import Flag from 'lucide-react-native/icons/flag';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Music from 'lucide-react-native/icons/music';
import Presentation from 'lucide-react-native/icons/presentation';
import ScreenShare from 'lucide-react-native/icons/screen-share';
import Users from 'lucide-react-native/icons/users';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { normalizeSearchText } from '../../../utils/text';

/** The first match wins, so "Starting screen" is a start and "Game cam" is a game. */
const SCENE_ICONS: [RegExp, LucideIcon][] = [
  [/\b(start|intro|soon|countdown|inicio|empez)|بداية/, Clapperboard],
  [
    /\b(brb|right back|break|paus|afk|away|intermission|descanso)|استراحة/,
    Coffee,
  ],
  [/\b(end|ende|ending|outro|credits|bye|fin|final)\b|نهاية/, Flag],
  [/\b(gam(e|ing)|spiel|juego)|لعب/, Gamepad2],
  [/\b(chat|talk|q&a|charla)|دردشة/, MessagesSquare],
  [/\b(guest|interview|podcast|gast|invitad|entrevista)|ضيف/, Users],
  [/\b(slide|present|prasent|keynote|folien)|عرض/, Presentation],
  [/\b(cod(e|ing|igo)|terminal)/, Code],
  [/\b(musi|dj\b)|موسيقى/, Music],
  [/cam\b|\b(cam|kamera|face)|كاميرا/, Video],
  [
    /\b(screen|desktop|display|bildschirm|pantalla|escritorio)|شاشة/,
    ScreenShare,
  ],
];

const SOURCE_ICONS = [
  { enabled: Mic, disabled: MicOff },
  { enabled: Video, disabled: VideoOff },
  { enabled: Volume2, disabled: VolumeX },
  { enabled: Volume2, disabled: VolumeOff },
];

export function guessSceneIcon(sceneName: string): LucideIcon | undefined {
  const name = normalizeSearchText(sceneName);
  return SCENE_ICONS.find(([pattern]) => pattern.test(name))?.[1];
}

/** Returns the form of a microphone, camera or speaker icon that shows its state. Other icons are unchanged. */
export function selectSourceIcon(
  icon: LucideIcon | undefined,
  isSourceEnabled: boolean,
): LucideIcon | undefined {
  const pair = SOURCE_ICONS.find(
    ({ enabled, disabled }) => icon === enabled || icon === disabled,
  );
  return pair?.[isSourceEnabled ? 'enabled' : 'disabled'] ?? icon;
}
