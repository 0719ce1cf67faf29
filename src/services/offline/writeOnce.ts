import type {DocumentReference} from 'firebase/firestore';
import {readOneFresh} from '../backend/freshReads';
import {wasDenied} from '../backend/problems';

const MOST_TRIES = 4;

/**
 * The rules refuse a write that is already stored, one that a newer edit has overtaken, and one
 * sealed for members who have just changed. The first two are done, and the last is tried again.
 */
export async function writeOnce<T>(
  ref: DocumentReference<T>,
  isDone: (stored: T) => boolean,
  write: () => Promise<unknown>,
) {
  for (let tries = 1; ; tries++) {
    try {
      await write();
      // Firestore tells its listeners a moment later. Until then, only the outbox shows the record.
      return await new Promise<void>(resolve => setTimeout(resolve));
    } catch (error) {
      if (!wasDenied(error) || tries === MOST_TRIES) {
        throw error;
      }
    }
    // A record that does not exist cannot be read either.
    const found = await readOneFresh(ref).catch(error =>
      wasDenied(error) ? null : Promise.reject(error),
    );
    if (found?.exists() && !found.metadata.hasPendingWrites && isDone(found.data())) {
      return;
    }
  }
}
