import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import nacl from 'tweetnacl';
import {z} from 'zod';
import {takingTurns, version} from '@rallykin/core';
import {toBase64} from '../../utils/bytes';
import {KeyPairs, type Secrets} from './KeyPairs';

const storedKeyring = z.object({v: version, secrets: z.record(z.string(), z.string())});

const keychainEntry = (userId: string) => ({service: `app.rallykin.keys.${userId}`});

/** Every key pair that this phone has had for one account, kept in its keychain. */
export class Keyring extends KeyPairs {
  private readonly inTurn = takingTurns();

  static async open(userId: string) {
    const entry = await getGenericPassword(keychainEntry(userId));
    return new Keyring(
      userId,
      entry ? storedKeyring.parse(JSON.parse(entry.password)).secrets : {},
    );
  }

  private constructor(
    private readonly userId: string,
    secrets: Secrets,
  ) {
    super(secrets);
  }

  /** Resolves only once they are safely in the keychain. */
  add(secrets: Secrets) {
    return this.inTurn(async () => {
      const json = JSON.stringify({v: 1, secrets: {...this.get(), ...secrets}});
      const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
      const saved = await setGenericPassword(this.userId, json, {
        ...keychainEntry(this.userId),
        accessible,
      });
      if (!saved) {
        throw new Error('The keychain did not store the key');
      }
      this.update(secrets);
    });
  }

  /** Returns the new public key. */
  async addKeyPair() {
    const {publicKey, secretKey} = nacl.box.keyPair();
    await this.add({[toBase64(publicKey)]: toBase64(secretKey)});
    return toBase64(publicKey);
  }

  destroy = () => resetGenericPassword(keychainEntry(this.userId));
}
