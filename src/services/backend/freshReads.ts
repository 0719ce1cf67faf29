import {
  getDocFromServer,
  getDocsFromServer,
  type DocumentReference,
  type Query,
} from 'firebase/firestore';
import {errorCode} from './problems';

// Reconnecting, as on resume or a pull, fails every read that is under way.
const againIfCutOff = <T>(read: () => Promise<T>) =>
  read().catch(error => (errorCode(error) === 'unavailable' ? read() : Promise.reject(error)));

export const readOneFresh = <T>(record: DocumentReference<T>) =>
  againIfCutOff(() => getDocFromServer(record));

export const readFresh = async <T>(records: Query<T>) =>
  (await againIfCutOff(() => getDocsFromServer(records))).docs.map(found => found.data());
