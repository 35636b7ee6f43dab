import fc from 'fast-check';
import { MAX_FRAGMENT_BYTES, MAX_MESSAGE_BYTES } from '../../constants/link';
import { FrameCodec } from './FrameCodec';
import { CipherState } from './noise';

const createCipher = () => new CipherState(new Uint8Array(32));
const createLoopbackCodec = () =>
  new FrameCodec({ sendCipher: createCipher(), receiveCipher: createCipher() });

function transmitMessage(message) {
  const codec = createLoopbackCodec();
  return codec
    .encodeMessage(message)
    .flatMap(frame => codec.decodeFrame(frame) ?? []);
}

test.each([1, MAX_FRAGMENT_BYTES, MAX_FRAGMENT_BYTES + 1, MAX_MESSAGE_BYTES])(
  'a message of %i bytes arrives whole, once',
  byteCount => {
    const message = Buffer.alloc(byteCount, '0123456');

    expect(
      transmitMessage(message).map(received => message.equals(received)),
    ).toEqual([true]);
  },
);

test('a full frame has the maximum size of a Noise message', () => {
  const [frame] = createLoopbackCodec().encodeMessage(new Uint8Array(100_000));

  expect(frame).toHaveLength(65_535);
});

test('reassembly stops above the message limit', () => {
  expect(() => transmitMessage(new Uint8Array(MAX_MESSAGE_BYTES + 1))).toThrow(
    'exceeds',
  );
});

test('refuses an unknown flag', () => {
  const frame = createCipher().encrypt(Uint8Array.of(2));

  expect(() => createLoopbackCodec().decodeFrame(frame)).toThrow('flag');
});

test('refuses any frame that the peer did not encrypt', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 80 }), frame => {
      expect(() => createLoopbackCodec().decodeFrame(frame)).toThrow();
    }),
  );
});
