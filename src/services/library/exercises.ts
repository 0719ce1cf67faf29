import {deleteDoc, query, setDoc, where} from 'firebase/firestore';
import {nextEditTime, type Attachment, type Exercise} from '@rallykin/core';
import type {Account} from '../account/account';
import {recordAt, recordsAt} from '../backend/firebase';
import {liveRecords} from '../backend/liveRecords';
import {confirmed} from '../backend/network';
import {tidyLater} from '../files/fileRecords';
import type {Job} from '../offline/Outbox';
import {writeOnce} from '../offline/writeOnce';
import {copyIntoOwnItems} from '../program/program';

const exerciseRecord = (id: string) => recordAt<Exercise>(`exercises/${id}`);

const without = (files: Attachment[], others: Attachment[]) =>
  files.filter(file => !others.some(({storageKey}) => storageKey === file.storageKey));

export const liveExercises = (userId: string) =>
  liveRecords(
    `exercises/${userId}`,
    query(recordsAt<Exercise>('exercises'), where('ownerTherapistId', '==', userId)),
    ['own', 'exercises'],
  );

/** `stored` is the server's version, if it has one. */
export function saveExercise(
  {user, outbox}: Account,
  written: Pick<Exercise, 'id' | 'title' | 'instructions' | 'attachments'>,
  stored?: Exercise,
) {
  const {id, attachments} = written;
  const exercise: Exercise = {
    v: 1,
    ...written,
    ownerTherapistId: user.id,
    fileKeys: attachments.map(({storageKey}) => storageKey),
    updatedAt: nextEditTime(Date.now(), stored && {editedAt: stored.updatedAt}),
  };
  const before = stored?.attachments ?? [];
  return outbox.put({
    id,
    kind: 'exercise',
    content: exercise,
    files: without(attachments, before),
    dropped: without(before, attachments),
  });
}

export async function deliverExercise(account: Account, {content: exercise}: Job<Exercise>) {
  const record = exerciseRecord(exercise.id);
  const saveEverywhere = async () => {
    await setDoc(record, exercise);
    await copyIntoOwnItems(account, exercise);
  };
  await writeOnce(record, stored => stored.updatedAt > exercise.updatedAt, saveEverywhere);
}

export async function deleteExercise(account: Account, {id, attachments}: Exercise) {
  await confirmed(async () => {
    await Promise.all(
      account.outbox
        .get()
        .jobs.filter(job => job.id === id)
        .map(account.outbox.discard),
    );
    await deleteDoc(exerciseRecord(id));
  });
  await tidyLater(account, attachments);
}
