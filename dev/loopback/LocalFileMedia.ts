import {readBytes, remove, writeBytes} from '../../src/services/files/disk';
import type {MediaStore} from '../../src/types/media';

/** A MediaStore in the app's own storage. Nothing in it reaches another phone. */
export class LocalFileMedia implements MediaStore {
  constructor(private readonly folder: string) {}

  put = (encryptedBytes: Uint8Array, key: string) =>
    writeBytes(`${this.folder}/${key}`, encryptedBytes);
  get = (key: string) => readBytes(`${this.folder}/${key}`);
  delete = (key: string) => remove(`${this.folder}/${key}`);
}
