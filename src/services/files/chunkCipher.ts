import {subtle} from 'react-native-quick-crypto';
import {chunkCount, type FileSecret} from '@rallykin/core';
import {fromBase64} from '../../utils/bytes';

/**
 * AES-256-GCM for one file, whose key seals nothing else. A chunk's nonce is its index and whether
 * it is the last, so a chunk that is moved, or a file that is cut short, does not open.
 */
export async function chunkCipher({key, sizeBytes}: Pick<FileSecret, 'key' | 'sizeBytes'>) {
  const aesKey = await subtle.importKey(
    'raw',
    new Uint8Array(fromBase64(key)),
    {name: 'AES-GCM'},
    false,
    ['encrypt', 'decrypt'],
  );
  const settingsFor = (index: number) => {
    const iv = new Uint8Array(12);
    new DataView(iv.buffer).setUint32(7, index);
    iv[11] = Number(index === chunkCount(sizeBytes) - 1);
    return {name: 'AES-GCM', iv} as const;
  };
  return {
    seal: async (plain: Uint8Array, index: number) =>
      new Uint8Array(await subtle.encrypt(settingsFor(index), aesKey, plain)),

    /** Null if it is not this chunk of this file. */
    open: (sealed: Uint8Array, index: number) =>
      subtle.decrypt(settingsFor(index), aesKey, sealed).then(
        plain => new Uint8Array(plain),
        () => null,
      ),
  };
}
