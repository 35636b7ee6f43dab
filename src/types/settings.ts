import * as v from 'valibot';
import { createIntegerSchema, IdSchema } from './common';

export const HAPTIC_STRENGTHS = ['off', 'light', 'strong'] as const;
export const LANGUAGES = ['en', 'es', 'de', 'ar'] as const;

export const SettingsSchema = v.object({
  activeComputerId: v.nullable(IdSchema),
  themeId: IdSchema,
  hapticStrength: v.picklist(HAPTIC_STRENGTHS),
  // null disables the screensaver.
  idleTimeoutMinutes: v.nullable(createIntegerSchema(1, 240)),
  // null follows the device.
  language: v.nullable(v.picklist(LANGUAGES)),
  // How many unreadable records the user has been told about.
  reportedUnreadableCount: v.number(),
});

export type Settings = v.InferOutput<typeof SettingsSchema>;
export type Language = (typeof LANGUAGES)[number];
