import {firstName, seatLabel, type Conversation, type ConversationEvent} from '@rallykin/core';
import type {IconName} from '../../components';
import {lengthInWords} from '../../utils/time';

interface Words {
  icon: IconName;
  headline: string;
  detail?: string;
  missed?: boolean;
}

export function eventWords(
  event: ConversationEvent,
  kind: Conversation['kind'],
  ownId: string,
): Words {
  const isOwn = event.userId === ownId;
  switch (event.kind) {
    case 'joined':
      return {
        icon: 'person-add',
        headline: `${isOwn ? 'You' : event.name} joined`,
        detail: seatLabel(event.seat),
      };
    case 'left':
      return {icon: 'exit', headline: `${event.name} left the team`};
    case 'patientLeft':
      return {icon: 'archive', headline: 'Patient left'};
    case 'removed':
      return {icon: 'person-remove', headline: `${firstName(event.byName)} removed ${event.name}`};
    case 'call': {
      const headline = kind === 'group' ? 'Team call' : 'Video call';
      const length = event.joinedIds.length > 1 ? lengthInWords(event.seconds) : undefined;
      return isOwn || event.joinedIds.includes(ownId)
        ? {icon: 'videocam', headline, detail: length ?? 'No answer'}
        : {
            icon: 'videocam-off',
            headline: `Missed call from ${firstName(event.name)}`,
            detail: length,
            missed: true,
          };
    }
  }
}
