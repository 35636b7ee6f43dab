import * as v from 'valibot';
import { THEME_FONT_NAMES } from '../constants/fonts';
import { createIntegerSchema, IdSchema } from './common';

export const KEY_SHAPES = ['square', 'rounded', 'round', 'keycap'] as const;
export const MATERIALS = ['flat', 'glass'] as const;

const HexColorSchema = v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/));

export const ThemeSchema = v.object({
  id: IdSchema,
  name: v.string(),
  builtIn: v.boolean(),
  colors: v.object({
    bg: HexColorSchema,
    key: HexColorSchema,
    keyText: HexColorSchema,
    accent: HexColorSchema,
  }),
  shape: v.picklist(KEY_SHAPES),
  font: v.picklist(THEME_FONT_NAMES),
  material: v.picklist(MATERIALS),
  version: createIntegerSchema(1, Number.MAX_SAFE_INTEGER),
});

export type Theme = v.InferOutput<typeof ThemeSchema>;
export type KeyShape = Theme['shape'];
export type Material = Theme['material'];
