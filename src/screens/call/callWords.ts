import {firstName, listInWords, type TeamMember} from '@rallykin/core';
import type {CallPerson, Standing} from '../../services/calls/callPeople';

export const standingWords: Record<Standing, string> = {
  ringing: 'Ringing',
  noAnswer: 'No answer',
  declined: 'Declined',
  busy: 'Busy',
  left: 'Left',
  blocked: 'New phone, not checked',
  gettingReady: 'Getting ready',
  connecting: 'Connecting',
  connected: 'In the call',
  reconnecting: 'Reconnecting',
  lost: 'Connection lost',
  noRoute: 'No route',
};

export const cardLooks = {
  yes: {label: 'Yes', says: 'Yes', icon: 'checkmark-circle', tint: 'success'},
  no: {label: 'No', says: 'No', icon: 'close-circle', tint: 'danger'},
  slower: {label: 'Slower', says: 'Slower, please', icon: 'hourglass', tint: 'warning'},
  again: {label: 'Again', says: 'Again, please', icon: 'refresh-circle', tint: 'info'},
} as const;

export const membersOf = (people: CallPerson[]) => people.map(({member}) => member);

const MOST_NAMES = 3;

export function namesOf(members: TeamMember[]) {
  const names = members.map(({displayName}) => firstName(displayName));
  const few = names.slice(0, MOST_NAMES - 1);
  return listInWords(
    names.length > MOST_NAMES ? [...few, `${names.length - few.length} others`] : names,
  );
}

/** "Anita is waiting", "Anita and Jo are waiting". */
export const whoIs = (members: TeamMember[], doing: string) =>
  `${namesOf(members)} ${members.length === 1 ? 'is' : 'are'} ${doing}`;
