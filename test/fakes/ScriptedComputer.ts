import { bytesToUtf8, utf8ToBytes } from '@noble/ciphers/utils.js';
import type { Link, OutgoingMessage } from '../../src/services/link/Link';
import { setConnectionState } from '../../src/store/connection/slice';
import type { AppStore } from '../../src/store/types';

/** The far end of the link in unit tests: it records what the app sends, and sends what a test says. */
export class ScriptedComputer {
  readonly messages: OutgoingMessage[] = [];

  constructor(private readonly link: Link, private readonly store: AppStore) {}

  connect() {
    this.link.attachTransport(bytes =>
      this.messages.push(JSON.parse(bytesToUtf8(bytes))),
    );
    this.store.dispatch(
      setConnectionState({
        status: 'connected',
        address: { host: '127.0.0.1', port: 47810 },
      }),
    );
  }

  disconnect() {
    this.link.detachTransport();
    this.store.dispatch(
      setConnectionState({ status: 'reconnecting', failure: 'unreachable' }),
    );
  }

  listMessages(type: string) {
    return this.messages.filter(message => message.t === type);
  }

  sendMessage(message: object) {
    this.link.receiveMessage(utf8ToBytes(JSON.stringify(message)));
  }

  /** Sends the result of the latest message of `type`. */
  answerLatest(type: string, result: object = { ok: true }) {
    this.sendMessage({
      t: 'result',
      id: this.listMessages(type).at(-1)?.id,
      ...result,
    });
  }
}
