import * as v from 'valibot';
import { HANDSHAKE_TIMEOUT_MS } from '../../constants/link';
import type { Address } from '../../types/computer';
import { RefusalMessageSchema } from '../../types/handshake';
import { formatSocketUrl } from '../../utils/address';
import { RefusalError } from './errors';

export type Frame = string | Uint8Array;

interface SocketListener {
  onOpen?(): void;
  onFrame?(frame: Frame): void;
  onClose?(): void;
}

const RefusalFrameSchema = v.pipe(
  v.string(),
  v.parseJson(),
  RefusalMessageSchema,
);

/** A WebSocket with one replaceable listener, and promises for the steps of a handshake. */
export class Socket {
  private readonly webSocket: WebSocket;
  private listener: SocketListener = {};
  private isClosed = false;

  constructor(readonly address: Address) {
    this.webSocket = new WebSocket(formatSocketUrl(address));
    // React Native's type declarations omit binaryType, although it implements the property.
    Object.assign(this.webSocket, { binaryType: 'arraybuffer' });
    this.webSocket.onopen = () => this.listener.onOpen?.();
    this.webSocket.onmessage = ({ data }) =>
      this.listener.onFrame?.(
        typeof data === 'string' ? data : new Uint8Array(data),
      );
    this.webSocket.onclose = () => this.close();
  }

  setListener(listener: SocketListener): void {
    if (this.isClosed) {
      listener.onClose?.();
    } else {
      this.listener = listener;
    }
  }

  /** Drops `frame` unless the socket is open. */
  sendFrame(frame: Frame): void {
    if (this.webSocket.readyState === WebSocket.OPEN) {
      this.webSocket.send(frame);
    }
  }

  /** Notifies the listener at once, because a peer that stopped answering never confirms a close. */
  close(): void {
    if (this.isClosed) {
      return;
    }
    const { onClose } = this.listener;
    this.isClosed = true;
    this.listener = {};
    this.webSocket.close();
    onClose?.();
  }

  waitUntilOpen(): Promise<void> {
    return this.waitForEvent(resolve => ({ onOpen: resolve }));
  }

  /** Sends `frames` and resolves with the reply. A refusal rejects with RefusalError. */
  async exchangeFrames(...frames: Frame[]): Promise<Frame> {
    frames.forEach(frame => this.sendFrame(frame));
    const reply = await this.waitForEvent<Frame>(resolve => ({
      onFrame: resolve,
    }));
    const refusal = v.safeParse(RefusalFrameSchema, reply);
    if (refusal.success) {
      throw new RefusalError(refusal.output.error);
    }
    return reply;
  }

  private waitForEvent<Value>(
    createListener: (resolve: (value: Value) => void) => SocketListener,
  ): Promise<Value> {
    const timer = setTimeout(() => this.close(), HANDSHAKE_TIMEOUT_MS);
    return new Promise<Value>((resolve, reject) => {
      this.setListener({
        ...createListener(resolve),
        onClose: () =>
          reject(
            new Error(
              `socket to ${this.address.host} closed during the handshake`,
            ),
          ),
      });
    }).finally(() => clearTimeout(timer));
  }
}
