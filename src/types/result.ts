import * as v from 'valibot';

export const RESULT_ERRORS = [
  'permission',
  'pluginPermission',
  'pluginSetting',
  'unreachable',
  'refused',
  'wrongApp',
  'notRunning',
  'alreadyRunning',
  'notFound',
  'noMeeting',
  'ambiguous',
  'locked',
  'unsupported',
  'invalid',
  'timeout',
  'cancelled',
  'failed',
] as const;

export const PERMISSIONS = [
  'accessibility',
  'screenRecording',
  'automation',
  'calendars',
  'reminders',
  'obsPassword',
] as const;

export const ResultMessageSchema = v.object({
  t: v.literal('result'),
  id: v.string(),
  ok: v.boolean(),
  error: v.fallback(v.picklist(RESULT_ERRORS), 'failed'),
  detail: v.optional(v.string(), ''),
  data: v.optional(v.unknown()),
});

export interface Failure {
  ok: false;
  /** The deck itself reports disconnected and tooLarge. */
  error: (typeof RESULT_ERRORS)[number] | 'disconnected' | 'tooLarge';
  detail: string;
}

export type Result<Data = unknown> = { ok: true; data: Data } | Failure;
