import {FieldPath, type Transaction} from 'firebase-admin/firestore';
import type {Announcement, Conversation} from '@rallykin/core';
import {callSessions, change, conversations, eventsOf} from '../database';

export function emptyConversation(id: string, teamId: string): Conversation {
  return {
    v: 1,
    id,
    teamId,
    kind: id === teamId ? 'group' : 'direct',
    memberIds: [],
    chatChannelId: id,
    epoch: 0,
    joinedAt: {},
    liveCallId: null,
    updatedAt: Date.now(),
    newsAt: {},
  };
}

/** Gives a conversation, and its live call, exactly these members. */
export function setMembers(tx: Transaction, conversation: Conversation, memberIds: string[]) {
  const now = Date.now();
  tx.set(conversations.doc(conversation.id), {
    ...conversation,
    memberIds,
    epoch: conversation.epoch + 1,
    joinedAt: Object.fromEntries(memberIds.map(id => [id, conversation.joinedAt[id] ?? now])),
  });
  if (conversation.liveCallId) {
    change(tx, callSessions.doc(conversation.liveCallId), {memberIds});
  }
}

type Audience = Pick<Conversation, 'id' | 'memberIds'>;

export function announce(
  tx: Transaction,
  {id: conversationId, memberIds}: Audience,
  news: Announcement,
) {
  const event = eventsOf(conversationId).doc();
  const now = Date.now();
  tx.create(event, {v: 1, id: event.id, createdAt: now, ...news});
  const involved = [news.userId, ...(news.kind === 'call' ? news.joinedIds : [])];
  const newsAt = Object.fromEntries(
    memberIds.filter(id => !involved.includes(id)).map(id => [id, now]),
  );
  const fields = ['updatedAt', ...Object.keys(newsAt).map(id => new FieldPath('newsAt', id))];
  tx.set(conversations.doc(conversationId), {updatedAt: now, newsAt}, {mergeFields: fields});
}
