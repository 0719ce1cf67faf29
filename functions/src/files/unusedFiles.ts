import {callable} from '../callable';
import {db, exercises, journalEntries, programItems} from '../database';

async function isInUse(storageKey: string) {
  const uses = await Promise.all(
    [
      exercises.where('fileKeys', 'array-contains', storageKey),
      programItems
        .where('fileKeys', 'array-contains', storageKey)
        .where('status', 'in', ['active', 'paused']),
      journalEntries.where('photo.storageKey', '==', storageKey),
    ].map(users => users.limit(1).get()),
  );
  const wasSentInAMessage =
    (await db.doc(`files/${storageKey}`).get()).get('conversationIds')?.length > 0;
  return wasSentInAMessage || uses.some(({empty}) => !empty);
}

export const findUnusedFiles = callable('findUnusedFiles', async ({storageKeys}, {uid}) => {
  const own = storageKeys.filter(key => key.startsWith(`${uid}_`));
  const inUse = await Promise.all(own.map(isInUse));
  return own.filter((_, index) => !inUse[index]);
});
