import { validate as isUuid } from 'uuid';
import { buildProAccount, openAccountStore } from '../../../test/accountStore';
import type { Entitlement } from '../../types/entitlement';
import { deleteAccount, signIn, signOut } from './session';

async function signInAs(email: string, entitlement: Partial<Entitlement> = {}) {
  const app = await openAccountStore(entitlement);
  app.server.setReply({ status: 200, data: { token: 'new-token', email } });
  await app.store.dispatch(signIn(email, '123456'));
  return app;
}

describe('signing in', () => {
  test('puts the token in the keychain and not in the state', async () => {
    const { store, services } = await signInAs('ana@example.com');

    expect(await services.secrets.getSecret('sessionToken')).toBe('new-token');
    expect(JSON.stringify(store.getState())).not.toContain('new-token');
  });

  test('uses the same device UUID after a reinstall', async () => {
    const expected = (await signInAs('ana@example.com')).getEntitlement()
      .deviceId;

    const actual = (await signInAs('ana@example.com')).getEntitlement()
      .deviceId;

    expect(isUuid(actual)).toBe(true);
    expect(actual).toBe(expected);
  });

  test.each([
    ['the same address keeps', 'ana@example.com', 'pro'],
    ['another address removes', 'ben@example.com', 'free'],
  ])('again with %s Pro', async (_, email, expectedPlan) => {
    const { getPlan } = await signInAs(email, {
      ...buildProAccount(),
      refusal: 'sessionEnded',
    });

    expect(getPlan()).toBe(expectedPlan);
  });
});

describe('signing out', () => {
  test('removes Pro before the server answers', async () => {
    const { store, server, getPlan } = await openAccountStore(
      buildProAccount(),
    );
    server.delayReply();

    store.dispatch(signOut());

    expect(getPlan()).toBe('free');
  });

  test('releases this device', async () => {
    const { store, server } = await openAccountStore(buildProAccount());
    server.setReply({ status: 200, data: { slots: [] } });

    const actual = await store.dispatch(signOut());

    expect(server.requests).toEqual([
      { path: '/devices/release', body: { deviceId: 'phone' } },
    ]);
    expect(actual).toEqual({ isSlotStillHeld: false });
  });

  test('offline deletes the token and reports that the slot is still held', async () => {
    const { store, services } = await openAccountStore(buildProAccount());

    const actual = await store.dispatch(signOut());

    expect(await services.secrets.getSecret('sessionToken')).toBeNull();
    expect(actual).toEqual({ isSlotStillHeld: true });
  });
});

test('a failed deletion leaves the account signed in', async () => {
  const { store, getEntitlement } = await openAccountStore(buildProAccount());
  const expected = getEntitlement();

  await expect(store.dispatch(deleteAccount())).rejects.toMatchObject({
    code: 'unreachable',
  });

  expect(getEntitlement()).toEqual(expected);
});
