import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import vector from '../../../test/vectors/pairing-profile-v1.json';
import { startSpake2Exchange } from './spake2';

const startExchange = (code = vector.code) =>
  startSpake2Exchange(
    { ...vector, code, salt: hexToBytes(vector.salt) },
    hexToBytes(vector.spake2.x),
  );

test("reproduces the vector's share", () => {
  expect(bytesToHex(startExchange().share)).toBe(vector.spake2.pA);
});

test("reproduces the vector's confirmations and pair token", () => {
  expect(startExchange().deriveKeys(hexToBytes(vector.spake2.pB))).toEqual({
    deckConfirmation: hexToBytes(vector.spake2.cA),
    computerConfirmation: hexToBytes(vector.spake2.cB),
    pairToken: hexToBytes(vector.pairToken),
  });
});

test('another code gives another pair token', () => {
  const { pairToken } = startExchange('042918').deriveKeys(
    hexToBytes(vector.spake2.pB),
  );

  expect(bytesToHex(pairToken)).not.toBe(vector.pairToken);
});

test.each([
  ['the identity', '00'],
  ['a compressed point', `02${vector.spake2.pB.slice(2, 66)}`],
  ['a point off the curve', `${vector.spake2.pB.slice(0, -2)}00`],
])("refuses %s as the computer's share", (_, share) => {
  expect(() => startExchange().deriveKeys(hexToBytes(share))).toThrow();
});
