import {limit, orderBy, query, setDoc} from 'firebase/firestore';
import {unawaited, type Conversation, type ReadMarks, type TeamMember} from '@rallykin/core';
import {askServer} from '../backend/askServer';
import {recordAt} from '../backend/firebase';
import {liveMemberRecord, liveRecord, liveRecords, recordsListing} from '../backend/liveRecords';

export const CONVERSATIONS_PER_PAGE = 20;

export const conversationRecord = (id: string) => recordAt<Conversation>(`conversations/${id}`);

/** Newest first. */
export const liveConversations = (userId: string, count = CONVERSATIONS_PER_PAGE) =>
  liveRecords(
    `${count} conversations of ${userId}`,
    query(
      recordsListing<Conversation>('conversations', userId),
      orderBy('updatedAt', 'desc'),
      limit(count),
    ),
    count === CONVERSATIONS_PER_PAGE ? ['lists', 'conversations'] : undefined,
  );

export const liveConversation = (teamId: string, id: string) =>
  liveMemberRecord(conversationRecord(id), [teamId, `conversation-${id}`]);

const marksOf = (userId: string) => recordAt<ReadMarks>(`readMarks/${userId}`);

export const liveReadMarks = (userId: string) => liveRecord(marksOf(userId));

export const isUnread = ({id, newsAt}: Conversation, userId: string, marks: ReadMarks | null) =>
  (newsAt[userId] ?? 0) > (marks?.readAt[id] ?? 0);

export function markRead({id, updatedAt}: Conversation, userId: string) {
  unawaited(setDoc(marksOf(userId), {v: 1, readAt: {[id]: updatedAt}}, {merge: true}));
}

export async function openDirectConversation({teamId, userId}: TeamMember) {
  const {conversationId} = await askServer('openDirectConversation', {teamId, userId});
  return {teamId, conversationId};
}
