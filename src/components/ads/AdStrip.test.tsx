import { Text } from 'react-native';
import { act, screen } from '@testing-library/react-native';
import { buildProAccount, openAccountStore } from '../../../test/accountStore';
import { renderInApp } from '../../../test/renderInApp';
import type { Services } from '../../services/services';
import type { Entitlement } from '../../types/entitlement';
import AdStrip from './AdStrip';

const AFTER_TRIAL = { hasTrialEnded: true };

function createProvider(loadAd: () => Promise<null>) {
  return { ads: { loadStrip: loadAd, loadFullscreen: loadAd } };
}

async function renderStrip(
  entitlement: Partial<Entitlement>,
  services?: Partial<Services>,
) {
  const rendering = renderInApp(
    <AdStrip>
      <Text>Info panel</Text>
    </AdStrip>,
    await openAccountStore(entitlement, services),
  );
  // The provider answers in a microtask, which must run inside act.
  await act(() => rendering);
}

test('an ad replaces the children after the trial', async () => {
  await renderStrip(AFTER_TRIAL);

  expect(
    screen.getByRole('link', { name: 'Ad: Sample Lamp' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Info panel')).toBeNull();
});

test.each<[string, Partial<Entitlement>, Partial<Services>]>([
  ['during the trial', {}, {}],
  ['with Pro', buildProAccount(), {}],
  ['when no ad is available', AFTER_TRIAL, createProvider(async () => null)],
  [
    'when the provider fails',
    AFTER_TRIAL,
    createProvider(() => Promise.reject(new Error('offline'))),
  ],
  ['in a build without a provider', AFTER_TRIAL, { ads: undefined }],
  ['in a build without a server', AFTER_TRIAL, { apiBaseUrl: null }],
])('the children stay %s', async (_, entitlement, services) => {
  await renderStrip(entitlement, services);

  expect(screen.getByText('Info panel')).toBeOnTheScreen();
});
