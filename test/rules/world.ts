import {addDays, dayAt} from '@rallykin/core';
import {entryOf, exerciseOf, itemOf, logOf} from '../../dev/seed/records';

export const THERAPISTS = ['physio', 'slt'];
export const CARED_FOR = ['patient', 'family', 'newcomer'];
export const MEMBERS = [...THERAPISTS, ...CARED_FOR];
export const OLD_HANDS = MEMBERS.filter(id => id !== 'newcomer');
/** `removed` was the team's physiotherapist before. `stranger` is one in another team. */
export const SIGNED_IN = [...MEMBERS, 'removed', 'stranger'];
export const ACTORS = [...SIGNED_IN, 'signedOut'];

export const TODAY = dayAt(Date.now(), 'UTC');
export const LAST_WEEK = addDays(TODAY, -7);
export const BEGINNING = 1000;
const THEN = 2000;
export const NEWCOMER_JOINED = 3000;

export const KEY = 'k'.repeat(43) + '=';
export const KEY_ID = 'a'.repeat(32);
export const OLD_KEY_ID = 'b'.repeat(32);
export const SEALED = {nonce: 'n'.repeat(32), ciphertext: 'c'};
export const FILE = {
  v: 1,
  id: 'f',
  storageKey: 'f',
  sizeBytes: 1,
  wrappedKey: 'w',
  nonce: 'n',
  keyId: KEY_ID,
};
export const EPOCH = 5;

const seatFor = id =>
  CARED_FOR.includes(id)
    ? {role: id === 'patient' ? 'patient' : 'family', discipline: null}
    : {role: 'therapist', discipline: id === 'slt' ? 'slt' : 'physio'};

// `second` has the same people, and so has `closed`, which is archived.
const teams = {team: MEMBERS, second: MEMBERS, closed: MEMBERS, other: ['stranger']};

export const item = (id, fields) =>
  itemOf(exerciseOf(id), 'team', LAST_WEEK, {
    id: 'item',
    discipline: seatFor(id).discipline,
    ...fields,
  });
export const STORED_ITEM = item('physio');
export const log = (id, fields) =>
  logOf(STORED_ITEM, LAST_WEEK, id, {onBehalf: id !== 'patient', editedAt: THEN, ...fields});
export const entry = (id, fields) =>
  entryOf('team', LAST_WEEK, id, {id: `${id}_entry`, editedAt: THEN, ...fields});

export const envelope = (senderId, fields) => ({
  v: 1,
  keyId: KEY_ID,
  epoch: EPOCH,
  senderId,
  senderKey: KEY,
  wraps: {patient: SEALED},
  ...fields,
});

export const message = (senderId, fields) => ({
  v: 1,
  id: `${senderId}_new`,
  senderId,
  epoch: EPOCH,
  keyId: KEY_ID,
  ...SEALED,
  ...fields,
});
export const file = (ownerId, fields) => ({
  v: 1,
  ownerId,
  teamIds: [],
  conversationIds: [],
  sharedAt: THEN,
  ...fields,
});
export const signal = (from, fields) => ({
  v: 1,
  from,
  to: 'patient',
  toInstance: 'i',
  ...SEALED,
  ...fields,
});

export const participant = (userId, fields) => ({
  v: 1,
  userId,
  state: 'ready',
  instance: 'i',
  offeredTo: [],
  enteredAt: THEN,
  joinedAt: null,
  seenAt: THEN,
  ...fields,
});

const conversation = (teamId, memberIds) => ({
  teamId,
  memberIds,
  epoch: EPOCH,
  joinedAt: Object.fromEntries(
    memberIds.map(id => [id, id === 'newcomer' ? NEWCOMER_JOINED : BEGINNING]),
  ),
});

const each = (ids, entryFor) => Object.fromEntries(ids.map(entryFor));
const seatsOf = id =>
  each(
    Object.keys(teams).filter(teamId => teams[teamId].includes(id)),
    teamId => [teamId, seatFor(id)],
  );
const wrappedFor = ids => each(ids, id => [id, SEALED]);

/** Every kind of document, by path. */
export const world = {
  ...each(SIGNED_IN, id => [
    `users/${id}`,
    {
      displayName: id,
      role: seatFor(id).role,
      adviceAckAt: null,
      publicKey: KEY,
      seats: seatsOf(id),
    },
  ]),
  ...each([...THERAPISTS, 'removed', 'stranger'], id => [
    `therapistProfiles/${id}`,
    {discipline: seatFor(id).discipline, regBody: 'HCPC', regNumber: 'PH1', setting: 'public'},
  ]),
  ...each(Object.keys(teams), id => [
    `teams/${id}`,
    {memberIds: teams[id], epoch: EPOCH, status: id === 'closed' ? 'archived' : 'active'},
  ]),
  ...each(Object.keys(teams), id => [`conversations/${id}`, conversation(id, teams[id])]),
  'users/patient/keyBackups/first': {v: 1},
  'readMarks/patient': {v: 1, readAt: {}},
  'codeGuesses/patient': {count: 9},
  'notices/first': {userId: 'patient', teamId: 'team', read: false},
  'notices/stale': {userId: 'removed', teamId: 'team', read: false},
  'teamMembers/team_physio': {teamId: 'team', userId: 'physio', status: 'active'},
  'teamMembers/team_removed': {teamId: 'team', userId: 'removed', status: 'removed'},
  'teamSummaries/team': {memberIds: MEMBERS},
  'invites/ABCDEFGH': {teamId: 'team', createdBy: 'patient', status: 'open'},
  'keyGrants/physio_grant': envelope('physio', {teamId: 'team', wraps: wrappedFor(SIGNED_IN)}),
  'files/physio_private': file('physio'),
  'files/physio_prescribed': file('physio', {teamIds: ['team']}),
  'files/physio_sent': file('physio', {conversationIds: ['team']}),
  ...each(['private', 'prescribed', 'sent'], name => [
    `files/physio_${name}/chunks/0`,
    {v: 1, base64: 'AA=='},
  ]),
  'exercises/physio_exercise': exerciseOf('physio', {id: 'physio_exercise', updatedAt: THEN}),
  'programItems/item': STORED_ITEM,
  'programItems/orphan': item('physio', {id: 'orphan', therapistId: null}),
  'programItems/ended': item('physio', {
    id: 'ended',
    status: 'ended',
    effectiveFrom: TODAY,
    endedOn: TODAY,
  }),
  'programItems/closed': item('physio', {id: 'closed', teamId: 'closed'}),
  'programItems/elsewhere': item('stranger', {id: 'elsewhere', teamId: 'other'}),
  [`exerciseLogs/${log('patient').id}`]: log('patient'),
  'journalEntries/patient_entry': entry('patient'),
  'conversations/direct': conversation('team', ['physio', 'patient']),
  'conversations/direct/messages/physio_old': message('physio', {createdAt: THEN}),
  'conversations/team/messages/physio_old': message('physio', {createdAt: THEN}),
  'conversations/team/events/old': {createdAt: THEN},
  ...each(SIGNED_IN, id => [
    `conversations/team/keys/${id}_${KEY_ID}`,
    envelope(id, {wraps: wrappedFor([...OLD_HANDS, 'removed'])}),
  ]),
  [`conversations/team/keys/physio_${OLD_KEY_ID}`]: envelope('physio', {epoch: EPOCH - 1}),
  [`conversations/closed/keys/physio_${KEY_ID}`]: envelope('physio'),
  'callSessions/call': {memberIds: MEMBERS},
  'callSessions/direct': {memberIds: ['physio', 'patient']},
  'callSessions/ended': {memberIds: []},
  'callSessions/call/participants/patient': participant('patient'),
  'callSessions/call/signals/physio_1': signal('physio'),
  'callSessions/call/signals/physio_2': signal('physio', {to: 'removed'}),
};
