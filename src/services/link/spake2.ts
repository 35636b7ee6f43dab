// The deck's side of SPAKE2-P256-SHA256-HKDF-HMAC. Single-letter names are those of RFC 9382.
// docs/pairing.md defines the profile.
import { p256 } from '@noble/curves/nist.js';
import {
  bytesToNumberBE,
  numberToBytesBE,
  numberToBytesLE,
} from '@noble/curves/utils.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

export interface Spake2Parameters {
  code: string;
  salt: Uint8Array;
  pairingId: string;
  computerId: string;
}

interface Spake2Keys {
  deckConfirmation: Uint8Array;
  computerConfirmation: Uint8Array;
  pairToken: Uint8Array;
}

interface Spake2Exchange {
  share: Uint8Array;
  /** Throws if `computerShare` is not a valid point. */
  deriveKeys(computerShare: Uint8Array): Spake2Keys;
}

const M_HEX =
  '02886e2f97ace46e55ba9dd7242579f2993b64e16ef3dcab95afd497333d8fa12f';
const N_HEX =
  '03d8bbd6c639c62937b04d997f38c3770719c629d7014d49a24b4f98baa1292b49';
const UNCOMPRESSED_POINT_LENGTH = 65;

function deriveKey(
  secret: Uint8Array,
  salt: Uint8Array | undefined,
  info: string,
  length: number,
): Uint8Array {
  return hkdf(sha256, secret, salt, utf8ToBytes(info), length);
}

function deriveSharedPoint(
  computerShare: Uint8Array,
  w: bigint,
  x: bigint,
): Uint8Array {
  if (computerShare.length !== UNCOMPRESSED_POINT_LENGTH) {
    throw new Error(
      `computerShare must have ${UNCOMPRESSED_POINT_LENGTH} bytes, received ${computerShare.length}`,
    );
  }
  const unmasked = p256.Point.fromBytes(computerShare).subtract(
    p256.Point.fromHex(N_HEX).multiply(w),
  );
  if (unmasked.is0()) {
    throw new Error('computerShare unmasks to the identity');
  }
  return unmasked.multiply(x).toBytes(false);
}

function deriveTranscriptKeys(fields: Uint8Array[]): Spake2Keys {
  const transcript = concatBytes(
    ...fields.flatMap(field => [numberToBytesLE(field.length, 8), field]),
  );
  const digest = sha256(transcript);
  const confirmationKeys = deriveKey(
    digest.subarray(16),
    undefined,
    'ConfirmationKeys',
    32,
  );
  return {
    deckConfirmation: hmac(
      sha256,
      confirmationKeys.subarray(0, 16),
      transcript,
    ),
    computerConfirmation: hmac(
      sha256,
      confirmationKeys.subarray(16),
      transcript,
    ),
    pairToken: deriveKey(
      digest.subarray(0, 16),
      undefined,
      'MacControlPad v1 pairToken',
      32,
    ),
  };
}

export function startSpake2Exchange(
  { code, salt, pairingId, computerId }: Spake2Parameters,
  secretScalar: Uint8Array = p256.utils.randomSecretKey(),
): Spake2Exchange {
  const w =
    bytesToNumberBE(
      deriveKey(utf8ToBytes(code), salt, 'MacControlPad v1 w', 48),
    ) % p256.Point.Fn.ORDER;
  const x = bytesToNumberBE(secretScalar);
  const share = p256.Point.BASE.multiply(x)
    .add(p256.Point.fromHex(M_HEX).multiply(w))
    .toBytes(false);
  return {
    share,
    deriveKeys: computerShare =>
      deriveTranscriptKeys([
        utf8ToBytes(`deck:${pairingId}`),
        utf8ToBytes(`computer:${computerId}`),
        share,
        computerShare,
        deriveSharedPoint(computerShare, w, x),
        numberToBytesBE(w, 32),
      ]),
  };
}
