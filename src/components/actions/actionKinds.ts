import type { LucideIcon } from 'lucide-react-native';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Menu from 'lucide-react-native/icons/menu';
import Mouse from 'lucide-react-native/icons/mouse';
import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Rocket from 'lucide-react-native/icons/rocket';
import ScanText from 'lucide-react-native/icons/scan-text';
import Video from 'lucide-react-native/icons/video';
import Volume2 from 'lucide-react-native/icons/volume-2';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import Workflow from 'lucide-react-native/icons/workflow';
import Zap from 'lucide-react-native/icons/zap';
import type { Action, ActionKind } from '../../types/action';
import type { Tint } from '../../types/layout';
import type { Plugin } from '../../types/plugin';
import { findPluginAction } from '../../utils/actions/plugin';

interface KindAppearance {
  icon: LucideIcon;
  /** The key of `icon` in CONTROL_ICONS. */
  iconName: string;
  tone: Tint;
}

export const KIND_APPEARANCES: Record<ActionKind, KindAppearance> = {
  shortcut: { icon: Keyboard, iconName: 'keyboard', tone: 'blue' },
  menu: { icon: Menu, iconName: 'menu', tone: 'blue' },
  scroll: { icon: Mouse, iconName: 'mouse', tone: 'blue' },
  volume: { icon: Volume2, iconName: 'volume-2', tone: 'orange' },
  launch: { icon: Rocket, iconName: 'rocket', tone: 'orange' },
  scene: { icon: Video, iconName: 'video', tone: 'red' },
  appCommand: { icon: Zap, iconName: 'zap', tone: 'red' },
  clickText: { icon: ScanText, iconName: 'scan-text', tone: 'green' },
  automation: { icon: WandSparkles, iconName: 'wand-sparkles', tone: 'green' },
  macro: { icon: Workflow, iconName: 'workflow', tone: 'purple' },
  plugin: { icon: Puzzle, iconName: 'puzzle', tone: 'purple' },
  pointer: {
    icon: MousePointerClick,
    iconName: 'mouse-pointer-click',
    tone: 'blue',
  },
};

/** Icon names by `<kind>.<command>`, for the commands that the kind's icon does not suit. */
const COMMAND_ICON_NAMES: Record<string, string | undefined> = {
  'volume.down': 'volume-1',
  'volume.mute': 'volume-x',
  'scene.startStream': 'radio',
  'scene.stopStream': 'square',
  'scene.toggleStream': 'radio',
  'scene.startRecord': 'circle-dot',
  'scene.stopRecord': 'square',
  'scene.toggleRecord': 'circle-dot',
  'scene.toggleReplayBuffer': 'history',
  'scene.saveReplay': 'save',
  'scene.toggleStudioMode': 'clapperboard',
  'scene.toggleMute': 'mic-off',
  'scene.volume': 'volume-2',
  'appCommand.brushSize': 'brush',
  'appCommand.brushHardness': 'brush',
  'appCommand.brushOpacity': 'brush',
  'appCommand.brushFlow': 'brush',
  'appCommand.layerOpacity': 'layers',
  'appCommand.newLayer': 'layers',
  'appCommand.duplicateLayer': 'copy-plus',
  'appCommand.selectLayer': 'layers',
  'appCommand.selectLayerAbove': 'layers',
  'appCommand.selectLayerBelow': 'layers',
  'appCommand.zoom': 'zoom-in',
  'appCommand.zoomToFit': 'scaling',
  'appCommand.toggleMute': 'mic-off',
  'appCommand.toggleVideo': 'video',
  'appCommand.toggleShare': 'screen-share',
  'appCommand.leave': 'phone-off',
};

/** Returns the key in CONTROL_ICONS that suits `action`. */
export function getActionIconName(
  { kind, payload }: Action,
  plugins: readonly Plugin[],
): string {
  const { iconName } = KIND_APPEARANCES[kind];
  if (kind === 'plugin') {
    return findPluginAction(plugins, payload)?.icon ?? iconName;
  }
  if ('direction' in payload) {
    return `arrow-${payload.direction}`;
  }
  if ('command' in payload) {
    return COMMAND_ICON_NAMES[`${kind}.${payload.command}`] ?? iconName;
  }
  return 'url' in payload ? 'globe' : iconName;
}
