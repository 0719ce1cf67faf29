import {directConversationId, findMember} from '@rallykin/core';
import {callable, refuse} from '../callable';
import {conversations, inTransaction, readOne} from '../database';
import {readOwnRoster} from '../teams/roster';
import {emptyConversation, setMembers} from './records';

export const openDirectConversation = callable(
  'openDirectConversation',
  ({teamId, userId}, {uid}) =>
    inTransaction(async tx => {
      const {roster} = await readOwnRoster(tx, teamId, uid);
      if (userId === uid || !findMember(roster, userId)) {
        refuse('memberGone');
      }
      const conversationId = directConversationId(teamId, uid, userId);
      const conversation =
        (await readOne(tx, conversations.doc(conversationId))) ??
        emptyConversation(conversationId, teamId);
      if (conversation.memberIds.length < 2) {
        setMembers(tx, conversation, [uid, userId]);
      }
      return {conversationId};
    }),
);
