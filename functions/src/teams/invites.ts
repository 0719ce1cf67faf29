import {randomBytes, randomUUID} from 'node:crypto';
import type {Transaction} from 'firebase-admin/firestore';
import {
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_MS,
  inviterRefusal,
  offeredSeat,
  randomCode,
  seatRefusal,
  type Invite,
  type OpenInvite,
  type Seat,
} from '@rallykin/core';
import {callable, refuse, refuseIf} from '../callable';
import {change, inTransaction, invites, readAll} from '../database';
import {readOwnRoster} from './roster';

const MOST_OPEN_INVITES = 20;

export const hasExpired = (invite: Invite) => invite.expiresAt <= Date.now();

export const readOpenInvites = (tx: Transaction, teamId: string) =>
  readAll(tx, invites.where('teamId', '==', teamId).where('status', '==', 'open'));

export function closeInvite(tx: Transaction, {code}: Invite, status: 'revoked' | 'expired') {
  change(tx, invites.doc(code), {status});
}

function asSeenBy(userId: string, invite: Invite): OpenInvite {
  const {id, offeredRole, discipline, createdBy, expiresAt} = invite;
  const code = createdBy === userId ? invite.code : null;
  return {id, offeredRole, discipline, createdBy, expiresAt, code};
}

/** It reads, then writes. */
export async function issueInvite(tx: Transaction, teamId: string, createdBy: string, seat: Seat) {
  let stillOpen = 0;
  for (const earlier of await readOpenInvites(tx, teamId)) {
    if (hasExpired(earlier)) {
      closeInvite(tx, earlier, 'expired');
    } else if (seat.role === 'patient' && earlier.offeredRole === 'patient') {
      closeInvite(tx, earlier, 'revoked');
    } else {
      stillOpen += 1;
    }
  }
  if (stillOpen >= MOST_OPEN_INVITES) {
    refuse('tooManyInvites');
  }
  const invite: Invite = {
    v: 1,
    id: randomUUID(),
    code: randomCode(INVITE_CODE_LENGTH, randomBytes),
    teamId,
    offeredRole: seat.role,
    discipline: seat.discipline,
    createdBy,
    expiresAt: Date.now() + INVITE_LIFETIME_MS,
    status: 'open',
    usedBy: null,
  };
  tx.create(invites.doc(invite.code), invite);
  return asSeenBy(createdBy, invite);
}

export const createInvite = callable('createInvite', ({teamId, ...offer}, {uid}) =>
  inTransaction(async tx => {
    const {roster, me} = await readOwnRoster(tx, teamId, uid);
    const seat = offeredSeat(offer);
    refuseIf(inviterRefusal(roster, me, seat.role) ?? seatRefusal(roster, seat));
    return issueInvite(tx, teamId, uid, seat);
  }),
);

async function readManagedInvites(tx: Transaction, teamId: string, userId: string) {
  const {me} = await readOwnRoster(tx, teamId, userId);
  return me.memberRole === 'family' ? refuse('notForFamily') : readOpenInvites(tx, teamId);
}

export const listInvites = callable('listInvites', ({teamId}, {uid}) =>
  inTransaction(async tx =>
    (await readManagedInvites(tx, teamId, uid))
      .filter(invite => !hasExpired(invite))
      .sort((a, b) => a.expiresAt - b.expiresAt)
      .map(invite => asSeenBy(uid, invite)),
  ),
);

export const revokeInvite = callable('revokeInvite', ({teamId, inviteId}, {uid}) =>
  inTransaction(async tx => {
    const invite = (await readManagedInvites(tx, teamId, uid)).find(({id}) => id === inviteId);
    closeInvite(tx, invite ?? refuse('inviteClosed'), 'revoked');
  }),
);
