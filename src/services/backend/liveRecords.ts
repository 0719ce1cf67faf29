import {onSnapshot, query, where, type DocumentReference, type Query} from 'firebase/firestore';
import {recordsAt} from './firebase';
import {Live} from './Live';

// Until the server has answered, Firestore's cache gives empty or partial results. They are
// skipped, so that "no patients yet" is never shown for "no connection".
const WITH_METADATA = {includeMetadataChanges: true};

/** Null when the record does not exist. */
export const liveRecord = <T>(ref: DocumentReference<T>) =>
  Live.shared<T | null>(ref.path, (emit, fail) => {
    let last: string | undefined;
    return onSnapshot(
      ref,
      WITH_METADATA,
      snapshot => {
        const record = snapshot.data() ?? null;
        const json = JSON.stringify(record);
        if ((record || !snapshot.metadata.fromCache) && json !== last) {
          last = json;
          emit(record);
        }
      },
      fail,
    );
  });

/** For records whose rules look at their members: a missing one is refused, so never null. */
export const liveMemberRecord = <T>(ref: DocumentReference<T>) => liveRecord(ref) as Live<T>;

export const liveRecords = <T>(key: string, records: Query<T>) =>
  Live.shared<T[]>(key, (emit, fail) => {
    let answered = false;
    return onSnapshot(
      records,
      WITH_METADATA,
      snapshot => {
        if (answered ? snapshot.docChanges().length > 0 : !snapshot.metadata.fromCache) {
          answered = true;
          emit(snapshot.docs.map(found => found.data()));
        }
      },
      fail,
    );
  });

/** The records of a collection that list this person among their members. */
export const liveRecordsListing = <T>(path: string, userId: string) =>
  liveRecords(
    `${path} listing ${userId}`,
    query(recordsAt<T>(path), where('memberIds', 'array-contains', userId)),
  );
