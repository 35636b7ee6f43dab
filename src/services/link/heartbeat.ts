import { HEARTBEAT_TIMEOUT_MS, PING_INTERVAL_MS } from '../../constants/link';

interface Heartbeat {
  recordMessage(): void;
  stop(): void;
}

/** Calls `sendPing` every second, and `onTimeout` after 3 seconds without a recorded message. */
export function startHeartbeat(
  sendPing: () => void,
  onTimeout: () => void,
): Heartbeat {
  let lastMessageAt = Date.now();
  const pingTimer = setInterval(sendPing, PING_INTERVAL_MS);
  let timeoutTimer = setTimeout(checkTimeout, HEARTBEAT_TIMEOUT_MS);

  // Rescheduling here instead of on each message keeps timer calls out of a knob's drag.
  function checkTimeout(): void {
    const remainingMs = lastMessageAt + HEARTBEAT_TIMEOUT_MS - Date.now();
    if (remainingMs > 0) {
      timeoutTimer = setTimeout(
        checkTimeout,
        Math.min(remainingMs, HEARTBEAT_TIMEOUT_MS),
      );
    } else {
      onTimeout();
    }
  }

  return {
    recordMessage() {
      lastMessageAt = Date.now();
    },
    stop() {
      clearInterval(pingTimer);
      clearTimeout(timeoutTimer);
    },
  };
}
