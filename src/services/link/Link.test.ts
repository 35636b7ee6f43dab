import { bytesToUtf8, utf8ToBytes } from '@noble/ciphers/utils.js';
import fc from 'fast-check';
import * as v from 'valibot';
import { MAX_MESSAGE_BYTES } from '../../constants/link';
import { StatsMessageSchema } from '../../types/messages';
import { Link } from './Link';

function createLink() {
  const link = new Link();
  const sentMessages = [];
  return {
    link,
    sentMessages,
    connectLink: () =>
      link.attachTransport(bytes =>
        sentMessages.push(JSON.parse(bytesToUtf8(bytes))),
      ),
    receiveMessage: message =>
      link.receiveMessage(utf8ToBytes(JSON.stringify(message))),
  };
}

test('a request made while disconnected is never sent', async () => {
  const { link, sentMessages, connectLink } = createLink();

  const result = link.request({ t: 'action' });
  connectLink();

  expect(await result).toMatchObject({ ok: false, error: 'disconnected' });
  expect(sentMessages).toEqual([]);
});

test('results that arrive out of order reach their own requests', async () => {
  const { link, connectLink, receiveMessage } = createLink();
  connectLink();
  const [first, second] = [
    link.startRequest({ t: 'action' }),
    link.startRequest({ t: 'action' }),
  ];

  receiveMessage({ t: 'result', id: second.id, ok: false, error: 'locked' });
  receiveMessage({ t: 'result', id: first.id, ok: true });

  expect(await Promise.all([first.result, second.result])).toMatchObject([
    { ok: true },
    { error: 'locked' },
  ]);
});

test('a disconnection fails pending requests', async () => {
  const { link, connectLink } = createLink();
  connectLink();
  const result = link.request({ t: 'action' });

  link.detachTransport();

  expect(await result).toMatchObject({ error: 'disconnected' });
});

test('a message above the size limit is refused before it is sent', async () => {
  const { link, sentMessages, connectLink } = createLink();
  connectLink();

  const result = await link.request({
    t: 'action',
    text: 'x'.repeat(MAX_MESSAGE_BYTES),
  });

  expect(result).toMatchObject({ error: 'tooLarge' });
  expect(sentMessages).toEqual([]);
});

test('an unknown error code is reported as failed', async () => {
  const { link, connectLink, receiveMessage } = createLink();
  connectLink();
  const { id, result } = link.startRequest({ t: 'action' });

  receiveMessage({ t: 'result', id, ok: false, error: 'fromALaterRelease' });

  expect(await result).toMatchObject({ error: 'failed' });
});

test('data of another shape is reported as invalid', async () => {
  const { link, sentMessages, connectLink, receiveMessage } = createLink();
  connectLink();
  const result = link.requestData({ t: 'query' }, v.array(v.string()));

  receiveMessage({ t: 'result', id: sentMessages[0].id, ok: true, data: [1] });

  expect(await result).toMatchObject({ error: 'invalid' });
});

test('malformed messages reach no subscriber', () => {
  const { link, receiveMessage } = createLink();
  const listener = jest.fn();
  link.subscribe(StatsMessageSchema, listener);

  fc.assert(
    fc.property(fc.uint8Array(), fc.jsonValue(), (bytes, value) => {
      link.receiveMessage(bytes);
      receiveMessage(value);
      receiveMessage({ t: 'stats', cpu: value });
    }),
  );

  expect(listener).not.toHaveBeenCalled();
});
