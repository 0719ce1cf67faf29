import {doc, query, where, writeBatch, type WriteBatch} from 'firebase/firestore';
import type {Attachment, KeyGrant, Roster} from '@rallykin/core';
import {ownedId} from '../../utils/ids';
import type {Account} from '../account/account';
import {backend, recordsAt} from '../backend/firebase';
import {Live} from '../backend/Live';
import {readFresh} from '../backend/freshReads';
import {liveRecords} from '../backend/liveRecords';
import {confirmed} from '../backend/network';
import {Refusal} from '../backend/problems';
import {isOwnCurrentKey, reaches, sealEnvelope, type Recipient} from '../keys/envelopes';
import {idOfKey, newSecretKey} from '../keys/secretBox';
import {liveRoster, readRoster} from '../teams/teams';
import {sharingKeyIn, unwrapFile, wrapFile} from './attachments';
import {shareFile} from './fileRecords';

export interface TeamKeys {
  roster: Roster;
  grants: KeyGrant[];
}

const allGrants = () => recordsAt<KeyGrant>('keyGrants');
const grantsOf = (teamId: string) => query(allGrants(), where('teamId', '==', teamId));

export const liveGrants = (teamId: string) =>
  liveRecords(`grants/${teamId}`, grantsOf(teamId), [teamId, 'grants']);

export const liveTeamKeys = (teamId: string) =>
  Live.joined<TeamKeys>(`teamKeys/${teamId}`, () => ({
    roster: liveRoster(teamId),
    grants: liveGrants(teamId),
  }));

export async function readTeamKeys(teamId: string): Promise<TeamKeys> {
  const [roster, grants] = await Promise.all([readRoster(teamId), readFresh(grantsOf(teamId))]);
  return {roster, grants};
}

function grant(
  batch: WriteBatch,
  account: Account,
  {team}: Roster,
  key: Uint8Array,
  to: Recipient[],
) {
  const envelope = sealEnvelope(account, {scope: `team ${team.id}`, epoch: team.epoch, key}, to);
  batch.set(doc(allGrants(), ownedId(account.user.id)), {...envelope, teamId: team.id});
}

/** Wraps one's own files for today's team, and adds to the batch whatever lets the team open them. */
export async function shareWithTeam(
  batch: WriteBatch,
  account: Account,
  teamId: string,
  own: Attachment[],
) {
  if (own.length === 0) {
    return {attachments: [], keyEpoch: 0};
  }
  const roster = await readRoster(teamId);
  const {epoch} = roster.team;
  const grants = await readFresh(
    query(grantsOf(teamId), where('senderId', '==', account.user.id), where('epoch', '==', epoch)),
  );
  const recipients = account.pins.unblocked(roster.members);
  const current = grants.find(one => isOwnCurrentKey(account, one, epoch, recipients));
  const known = current && sharingKeyIn(account, [current], current.keyId);
  const key = known ?? newSecretKey();
  if (!known) {
    grant(batch, account, roster, key, recipients);
  }
  const attachments = own.map(attachment => {
    const file = unwrapFile(account, attachment);
    if (!file) {
      throw new Refusal('A file is locked on this phone. Remove it, or enter your recovery code.');
    }
    shareFile(batch, attachment, 'teamIds', teamId);
    return wrapFile(file, idOfKey(key), key);
  });
  return {attachments, keyEpoch: epoch};
}

/**
 * The members who lack a sharing key that this phone holds. A newcomer gets it without asking.
 * Someone whose key has changed needs a teammate's tap, since the server could have changed it.
 */
export function keysOwed(account: Account, {roster, grants}: TeamKeys) {
  const keyIdsIn = (some: KeyGrant[]) => new Set(some.map(({keyId}) => keyId));
  return account.pins.unblocked(roster.members).flatMap(member => {
    const held = keyIdsIn(grants.filter(one => reaches(one, member)));
    const keys = [...keyIdsIn(grants)]
      .filter(keyId => !held.has(keyId))
      .flatMap(keyId => [sharingKeyIn(account, grants, keyId)].filter(key => key !== null));
    const hadAnotherKey = grants.some(one => member.userId in one.wraps && !reaches(one, member));
    const needsTap = hadAnotherKey || account.pins.trustIn(member) === 'changed';
    return keys.length > 0 && member.userId !== account.user.id ? [{member, keys, needsTap}] : [];
  });
}

export async function forwardKeys(
  account: Account,
  roster: Roster,
  owed: ReturnType<typeof keysOwed>,
) {
  const batch = writeBatch(backend().db);
  owed.forEach(({member, keys}) =>
    keys.forEach(key => grant(batch, account, roster, key, [member])),
  );
  await confirmed(() => batch.commit());
}
