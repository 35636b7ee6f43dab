import type { Address } from '../../types/computer';
import { RefusalError } from './errors';
import { Socket } from './Socket';

/**
 * Opens a socket to every address at once, because a computer also advertises VPN and virtual
 * machine addresses that never answer. Resolves with the first socket on which `runHandshake`
 * succeeds, and closes the others. Aborting `signal` closes all of them, also after success.
 */
export async function raceAddresses<Outcome>(
  addresses: Address[],
  signal: AbortSignal,
  runHandshake: (socket: Socket) => Promise<Outcome>,
): Promise<{ socket: Socket; outcome: Outcome }> {
  const sockets = addresses.map(address => new Socket(address));
  signal.addEventListener('abort', () =>
    sockets.forEach(socket => socket.close()),
  );
  const attempts = sockets.map(async socket => {
    await socket.waitUntilOpen();
    return { socket, outcome: await runHandshake(socket) };
  });

  try {
    const winner = await Promise.any(attempts);
    sockets
      .filter(socket => socket !== winner.socket)
      .forEach(socket => socket.close());
    return winner;
  } catch (error) {
    sockets.forEach(socket => socket.close());
    const { errors } = error as AggregateError;
    throw errors.find(cause => cause instanceof RefusalError) ?? error;
  }
}
