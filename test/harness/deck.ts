import type { Page } from '@playwright/test';

/** Presses a button of the deck's toolbar, through its menu where the toolbar is collapsed. */
export async function openFromToolbar(page: Page, label: string) {
  const button = page.getByRole('button', { name: label, exact: true });
  const toolbar = page.getByRole('toolbar');
  await toolbar.waitFor();
  const menuButton = toolbar.getByTestId('toolbar-menu');
  if (await menuButton.isVisible()) {
    await menuButton.click();
    // A key can have the same label as a menu item.
    await button.and(page.locator(':not([data-testid^="control-"])')).click();
  } else {
    await toolbar.locator(button).click();
  }
}
