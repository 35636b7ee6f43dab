import * as v from 'valibot';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '../constants/limits';
import { ActionSchema } from './action';
import {
  createIntegerSchema,
  FiniteNumberSchema,
  IdSchema,
  TimestampSchema,
} from './common';

export const CATEGORIES = [
  'editing',
  'design',
  'streaming',
  'meetings',
  'coding',
  'spreadsheets',
  '3d',
  'everyday',
] as const;
export const CONTROL_TYPES = [
  'key',
  'knob',
  'slider',
  'pad',
  'sceneKey',
  'widget',
] as const;
export const KEY_BEHAVIORS = [
  'press',
  'hold',
  'repeat',
  'toggle',
  'confirm',
] as const;
export const TINTS = ['blue', 'orange', 'purple', 'green', 'red'] as const;
export const DECK_WIDGET_KINDS = ['clock', 'stats', 'prayer'] as const;

const ControlSchema = v.object({
  id: IdSchema,
  type: v.picklist(CONTROL_TYPES),
  row: createIntegerSchema(0, MAX_ROW_COUNT - 1),
  col: createIntegerSchema(0, MAX_COLUMN_COUNT - 1),
  w: createIntegerSchema(1, MAX_COLUMN_COUNT),
  h: createIntegerSchema(1, MAX_ROW_COUNT),
  label: v.string(),
  icon: v.optional(v.string()),
  tint: v.optional(v.picklist(TINTS)),
  // Absent on a widget, and on a control whose action has not been chosen yet.
  action: v.optional(ActionSchema),
  behavior: v.optional(v.picklist(KEY_BEHAVIORS)),
  toggleName: v.optional(v.string()),
  widget: v.optional(v.picklist(DECK_WIDGET_KINDS)),
  // A knob or slider with min and max sends values; without them it sends deltas.
  min: v.optional(FiniteNumberSchema),
  max: v.optional(FiniteNumberSchema),
  step: v.optional(v.pipe(FiniteNumberSchema, v.gtValue(0))),
  // A double tap restores this value. It is absent where a reset could do harm.
  resetValue: v.optional(FiniteNumberSchema),
});

const LayoutFieldsSchema = v.object({
  id: IdSchema,
  name: v.string(),
  category: v.picklist(CATEGORIES),
  builtIn: v.boolean(),
  icon: v.optional(v.string()),
  tint: v.optional(v.picklist(TINTS)),
  appBundleIds: v.array(v.string()),
  // The names of assigned apps, by bundle id, so that they can be shown while offline.
  appNames: v.optional(v.record(v.string(), v.string())),
  rows: createIntegerSchema(1, MAX_ROW_COUNT),
  cols: createIntegerSchema(1, MAX_COLUMN_COUNT),
  controls: v.pipe(
    v.array(ControlSchema),
    v.maxLength(MAX_ROW_COUNT * MAX_COLUMN_COUNT),
  ),
  updatedAt: TimestampSchema,
});

export const LayoutSchema = v.pipe(
  LayoutFieldsSchema,
  v.check(
    ({ rows, cols, controls }) =>
      controls.every(
        ({ row, col, w, h }) => row + h <= rows && col + w <= cols,
      ),
    'every control must lie within rows and cols',
  ),
);

export type Control = v.InferOutput<typeof ControlSchema>;
export type Layout = v.InferOutput<typeof LayoutSchema>;
export type ControlType = (typeof CONTROL_TYPES)[number];
export type KeyBehavior = (typeof KEY_BEHAVIORS)[number];
export type Tint = (typeof TINTS)[number];
export type DeckWidgetKind = (typeof DECK_WIDGET_KINDS)[number];

export type Cell = Pick<Control, 'row' | 'col'>;
export type CellSpan = Pick<Control, 'w' | 'h'>;
/** A rectangle of grid cells. */
export type CellArea = Cell & CellSpan;
export type GridSize = Pick<Layout, 'rows' | 'cols'>;
/** A control that has no id or position yet. */
export type ControlTemplate = Omit<Control, 'id' | 'row' | 'col'>;
