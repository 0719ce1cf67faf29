import {ACCESSIBLE, getGenericPassword, setGenericPassword} from 'react-native-keychain';
import nacl from 'tweetnacl';
import {z} from 'zod';
import {version} from '@rallykin/core';
import {fromBase64, fromJsonBytes, toBase64, toJsonBytes} from '../../utils/bytes';

/** Secret keys by their public keys, in base64. */
const storedKeyring = z.object({v: version, secrets: z.record(z.string(), z.string())});

const keychainService = (userId: string) => `app.rallykin.keys.${userId}`;

export interface Sealed {
  nonce: string;
  ciphertext: string;
}

/** The two public keys of a box. */
export interface KeyPairing {
  ours: string;
  theirs: string;
}

/** Every key pair that this phone has had for one account. */
export class Keyring {
  private readonly sharedKeys = new Map<string, Uint8Array>();

  static async open(userId: string) {
    const entry = await getGenericPassword({service: keychainService(userId)});
    return new Keyring(
      userId,
      entry ? storedKeyring.parse(JSON.parse(entry.password)).secrets : {},
    );
  }

  private constructor(
    private readonly userId: string,
    private secrets: Record<string, string>,
  ) {}

  holds(publicKey: string) {
    return publicKey in this.secrets;
  }

  /** Returns the public key only once its secret is safely in the keychain. */
  async addKeyPair(pair = nacl.box.keyPair()) {
    const publicKey = toBase64(pair.publicKey);
    const secrets = {...this.secrets, [publicKey]: toBase64(pair.secretKey)};
    const saved = await setGenericPassword(this.userId, JSON.stringify({v: 1, secrets}), {
      service: keychainService(this.userId),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!saved) {
      throw new Error('The keychain did not store the key');
    }
    this.secrets = secrets;
    return publicKey;
  }

  /** Cached, because the key agreement takes tens of milliseconds on Hermes. */
  sharedKey({ours, theirs}: KeyPairing) {
    const pairing = `${ours} ${theirs}`;
    if (!this.sharedKeys.has(pairing)) {
      const secret = fromBase64(this.secrets[ours]!);
      this.sharedKeys.set(pairing, nacl.box.before(fromBase64(theirs), secret));
    }
    return this.sharedKeys.get(pairing)!;
  }

  seal(content: unknown, pairing: KeyPairing): Sealed {
    const nonce = nacl.randomBytes(nacl.box.nonceLength);
    const ciphertext = nacl.box.after(toJsonBytes(content), nonce, this.sharedKey(pairing));
    return {nonce: toBase64(nonce), ciphertext: toBase64(ciphertext)};
  }

  /** Undefined for whatever was changed, is malformed, or was sealed with other keys. */
  unseal({nonce, ciphertext}: Sealed, pairing: KeyPairing): unknown {
    try {
      const key = this.sharedKey(pairing);
      const opened = nacl.box.open.after(fromBase64(ciphertext), fromBase64(nonce), key);
      return opened ? fromJsonBytes(opened) : undefined;
    } catch {
      return undefined;
    }
  }
}
