import {withSoundAttachments} from './files';
import {fromStored, toStored} from './records';

/** Fits both the client SDK's and the Admin SDK's withConverter. */
export const recordConverter = <T>() => ({
  toFirestore: (record: unknown) => toStored(record as object),
  fromFirestore: (snapshot: {data(): object}) =>
    withSoundAttachments(fromStored<T>(snapshot.data())),
});
