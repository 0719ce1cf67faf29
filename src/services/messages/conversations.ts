import {limit, orderBy, query, where} from 'firebase/firestore';
import type {Conversation, ConversationEvent, TeamMember} from '@rallykin/core';
import {askServer} from '../backend/askServer';
import {recordAt, recordsAt} from '../backend/firebase';
import {liveMemberRecord, liveRecords, liveRecordsListing} from '../backend/liveRecords';

export const liveConversations = (userId: string) =>
  liveRecordsListing<Conversation>('conversations', userId);

export const liveConversation = (conversationId: string) =>
  liveMemberRecord(recordAt<Conversation>(`conversations/${conversationId}`));

/** Newest first. */
export function liveEvents({id, joinedAt}: Conversation, userId: string, count: number) {
  const since = joinedAt[userId] ?? 0;
  return liveRecords(
    `events/${id}/${since}/${count}`,
    query(
      recordsAt<ConversationEvent>(`conversations/${id}/events`),
      where('createdAt', '>=', new Date(since)),
      orderBy('createdAt', 'desc'),
      limit(count),
    ),
  );
}

export async function openDirectConversation({teamId, userId}: TeamMember) {
  const {conversationId} = await askServer('openDirectConversation', {teamId, userId});
  return {teamId, conversationId};
}
