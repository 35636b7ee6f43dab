import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type {
  SettingsOfWidget,
  WidgetKind,
  WidgetLocation,
  WidgetSettings,
} from '../../types/widget';

type SettingsChange = {
  [Kind in WidgetKind]: {
    kind: Kind;
    settings: Partial<SettingsOfWidget<Kind>>;
  };
}[WidgetKind];

/** Widgets that need a location or the internet start disabled. */
const initialState: WidgetSettings = {
  location: null,
  configs: {
    clock: { kind: 'clock', isEnabled: true, order: 0, settings: {} },
    weather: {
      kind: 'weather',
      isEnabled: false,
      order: 1,
      settings: { temperatureUnit: null },
    },
    prayer: {
      kind: 'prayer',
      isEnabled: false,
      order: 2,
      settings: {
        method: 'MuslimWorldLeague',
        madhab: 'Shafi',
        highLatitudeRule: 'Automatic',
      },
    },
    events: { kind: 'events', isEnabled: true, order: 3, settings: {} },
    rates: {
      kind: 'rates',
      isEnabled: false,
      order: 4,
      settings: {
        baseCurrency: 'USD',
        currencies: ['EUR', 'BTC', 'GBP', 'ETH'],
      },
    },
    stats: { kind: 'stats', isEnabled: true, order: 5, settings: {} },
    reminders: { kind: 'reminders', isEnabled: true, order: 6, settings: {} },
  },
};

export const widgetSettingsSlice = createSlice({
  name: 'widgetSettings',
  initialState,
  reducers: {
    setWidgetEnabled(
      { configs },
      { payload }: PayloadAction<{ kind: WidgetKind; isEnabled: boolean }>,
    ) {
      configs[payload.kind].isEnabled = payload.isEnabled;
    },
    moveWidget(
      { configs },
      { payload }: PayloadAction<{ kind: WidgetKind; toIndex: number }>,
    ) {
      const ordered = Object.values(configs)
        .filter(({ kind }) => kind !== payload.kind)
        .sort((first, second) => first.order - second.order);
      ordered.splice(Math.max(payload.toIndex, 0), 0, configs[payload.kind]);
      ordered.forEach((config, index) => {
        config.order = index;
      });
    },
    updateWidgetSettings(
      { configs },
      { payload }: PayloadAction<SettingsChange>,
    ) {
      Object.assign(configs[payload.kind].settings, payload.settings);
    },
    setWidgetLocation(
      widgetSettings,
      { payload }: PayloadAction<WidgetLocation>,
    ) {
      widgetSettings.location = payload;
    },
  },
});

export const {
  setWidgetEnabled,
  moveWidget,
  updateWidgetSettings,
  setWidgetLocation,
} = widgetSettingsSlice.actions;
