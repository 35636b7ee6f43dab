import * as v from 'valibot';
import { MAX_PAUSE_MS, MAX_STEP_COUNT } from '../constants/limits';
import { ActionSchema } from './action';
import { createIntegerSchema, IdSchema } from './common';

export const ConditionSchema = v.object({
  field: v.picklist(['frontApp', 'toggle']),
  equals: v.string(),
});

export const StepSchema = v.variant('type', [
  v.object({ type: v.literal('key'), value: v.string() }),
  v.object({ type: v.literal('text'), value: v.string() }),
  v.object({
    type: v.literal('pause'),
    ms: createIntegerSchema(0, MAX_PAUSE_MS),
  }),
  v.object({ type: v.literal('action'), action: ActionSchema }),
  v.object({ type: v.literal('if'), condition: ConditionSchema }),
  v.object({ type: v.literal('else') }),
  v.object({ type: v.literal('end') }),
]);

export const MacroSchema = v.object({
  id: IdSchema,
  name: v.string(),
  steps: v.pipe(v.array(StepSchema), v.maxLength(MAX_STEP_COUNT)),
});

export type Condition = v.InferOutput<typeof ConditionSchema>;
export type Step = v.InferOutput<typeof StepSchema>;
export type Macro = v.InferOutput<typeof MacroSchema>;
