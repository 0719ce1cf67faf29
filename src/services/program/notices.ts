import {limit, orderBy, query, updateDoc, where} from 'firebase/firestore';
import {unawaited, type Notice} from '@rallykin/core';
import {recordAt, recordsAt} from '../backend/firebase';
import {hopefulRecords} from '../backend/liveRecords';

const NEWEST_NOTICES = 30;

export const liveNotices = (teamId: string, userId: string) =>
  hopefulRecords(
    `notices/${teamId}/${userId}`,
    query(
      recordsAt<Notice>('notices'),
      where('teamId', '==', teamId),
      where('userId', '==', userId),
      orderBy('createdAt', 'desc'),
      limit(NEWEST_NOTICES),
    ),
    [teamId, 'notices'],
  );

export function markNoticesRead(notices: Notice[]) {
  notices.forEach(({id}) => unawaited(updateDoc(recordAt(`notices/${id}`), {read: true})));
}
