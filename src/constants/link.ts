export const PROTOCOL_VERSION = 1;
export const DEFAULT_PORT = 47810;
export const SERVICE_TYPE = 'maccontrolpad';

export const HANDSHAKE_TIMEOUT_MS = 5000;
export const PING_INTERVAL_MS = 1000;
export const HEARTBEAT_TIMEOUT_MS = 3000;

export const INITIAL_BACKOFF_MS = 1000;
export const MAX_BACKOFF_MS = 30_000;

export const MAX_MESSAGE_BYTES = 1024 * 1024;
/** A Noise message of 65,535 bytes, less its tag and the flag byte. */
export const MAX_FRAGMENT_BYTES = 65_518;
