import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import ImageDown from 'lucide-react-native/icons/image-down';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Radio from 'lucide-react-native/icons/radio';
import Search from 'lucide-react-native/icons/search';
import type { Action } from '../../types/action';
import type { Tint } from '../../types/layout';
import type { Step } from '../../types/macro';

interface MacroTemplate {
  id: 'export' | 'goLive' | 'webSearch' | 'reply';
  icon: LucideIcon;
  tone: Tint;
  steps: Step[];
}

function createActionStep(action: Action): Step {
  return { type: 'action', action };
}

const EXPORT_STEPS: Step[] = [
  { type: 'key', value: 'cmd+s' },
  {
    type: 'if',
    condition: {
      field: 'frontApp',
      equals: 'com.adobe.Photoshop',
      appName: 'Photoshop',
    },
  },
  { type: 'pause', ms: 500 },
  { type: 'key', value: 'alt+shift+cmd+w' },
  { type: 'else' },
  { type: 'key', value: 'shift+cmd+e' },
  { type: 'end' },
];

const WEB_SEARCH_STEPS: Step[] = [
  { type: 'key', value: 'cmd+c' },
  createActionStep({
    kind: 'launch',
    payload: { bundleId: 'com.apple.Safari', name: 'Safari' },
  }),
  { type: 'pause', ms: 500 },
  { type: 'key', value: 'cmd+t' },
  { type: 'key', value: 'cmd+v' },
  { type: 'key', value: 'return' },
];

function createGoLiveSteps(scenes: readonly string[]): Step[] {
  return [
    createActionStep({
      kind: 'launch',
      payload: { bundleId: 'com.obsproject.obs-studio', name: 'OBS Studio' },
    }),
    ...scenes
      .slice(0, 1)
      .map(scene => createActionStep({ kind: 'scene', payload: { scene } })),
    createActionStep({ kind: 'scene', payload: { command: 'startStream' } }),
  ];
}

/** Go live switches to the first of the user's `scenes`, if OBS has reported any. */
export function listTemplates(
  t: TFunction,
  scenes: readonly string[],
): MacroTemplate[] {
  return [
    { id: 'export', icon: ImageDown, tone: 'purple', steps: EXPORT_STEPS },
    {
      id: 'goLive',
      icon: Radio,
      tone: 'red',
      steps: createGoLiveSteps(scenes),
    },
    { id: 'webSearch', icon: Search, tone: 'blue', steps: WEB_SEARCH_STEPS },
    {
      id: 'reply',
      icon: MessageSquareText,
      tone: 'green',
      steps: [{ type: 'text', value: t('macros.templates.reply.text') }],
    },
  ];
}
