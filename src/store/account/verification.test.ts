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
import { createMemorySecrets } from '../../../test/fakes/storage';
import { saveReceipt } from './entitlementSlice';
import { signOut } from './session';
import { verifyPro, verifyProSilently } from './verification';

const RECEIPT = 'dev:order-1';

beforeEach(() => jest.useFakeTimers());

/** Verifies a new receipt, to which the server gives `receiptReply`. */
async function verifyReceipt(
  receiptReply: ScriptedReply,
  hasEarlierPurchase = false,
) {
  const app = await openAccountStore(buildSignedInAccount());
  app.server.createReply = ({ body }) =>
    body?.purchaseReceipt
      ? receiptReply
      : buildEntitlementReply(hasEarlierPurchase);
  app.store.dispatch(saveReceipt(RECEIPT));
  await app.store.dispatch(verifyProSilently());
  return app;
}

describe('a receipt', () => {
  test.each<[string, ScriptedReply]>([
    ['the server is unreachable', 'networkError'],
    ['the store is down', buildFailureReply(503, 'storeUnavailable')],
    ['the payment is pending', buildFailureReply(422, 'purchasePending')],
    ['the session has ended', buildFailureReply(401, 'sessionEnded')],
  ])('is kept when %s', async (_, reply) => {
    const { getEntitlement } = await verifyReceipt(reply);

    expect(getEntitlement().unverifiedReceipt).toBe(RECEIPT);
  });

  test.each<[string, ScriptedReply]>([
    ['with a slot', buildEntitlementReply(true)],
    ['without a free slot', buildFailureReply(409, 'deviceLimit')],
  ])('is dropped once it is bound %s', async (_, reply) => {
    const { getEntitlement } = await verifyReceipt(reply);

    expect(getEntitlement().unverifiedReceipt).toBeNull();
  });

  test('that is refused is replaced by the reason', async () => {
    const { getEntitlement } = await verifyReceipt(
      buildFailureReply(403, 'purchaseBound'),
    );

    expect(getEntitlement()).toMatchObject({
      unverifiedReceipt: null,
      receiptRefusal: 'purchaseBound',
    });
  });

  test("that cannot be checked does not block the account's earlier purchase", async () => {
    const { getPlan } = await verifyReceipt(
      buildFailureReply(503, 'storeUnavailable'),
      true,
    );

    expect(getPlan()).toBe('pro');
  });
});

describe('a late reply', () => {
  async function startSlowVerification() {
    const app = await openAccountStore(buildSignedInAccount());
    const sendReply = app.server.delayReply();
    const verification = app.store.dispatch(verifyPro());
    await jest.advanceTimersByTimeAsync(0);
    return {
      ...app,
      finishVerification(reply: ScriptedReply) {
        sendReply(reply);
        return verification;
      },
    };
  }

  test('does not undo a newer one', async () => {
    const app = await startSlowVerification();
    app.server.setReply(buildEntitlementReply(true));
    await app.store.dispatch(verifyPro());

    await app.finishVerification(buildEntitlementReply(false));

    expect(app.getEntitlement().refusal).toBeNull();
  });

  test('does not grant Pro after a sign-out', async () => {
    const app = await startSlowVerification();
    app.server.setReply('networkError');
    await app.store.dispatch(signOut());

    await app.finishVerification(buildEntitlementReply(true));

    expect(app.getPlan()).toBe('free');
  });
});

test('a device without its session token asks for a new sign-in and keeps Pro', async () => {
  const app = await openAccountStore(buildProAccount(), {
    secrets: createMemorySecrets(),
  });

  await app.store.dispatch(verifyPro());

  expect(app.getEntitlement().refusal).toBe('sessionEnded');
  expect(app.getPlan()).toBe('pro');
});
