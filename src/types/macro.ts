import * as v from 'valibot';
import { MAX_PAUSE_MS, MAX_STEP_COUNT } from '../constants/limits';
import { ActionSchema } from './action';
import { createIntegerSchema, FiniteNumberSchema, IdSchema } from './common';

export const CONDITION_FIELDS = ['frontApp', 'toggle'] as const;

const ConditionSchema = v.object({
  field: v.picklist(CONDITION_FIELDS),
  /** A bundle id, or the name of a toggle. */
  equals: v.string(),
  /** The name that the editor shows for the bundle id. */
  appName: v.optional(v.string()),
});

export const PauseDurationSchema = createIntegerSchema(0, MAX_PAUSE_MS);

function createStepSchema(durationSchema: v.GenericSchema<number>) {
  return v.variant('type', [
    v.object({ type: v.literal('key'), value: v.string() }),
    v.object({ type: v.literal('text'), value: v.string() }),
    v.object({ type: v.literal('pause'), ms: durationSchema }),
    v.object({ type: v.literal('action'), action: ActionSchema }),
    v.object({ type: v.literal('if'), condition: ConditionSchema }),
    v.object({ type: v.literal('else') }),
    v.object({ type: v.literal('end') }),
  ]);
}

export const MacroSchema = v.object({
  id: IdSchema,
  name: v.string(),
  steps: v.pipe(
    v.array(createStepSchema(PauseDurationSchema)),
    v.maxLength(MAX_STEP_COUNT),
  ),
});

/** An unsaved macro, which can be over the limits. */
export const MacroDraftSchema = v.object({
  ...MacroSchema.entries,
  steps: v.array(createStepSchema(FiniteNumberSchema)),
});

export const MacroStepMessageSchema = v.object({
  t: v.literal('macroStep'),
  id: v.string(),
  stepIndex: createIntegerSchema(0, MAX_STEP_COUNT - 1),
});

export type Condition = v.InferOutput<typeof ConditionSchema>;
export type Macro = v.InferOutput<typeof MacroSchema>;
export type Step = Macro['steps'][number];
export type StepType = Step['type'];

/** A step in the editor. Its id follows it through edits and moves, and is not stored. */
export type EditorStep = Step & { id: string };
