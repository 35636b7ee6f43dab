import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import type { SecretStore } from './platform';

function formatSecretName(pairingId: string): string {
  return `pairToken.${pairingId}`;
}

export async function loadPairToken(
  secrets: SecretStore,
  pairingId: string,
): Promise<Uint8Array | null> {
  const secret = await secrets.getSecret(formatSecretName(pairingId));
  return secret === null ? null : hexToBytes(secret);
}

export function savePairToken(
  secrets: SecretStore,
  pairingId: string,
  pairToken: Uint8Array,
): Promise<void> {
  return secrets.setSecret(formatSecretName(pairingId), bytesToHex(pairToken));
}

export function deletePairToken(
  secrets: SecretStore,
  pairingId: string,
): Promise<void> {
  return secrets.deleteSecret(formatSecretName(pairingId));
}
