import {serverTimestamp, writeBatch, type WriteBatch} from 'firebase/firestore';
import {
  logId,
  nextEditTime,
  type ExerciseLog,
  type JournalEntry,
  type JournalRecord,
} from '@rallykin/core';
import type {Account} from '../account/account';
import {backend, recordAt} from '../backend/firebase';
import {shareWithTeam} from '../files/teamFiles';
import type {Job} from '../offline/Outbox';
import {writeOnce} from '../offline/writeOnce';

type Written<T> = Omit<T, 'v' | 'createdAt' | 'editedAt' | 'savedAt'>;

function stamps(known?: JournalRecord) {
  const editedAt = nextEditTime(Date.now(), known);
  return {v: 1 as const, createdAt: known?.createdAt ?? editedAt, editedAt, savedAt: null};
}

/** `known` is the version being edited, if there is one, even an undone one. */
export function saveLog(
  {user, outbox}: Account,
  written: Omit<Written<ExerciseLog>, 'id' | 'loggedBy' | 'onBehalf'>,
  known?: ExerciseLog,
) {
  const content: ExerciseLog = {
    ...written,
    ...stamps(known),
    id: logId(written.programItemId, written.date, user.id),
    loggedBy: user.id,
    onBehalf: user.seats[written.teamId]?.role === 'family',
  };
  return outbox.put({id: content.id, kind: 'log', content});
}

export function saveEntry(
  {user, keyring, outbox}: Account,
  written: Omit<Written<JournalEntry>, 'authorId' | 'keyEpoch'>,
  known?: JournalEntry,
) {
  const {id, photo} = written;
  const content: JournalEntry = {
    ...written,
    ...stamps(known),
    authorId: user.id,
    keyEpoch: known?.keyEpoch ?? 0,
  };
  // Until it is sent, a photo is wrapped for its owner alone.
  const files = photo && keyring.holds(photo.keyId) ? [photo] : [];
  const dropped = known?.photo && known.photo.id !== photo?.id ? [known.photo] : [];
  return outbox.put({id, kind: 'entry', content, files, dropped});
}

function deliver(
  path: string,
  content: JournalRecord,
  prepare?: (batch: WriteBatch) => Promise<object>,
) {
  const record = recordAt<JournalRecord>(`${path}/${content.id}`);
  return writeOnce(
    record,
    stored => stored.editedAt >= content.editedAt,
    async () => {
      const batch = writeBatch(backend().db);
      await batch
        .set(record, {...content, ...(await prepare?.(batch)), savedAt: serverTimestamp()})
        .commit();
    },
  );
}

export const deliverLog = (_: Account, {content}: Job<ExerciseLog>) =>
  deliver('exerciseLogs', content);

export const deliverEntry = (account: Account, {content, files}: Job<JournalEntry>) =>
  deliver('journalEntries', content, async batch => {
    const {attachments, keyEpoch} = await shareWithTeam(batch, account, content.teamId, files);
    return files.length > 0 ? {photo: attachments[0], keyEpoch} : {};
  });
