import type { Unsubscribe } from '../types/common';

export type PurchaseResult =
  | { status: 'purchased'; receipt: string }
  /** `pending`: the store waits for an approval or a payment, after which restore() finds it. */
  | { status: 'cancelled' | 'pending' };

/**
 * The app store's billing. A receipt is `appStore:<signed transaction>` or
 * `googlePlay:<purchase token>`. Both methods reject when the store fails.
 */
export interface Billing {
  buyPro(): Promise<PurchaseResult>;
  /** Returns the store account's receipt for Pro, or null. It must not prompt the user. */
  restore(): Promise<string | null>;
}

/** The parts of an ad, which the strip arranges to fit its rectangle. */
export interface StripCreative {
  headline: string;
  body: string;
  iconUri: string;
  targetUrl: string;
}

export interface FullscreenCreative {
  headline: string;
  videoUri: string;
  targetUrl: string;
}

/** Both methods resolve with null when no ad is available. */
export interface AdProvider {
  loadStrip(): Promise<StripCreative | null>;
  loadFullscreen(): Promise<FullscreenCreative | null>;
}

/** Every message means that the entitlement may have changed, so messages have no content. */
export interface PushService {
  register(): Promise<void>;
  onMessage(listener: () => void): Unsubscribe;
}

/** A build without one of the optional services works without that feature. */
export interface CommerceServices {
  /** The server's address, or null in a build without a server. */
  apiBaseUrl: string | null;
  billing?: Billing;
  ads?: AdProvider;
  push?: PushService;
}

/** A build without a server shows no ads, since Pro could not remove them. */
export function getAdProvider({
  ads,
  apiBaseUrl,
}: CommerceServices): AdProvider | undefined {
  return apiBaseUrl === null ? undefined : ads;
}
