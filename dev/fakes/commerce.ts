import type {
  AdProvider,
  Billing,
  CommerceServices,
  FullscreenCreative,
  PurchaseResult,
  StripCreative,
} from '../../src/services/commerce';
import { createId } from '../../src/utils/id';

/** An app store that charges nothing. Only the dev server accepts its receipts. */
export class FakeBilling implements Billing {
  /** How buyPro() ends. */
  outcome: PurchaseResult['status'] | 'failed' = 'purchased';
  ownedReceipt: string | null = null;

  async buyPro(): Promise<PurchaseResult> {
    if (this.outcome === 'failed') {
      throw new Error('FakeBilling.outcome is "failed"');
    }
    return this.outcome === 'purchased'
      ? { status: 'purchased', receipt: this.completePurchase() }
      : { status: this.outcome };
  }

  async restore(): Promise<string | null> {
    return this.ownedReceipt;
  }

  /** Makes the store account own Pro, as the approval of a pending purchase does. */
  completePurchase(): string {
    this.ownedReceipt ??= `dev:${createId()}`;
    return this.ownedReceipt;
  }
}

/** Advertises an invented product. The dev server hosts its icon, video and page. */
export class FakeAdProvider implements AdProvider {
  hasAds = true;

  constructor(private readonly baseUrl: string) {}

  async loadStrip(): Promise<StripCreative | null> {
    return this.createCreative({
      body: 'Warm light for late edits',
      iconUri: `${this.baseUrl}/icon.png`,
    });
  }

  async loadFullscreen(): Promise<FullscreenCreative | null> {
    return this.createCreative({ videoUri: `${this.baseUrl}/video.mp4` });
  }

  private createCreative<Parts>(parts: Parts) {
    return this.hasAds
      ? { headline: 'Sample Lamp', targetUrl: `${this.baseUrl}/`, ...parts }
      : null;
  }
}

export function createFakeCommerce(apiBaseUrl: string | null) {
  return {
    apiBaseUrl,
    billing: new FakeBilling(),
    ads: apiBaseUrl ? new FakeAdProvider(`${apiBaseUrl}/dev/ads`) : undefined,
  } satisfies CommerceServices;
}
