import { MAX_PORT } from '../../constants/limits';

const WEB_ADDRESS =
  /^(?:(https?):\/\/)?([^\s/\\?#:@[\]]+|\[[\da-f:]+\])(:\d{1,5})?([/?#].*)?$/i;
const LOCAL_HOST = /^(localhost|.+\.local|[\d.]+|\[.+\])$/i;
const DOMAIN_NAME = /^[^.]+(\.[^.]+)+$/;

/**
 * Returns the HTTP or HTTPS URL of a typed address, or null. Without a scheme, an IP address or a
 * local name gets HTTP, because such a host rarely has a certificate, and a domain gets HTTPS.
 */
export function parseWebAddress(text: string): string | null {
  const match = WEB_ADDRESS.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, typedScheme, host, port = '', suffix = ''] = match;
  const isLocal = LOCAL_HOST.test(host);
  const isHostValid = Boolean(typedScheme) || isLocal || DOMAIN_NAME.test(host);
  if (!isHostValid || Number(port.slice(1)) > MAX_PORT) {
    return null;
  }
  const scheme = typedScheme ?? (isLocal ? 'http' : 'https');
  const origin = `${scheme}://${host}${port}`.toLowerCase();
  return origin + suffix.replace(/\s/g, encodeURIComponent);
}

/** Returns the host and port of `url`, without its credentials, path and query, which can hold an API key. */
export function getUrlHost(url: string): string {
  return url.replace(/^\w+:\/\/([^/?#]*@)?|[/?#].*$/g, '');
}
