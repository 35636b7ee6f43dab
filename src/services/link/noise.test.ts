import { hexToBytes } from '@noble/hashes/utils.js';
import vector from '../../../test/vectors/pairing-profile-v1.json';
import { startNoiseHandshake } from './noise';

const payloads = vector.noise.messages.map(({ payload }) =>
  hexToBytes(payload),
);
const ciphertexts = vector.noise.messages.map(({ ciphertext }) =>
  hexToBytes(ciphertext),
);
const startHandshake = (overrides = {}) =>
  startNoiseHandshake(
    { ...vector, pairToken: hexToBytes(vector.pairToken), ...overrides },
    hexToBytes(vector.noise.init_ephemeral),
  );

test("reproduces the vector's first handshake message", () => {
  expect(startHandshake().request).toEqual(ciphertexts[0]);
});

test("encrypts the vector's transport messages", () => {
  const { sendCipher } = startHandshake().readResponse(ciphertexts[1]);

  expect([2, 4].map(index => sendCipher.encrypt(payloads[index]))).toEqual([
    ciphertexts[2],
    ciphertexts[4],
  ]);
});

test("decrypts the vector's transport messages", () => {
  const { receiveCipher } = startHandshake().readResponse(ciphertexts[1]);

  expect(
    [3, 5].map(index => receiveCipher.decrypt(ciphertexts[index])),
  ).toEqual([payloads[3], payloads[5]]);
});

test.each([
  ['pair token', { pairToken: new Uint8Array(32) }],
  ['computer id', { computerId: 'another-computer' }],
])('refuses a response made for another %s', (_, overrides) => {
  expect(() => startHandshake(overrides).readResponse(ciphertexts[1])).toThrow(
    'invalid tag',
  );
});
