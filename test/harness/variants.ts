import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { i18n } from '../../src/i18n';
import { VIEWPORTS } from './environment';
import { test } from './fixtures';
import { setSafeAreaInsets } from './safeArea';

const NOTCH_INSETS = { top: 47, bottom: 34 };
const TABLET_INSETS = { top: 24, bottom: 20 };

const VARIANTS = [
  { name: 'phone-dark', viewport: VIEWPORTS.phone, insets: NOTCH_INSETS },
  {
    name: 'phone-light',
    viewport: VIEWPORTS.phone,
    insets: NOTCH_INSETS,
    themeId: 'paper',
  },
  { name: 'tablet-dark', viewport: VIEWPORTS.tablet, insets: TABLET_INSETS },
  {
    name: 'tablet-light',
    viewport: VIEWPORTS.tablet,
    insets: TABLET_INSETS,
    themeId: 'paper',
  },
  {
    name: 'phone-landscape',
    viewport: VIEWPORTS.phoneLandscape,
    insets: { left: 47, right: 47, bottom: 21 },
  },
  {
    name: 'small-german',
    viewport: VIEWPORTS.smallPhone,
    insets: { top: 20 },
    language: 'de',
  },
  {
    name: 'phone-arabic',
    viewport: VIEWPORTS.phone,
    insets: NOTCH_INSETS,
    language: 'ar',
  },
  {
    name: 'large-text',
    viewport: VIEWPORTS.phone,
    insets: NOTCH_INSETS,
    fontScale: 1.35,
  },
];

/** Longer than the app's springs take to settle. */
const ANIMATION_DURATION_MS = 600;

interface Variant {
  /** Translates into the variant's language, so that locators work in each. */
  t: TFunction;
  /** Writes build/screenshots/<variant>/<name>.png. */
  captureScreen(page: Page, name: string): Promise<void>;
}

/** Defines the same screenshot tests for each combination of size, theme and language. */
export function describeVariants(defineTests: (variant: Variant) => void) {
  for (const {
    name: variantName,
    viewport,
    insets,
    themeId = 'graphite',
    language = 'en',
    fontScale = 1,
  } of VARIANTS) {
    test.describe(variantName, () => {
      test.use({ viewport, defaultSettings: { themeId, language } });

      test.beforeEach(async ({ page }) => {
        await page.addInitScript(
          `localStorage.previewFontScale = ${fontScale}`,
        );
        await setSafeAreaInsets(page, insets);
      });

      defineTests({
        t: i18n.getFixedT(language),
        async captureScreen(page, name) {
          await page.waitForTimeout(ANIMATION_DURATION_MS);
          await page.screenshot({
            path: `build/screenshots/${variantName}/${name}.png`,
          });
        },
      });
    });
  }
}
