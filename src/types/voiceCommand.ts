import * as v from 'valibot';
import { ActionSchema, type Action } from './action';
import { IdSchema } from './common';
import type { Control } from './layout';
import type { Failure } from './result';

export const VoiceCommandSchema = v.object({
  id: IdSchema,
  phrase: v.string(),
  action: ActionSchema,
});

export const VoiceSettingsSchema = v.object({
  // Applies only where the device cannot recognize speech itself.
  allowsOnlineRecognition: v.boolean(),
});

export type VoiceCommand = v.InferOutput<typeof VoiceCommandSchema>;
export type VoiceSettings = v.InferOutput<typeof VoiceSettingsSchema>;

/** The direction that a spoken name gives to an action that toggles a mute. */
type MuteIntent = 'mute' | 'unmute';

/** Anything that the user can say. `name` is a phrase, a macro's name, a key's label or an app's name. */
export type SpokenCommand =
  | { kind: 'action'; name: string; action: Action; intent?: MuteIntent }
  | { kind: 'control'; name: string; control: Control; intent?: MuteIntent }
  | { kind: 'launch'; name: string };

export type VoiceSession =
  | {
      phase:
        | 'idle'
        | 'noSpeech'
        | 'recognitionFailed'
        | 'permissionDenied'
        | 'needsConsent';
    }
  | { phase: 'listening'; transcript: string; command?: SpokenCommand }
  | { phase: 'notUnderstood'; transcript: string }
  | {
      phase: 'needsConfirmation' | 'running' | 'succeeded';
      command: SpokenCommand;
    }
  | { phase: 'failed'; failure: Failure };
