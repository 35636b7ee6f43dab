import * as v from 'valibot';
import { FakeAdProvider, FakeBilling } from '../dev/fakes/commerce';
import type { Services } from '../src/services/services';
import { saveSessionToken } from '../src/services/sessionToken';
import { encodeRecord } from '../src/store/persistence/recordFormat';
import { EntitlementSchema, type Entitlement } from '../src/types/entitlement';
import { calculatePlan } from '../src/utils/account/entitlement';
import { FakePushService } from './fakes/push';
import { API_BASE_URL, ScriptedServer } from './fakes/ScriptedServer';
import { createMemorySecrets, createMemoryStorage } from './fakes/storage';
import { openTestStore } from './testStore';

/** Returns a signed-in account without Pro, which the server checked just now. */
export function buildSignedInAccount(): Partial<Entitlement> {
  return {
    email: 'ana@example.com',
    deviceId: 'phone',
    lastChecked: new Date().toISOString(),
    refusal: 'noPurchase',
    hasTrialEnded: true,
  };
}

export function buildProAccount(): Partial<Entitlement> {
  const now = new Date().toISOString();
  return {
    ...buildSignedInAccount(),
    pro: true,
    lastVerified: now,
    refusal: null,
    slots: [{ deviceId: 'phone', name: 'Phone', lastSeen: now }],
  };
}

/** Opens the store with a stored entitlement, fake commerce, and a server that starts unreachable. */
export async function openAccountStore(
  entitlement: Partial<Entitlement>,
  overrides: Partial<Services> = {},
) {
  const server = new ScriptedServer();
  const commerce = {
    billing: new FakeBilling(),
    ads: new FakeAdProvider(API_BASE_URL),
    push: new FakePushService(),
  };
  const record = encodeRecord(
    EntitlementSchema,
    v.parse(EntitlementSchema, entitlement),
  );
  const secrets = createMemorySecrets();
  await saveSessionToken(secrets, 'session-token');
  const app = await openTestStore({
    ...commerce,
    apiBaseUrl: API_BASE_URL,
    storage: createMemoryStorage(new Map([['entitlement', record]])),
    secrets,
    ...overrides,
  });
  const getEntitlement = () => app.store.getState().entitlement;
  return {
    ...app,
    ...commerce,
    server,
    getEntitlement,
    getPlan: () => calculatePlan(getEntitlement(), Date.now()),
  };
}
