import nacl from 'tweetnacl';
import {Store, type Sealed} from '@rallykin/core';
import {fromBase64} from '../../utils/bytes';
import {openWith, sealWith} from './secretBox';

/** Secret keys by their public keys, in base64. */
export type Secrets = Record<string, string>;

/** The two public keys of a box. */
interface KeyPairing {
  ours: string;
  theirs: string;
}

const withItself = (publicKey: string) => ({ours: publicKey, theirs: publicKey});

/** A person's key pairs, old and new, and the boxes that they seal and open. */
export class KeyPairs extends Store<Secrets> {
  private readonly sharedKeys = new Map<string, Uint8Array>();

  holds(publicKey: string) {
    return typeof this.get()[publicKey] === 'string';
  }

  /** Cached, because the key agreement takes tens of milliseconds on Hermes. */
  sharedKey({ours, theirs}: KeyPairing) {
    const pairing = `${ours} ${theirs}`;
    if (!this.sharedKeys.has(pairing)) {
      const secret = fromBase64(this.get()[ours]!);
      this.sharedKeys.set(pairing, nacl.box.before(fromBase64(theirs), secret));
    }
    return this.sharedKeys.get(pairing)!;
  }

  /** A key that only the holder of this pair can work out. */
  ownKey = (publicKey: string) => this.sharedKey(withItself(publicKey));

  seal = (content: unknown, pairing: KeyPairing) => sealWith(this.sharedKey(pairing), content);

  /** Undefined for whatever was changed, is malformed, or was sealed with other keys. */
  unseal(sealed: Sealed, pairing: KeyPairing): unknown {
    try {
      return openWith(this.sharedKey(pairing), sealed);
    } catch {
      return undefined;
    }
  }

  sealOwn = (content: unknown, publicKey: string) => this.seal(content, withItself(publicKey));

  unsealOwn = (sealed: Sealed, publicKey: string) => this.unseal(sealed, withItself(publicKey));
}
