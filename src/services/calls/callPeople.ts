import {
  hasEntered,
  inSeatOrder,
  isPresent,
  isRinging,
  type Participant,
  type TeamMember,
} from '@rallykin/core';
import type {LinkStatus, PeerMedia, VideoSize} from '../../types/call';
import type {CallScene} from './callRecords';

export type Standing =
  LinkStatus | 'gettingReady' | 'ringing' | 'noAnswer' | 'declined' | 'busy' | 'left' | 'blocked';

export interface CallPerson {
  member: TeamMember;
  standing: Standing;
  media?: PeerMedia;
}

interface Evidence {
  row?: Participant;
  media?: PeerMedia;
  blocked: boolean;
  ringing: boolean;
  now: number;
}

function standingFrom({row, media, blocked, ringing, now}: Evidence): Standing {
  if (!row) {
    return ringing ? 'ringing' : 'noAnswer';
  }
  if (!hasEntered(row)) {
    return row.state as Standing;
  }
  // A working link outranks a stale document: Firestore may be down while the call is fine.
  const linkLives = media?.link === 'connected' || media?.link === 'reconnecting';
  if (!linkLives && !isPresent(row, now)) {
    return 'left';
  }
  if (blocked) {
    return 'blocked';
  }
  const link = media?.link ?? 'connecting';
  const joined = media?.joined || row.state === 'joined';
  return !joined && (link === 'connecting' || link === 'connected') ? 'gettingReady' : link;
}

/** Everyone else in the conversation, and where each of them stands. */
export function describePeople(
  {session, participants, roster}: CallScene,
  peers: Record<string, PeerMedia>,
  {ownId, now, isBlocked}: {ownId: string; now: number; isBlocked(member: TeamMember): boolean},
): CallPerson[] {
  const ringing = isRinging(session, now);
  return inSeatOrder(roster.members)
    .filter(({userId}) => userId !== ownId && session.memberIds.includes(userId))
    .map(member => {
      const row = participants.find(({userId}) => userId === member.userId);
      const media = peers[member.userId];
      const standing = standingFrom({row, media, blocked: isBlocked(member), ringing, now});
      return {member, standing, media};
    });
}

const HERE: Standing[] = ['gettingReady', 'connecting', 'connected', 'reconnecting'];

export const isHere = ({standing}: CallPerson) => HERE.includes(standing);

export const isCutOff = ({standing}: CallPerson) => standing === 'lost' || standing === 'noRoute';

const SMALL_TILES = 2;

export interface Seating {
  large?: CallPerson;
  small: CallPerson[];
  offScreen: CallPerson[];
}

/** The patient has the large tile. The rest keep the order in which they came, a page at a time. */
export function seatPeople(people: CallPerson[], arrivals: string[], page: number): Seating {
  const rank = ({member}: CallPerson) =>
    member.memberRole === 'patient' ? -1 : arrivals.indexOf(member.userId);
  const [large, ...others] = people.filter(isHere).sort((a, b) => rank(a) - rank(b));
  const pages = Math.max(1, Math.ceil(others.length / SMALL_TILES));
  const first = (page % pages) * SMALL_TILES;
  const small = others.slice(first, first + SMALL_TILES);
  return {large, small, offScreen: others.filter(person => !small.includes(person))};
}

export function videoSizes({large, small}: Seating): Record<string, VideoSize> {
  const sizes = Object.fromEntries(small.map(({member}) => [member.userId, 'small' as const]));
  return large ? {...sizes, [large.member.userId]: 'large'} : sizes;
}
