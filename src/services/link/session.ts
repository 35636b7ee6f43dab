import { utf8ToBytes } from '@noble/hashes/utils.js';
import { PROTOCOL_VERSION } from '../../constants/link';
import type { Address } from '../../types/computer';
import { FrameCodec } from './FrameCodec';
import { startHeartbeat } from './heartbeat';
import { startNoiseHandshake, type Credentials } from './noise';
import { raceAddresses } from './raceAddresses';
import type { Frame, Socket } from './Socket';

export interface Session {
  address: Address;
  sendMessage(message: Uint8Array): void;
  /** Resolves when the connection has ended. */
  closed: Promise<void>;
}

export interface SessionOptions {
  addresses: Address[];
  credentials: Credentials;
  deviceName: string;
  /** Aborting it ends the attempt or the session. */
  signal: AbortSignal;
  onMessage(message: Uint8Array): void;
}

function requireBinary(frame: Frame): Uint8Array {
  if (typeof frame === 'string') {
    throw new Error('received a text frame, expected a binary frame');
  }
  return frame;
}

async function authenticate(
  socket: Socket,
  credentials: Credentials,
): Promise<FrameCodec> {
  const handshake = startNoiseHandshake(credentials);
  const opening = {
    t: 'connect',
    version: PROTOCOL_VERSION,
    pairingId: credentials.pairingId,
  };
  const response = await socket.exchangeFrames(
    JSON.stringify(opening),
    handshake.request,
  );
  return new FrameCodec(handshake.readResponse(requireBinary(response)));
}

/** Opens the encrypted connection on whichever address proves that it holds the pair token. */
export async function openSession({
  addresses,
  credentials,
  deviceName,
  signal,
  onMessage,
}: SessionOptions): Promise<Session> {
  const { socket, outcome: codec } = await raceAddresses(
    addresses,
    signal,
    candidate => authenticate(candidate, credentials),
  );
  const sendMessage = (message: Uint8Array) =>
    codec.encodeMessage(message).forEach(frame => socket.sendFrame(frame));
  const sendJson = (message: object) =>
    sendMessage(utf8ToBytes(JSON.stringify(message)));
  const heartbeat = startHeartbeat(
    () => sendJson({ t: 'ping' }),
    () => socket.close(),
  );

  function decodeOrClose(frame: Frame): Uint8Array | null {
    try {
      return codec.decodeFrame(requireBinary(frame));
    } catch {
      socket.close();
      return null;
    }
  }

  function handleFrame(frame: Frame): void {
    heartbeat.recordMessage();
    const message = decodeOrClose(frame);
    if (message) {
      onMessage(message);
    }
  }

  const closed = new Promise<void>(resolve =>
    socket.setListener({ onFrame: handleFrame, onClose: resolve }),
  );
  sendJson({ t: 'hello', deviceName });
  return {
    address: socket.address,
    sendMessage,
    closed: closed.then(heartbeat.stop),
  };
}
