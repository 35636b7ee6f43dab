import * as v from 'valibot';
import { TimestampSchema } from '../../types/common';
import { SlotSchema } from '../../types/entitlement';
import type { components } from './schema.generated';
import { sendRequest } from './sendRequest';

type Schemas = components['schemas'];

const EmptyReplySchema = v.literal('');

export async function requestSignInCode(
  apiBaseUrl: string | null,
  body: Schemas['CodeRequest'],
): Promise<void> {
  await sendRequest(apiBaseUrl, {
    method: 'post',
    path: '/auth/code',
    body,
    replySchema: EmptyReplySchema,
  });
}

export function verifySignInCode(
  apiBaseUrl: string | null,
  body: Schemas['SignInRequest'],
): Promise<Schemas['Session']> {
  return sendRequest(apiBaseUrl, {
    method: 'post',
    path: '/auth/verify',
    body,
    replySchema: v.object({ token: v.string(), email: v.string() }),
  });
}

export function verifyEntitlement(
  apiBaseUrl: string | null,
  sessionToken: string,
  body: Schemas['EntitlementRequest'],
): Promise<Schemas['Entitlement']> {
  return sendRequest(apiBaseUrl, {
    method: 'post',
    path: '/entitlement/verify',
    sessionToken,
    body,
    replySchema: v.object({
      pro: v.boolean(),
      purchaseId: v.optional(v.string()),
      slots: v.array(SlotSchema),
      lastVerified: TimestampSchema,
    }),
  });
}

export function releaseDevice(
  apiBaseUrl: string | null,
  sessionToken: string,
  body: Schemas['ReleaseRequest'],
): Promise<Schemas['SlotList']> {
  return sendRequest(apiBaseUrl, {
    method: 'post',
    path: '/devices/release',
    sessionToken,
    body,
    replySchema: v.object({ slots: v.array(SlotSchema) }),
  });
}

export async function deleteAccount(
  apiBaseUrl: string | null,
  sessionToken: string,
): Promise<void> {
  await sendRequest(apiBaseUrl, {
    method: 'delete',
    path: '/account',
    sessionToken,
    replySchema: EmptyReplySchema,
  });
}
