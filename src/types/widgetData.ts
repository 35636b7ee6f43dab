import * as v from 'valibot';
import { FiniteNumberSchema, TimestampSchema } from './common';
import type { Failure } from './result';

export const EventListSchema = v.array(
  v.object({
    title: v.string(),
    startsAt: TimestampSchema,
    endsAt: TimestampSchema,
    isAllDay: v.boolean(),
  }),
);

export const ReminderListSchema = v.array(
  v.object({
    title: v.string(),
    dueAt: v.optional(TimestampSchema),
    hasDueTime: v.boolean(),
  }),
);

/** The amount of each currency that equals one unit of a common base currency. */
const RateTableSchema = v.record(
  v.string(),
  v.pipe(FiniteNumberSchema, v.gtValue(0)),
);

export const RatesResponseSchema = v.object({
  rates: RateTableSchema,
  fetchedAt: TimestampSchema,
});

/** Temperatures are in degrees Celsius, and codes are WMO weather codes. */
const WeatherReportSchema = v.object({
  temp: v.number(),
  code: v.number(),
  isDay: v.boolean(),
  forecast: v.array(
    v.object({
      date: v.string(),
      code: v.number(),
      tempMin: v.number(),
      tempMax: v.number(),
    }),
  ),
  attribution: v.optional(v.object({ text: v.string(), url: v.string() })),
});

function createReadingSchema<Value extends v.GenericSchema>(value: Value) {
  return v.optional(v.object({ value, updatedAt: TimestampSchema }));
}

/** The last value of each widget, which it shows while its source is unreachable. */
export const WidgetReadingsSchema = v.object({
  events: createReadingSchema(EventListSchema),
  reminders: createReadingSchema(ReminderListSchema),
  rates: createReadingSchema(RateTableSchema),
  weather: createReadingSchema(WeatherReportSchema),
  stats: createReadingSchema(
    v.pipe(
      v.array(v.object({ cpu: v.number(), ram: v.number() })),
      v.nonEmpty(),
    ),
  ),
});

export type CalendarEvent = v.InferOutput<typeof EventListSchema>[number];
export type Reminder = v.InferOutput<typeof ReminderListSchema>[number];
export type RateTable = v.InferOutput<typeof RateTableSchema>;
export type WeatherReport = v.InferOutput<typeof WeatherReportSchema>;
export type WidgetReadings = v.InferOutput<typeof WidgetReadingsSchema>;

/** The widgets that poll for their data. */
export type FeedKind = Exclude<keyof WidgetReadings, 'stats'>;
export type FeedError = Failure['error'];
