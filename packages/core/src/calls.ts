import {z} from 'zod';
import {conversation} from './conversations';
import {instant, recordId, version} from './records';

export const RING_MS = 60_000;
// Just inside the minute after which Firestore closes an idle write stream, so answers stay quick.
export const PRESENCE_REFRESH_MS = 55_000;
export const PRESENCE_LIFETIME_MS = 150_000;

export const callSession = z.object({
  v: version,
  id: recordId,
  conversationId: recordId,
  teamId: recordId,
  kind: conversation.shape.kind,
  channelName: recordId,
  /** Emptied when the call ends, so that listing one's calls never reads history. */
  memberIds: z.array(recordId),
  startedBy: recordId,
  startedAt: instant,
  endedAt: instant.nullable(),
});
export type CallSession = z.infer<typeof callSession>;

export const participant = z.object({
  v: version,
  userId: recordId,
  state: z.enum(['ready', 'joined', 'left', 'declined', 'busy']),
  /** New for each entry into the call. */
  instance: recordId,
  /** The instances that this one sent an offer to as it entered. */
  offeredTo: z.array(recordId),
  enteredAt: instant,
  /** When the person first joined this call, in any instance. */
  joinedAt: instant.nullable(),
  seenAt: instant,
});
export type Participant = z.infer<typeof participant>;

export interface IceSettings {
  iceServers: {urls: string[]; username?: string; credential?: string}[];
  relayOnly: boolean;
  expiresAt: number;
}

export const hasEntered = ({state}: Participant) => state === 'ready' || state === 'joined';

export const isPresent = (person: Participant, now: number) =>
  hasEntered(person) && now - person.seenAt < PRESENCE_LIFETIME_MS;

export const isRinging = (call: CallSession, now: number) => now - call.startedAt < RING_MS;

/** The call exists, but its starter's first write has not arrived yet. */
export const awaitsStarter = (call: CallSession, participants: Participant[], now: number) =>
  isRinging(call, now) && !participants.some(({userId}) => userId === call.startedBy);

/** The time for which two or more people were in the call. */
export function talkSeconds(participants: Participant[]) {
  const comings = participants
    .flatMap(({joinedAt, seenAt}) =>
      joinedAt === null
        ? []
        : [
            {time: joinedAt, change: 1},
            {time: seenAt, change: -1},
          ],
    )
    .sort((a, b) => a.time - b.time);
  let [present, ms, since] = [0, 0, 0];
  for (const {time, change} of comings) {
    ms += present > 1 ? time - since : 0;
    present += change;
    since = time;
  }
  return Math.ceil(ms / 1000);
}

export const CALL_CARDS = ['yes', 'no', 'slower', 'again'] as const;
export type CallCard = (typeof CALL_CARDS)[number];
