import {
  arrayUnion,
  deleteDoc,
  doc,
  serverTimestamp,
  setDoc,
  type WriteBatch,
} from 'firebase/firestore';
import {v4 as uuid} from 'uuid';
import type {Attachment} from '@rallykin/core';
import type {Account} from '../account/account';
import {askServer} from '../backend/askServer';
import {backend} from '../backend/firebase';
import type {Job} from '../offline/Outbox';
import type {Watcher} from './FileVault';

/** A file's record says who may fetch its chunks. */
const recordOf = ({storageKey}: Attachment) => doc(backend().db, 'files', storageKey);

export async function uploadFile({user, vault}: Account, file: Attachment, watcher: Watcher) {
  // Merged, so that sending it again takes away nothing that has been shared since.
  const record = {
    v: 1,
    ownerId: user.id,
    teamIds: arrayUnion(),
    conversationIds: arrayUnion(),
    sharedAt: serverTimestamp(),
  };
  await setDoc(recordOf(file), record, {merge: true});
  await vault.upload(file, watcher);
}

export function shareFile(
  batch: WriteBatch,
  file: Attachment,
  audience: 'teamIds' | 'conversationIds',
  id: string,
) {
  batch.update(recordOf(file), {[audience]: arrayUnion(id), sharedAt: serverTimestamp()});
}

/** Queues some of one's own files for deletion, so that it happens even after a restart. */
export async function tidyLater({outbox}: Account, files: Attachment[]) {
  if (files.length > 0) {
    await outbox.put({id: uuid(), kind: 'tidying', content: files});
  }
}

/** Any that something still uses are kept. */
export async function deleteUnusedFiles({vault}: Account, {content: files}: Job<Attachment[]>) {
  const unused = await askServer('findUnusedFiles', {
    storageKeys: files.map(file => file.storageKey),
  });
  for (const file of files.filter(({storageKey}) => unused.includes(storageKey))) {
    await vault.destroy(file);
    await deleteDoc(recordOf(file));
  }
}
