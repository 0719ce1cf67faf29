// react-native-fs and react-native-blob-util, on a real temporary folder.
import * as fs from 'node:fs';
import {tmpdir} from 'node:os';

export const root = fs.mkdtempSync(`${tmpdir()}/rallykin-`);
export const DocumentDirectoryPath = `${root}/documents`;
export const CachesDirectoryPath = `${root}/caches`;

export const exists = async path => fs.existsSync(path);
export const mkdir = async path => fs.mkdirSync(path, {recursive: true});
export const {stat, rename: moveFile} = fs.promises;
export const unlink = async path => fs.rmSync(path, {recursive: true});
export const readFile = async (path, encoding) => fs.readFileSync(path, encoding);
export const writeFile = async (path, text, encoding) => fs.writeFileSync(path, text, encoding);
export const appendFile = async (path, text, encoding) => fs.appendFileSync(path, text, encoding);

export const readDir = async folder =>
  fs.readdirSync(folder).map(name => ({
    name,
    path: `${folder}/${name}`,
    mtime: fs.statSync(`${folder}/${name}`).mtime,
  }));

async function slice(from, to, start, end) {
  const part = Buffer.allocUnsafe(end - start);
  const source = fs.openSync(from, 'r');
  fs.writeFileSync(to, part.subarray(0, fs.readSync(source, part, {position: start})));
  fs.closeSync(source);
}

export default {fs: {slice, readFile}};
