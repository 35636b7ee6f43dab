import * as v from 'valibot';
import { createIntegerSchema } from './common';

/** In the default order. */
export const WIDGET_KINDS = [
  'clock',
  'weather',
  'prayer',
  'events',
  'rates',
  'stats',
  'reminders',
] as const;

export const PRAYER_METHODS = [
  'MuslimWorldLeague',
  'UmmAlQura',
  'Egyptian',
  'Karachi',
  'NorthAmerica',
  'MoonsightingCommittee',
  'Turkey',
  'Dubai',
  'Kuwait',
  'Qatar',
  'Singapore',
  'Tehran',
] as const;
export const MADHABS = ['Shafi', 'Hanafi'] as const;
export const HIGH_LATITUDE_RULES = [
  'Automatic',
  'MiddleOfTheNight',
  'SeventhOfTheNight',
  'TwilightAngle',
] as const;
export const TEMPERATURE_UNITS = ['celsius', 'fahrenheit'] as const;

export const LocationSchema = v.object({
  // null for coordinates that did not come from a city search.
  name: v.nullable(v.string()),
  country: v.optional(v.string()),
  latitude: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  longitude: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
  timeZone: v.string(),
});

function createConfigSchema<
  Kind extends WidgetKind,
  Settings extends v.ObjectEntries,
>(kind: Kind, settings: Settings) {
  return v.object({
    kind: v.literal(kind),
    isEnabled: v.boolean(),
    order: createIntegerSchema(0, WIDGET_KINDS.length - 1),
    settings: v.object(settings),
  });
}

export const WidgetSettingsSchema = v.object({
  // Shared by the weather and prayer widgets.
  location: v.nullable(LocationSchema),
  configs: v.object({
    clock: createConfigSchema('clock', {}),
    weather: createConfigSchema('weather', {
      // null follows the device.
      temperatureUnit: v.nullable(v.picklist(TEMPERATURE_UNITS)),
    }),
    prayer: createConfigSchema('prayer', {
      method: v.picklist(PRAYER_METHODS),
      madhab: v.picklist(MADHABS),
      highLatitudeRule: v.picklist(HIGH_LATITUDE_RULES),
    }),
    events: createConfigSchema('events', {}),
    rates: createConfigSchema('rates', {
      baseCurrency: v.string(),
      currencies: v.array(v.string()),
    }),
    stats: createConfigSchema('stats', {}),
    reminders: createConfigSchema('reminders', {}),
  }),
});

export type WidgetKind = (typeof WIDGET_KINDS)[number];
export type WidgetSettings = v.InferOutput<typeof WidgetSettingsSchema>;
export type SettingsOfWidget<Kind extends WidgetKind> =
  WidgetSettings['configs'][Kind]['settings'];
export type WidgetLocation = v.InferOutput<typeof LocationSchema>;
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];
