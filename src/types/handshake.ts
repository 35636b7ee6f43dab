import * as v from 'valibot';

export const REFUSALS = [
  'wrongCode',
  'codeExpired',
  'pairingBusy',
  'pairingLocked',
  'unknownPairing',
  'unsupportedVersion',
] as const;

const HexSchema = v.pipe(v.string(), v.regex(/^(?:[0-9a-f]{2})+$/));

export const RefusalMessageSchema = v.object({
  t: v.literal('error'),
  error: v.picklist(REFUSALS),
});

export const PairChallengeSchema = v.object({
  t: v.literal('pairChallenge'),
  computerId: v.pipe(v.string(), v.uuid()),
  salt: HexSchema,
});

export const PairShareSchema = v.object({
  t: v.literal('pairShare'),
  share: HexSchema,
});

export const PairConfirmSchema = v.object({
  t: v.literal('pairConfirm'),
  confirmation: HexSchema,
});

export type Refusal = (typeof REFUSALS)[number];
