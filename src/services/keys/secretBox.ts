import {Buffer} from 'buffer';
import nacl from 'tweetnacl';
import type {Sealed} from '@rallykin/core';
import {fromBase64, fromJsonBytes, toBase64, toJsonBytes} from '../../utils/bytes';

// nacl.box is nacl.secretbox under the two people's shared key, so these serve for both.
export function sealWith(key: Uint8Array, content: unknown): Sealed {
  const nonce = nacl.randomBytes(nacl.secretbox.nonceLength);
  return {
    nonce: toBase64(nonce),
    ciphertext: toBase64(nacl.secretbox(toJsonBytes(content), nonce, key)),
  };
}

/** Undefined for whatever was changed, is malformed, or was sealed with another key. */
export function openWith(key: Uint8Array, {nonce, ciphertext}: Sealed): unknown {
  try {
    const opened = nacl.secretbox.open(fromBase64(ciphertext), fromBase64(nonce), key);
    return opened ? fromJsonBytes(opened) : undefined;
  } catch {
    return undefined;
  }
}

export const newSecretKey = () => nacl.randomBytes(nacl.secretbox.keyLength);

/** A key's id is its hash, so nobody can pass another key off under it. */
export const idOfKey = (key: Uint8Array) => Buffer.from(nacl.hash(key)).toString('hex', 0, 16);
