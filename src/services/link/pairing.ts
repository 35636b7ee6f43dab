import { equalBytes } from '@noble/curves/utils.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import * as v from 'valibot';
import { PROTOCOL_VERSION } from '../../constants/link';
import type { Address } from '../../types/computer';
import {
  PairChallengeSchema,
  PairConfirmSchema,
  PairShareSchema,
} from '../../types/handshake';
import { createId } from '../../utils/id';
import { classifyHandshakeError, type HandshakeFailure } from './errors';
import type { Credentials } from './noise';
import { raceAddresses } from './raceAddresses';
import type { Socket } from './Socket';
import { startSpake2Exchange, type Spake2Parameters } from './spake2';

export interface PairingChallenge {
  address: Address;
  /** Makes one attempt. After a wrongCode refusal it may be called again. */
  submitCode(code: string): Promise<Credentials>;
}

interface PairingOptions {
  addresses: Address[];
  signal: AbortSignal;
  /** Called when the challenge ends while the user is typing. */
  onEnd(failure: HandshakeFailure): void;
}

async function exchangeMessage<Reply>(
  socket: Socket,
  message: object,
  schema: v.GenericSchema<unknown, Reply>,
): Promise<Reply> {
  const reply = await socket.exchangeFrames(JSON.stringify(message));
  return v.parse(v.pipe(v.string(), v.parseJson(), schema), reply);
}

async function derivePairToken(
  socket: Socket,
  parameters: Spake2Parameters,
): Promise<Uint8Array> {
  const exchange = startSpake2Exchange(parameters);
  const { share } = await exchangeMessage(
    socket,
    { t: 'pairShare', share: bytesToHex(exchange.share) },
    PairShareSchema,
  );
  const keys = exchange.deriveKeys(hexToBytes(share));
  const { confirmation } = await exchangeMessage(
    socket,
    { t: 'pairConfirm', confirmation: bytesToHex(keys.deckConfirmation) },
    PairConfirmSchema,
  );
  if (!equalBytes(hexToBytes(confirmation), keys.computerConfirmation)) {
    throw new Error("the computer's confirmation does not match");
  }
  return keys.pairToken;
}

/** Makes the computer display a code. Aborting `signal` removes the code and closes the socket. */
export async function startPairing({
  addresses,
  signal,
  onEnd,
}: PairingOptions): Promise<PairingChallenge> {
  // Only one socket may send pairStart, because the computer admits one pairing at a time.
  const { socket } = await raceAddresses(addresses, signal, () =>
    Promise.resolve(),
  );
  const pairingId = createId();
  const { computerId, salt } = await exchangeMessage(
    socket,
    { t: 'pairStart', version: PROTOCOL_VERSION, pairingId },
    PairChallengeSchema,
  );
  // Between attempts, the only message that the computer sends is codeExpired.
  const watchForEnd = () =>
    socket.setListener({
      onFrame: () => {
        socket.setListener({});
        onEnd('codeExpired');
      },
      onClose: () => onEnd('unreachable'),
    });
  watchForEnd();

  return {
    address: socket.address,
    async submitCode(code) {
      try {
        const pairToken = await derivePairToken(socket, {
          code,
          salt: hexToBytes(salt),
          pairingId,
          computerId,
        });
        return { computerId, pairingId, pairToken };
      } catch (error) {
        if (classifyHandshakeError(error) === 'wrongCode') {
          watchForEnd();
        }
        throw error;
      }
    },
  };
}
