import {deleteDoc, doc, getDoc, setDoc, type Firestore} from 'firebase/firestore/lite';
import {fromByteArray, toByteArray} from 'react-native-quick-base64';
import type {MediaStore} from '../../../src/types/media';

/**
 * On Firestore's lite SDK, which caches nothing and never holds up the app's other writes. Chunks
 * are base64 text, because the React Native build overflows its stack on large `Bytes`.
 */
export class FirestoreMedia implements MediaStore {
  constructor(private readonly db: Firestore) {}

  put(encryptedBytes: Uint8Array, key: string) {
    return setDoc(this.chunk(key), {v: 1, base64: fromByteArray(encryptedBytes)});
  }

  async get(key: string) {
    const stored = await getDoc(this.chunk(key));
    return stored.exists() ? toByteArray(stored.get('base64')) : null;
  }

  delete(key: string) {
    return deleteDoc(this.chunk(key));
  }

  private chunk(key: string) {
    return doc(this.db, `files/${key.replace('/', '/chunks/')}`);
  }
}
