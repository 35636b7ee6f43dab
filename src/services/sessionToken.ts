import { ApiError } from './api/ApiError';
import type { SecretStore } from './platform';

const SECRET_NAME = 'sessionToken';

/** Rejects with `sessionEnded` when there is none, as on a device that was restored from a backup. */
export async function loadSessionToken(secrets: SecretStore): Promise<string> {
  const sessionToken = await secrets.getSecret(SECRET_NAME);
  if (sessionToken === null) {
    throw new ApiError('sessionEnded', `secret ${SECRET_NAME} is missing`);
  }
  return sessionToken;
}

export function saveSessionToken(
  secrets: SecretStore,
  sessionToken: string,
): Promise<void> {
  return secrets.setSecret(SECRET_NAME, sessionToken);
}

export function deleteSessionToken(secrets: SecretStore): Promise<void> {
  return secrets.deleteSecret(SECRET_NAME);
}
