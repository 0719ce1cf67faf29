// For react-native-fs and react-native-blob-util. Documents outlive a reload; caches do not.
import {device} from '../../device';
import {fromByteArray, toByteArray} from '../nativeCodecs';

export const DocumentDirectoryPath = '/documents';
export const CachesDirectoryPath = '/caches';

const inMemory = new Map<string, Blob>();
const lasting = caches.open('documents');
const paths = lasting.then(
  async cache => new Set((await cache.keys()).map(({url}) => new URL(url).pathname)),
);
device.parts.filePaths = async () => [...(await paths)];

const isLasting = (path: string) => path.startsWith(DocumentDirectoryPath);
const pathsAt = async (path: string) =>
  [...(await paths)].filter(one => one === path || one.startsWith(`${path}/`));

export async function blobAt(path: string) {
  const blob = isLasting(path)
    ? await (await (await lasting).match(path))?.blob()
    : inMemory.get(path);
  return blob ?? Promise.reject(new Error(`ENOENT: ${path}`));
}

export async function putBlob(path: string, blob: Blob) {
  await (isLasting(path)
    ? (await lasting).put(path, new Response(blob))
    : inMemory.set(path, blob));
  (await paths).add(path);
}

export const mkdir = async () => {};
export const exists = async (path: string) => (await pathsAt(path)).length > 0;
export const stat = blobAt;
export const readFile = async (path: string) =>
  fromByteArray(new Uint8Array(await (await blobAt(path)).arrayBuffer()));
export const writeFile = (path: string, base64: string) =>
  putBlob(path, new Blob([toByteArray(base64)]));

export const appendFile = async (path: string, base64: string) =>
  putBlob(path, new Blob([await blobAt(path).catch(() => ''), toByteArray(base64)]));

export async function unlink(path: string) {
  for (const found of await pathsAt(path)) {
    (await paths).delete(found);
    await (isLasting(found) ? await lasting : inMemory).delete(found);
  }
}

export async function moveFile(from: string, to: string) {
  await putBlob(to, await blobAt(from));
  await unlink(from);
}

export async function readDir(path: string) {
  const names = new Set((await pathsAt(path)).map(one => one.slice(path.length + 1).split('/')[0]));
  return [...names].map(name => ({name, path: `${path}/${name}`, mtime: new Date()}));
}

const slice = async (from: string, to: string, start: number, end: number) =>
  putBlob(to, (await blobAt(from)).slice(start, end));

export default {fs: {slice, readFile}};
