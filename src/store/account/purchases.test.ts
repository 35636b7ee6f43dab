import {
  buildSignedInAccount,
  openAccountStore,
} from '../../../test/accountStore';
import {
  buildEntitlementReply,
  buildFailureReply,
  type ScriptedReply,
} from '../../../test/fakes/ScriptedServer';
import { buyPro, restorePro } from './purchases';

test.each<[string, ScriptedReply]>([
  ['the account already has Pro', buildEntitlementReply(true)],
  ['Pro is on two other devices', buildFailureReply(409, 'deviceLimit')],
  ['the session has ended', buildFailureReply(401, 'sessionEnded')],
  ['the server is unreachable', 'networkError'],
])('nothing is charged when %s', async (_, reply) => {
  const { store, server, billing } = await openAccountStore(
    buildSignedInAccount(),
  );
  server.setReply(reply);

  await Promise.allSettled([store.dispatch(buyPro(billing))]);

  expect(billing.ownedReceipt).toBeNull();
});

test('the receipt is kept when the connection drops during the payment', async () => {
  const app = await openAccountStore(buildSignedInAccount());
  app.server.createReply = () =>
    app.billing.ownedReceipt ? 'networkError' : buildEntitlementReply(false);

  await expect(app.store.dispatch(buyPro(app.billing))).rejects.toMatchObject({
    code: 'unreachable',
  });

  expect(app.getEntitlement().unverifiedReceipt).toMatch(/^dev:/);
});

test('Restore finds Pro that was bought in the other store', async () => {
  const app = await openAccountStore(buildSignedInAccount());
  app.server.setReply(buildEntitlementReply(true));

  await app.store.dispatch(restorePro(app.billing));

  expect(app.getPlan()).toBe('pro');
});

test('Restore reports when there is no purchase', async () => {
  const app = await openAccountStore(buildSignedInAccount());
  app.server.setReply(buildEntitlementReply(false));

  const actual = await app.store.dispatch(restorePro(app.billing));

  expect(actual).toBe('nothingToRestore');
});
