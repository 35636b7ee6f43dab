// The initiator of Noise_NNpsk0_25519_ChaChaPoly_SHA256. Method names follow the Noise specification.
import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

export interface Credentials {
  computerId: string;
  pairingId: string;
  pairToken: Uint8Array;
}

export interface TransportCiphers {
  sendCipher: CipherState;
  receiveCipher: CipherState;
}

interface NoiseHandshake {
  request: Uint8Array;
  /** Throws unless `response` comes from the holder of the pair token. */
  readResponse(response: Uint8Array): TransportCiphers;
}

const PROTOCOL_NAME = 'Noise_NNpsk0_25519_ChaChaPoly_SHA256';
const KEY_LENGTH = 32;
const NONCE_LENGTH = 12;
const EMPTY = new Uint8Array(0);

export class CipherState {
  private counter = 0;

  constructor(private readonly key: Uint8Array) {}

  encrypt(plaintext: Uint8Array, associatedData?: Uint8Array): Uint8Array {
    return chacha20poly1305(this.key, this.takeNonce(), associatedData).encrypt(
      plaintext,
    );
  }

  decrypt(ciphertext: Uint8Array, associatedData?: Uint8Array): Uint8Array {
    return chacha20poly1305(this.key, this.takeNonce(), associatedData).decrypt(
      ciphertext,
    );
  }

  private takeNonce(): Uint8Array {
    const nonce = new Uint8Array(NONCE_LENGTH);
    const view = new DataView(nonce.buffer);
    view.setUint32(4, this.counter % 2 ** 32, true);
    view.setUint32(8, Math.floor(this.counter / 2 ** 32), true);
    this.counter += 1;
    return nonce;
  }
}

class SymmetricState {
  private hash: Uint8Array = sha256(utf8ToBytes(PROTOCOL_NAME));
  private chainingKey = this.hash;
  private cipher = new CipherState(EMPTY);

  mixHash(data: Uint8Array): void {
    this.hash = sha256(concatBytes(this.hash, data));
  }

  mixKey(keyMaterial: Uint8Array): void {
    const [chainingKey, key] = this.deriveKeys(keyMaterial, 2);
    this.chainingKey = chainingKey;
    this.cipher = new CipherState(key);
  }

  mixKeyAndHash(keyMaterial: Uint8Array): void {
    const [chainingKey, hashInput, key] = this.deriveKeys(keyMaterial, 3);
    this.chainingKey = chainingKey;
    this.mixHash(hashInput);
    this.cipher = new CipherState(key);
  }

  encryptAndHash(plaintext: Uint8Array): Uint8Array {
    const ciphertext = this.cipher.encrypt(plaintext, this.hash);
    this.mixHash(ciphertext);
    return ciphertext;
  }

  decryptAndHash(ciphertext: Uint8Array): void {
    this.cipher.decrypt(ciphertext, this.hash);
    this.mixHash(ciphertext);
  }

  split(): TransportCiphers {
    const [sendKey, receiveKey] = this.deriveKeys(EMPTY, 2);
    return {
      sendCipher: new CipherState(sendKey),
      receiveCipher: new CipherState(receiveKey),
    };
  }

  private deriveKeys(keyMaterial: Uint8Array, keyCount: number): Uint8Array[] {
    const output = hkdf(
      sha256,
      keyMaterial,
      this.chainingKey,
      EMPTY,
      keyCount * KEY_LENGTH,
    );
    return Array.from({ length: keyCount }, (_, index) =>
      output.slice(index * KEY_LENGTH, (index + 1) * KEY_LENGTH),
    );
  }
}

export function startNoiseHandshake(
  { computerId, pairingId, pairToken }: Credentials,
  ephemeralSecretKey: Uint8Array = x25519.utils.randomSecretKey(),
): NoiseHandshake {
  const state = new SymmetricState();
  const ephemeralPublicKey = x25519.getPublicKey(ephemeralSecretKey);
  state.mixHash(
    utf8ToBytes(`MacControlPad v1 link|${computerId}|${pairingId}`),
  );
  state.mixKeyAndHash(pairToken);
  state.mixHash(ephemeralPublicKey);
  state.mixKey(ephemeralPublicKey);

  return {
    request: concatBytes(ephemeralPublicKey, state.encryptAndHash(EMPTY)),
    readResponse(response) {
      const remotePublicKey = response.slice(0, KEY_LENGTH);
      state.mixHash(remotePublicKey);
      state.mixKey(remotePublicKey);
      state.mixKey(x25519.getSharedSecret(ephemeralSecretKey, remotePublicKey));
      state.decryptAndHash(response.slice(KEY_LENGTH));
      return state.split();
    },
  };
}
