import {
  counted,
  firstName,
  listInWords,
  teamTitle,
  type Conversation,
  type Roster,
  type TeamMember,
} from '@rallykin/core';

export const othersIn = ({memberIds}: Conversation, {members}: Roster, ownId: string) =>
  members.filter(({userId}) => userId !== ownId && memberIds.includes(userId));

export const conversationTitle = (conversation: Conversation, roster: Roster, ownId: string) =>
  conversation.kind === 'group'
    ? teamTitle(roster.team)
    : (othersIn(conversation, roster, ownId)[0]?.displayName ?? 'Former team member');

/** "Martin, 3 therapists and Jo will read this". */
export function readersInWords(readers: TeamMember[]) {
  const groups = (
    [
      ['patient', 'patient'],
      ['therapist', 'therapist'],
      ['family', 'relative'],
    ] as const
  ).flatMap(([role, noun]) => {
    const group = readers.filter(({memberRole}) => memberRole === role);
    return group.length > 1
      ? counted(group.length, noun)
      : group.map(({displayName}) => firstName(displayName));
  });
  return groups.length > 0
    ? `${listInWords(groups)} will read this`
    : 'Nobody else can read this yet';
}
