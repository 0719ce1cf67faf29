import {onSnapshot, query, where, type DocumentReference, type Query} from 'firebase/firestore';
import {unawaited} from '@rallykin/core';
import {mirror, type MirrorPlace} from '../offline/mirror';
import {recordsAt} from './firebase';
import {Live, type Listen} from './Live';

// Until the server has answered, Firestore's cache gives empty or partial results. They are
// skipped, so that "no patients yet" is never shown, or mirrored, for "no connection".
const WITH_METADATA = {includeMetadataChanges: true};

/** Shows the mirror until the server answers, and then keeps it up to date. */
function withMirror<T>(place: MirrorPlace | undefined, listen: Listen<T>): Listen<T> {
  if (!place) {
    return listen;
  }
  return (emit, fail) => {
    let isSettled = false;
    mirror.read<T>(place).then(kept => !isSettled && kept && emit(kept));
    const stop = listen(
      value => {
        isSettled = true;
        emit(value);
        unawaited(mirror.write(place, value));
      },
      error => {
        isSettled = true;
        fail(error);
      },
    );
    return () => {
      isSettled = true;
      stop();
    };
  };
}

const listenToRecord =
  <T>(ref: DocumentReference<T>): Listen<T | null> =>
  (emit, fail) => {
    let last: string | undefined;
    return onSnapshot(
      ref,
      WITH_METADATA,
      snapshot => {
        const record = snapshot.data() ?? null;
        const json = JSON.stringify(record);
        if ((last !== undefined || !snapshot.metadata.fromCache) && json !== last) {
          last = json;
          emit(record);
        }
      },
      fail,
    );
  };

/**
 * Gives only what the server has confirmed. A `hopeful` one also shows this phone's own writes at
 * once. A record that has not changed stays the same object, so it is not read or drawn again.
 */
export const listenToQuery =
  <T>(records: Query<T>, {hopeful = false} = {}): Listen<T[]> =>
  (emit, fail) => {
    const known = new Map<string, T>();
    let answered = false;
    let hasNews = true;
    return onSnapshot(
      records,
      WITH_METADATA,
      snapshot => {
        const changes = snapshot.docChanges();
        changes.forEach(({type, doc}) =>
          type === 'removed' ? known.delete(doc.id) : known.set(doc.id, doc.data()),
        );
        const {fromCache, hasPendingWrites} = snapshot.metadata;
        answered ||= !fromCache;
        hasNews ||= changes.length > 0;
        if (hasNews && (hopeful ? answered : !fromCache && !hasPendingWrites)) {
          hasNews = false;
          emit(snapshot.docs.map(({id}) => known.get(id)!));
        }
      },
      fail,
    );
  };

/** Null when the record does not exist. With a place, it is mirrored there. */
export const liveRecord = <T>(ref: DocumentReference<T>, place?: MirrorPlace) =>
  Live.shared(ref.path, withMirror(place, listenToRecord(ref)));

/** For records whose rules look at their members: a missing one is refused, so never null. */
export const liveMemberRecord = <T>(ref: DocumentReference<T>, place?: MirrorPlace) =>
  liveRecord(ref, place) as Live<T>;

export const liveRecords = <T>(key: string, records: Query<T>, place?: MirrorPlace) =>
  Live.shared(key, withMirror(place, listenToQuery(records)));

export const hopefulRecords = <T>(key: string, records: Query<T>, place?: MirrorPlace) =>
  Live.shared(key, withMirror(place, listenToQuery(records, {hopeful: true})));

/** The records of a collection that list this person among their members. */
export const recordsListing = <T>(path: string, userId: string) =>
  query(recordsAt<T>(path), where('memberIds', 'array-contains', userId));
