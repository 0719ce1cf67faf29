import {onDocumentCreated} from 'firebase-functions/firestore';
import {fromStored, type Message} from '@rallykin/core';
import {change, conversations, inTransaction, readOne} from '../database';

/** Moves the conversation up its members' lists. A late or repeated event changes nothing. */
export const noteMessage = (conversationId: string, {createdAt, senderId}: Message) =>
  inTransaction(async tx => {
    const conversation = await readOne(tx, conversations.doc(conversationId));
    if (conversation) {
      const {memberIds, newsAt, updatedAt} = conversation;
      for (const id of memberIds.filter(member => member !== senderId)) {
        newsAt[id] = Math.max(newsAt[id] ?? 0, createdAt);
      }
      change(tx, conversations.doc(conversationId), {
        updatedAt: Math.max(updatedAt, createdAt),
        newsAt,
      });
    }
  });

export const noteNewMessage = onDocumentCreated(
  {document: 'conversations/{conversationId}/messages/{messageId}', retry: true},
  ({data, params}) => data && noteMessage(params.conversationId, fromStored(data.data())),
);
