import {seatLabel, type Seat, type TeamMember} from '@rallykin/core';
import {Badge} from './Badge';
import {Avatar, IconDisc} from './Disc';
import type {IconName} from './Icon';

export const seatIcons = {
  physio: 'walk',
  slt: 'chatbubble-ellipses',
  ot: 'hand-left',
  dietitian: 'nutrition',
  psychology: 'bulb',
  arts: 'color-palette',
  therapist: 'medkit',
  patient: 'person',
  family: 'heart',
} as const satisfies Record<string, IconName>;

export const SeatBadge = ({seat, centred}: {seat: Seat; centred?: boolean}) => (
  <Badge
    label={seatLabel(seat)}
    icon={seatIcons[seat.discipline ?? seat.role]}
    tint={seat.discipline ?? 'info'}
    centred={centred}
  />
);

/** A therapist is pictured by their discipline, which is easier to know again than initials. */
export const MemberDisc = ({member}: {member: TeamMember}) =>
  member.discipline ? (
    <IconDisc icon={seatIcons[member.discipline]} tint={member.discipline} />
  ) : (
    <Avatar name={member.displayName} />
  );
