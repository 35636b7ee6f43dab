import type { Page } from '@playwright/test';
import type { EdgeInsets } from 'react-native-safe-area-context';

export async function setSafeAreaInsets(
  page: Page,
  insets: Partial<EdgeInsets>,
) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
