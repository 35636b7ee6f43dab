import type { Refusal } from '../../types/handshake';

/** Why a handshake ended. `unreachable` covers timeouts, closed sockets and malformed replies. */
export type HandshakeFailure = Refusal | 'unreachable';

/** A cleartext refusal. It is unauthenticated, so it must never cause a pair token to be deleted. */
export class RefusalError extends Error {
  constructor(readonly refusal: Refusal) {
    super(`handshake refused: ${refusal}`);
  }
}

export function classifyHandshakeError(error: unknown): HandshakeFailure {
  return error instanceof RefusalError ? error.refusal : 'unreachable';
}
