import type {Transaction} from 'firebase-admin/firestore';
import {
  findMember,
  offeredSeat,
  seatRefusal,
  teamZone,
  type Invite,
  type RefusalReason,
} from '@rallykin/core';
import {readAccount, type Account} from '../accounts/readAccount';
import {callable, refuse, refuseIf} from '../callable';
import {change, conversations, invites, readOne} from '../database';
import {handOver, readCurrentItems} from '../program/handover';
import {withInvite} from './codeGuesses';
import {hasExpired} from './invites';
import {seatMember} from './membership';
import {readRoster} from './roster';

const closedReasons = {used: 'codeUsed', revoked: 'codeRevoked', expired: 'codeExpired'} as const;

function codeRefusal(invite: Invite): RefusalReason | null {
  if (invite.status !== 'open') {
    return closedReasons[invite.status];
  }
  return hasExpired(invite) ? 'codeExpired' : null;
}

function personRefusal(invite: Invite, {user, profile}: Account): RefusalReason | null {
  if (invite.teamId in user.seats) {
    return 'alreadyMember';
  }
  if (invite.offeredRole !== 'therapist' || profile?.discipline === invite.discipline) {
    return null;
  }
  return profile ? 'otherDiscipline' : 'needsTherapistProfile';
}

async function checkInvite(tx: Transaction, invite: Invite, account: Account) {
  refuseIf(codeRefusal(invite) ?? personRefusal(invite, account));
  const roster = await readRoster(tx, invite.teamId);
  const seat = offeredSeat(invite);
  refuseIf(seatRefusal(roster, seat));
  const inviter = findMember(roster, invite.createdBy) ?? refuse('codeRevoked');
  return {team: roster.team, seat, inviter};
}

export const previewInvite = callable('previewInvite', ({code}, {uid}) =>
  withInvite(code, uid, async (tx, invite) => {
    const {team, seat, inviter} = await checkInvite(tx, invite, await readAccount(tx, uid));
    return {patientName: team.patientName, invitedBy: inviter.displayName, seat};
  }),
);

export const redeemInvite = callable('redeemInvite', ({code, displayName, timeZone}, {uid}) =>
  withInvite(code, uid, async (tx, invite) => {
    const {teamId} = invite;
    const account = await readAccount(tx, uid);
    const firstReplyWasLost = invite.usedBy === uid && teamId in account.user.seats;
    if (firstReplyWasLost) {
      return {teamId};
    }
    const {team, seat} = await checkInvite(tx, invite, account);
    const group = (await readOne(tx, conversations.doc(teamId)))!;
    const items = seat.discipline ? await readCurrentItems(tx, team) : [];
    const patient = seat.role === 'patient' && {
      patientUserId: uid,
      patientJoinedAt: Date.now(),
      ...teamZone(timeZone),
    };
    const user = {...account.user, displayName: account.user.displayName || displayName};

    items
      .filter(item => item.discipline === seat.discipline)
      .forEach(item => handOver(tx, item, uid));
    change(tx, invites.doc(code), {status: 'used', usedBy: uid});
    seatMember(tx, {team: {...team, ...patient}, group}, {...account, user}, seat);
    return {teamId};
  }),
);
