/**
 * In UTF-16 units. MAX_STEP_COUNT text steps of this length fit one storage record, where JSON
 * escapes can double them, and one link message, where UTF-8 can triple them.
 */
export const MAX_TEXT_STEP_LENGTH = 1000;

export const DEFAULT_PAUSE_MS = 500;
export const PAUSE_PRESETS_MS = [
  100, 250, 500, 1000, 2000, 5000, 10_000, 30_000,
];
