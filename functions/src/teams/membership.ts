import {FieldPath, FieldValue, type Transaction} from 'firebase-admin/firestore';
import {dayAt, type Announcement, type Conversation, type Seat, type Team} from '@rallykin/core';
import {copiedFields, type Account} from '../accounts/readAccount';
import {announce, setMembers} from '../conversations/records';
import {change, conversations, memberRow, readAll, teams, teamSummaries, users} from '../database';
import {endedToday, handOver, readCurrentItems, readItemsOf} from '../program/handover';
import {closeInvite, readOpenInvites} from './invites';

export const nextEpoch = ({epoch}: Team) => ({epoch: epoch + 1, epochAt: Date.now()});

function setTeamMembers(tx: Transaction, team: Team, memberIds: string[]) {
  tx.set(teams.doc(team.id), {...team, memberIds, ...nextEpoch(team)});
  // No list shows a closed team's figures, so its summary drops out of everyone's query.
  change(tx, teamSummaries.doc(team.id), {memberIds: team.status === 'active' ? memberIds : []});
}

const archived = (team: Team): Team =>
  team.status === 'archived'
    ? team
    : {...team, status: 'archived', endedOn: dayAt(Date.now(), team.timeZone)};

/** Writes everything that gives a person access to a team. */
export function seatMember(
  tx: Transaction,
  {team, group}: {team: Team; group: Conversation},
  account: Account,
  seat: Seat,
) {
  const {id: userId, displayName, role, seats} = account.user;
  const memberIds = [...team.memberIds, userId];
  setTeamMembers(tx, team, memberIds);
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
  announce(tx, {id: group.id, memberIds}, {kind: 'joined', userId, name: displayName, seat});
}

interface Departure {
  /** Its `userId` is the person who goes. */
  news: Announcement;
  endItems?: boolean;
  /** The family, when the patient goes. */
  alsoGoing?: string[];
}

/** Takes all of that away again, with open codes and program items. It reads, then writes. */
export async function unseat(
  tx: Transaction,
  team: Team,
  {news, endItems, alsoGoing = []}: Departure,
) {
  const going = [news.userId, ...alsoGoing];
  const staying = (ids: string[]) => ids.filter(id => !going.includes(id));
  const closes = news.kind === 'patientLeft' || staying(team.memberIds).length === 0;
  const [openInvites, joined, items] = await Promise.all([
    readOpenInvites(tx, team.id),
    readAll(
      tx,
      conversations.where('teamId', '==', team.id).where('memberIds', 'array-contains-any', going),
    ),
    news.kind === 'patientLeft'
      ? readCurrentItems(tx, team)
      : readItemsOf(tx, team.id, news.userId),
  ]);

  setTeamMembers(tx, closes ? archived(team) : team, staying(team.memberIds));
  for (const userId of going) {
    change(tx, memberRow(team.id, userId), {status: 'removed'});
    tx.update(users.doc(userId), new FieldPath('seats', team.id), FieldValue.delete());
  }
  openInvites
    .filter(({createdBy}) => closes || going.includes(createdBy))
    .forEach(invite => closeInvite(tx, invite, 'revoked'));
  joined.forEach(conversation => setMembers(tx, conversation, staying(conversation.memberIds)));
  for (const item of items) {
    const therapistId = item.therapistId === news.userId ? null : item.therapistId;
    handOver(tx, closes || endItems ? endedToday(item, team) : item, therapistId);
  }
  announce(tx, {id: team.id, memberIds: staying(team.memberIds)}, news);
}
