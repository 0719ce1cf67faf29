import * as fs from '@dr.pogodin/react-native-fs';
import BlobUtil from 'react-native-blob-util';
import {fromByteArray, toByteArray} from 'react-native-quick-base64';
import {v4 as uuid} from 'uuid';

/** Decrypted copies. Nothing in it outlives the screen that shows it, or the next start. */
export const PLAIN_FOLDER = `${fs.CachesDirectoryPath}/plain`;

export const sealedFolderOf = (userId: string) => `${fs.DocumentDirectoryPath}/sealed-v1/${userId}`;

const makeFolder = (path: string) => fs.mkdir(path, {NSURLIsExcludedFromBackupKey: true});

export const exists = fs.exists;

export const sizeOf = async (path: string) => Number((await fs.stat(path)).size);

export const listFolder = async (path: string) => ((await exists(path)) ? fs.readDir(path) : []);

export async function remove(path: string) {
  if (await exists(path)) {
    await fs.unlink(path);
  }
}

/** Null if there is no such file. */
export const readBytes = async (path: string) =>
  (await exists(path)) ? toByteArray(await fs.readFile(path, 'base64')) : null;

export async function writeBytes(path: string, bytes: Uint8Array) {
  await makeFolder(path.slice(0, path.lastIndexOf('/')));
  await fs.writeFile(path, fromByteArray(bytes), 'base64');
}

export const appendBytes = (path: string, bytes: Uint8Array) =>
  fs.appendFile(path, fromByteArray(bytes), 'base64');

export async function newPlainPath(extension: string) {
  await makeFolder(PLAIN_FOLDER);
  return `${PLAIN_FOLDER}/${uuid()}.${extension}`;
}

export async function moveToPlainFolder(from: string) {
  const to = await newPlainPath('picked');
  await fs.moveFile(from, to);
  return to;
}

/** On Android, the gallery picker leaves spare copies of each original in the cache. */
export async function removePickerLeftovers() {
  const cached = await listFolder(fs.CachesDirectoryPath);
  await Promise.all(
    cached
      .filter(({name}) => name.startsWith('rn_image_picker_lib_temp_'))
      .map(({path}) => remove(path)),
  );
}

/** Part of a picked file. The library's own stream cannot be paused, and would fill the memory. */
export async function readRange(path: string, start: number, end: number) {
  const part = await newPlainPath('part');
  try {
    await BlobUtil.fs.slice(path, part, start, end);
    return toByteArray(await BlobUtil.fs.readFile(part, 'base64'));
  } finally {
    await remove(part);
  }
}
