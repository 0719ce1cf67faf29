import {z} from 'zod';
import {publicKey, role, type Seat} from './accounts';
import {dateOfBirth} from './dateOfBirth';
import {isKnownZone, offsetOf} from './days';
import {discipline, disciplineFacts} from './disciplines';
import {inviteCode} from './codes';
import {calendarDay, instant, recordId, version} from './records';
import {firstName, personName, textLine} from './text';

export const INVITE_LIFETIME_MS = 7 * 24 * 3_600_000;

const timeZone = z
  .string()
  .regex(/^[\w/+:-]{1,64}$/, {error: 'That is not a time zone.', abort: true})
  .refine(isKnownZone, 'That is not a time zone.');

const optionalLine = (longest: number) =>
  textLine(longest)
    .nullable()
    .transform(text => text || null);

export const team = z.object({
  v: version,
  id: recordId,
  patientUserId: recordId.nullable(),
  patientName: personName,
  patientJoinedAt: instant.nullable(),
  dateOfBirth,
  conditionCode: optionalLine(20),
  conditionTitle: optionalLine(160),
  /** The patient's. Everyone sees the patient's day. */
  timeZone,
  /** Such as "+02:00", for a phone too old to know the zone's name. */
  utcOffset: z.string(),
  status: z.enum(['active', 'archived']),
  /** The day that it was archived, or NOT_ENDED. */
  endedOn: calendarDay,
  memberIds: z.array(recordId),
  /** Rises whenever the members or their keys change. */
  epoch: z.int(),
  epochAt: instant,
  createdBy: recordId,
  createdAt: instant,
});
export type Team = z.infer<typeof team>;

export type TeamZone = Pick<Team, 'timeZone' | 'utcOffset'>;

export const teamZone = (zone: string): TeamZone => ({timeZone: zone, utcOffset: offsetOf(zone)});

export const zoneOf = (of: TeamZone) => (isKnownZone(of.timeZone) ? of.timeZone : of.utcOffset);

export const patientDetails = team.pick({
  patientName: true,
  dateOfBirth: true,
  conditionCode: true,
  conditionTitle: true,
});

export const teamMember = z.object({
  v: version,
  teamId: recordId,
  userId: recordId,
  memberRole: role,
  discipline: discipline.nullable(),
  status: z.enum(['active', 'removed']),
  joinedAt: instant,
  // Copies, because teammates cannot read each other's accounts.
  displayName: personName,
  publicKey,
  regBody: z.string().nullable(),
  regNumber: z.string().nullable(),
});
export type TeamMember = z.infer<typeof teamMember>;

export const invite = z.object({
  v: version,
  /** Names the invite to teammates, who may revoke it but never see its code. */
  id: recordId,
  code: inviteCode,
  teamId: recordId,
  offeredRole: role,
  discipline: discipline.nullable(),
  createdBy: recordId,
  expiresAt: instant,
  status: z.enum(['open', 'used', 'revoked', 'expired']),
  usedBy: recordId.nullable(),
});
export type Invite = z.infer<typeof invite>;

export type OpenInvite = Pick<
  Invite,
  'id' | 'offeredRole' | 'discipline' | 'createdBy' | 'expiresAt'
> & {code: string | null};

export const seatOf = (member: TeamMember): Seat => ({
  role: member.memberRole,
  discipline: member.discipline,
});

export const offeredSeat = (offer: Pick<Invite, 'offeredRole' | 'discipline'>): Seat => ({
  role: offer.offeredRole,
  discipline: offer.discipline,
});

export function seatLabel(seat: Seat) {
  if (seat.discipline) {
    return disciplineFacts[seat.discipline].label;
  }
  return seat.role === 'patient' ? 'Patient' : 'Family';
}

export const teamTitle = ({patientName}: Pick<Team, 'patientName'>) =>
  `${firstName(patientName)}’s team`;
