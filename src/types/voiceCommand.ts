import * as v from 'valibot';
import { ActionSchema } from './action';
import { IdSchema } from './common';

export const VoiceCommandSchema = v.object({
  id: IdSchema,
  phrase: v.string(),
  action: ActionSchema,
});

export type VoiceCommand = v.InferOutput<typeof VoiceCommandSchema>;
