import type { Unsubscribe } from '../../types/common';
import { calculateBackoffDelay } from '../../utils/backoff';
import { formatServerUrl } from './formatServerUrl';
import type { paths } from './schema.generated';

const PATH: keyof paths = '/devices/events';

/**
 * Calls `onChange` when the account's slots may have changed. That includes each connection and
 * reconnection, because the server does not replay the changes that a client missed.
 */
export function watchSlots(
  apiBaseUrl: string,
  sessionToken: string,
  onChange: () => void,
): Unsubscribe {
  const url = formatServerUrl(apiBaseUrl, PATH).replace(/^http/, 'ws');
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  let socket = openSocket();

  function openSocket(): WebSocket {
    const newSocket = new WebSocket(url, ['session', sessionToken]);
    newSocket.onopen = () => {
      // Android ignores close() on a socket that is still connecting.
      if (isStopped) {
        newSocket.close();
        return;
      }
      failureCount = 0;
      onChange();
    };
    newSocket.onmessage = () => onChange();
    newSocket.onclose = scheduleReconnect;
    return newSocket;
  }

  function scheduleReconnect(): void {
    if (isStopped) {
      return;
    }
    reconnectTimer = setTimeout(() => {
      socket = openSocket();
    }, calculateBackoffDelay(failureCount));
    failureCount += 1;
  }

  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    socket.close();
  };
}
