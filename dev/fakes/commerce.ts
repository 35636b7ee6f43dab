import type { CommerceServices } from '../../src/services/commerce';

export function createFakeCommerce(apiBaseUrl: string | null) {
  return { apiBaseUrl } satisfies CommerceServices;
}
