import { Linking } from 'react-native';

/** Opens web addresses only, so that an ad cannot start a call or send a deep link to another app. */
export function openAdTarget(targetUrl: string): void {
  if (/^https?:\/\//i.test(targetUrl)) {
    Linking.openURL(targetUrl).catch((error: unknown) =>
      console.warn('Linking.openURL failed for an ad', error),
    );
  }
}
