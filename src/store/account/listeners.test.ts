import {
  buildProAccount,
  buildSignedInAccount,
  openAccountStore,
} from '../../../test/accountStore';
import {
  buildEntitlementReply,
  buildFailureReply,
  type ScriptedReply,
} from '../../../test/fakes/ScriptedServer';
import { openTestStore } from '../../../test/testStore';
import { DAY_MS, MINUTE_MS } from '../../constants/time';

const CHECK_INTERVAL_MS = 5 * MINUTE_MS;

/** Moves the clock by `durationMs`, with one periodic check at the end. */
async function checkAfter(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs - CHECK_INTERVAL_MS);
  await jest.advanceTimersByTimeAsync(CHECK_INTERVAL_MS);
}

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2027, 0, 9) }));

describe('the trial', () => {
  test('starts at the first launch, and not again at the next', async () => {
    const first = await openTestStore();
    await first.flushChanges();
    jest.setSystemTime(Date.now() + 3 * DAY_MS);

    const { store } = await openTestStore({ storage: first.services.storage });

    expect(store.getState().entitlement.trialStart).toBe(
      '2027-01-09T00:00:00.000Z',
    );
  });

  test('does not return when the clock is set back', async () => {
    const { getPlan } = await openAccountStore({});
    await checkAfter(14 * DAY_MS);

    await checkAfter(-10 * DAY_MS);

    expect(getPlan()).toBe('free');
  });
});

describe('Pro', () => {
  test('is verified every 3 days', async () => {
    const { server } = await openAccountStore(buildProAccount());
    server.setReply(buildEntitlementReply(true));
    const requestCounts = [];

    for (let day = 1; day <= 6; day++) {
      await checkAfter(DAY_MS);
      requestCounts.push(server.requests.length);
    }

    expect(requestCounts).toEqual([0, 0, 1, 1, 1, 2]);
  });

  test.each<[string, ScriptedReply]>([
    ['is unreachable', 'networkError'],
    ['fails', buildFailureReply(500, 'internal')],
    ['reports a refund', buildEntitlementReply(false)],
    ['has released the device', buildFailureReply(401, 'sessionEnded')],
    ['has no free slot', buildFailureReply(409, 'deviceLimit')],
  ])('lasts 30 days when the server %s', async (_, reply) => {
    const { server, getPlan } = await openAccountStore(buildProAccount());
    server.setReply(reply);

    await checkAfter(29 * DAY_MS);
    expect(server.requests).toHaveLength(1);
    expect(getPlan()).toBe('pro');

    await checkAfter(DAY_MS);
    expect(getPlan()).toBe('free');
  });

  test("returns when the server answers again, whatever the server's clock says", async () => {
    const { server, getPlan } = await openAccountStore(buildProAccount());
    await checkAfter(40 * DAY_MS);

    server.setReply(buildEntitlementReply(true));
    await checkAfter(CHECK_INTERVAL_MS);

    expect(getPlan()).toBe('pro');
  });

  test('is rechecked at once after a push message', async () => {
    const { server, push, getPlan } = await openAccountStore(
      buildSignedInAccount(),
    );
    server.setReply(buildEntitlementReply(true));

    push.emitMessage();
    await jest.advanceTimersByTimeAsync(0);

    expect(getPlan()).toBe('pro');
  });
});

test('a device that never signed in sends no request', async () => {
  const { server, push } = await openAccountStore({});

  push.emitMessage();
  await checkAfter(20 * DAY_MS);

  expect(server.requests).toEqual([]);
});

describe('a pending purchase', () => {
  const openWithPendingPurchase = () =>
    openAccountStore({
      ...buildSignedInAccount(),
      purchasePendingSince: new Date().toISOString(),
    });

  test('is verified once the store completes it', async () => {
    const { server, billing } = await openWithPendingPurchase();

    const purchaseReceipt = billing.completePurchase();
    await checkAfter(CHECK_INTERVAL_MS);

    expect(server.requests).toMatchObject([{ body: { purchaseReceipt } }]);
  });

  test('is dropped after 7 days', async () => {
    const { getEntitlement } = await openWithPendingPurchase();

    await checkAfter(7 * DAY_MS);

    expect(getEntitlement().purchasePendingSince).toBeNull();
  });
});
