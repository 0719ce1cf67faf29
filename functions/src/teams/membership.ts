import type {Transaction} from 'firebase-admin/firestore';
import type {Conversation, Seat, Team, TeamMember} from '@rallykin/core';
import {copiedFields, type Account} from '../accounts/readAccount';
import {announce, setMembers} from '../conversations/records';
import {change, conversations, memberRow, readAll, readOne, teams, users} from '../database';
import {closeInvite, readOpenInvites} from './invites';

/** Writes everything that gives a person access to a team. */
export function seatMember(
  tx: Transaction,
  {team, group}: {team: Team; group: Conversation},
  account: Account,
  seat: Seat,
) {
  const {id: userId, displayName, role, seats} = account.user;
  const memberIds = [...team.memberIds, userId];
  tx.set(teams.doc(team.id), {...team, memberIds});
  tx.set(memberRow(team.id, userId), {
    v: 1,
    teamId: team.id,
    userId,
    memberRole: seat.role,
    discipline: seat.discipline,
    status: 'active',
    joinedAt: Date.now(),
    ...copiedFields(account, seat.role === 'therapist'),
  });
  change(tx, users.doc(userId), {
    displayName,
    role: role ?? seat.role,
    seats: {...seats, [team.id]: seat},
  });
  setMembers(tx, group, memberIds);
  announce(tx, group.id, {kind: 'joined', userId, name: displayName, seat});
}

/** Takes all of that away again, with the person's open codes. It reads, then writes. */
export async function unseatMember(
  tx: Transaction,
  team: Team,
  {userId, displayName: name}: TeamMember,
  remover: TeamMember,
) {
  const [user, openInvites, joined] = await Promise.all([
    readOne(tx, users.doc(userId)),
    readOpenInvites(tx, team.id),
    readAll(
      tx,
      conversations.where('teamId', '==', team.id).where('memberIds', 'array-contains', userId),
    ),
  ]);
  const withoutThem = (ids: string[]) => ids.filter(id => id !== userId);

  change(tx, teams.doc(team.id), {memberIds: withoutThem(team.memberIds)});
  change(tx, memberRow(team.id, userId), {status: 'removed'});
  if (user) {
    const kept = Object.entries(user.seats).filter(([teamId]) => teamId !== team.id);
    change(tx, users.doc(userId), {seats: Object.fromEntries(kept)});
  }
  openInvites
    .filter(({createdBy}) => createdBy === userId)
    .forEach(invite => closeInvite(tx, invite, 'revoked'));
  joined.forEach(conversation => setMembers(tx, conversation, withoutThem(conversation.memberIds)));
  announce(
    tx,
    team.id,
    remover.userId === userId
      ? {kind: 'left', userId, name}
      : {kind: 'removed', userId, name, byName: remover.displayName},
  );
}
