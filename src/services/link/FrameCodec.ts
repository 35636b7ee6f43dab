import { concatBytes } from '@noble/hashes/utils.js';
import { MAX_FRAGMENT_BYTES, MAX_MESSAGE_BYTES } from '../../constants/link';
import type { TransportCiphers } from './noise';

const FLAG_FINAL = 0;
const FLAG_CONTINUED = 1;

/** Splits messages into encrypted frames and reassembles them. */
export class FrameCodec {
  private partialMessage: Uint8Array = new Uint8Array(0);

  constructor(private readonly ciphers: TransportCiphers) {}

  /** Every returned frame must be sent, in order, because nonces are implicit. */
  encodeMessage(message: Uint8Array): Uint8Array[] {
    const frameCount = Math.max(
      Math.ceil(message.length / MAX_FRAGMENT_BYTES),
      1,
    );
    return Array.from({ length: frameCount }, (_, index) => {
      const flag = index === frameCount - 1 ? FLAG_FINAL : FLAG_CONTINUED;
      const fragment = message.subarray(
        index * MAX_FRAGMENT_BYTES,
        (index + 1) * MAX_FRAGMENT_BYTES,
      );
      return this.ciphers.sendCipher.encrypt(
        concatBytes(Uint8Array.of(flag), fragment),
      );
    });
  }

  /** Returns the message that `frame` completes, or null. After it throws, the connection must close. */
  decodeFrame(frame: Uint8Array): Uint8Array | null {
    const plaintext = this.ciphers.receiveCipher.decrypt(frame);
    const flag = plaintext[0];
    if (flag !== FLAG_FINAL && flag !== FLAG_CONTINUED) {
      throw new Error(`frame flag must be 0 or 1, received ${flag}`);
    }
    const message = concatBytes(this.partialMessage, plaintext.subarray(1));
    if (message.length > MAX_MESSAGE_BYTES) {
      throw new Error(`message exceeds ${MAX_MESSAGE_BYTES} bytes`);
    }
    this.partialMessage = flag === FLAG_FINAL ? new Uint8Array(0) : message;
    return flag === FLAG_FINAL ? message : null;
  }
}
