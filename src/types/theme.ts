import * as v from 'valibot';
import { THEME_FONT_NAMES } from '../constants/fonts';
import { createIntegerSchema, IdSchema } from './common';

export const KEY_SHAPES = ['square', 'rounded', 'round', 'keycap'] as const;
export const MATERIALS = ['flat', 'glass'] as const;
export const COLOR_ROLES = ['bg', 'key', 'keyText', 'accent'] as const;
/** In the gallery's order. Each is one file in assets/themes. */
export const THEME_FAMILIES = [
  'studio',
  'keycaps',
  'glass',
  'paper',
  'neon',
  'nature',
  'ocean',
  'pastel',
  'terminal',
  'space',
  'cafe',
  'cities',
  'contrast',
] as const;

const HexColorSchema = v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/));
const VersionSchema = createIntegerSchema(1, Number.MAX_SAFE_INTEGER);

/** What the editor changes. */
const ThemeDesignSchema = v.object({
  name: v.string(),
  colors: v.object(v.entriesFromList(COLOR_ROLES, HexColorSchema)),
  shape: v.picklist(KEY_SHAPES),
  font: v.picklist(THEME_FONT_NAMES),
  material: v.picklist(MATERIALS),
});

/** What the computer needs to tell a later version of a theme from a concurrent one. */
export const ThemeRevisionSchema = v.object({
  id: IdSchema,
  version: VersionSchema,
  // The installation that saved this version.
  savedBy: v.optional(IdSchema),
  // The latest version of each installation that this version supersedes.
  seenVersions: v.optional(v.record(v.string(), VersionSchema)),
  // The id of the theme of which this one was a concurrent edit.
  conflictOf: v.optional(IdSchema),
});

export const ThemeSchema = v.object({
  ...ThemeRevisionSchema.entries,
  ...ThemeDesignSchema.entries,
  builtIn: v.boolean(),
  family: v.optional(v.picklist(THEME_FAMILIES)),
});

/** A custom theme as the link carries it. A deleted theme has no design. */
export const ThemeRecordSchema = v.object({
  ...ThemeRevisionSchema.entries,
  design: v.nullable(ThemeDesignSchema),
});

export type Theme = v.InferOutput<typeof ThemeSchema>;
export type ThemeDesign = v.InferOutput<typeof ThemeDesignSchema>;
export type ThemeRevision = v.InferOutput<typeof ThemeRevisionSchema>;
export type ThemeRecord = v.InferOutput<typeof ThemeRecordSchema>;
export type ThemeColors = Theme['colors'];
export type ColorRole = (typeof COLOR_ROLES)[number];
export type KeyShape = Theme['shape'];
