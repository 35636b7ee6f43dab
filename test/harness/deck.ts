import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type settingsStrings from '../../src/i18n/en/settings.json';

type SettingsLink = keyof typeof settingsStrings.links;

/** Opens the toolbar's menu if the toolbar is collapsed, and returns whether it is. */
export async function expandToolbar(page: Page) {
  await page.getByRole('toolbar').waitFor();
  const menuButton = page.getByTestId('toolbar-menu');
  const isCollapsed = await menuButton.isVisible();
  if (isCollapsed) {
    await menuButton.click();
  }
  return isCollapsed;
}

/** Presses a button of the deck's toolbar, through its menu where the toolbar is collapsed. */
export async function openFromToolbar(page: Page, label: string) {
  const button = page.getByRole('button', { name: label, exact: true });
  if (await expandToolbar(page)) {
    // A key can have the same label as a menu item.
    await button.and(page.locator(':not([data-testid^="control-"])')).click();
  } else {
    await page.getByRole('toolbar').locator(button).click();
  }
}

/** Goes from the deck, through Settings, to the screen of `link`. */
export async function openFromSettings(
  page: Page,
  t: TFunction,
  link: SettingsLink,
) {
  await openFromToolbar(page, t('deck.toolbar.settings'));
  await page
    .getByRole('button', { name: t(`settings.links.${link}`), exact: true })
    .click();
}
