import { bytesToUtf8, utf8ToBytes } from '@noble/ciphers/utils.js';
import * as v from 'valibot';
import { MAX_MESSAGE_BYTES } from '../../constants/link';
import type { Unsubscribe } from '../../types/common';
import {
  ResultMessageSchema,
  type Failure,
  type Result,
} from '../../types/result';

export interface OutgoingMessage {
  t: string;
  [field: string]: unknown;
}

interface PendingRequest {
  id: string;
  /** Never rejects. */
  result: Promise<Result>;
}

/** An object schema whose `t` entry is a literal. */
type MessageSchema = v.GenericSchema & { entries: { t: { literal: string } } };

const EnvelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({ t: v.string() }),
);

export function createFailure(error: Failure['error'], detail = ''): Failure {
  return { ok: false, error, detail };
}

/**
 * The message interface to the active computer, which outlives each connection. Nothing is queued:
 * a message sent while disconnected is dropped. Requests need no timer, because the computer bounds
 * its own work and the heartbeat ends a connection that stops answering.
 */
export class Link {
  private sendBytes: ((message: Uint8Array) => void) | null = null;
  private requestCount = 0;
  private readonly pendingResults = new Map<string, (result: Result) => void>();
  private readonly listeners = new Map<
    string,
    Set<(message: unknown) => void>
  >();

  constructor() {
    this.subscribe(ResultMessageSchema, ({ id, ok, data, error, detail }) => {
      this.pendingResults.get(id)?.(
        ok ? { ok, data } : createFailure(error, detail),
      );
      this.pendingResults.delete(id);
    });
  }

  /** Sends a message that has no result. Returns the reason if it was dropped. */
  send(message: OutgoingMessage): Failure | null {
    if (!this.sendBytes) {
      return createFailure('disconnected');
    }
    const bytes = utf8ToBytes(JSON.stringify(message));
    if (bytes.length > MAX_MESSAGE_BYTES) {
      return createFailure('tooLarge');
    }
    this.sendBytes(bytes);
    return null;
  }

  /** Sends `message` with a new id, which progress and cancel messages refer to. */
  startRequest(message: OutgoingMessage): PendingRequest {
    this.requestCount += 1;
    const id = String(this.requestCount);
    const failure = this.send({ ...message, id });
    const result = failure
      ? Promise.resolve(failure)
      : new Promise<Result>(resolve => this.pendingResults.set(id, resolve));
    return { id, result };
  }

  request(message: OutgoingMessage): Promise<Result> {
    return this.startRequest(message).result;
  }

  /** Like request, and fails with `invalid` unless the result's data matches `schema`. */
  async requestData<Schema extends v.GenericSchema>(
    message: OutgoingMessage,
    schema: Schema,
  ): Promise<Result<v.InferOutput<Schema>>> {
    const result = await this.request(message);
    if (!result.ok) {
      return result;
    }
    const parsed = v.safeParse(schema, result.data);
    return parsed.success
      ? { ok: true, data: parsed.output }
      : createFailure('invalid', v.summarize(parsed.issues));
  }

  /** Calls `listener` with each incoming message that matches `schema`. */
  subscribe<Schema extends MessageSchema>(
    schema: Schema,
    listener: (message: v.InferOutput<Schema>) => void,
  ): Unsubscribe {
    const handleMessage = (message: unknown) => {
      const parsed = v.safeParse(schema, message);
      if (parsed.success) {
        listener(parsed.output);
      }
    };
    const messageType = schema.entries.t.literal;
    const listeners = this.listeners.get(messageType) ?? new Set();
    this.listeners.set(messageType, listeners.add(handleMessage));
    return () => {
      listeners.delete(handleMessage);
    };
  }

  attachTransport(sendBytes: (message: Uint8Array) => void): void {
    this.sendBytes = sendBytes;
  }

  /** Fails every pending request with `disconnected`. */
  detachTransport(): void {
    this.sendBytes = null;
    this.pendingResults.forEach(resolve =>
      resolve(createFailure('disconnected')),
    );
    this.pendingResults.clear();
  }

  /** Delivers one message from the transport. Malformed and unknown messages are ignored. */
  receiveMessage(bytes: Uint8Array): void {
    const envelope = v.safeParse(EnvelopeSchema, bytesToUtf8(bytes));
    if (envelope.success) {
      this.listeners
        .get(envelope.output.t)
        ?.forEach(listener => listener(envelope.output));
    }
  }
}
