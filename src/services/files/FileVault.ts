import nacl from 'tweetnacl';
import {
  CHUNK_BYTES,
  chunkCount,
  extensionFor,
  kindOf,
  type FileSecret,
  type Mime,
} from '@rallykin/core';
import type {MediaStore} from '../../types/media';
import {fromJsonBytes, toBase64, toJsonBytes} from '../../utils/bytes';
import {ownedId} from '../../utils/ids';
import {PlainProblem, Refusal, withDeadline} from '../backend/problems';
import {chunkCipher} from './chunkCipher';
import * as disk from './disk';
import {erasePhotoLocation} from './photoLocation';
import type {PickedFile} from './pickFile';
import {BOX_GLIMPSE_BYTES, videoLocationEraser} from './videoLocation';

export interface Watcher {
  /** From 0 to 1. */
  onProgress?(share: number): void;
  signal?: {aborted: boolean};
}

type StoredFile = Pick<FileSecret, 'storageKey' | 'sizeBytes'>;

// Enough to hide the round trips, and few enough to keep the memory flat.
const CHUNKS_AT_ONCE = 3;
// Three chunks at 100 kbit/s. Anything slower is a dead connection.
const CHUNK_DEADLINE_MS = 180_000;
const KEEP_COPIES_MS = 30 * 24 * 3_600_000;

async function inSteps(
  {sizeBytes}: StoredFile,
  {onProgress, signal, size = 1}: Watcher & {size?: number},
  step: (indexes: number[]) => Promise<unknown>,
) {
  const count = chunkCount(sizeBytes);
  const left = Array.from({length: count}, (_, index) => index);
  while (left.length > 0) {
    if (signal?.aborted) {
      throw new PlainProblem('Cancelled.');
    }
    await step(left.splice(0, size));
    onProgress?.(1 - left.length / count);
  }
}

function locationEraserFor(mime: Mime) {
  if (kindOf(mime) === 'video') {
    return videoLocationEraser();
  }
  return /^image\/(jpeg|hei)/.test(mime) ? erasePhotoLocation : null;
}

/** One account's files. Their ciphertext stays on the phone, to resume from and to open offline. */
export class FileVault {
  private readonly folder: string;

  constructor(
    private readonly userId: string,
    private readonly store: MediaStore,
  ) {
    this.folder = disk.sealedFolderOf(userId);
  }

  /** Encrypts a picked file, once, under a key of its own, and removes the plain copy. */
  async seal({path, ...facts}: PickedFile, watcher: Watcher = {}): Promise<FileSecret> {
    const file = {...facts, storageKey: ownedId(this.userId), key: toBase64(nacl.randomBytes(32))};
    try {
      const cipher = await chunkCipher(file);
      const eraseLocation = locationEraserFor(file.mime);
      await inSteps(file, watcher, async ([index = 0]) => {
        const start = index * CHUNK_BYTES;
        const end = Math.min(start + CHUNK_BYTES + BOX_GLIMPSE_BYTES, file.sizeBytes);
        const plain = await disk.readRange(path, start, end);
        if (plain.length !== end - start) {
          throw new PlainProblem('That file could not be read. Choose it again.');
        }
        eraseLocation?.(plain, start);
        const sealed = await cipher.seal(plain.slice(0, CHUNK_BYTES), index);
        await disk.writeBytes(this.pathOf(file, index), sealed);
      });
      return file;
    } catch (error) {
      await this.forget(file);
      throw error;
    } finally {
      await disk.remove(path);
    }
  }

  /** Carries on from wherever an earlier try stopped. */
  async upload(file: StoredFile, watcher: Watcher = {}) {
    const bookmark = this.pathOf(file, 'uploaded');
    const saved = await disk.readBytes(bookmark);
    const alreadySent = saved?.length ? Number(fromJsonBytes(saved)) : 0;
    await inSteps(file, {...watcher, size: CHUNKS_AT_ONCE}, async indexes => {
      const unsent = indexes.filter(index => index >= alreadySent);
      if (unsent.length > 0) {
        await Promise.all(unsent.map(index => this.sendChunk(file, index)));
        await disk.writeBytes(bookmark, toJsonBytes(Math.max(...unsent) + 1));
      }
    });
  }

  /** Brings the ciphertext to the phone without opening it, and keeps it for another month. */
  async download(file: StoredFile, watcher: Watcher = {}) {
    // A new file in its folder renews the folder's date.
    await disk.remove(this.pathOf(file, 'wanted'));
    await disk.writeBytes(this.pathOf(file, 'wanted'), new Uint8Array(1));
    await inSteps(file, {...watcher, size: CHUNKS_AT_ONCE}, indexes =>
      Promise.all(
        indexes.map(
          async index =>
            (await disk.exists(this.pathOf(file, index))) || this.fetchChunk(file, index),
        ),
      ),
    );
  }

  /** Decrypts to a path that the caller removes after viewing. */
  async open(file: FileSecret, watcher: Watcher = {}) {
    const cipher = await chunkCipher(file);
    const openChunk = async (index: number) => {
      const opened = async (sealed: Uint8Array | null) => sealed && cipher.open(sealed, index);
      // The phone's copy may have been cut short by a kill, so the server gets the last word.
      const plain =
        (await opened(await disk.readBytes(this.pathOf(file, index)))) ??
        (await opened(await this.fetchChunk(file, index)));
      if (!plain) {
        throw new PlainProblem('This file is unreadable. It has been changed or removed.');
      }
      return plain;
    };

    const path = await disk.newPlainPath(extensionFor(file.mime));
    try {
      await inSteps(file, {...watcher, size: CHUNKS_AT_ONCE}, async indexes => {
        for (const plain of await Promise.all(indexes.map(openChunk))) {
          await disk.appendBytes(path, plain);
        }
      });
      return path;
    } catch (error) {
      await disk.remove(path);
      throw error;
    }
  }

  /** Removes it from the store as well as from the phone. */
  async destroy(file: StoredFile) {
    await this.forget(file);
    await inSteps(file, {size: CHUNKS_AT_ONCE}, indexes =>
      Promise.all(indexes.map(index => this.store.delete(`${file.storageKey}/${index}`))),
    );
  }

  forget = ({storageKey}: StoredFile) => disk.remove(`${this.folder}/${storageKey}`);

  /** Drops copies that can be fetched again: all of them, or only those over a month old. */
  async dropCopies(which: 'all' | 'old', unsent: StoredFile[]) {
    for (const {name, path, mtime} of await disk.listFolder(this.folder)) {
      const isOld = mtime && Date.now() - mtime.getTime() > KEEP_COPIES_MS;
      if ((which === 'all' || isOld) && !unsent.some(({storageKey}) => storageKey === name)) {
        await disk.remove(path);
      }
    }
  }

  private async sendChunk(file: StoredFile, index: number) {
    const sealed = await disk.readBytes(this.pathOf(file, index));
    if (!sealed) {
      throw new Refusal('The file is no longer on this phone. Choose it again.');
    }
    await withDeadline(this.store.put(sealed, `${file.storageKey}/${index}`), CHUNK_DEADLINE_MS);
  }

  private async fetchChunk(file: StoredFile, index: number) {
    const sealed = await withDeadline(
      this.store.get(`${file.storageKey}/${index}`),
      CHUNK_DEADLINE_MS,
    );
    if (sealed) {
      await disk.writeBytes(this.pathOf(file, index), sealed);
    }
    return sealed;
  }

  private pathOf({storageKey}: StoredFile, part: number | 'uploaded' | 'wanted') {
    return `${this.folder}/${storageKey}/${part}`;
  }
}
