import {teamTitle, type Conversation, type Roster} from '@rallykin/core';

export const othersIn = ({memberIds}: Conversation, {members}: Roster, ownId: string) =>
  members.filter(({userId}) => userId !== ownId && memberIds.includes(userId));

export const conversationTitle = (conversation: Conversation, roster: Roster, ownId: string) =>
  conversation.kind === 'group'
    ? teamTitle(roster.team)
    : (othersIn(conversation, roster, ownId)[0]?.displayName ?? 'Former team member');
