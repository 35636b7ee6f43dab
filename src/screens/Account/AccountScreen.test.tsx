import { screen } from '@testing-library/react-native';
import { openAccountStore } from '../../../test/accountStore';
import { renderInApp } from '../../../test/renderInApp';
import type { Services } from '../../services/services';
import AccountScreen from './AccountScreen';

test.each<[string, Partial<Services>, RegExp]>([
  [
    'billing',
    { billing: undefined },
    /^Purchases are not available in this build/,
  ],
  [
    'a server',
    { apiBaseUrl: null },
    /^Sign-in and purchases are not available/,
  ],
])(
  'a build without %s says why Buy Pro is off',
  async (_, services, expectedMessage) => {
    await renderInApp(<AccountScreen />, await openAccountStore({}, services));

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Buy Pro' })).toBeDisabled();
  },
);

test('a build without an ad provider announces no ads', async () => {
  await renderInApp(
    <AccountScreen />,
    await openAccountStore({}, { ads: undefined }),
  );

  expect(await screen.findByText(/This build shows no ads/)).toBeOnTheScreen();
});
