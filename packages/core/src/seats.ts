import type {Seat} from './accounts';
import {DISCIPLINES} from './disciplines';
import type {RefusalReason} from './refusals';
import type {Team, TeamMember} from './teams';

export const FAMILY_SEATS = 3;

/** A team with its active members. */
export interface Roster {
  team: Team;
  members: TeamMember[];
}

const SEAT_ORDER = ['patient', ...DISCIPLINES, 'family'];
const seatRank = ({discipline, memberRole}: TeamMember) =>
  SEAT_ORDER.indexOf(discipline ?? memberRole);

/** The patient, then therapists by discipline, then family as they joined. */
export const inSeatOrder = (members: TeamMember[]) =>
  [...members].sort((a, b) => seatRank(a) - seatRank(b) || a.joinedAt - b.joinedAt);

export const membersWithRole = ({members}: Roster, role: Seat['role']) =>
  inSeatOrder(members.filter(member => member.memberRole === role));

export const findMember = ({members}: Roster, userId: string) =>
  members.find(member => member.userId === userId);

/** Why nobody can take this seat now, if that is so. */
export function seatRefusal(roster: Roster, seat: Seat): RefusalReason | null {
  if (roster.team.status === 'archived') {
    return 'teamArchived';
  }
  switch (seat.role) {
    case 'patient':
      return roster.team.patientJoinedAt === null ? null : 'patientSeatTaken';
    case 'family':
      return membersWithRole(roster, 'family').length < FAMILY_SEATS ? null : 'familyFull';
    case 'therapist':
      return roster.members.some(member => member.discipline === seat.discipline)
        ? 'disciplineTaken'
        : null;
  }
}

export function inviterRefusal(
  roster: Roster,
  inviter: TeamMember,
  offered: Seat['role'],
): RefusalReason | null {
  if (offered === 'family') {
    return inviter.memberRole === 'patient' ? null : 'onlyPatientManagesFamily';
  }
  const patientStandsIn =
    inviter.memberRole === 'patient' && membersWithRole(roster, 'therapist').length === 0;
  return inviter.memberRole === 'therapist' || patientStandsIn ? null : 'onlyTherapistsInvite';
}

/** Leaving is removing oneself. */
export function removalRefusal(remover: TeamMember, target: TeamMember): RefusalReason | null {
  if (target.memberRole === 'patient') {
    return 'patientStays';
  }
  if (remover.userId === target.userId || remover.memberRole === 'patient') {
    return null;
  }
  if (target.memberRole === 'family') {
    return 'onlyPatientManagesFamily';
  }
  return remover.memberRole === 'therapist' ? null : 'notForFamily';
}
