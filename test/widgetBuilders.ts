import {
  setWidgetEnabled,
  widgetSettingsSlice,
} from '../src/store/widgets/settingsSlice';
import type { VoiceCommand } from '../src/types/voiceCommand';
import {
  WIDGET_KINDS,
  type WidgetKind,
  type WidgetLocation,
  type WidgetSettings,
} from '../src/types/widget';

export const LISBON: WidgetLocation = {
  name: 'Lisbon',
  country: 'Portugal',
  latitude: 38.72,
  longitude: -9.14,
  timeZone: 'Europe/Lisbon',
};

export function buildWidgetSettings(
  enabledKinds: readonly WidgetKind[],
  location: WidgetLocation | null = LISBON,
): WidgetSettings {
  return WIDGET_KINDS.map(kind =>
    setWidgetEnabled({ kind, isEnabled: enabledKinds.includes(kind) }),
  ).reduce(widgetSettingsSlice.reducer, {
    ...widgetSettingsSlice.getInitialState(),
    location,
  });
}

export function buildVoiceCommand(
  phrase: string,
  keys = 'cmd+1',
): VoiceCommand {
  return {
    id: phrase,
    phrase,
    action: { kind: 'shortcut', payload: { keys } },
  };
}
