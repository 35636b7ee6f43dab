export const MAX_ROW_COUNT = 8;
export const MAX_COLUMN_COUNT = 12;
export const MAX_NAME_LENGTH = 60;
export const MAX_LABEL_LENGTH = 40;

export const MAX_STEP_COUNT = 200;
export const MAX_NESTING_DEPTH = 3;
export const MAX_PAUSE_MS = 60_000;

/** Digits in a pairing code and in a sign-in code. */
export const CODE_LENGTH = 6;

export const MAX_PORT = 65_535;
