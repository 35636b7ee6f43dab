import * as v from 'valibot';
import { IdSchema, TimestampSchema } from './common';

export const SlotSchema = v.object({
  deviceId: IdSchema,
  name: v.string(),
  lastSeen: TimestampSchema,
});

/** The server's final answers to a receipt. After any other failure, the receipt is sent again. */
export const ReceiptRefusalSchema = v.picklist([
  'receiptInvalid',
  'purchaseRefunded',
  'purchaseBound',
]);

const NullableTextSchema = v.nullish(v.string(), null);
const NullableTimestampSchema = v.nullish(TimestampSchema, null);

/** Times outside `slots` are readings of the device's clock, so its offset from the server's has no effect. */
export const EntitlementSchema = v.object({
  trialStart: NullableTimestampSchema,
  /** Stays true when the clock is set back. */
  hasTrialEnded: v.optional(v.boolean(), false),
  email: NullableTextSchema,
  deviceId: NullableTextSchema,
  /** The server granted Pro at `lastVerified`. calculatePlan tells whether that still counts. */
  pro: v.optional(v.boolean(), false),
  purchaseId: NullableTextSchema,
  lastVerified: NullableTimestampSchema,
  /** When the server last granted or refused Pro. */
  lastChecked: NullableTimestampSchema,
  /** Why the server did not grant Pro at `lastChecked`. */
  refusal: v.nullish(
    v.picklist(['noPurchase', 'deviceLimit', 'sessionEnded']),
    null,
  ),
  slots: v.optional(v.array(SlotSchema), []),
  /** The receipt of a payment that the server has neither accepted nor refused. */
  unverifiedReceipt: NullableTextSchema,
  /** Stored, because the answer can arrive while the Account screen is closed. */
  receiptRefusal: v.nullish(ReceiptRefusalSchema, null),
  /** When the store reported that a purchase awaits approval or payment. */
  purchasePendingSince: NullableTimestampSchema,
});

export const AdStateSchema = v.object({
  fullscreenShownToday: v.pipe(v.number(), v.integer(), v.minValue(0)),
  lastFullscreenAt: v.nullable(TimestampSchema),
  /** The local date that `fullscreenShownToday` counts, as YYYY-MM-DD. */
  day: v.nullable(v.pipe(v.string(), v.isoDate())),
});

export type Slot = v.InferOutput<typeof SlotSchema>;
export type Entitlement = v.InferOutput<typeof EntitlementSchema>;
export type ProRefusal = NonNullable<Entitlement['refusal']>;
export type ReceiptRefusal = v.InferOutput<typeof ReceiptRefusalSchema>;
export type AdState = v.InferOutput<typeof AdStateSchema>;
