import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import {addDays, logId, NOT_ENDED, revise, toStored} from '@rallykin/core';
import {exerciseOf} from '../../dev/seed/records';
import * as the from './world';

const {
  CARED_FOR,
  EPOCH,
  FILE,
  KEY_ID,
  LAST_WEEK,
  MEMBERS,
  OLD_HANDS,
  SEALED,
  SIGNED_IN,
  THERAPISTS,
  TODAY,
} = the;
const NOBODY = [];
const NOW = serverTimestamp();

/** Every actor tries each case, and exactly those in `who` must get through. */
export const cases = [];

const tries = (what, who, attempt, isWrite) => cases.push({what, who, attempt, isWrite});

/** `record` is given the actor's id, and returns a path and what to store there. */
const sets = (what, who, record) =>
  tries(what, who, (db, me) => setDoc(doc(db, record(me)[0]), toStored(record(me)[1])), true);

const updates = (path, fields, who) =>
  tries(
    `update ${path} with ${JSON.stringify(fields).slice(0, 80)}`,
    who,
    db => updateDoc(doc(db, path), toStored(fields)),
    true,
  );

const lists = (path, who, ...filter) =>
  tries(`list ${path} ${filter.join(' ')}`, who, (db, me) =>
    getDocs(
      filter.length
        ? query(collection(db, path), where(filter[0], filter[1], filter[2] ?? me))
        : collection(db, path),
    ),
  );

/** A good write, and then the same with each flaw, which nobody may make. */
function setsOnlyFlawless(what, who, record, flaws) {
  sets(what, who, record);
  for (const flaw of [{plan: 'premium'}, {v: 2}, ...flaws]) {
    sets(`${what}, but with ${JSON.stringify(flaw).slice(0, 80)}`, NOBODY, me => [
      record(me)[0],
      {...record(me)[1], ...flaw},
    ]);
  }
}

// Reading

const readers = {
  'users/patient': ['patient'],
  'users/patient/keyBackups/first': ['patient'],
  'therapistProfiles/physio': ['physio'],
  'readMarks/patient': ['patient'],
  'codeGuesses/patient': NOBODY,
  'notices/first': ['patient'],
  'notices/stale': NOBODY,
  'teams/team': MEMBERS,
  'teamMembers/team_physio': MEMBERS,
  'teamMembers/team_removed': MEMBERS,
  'teamSummaries/team': MEMBERS,
  'invites/ABCDEFGH': NOBODY,
  'keyGrants/physio_grant': MEMBERS,
  'files/physio_private': ['physio'],
  'files/physio_private/chunks/0': ['physio'],
  'files/physio_prescribed': MEMBERS,
  'files/physio_prescribed/chunks/0': MEMBERS,
  'files/physio_sent/chunks/0': OLD_HANDS,
  'exercises/physio_exercise': ['physio'],
  'programItems/item': MEMBERS,
  [`exerciseLogs/${the.log('patient').id}`]: MEMBERS,
  'journalEntries/patient_entry': MEMBERS,
  'conversations/team': MEMBERS,
  'conversations/direct': ['physio', 'patient'],
  'conversations/direct/messages/physio_old': ['physio', 'patient'],
  'conversations/team/messages/physio_old': OLD_HANDS,
  'conversations/team/events/old': OLD_HANDS,
  [`conversations/team/keys/physio_${KEY_ID}`]: OLD_HANDS,
  'callSessions/call': MEMBERS,
  'callSessions/direct': ['physio', 'patient'],
  'callSessions/call/participants/patient': MEMBERS,
  'callSessions/call/signals/physio_1': ['patient'],
  'callSessions/call/signals/physio_2': NOBODY,
};

const folderOf = path => path.slice(0, path.lastIndexOf('/'));

for (const [path, who] of Object.entries(readers)) {
  tries(`get ${path}`, who, db => getDoc(doc(db, path)));
  tries(
    `delete ${path}`,
    /^(files|exercises)/.test(path) ? ['physio'] : NOBODY,
    db => deleteDoc(doc(db, path)),
    true,
  );
  updates(path, {plan: 'premium'}, NOBODY);
}
new Set(Object.keys(readers).map(folderOf)).forEach(path =>
  lists(path, {participants: MEMBERS, keyBackups: ['patient']}[path.split('/').pop()] ?? NOBODY),
);

for (const path of ['teams', 'teamSummaries', 'conversations', 'callSessions']) {
  lists(path, SIGNED_IN, 'memberIds', 'array-contains');
  lists(path, ['patient'], 'memberIds', 'array-contains', 'patient');
}
for (const path of ['teamMembers', 'keyGrants', 'programItems', 'exerciseLogs', 'journalEntries']) {
  lists(path, MEMBERS, 'teamId', '==', 'team');
}
lists('invites', NOBODY, 'teamId', '==', 'team');
lists('files', NOBODY, 'ownerId', '==');
lists('exercises', ['physio'], 'ownerTherapistId', '==', 'physio');
lists('programItems', ['physio'], 'therapistId', '==', 'physio');
lists('callSessions/call/signals', ['patient'], 'to', '==', 'patient');
lists('conversations/team/messages', OLD_HANDS, 'createdAt', '>=', new Date(the.BEGINNING));
lists('conversations/team/messages', MEMBERS, 'createdAt', '>=', new Date(the.NEWCOMER_JOINED));

// What only the server writes

for (const folder of [
  'teams',
  'teamSummaries',
  'invites',
  'conversations',
  'callSessions',
  'notices',
  'conversations/team/events',
  'plans',
]) {
  sets(`create in ${folder}`, NOBODY, me => [
    `${folder}/${me}_new`,
    {v: 1, userId: me, teamId: 'team', memberIds: [me]},
  ]);
}
sets('create an account in users', NOBODY, () => ['users/signedOut', {role: 'therapist'}]);
sets('register in therapistProfiles', NOBODY, me => [
  `therapistProfiles/${me}`,
  {...the.world['therapistProfiles/physio'], discipline: 'arts'},
]);
sets('seat a fourth relative in teamMembers', NOBODY, me => [
  `teamMembers/team_${me}`,
  {teamId: 'team', userId: me, memberRole: 'family', status: 'active'},
]);
sets('seat a second physiotherapist in teamMembers', NOBODY, () => [
  'teamMembers/team_stranger',
  {
    teamId: 'team',
    userId: 'stranger',
    memberRole: 'therapist',
    discipline: 'physio',
    status: 'active',
  },
]);
updates('teamMembers/team_removed', {status: 'active'}, NOBODY);
updates('codeGuesses/patient', {count: 0}, NOBODY);
updates('invites/ABCDEFGH', {status: 'used'}, NOBODY);
for (const path of [
  'teams/team',
  'teamSummaries/team',
  'conversations/team',
  'callSessions/call',
]) {
  updates(path, {memberIds: SIGNED_IN}, NOBODY);
}

// Accounts

updates('users/patient', {displayName: 'Siân'}, ['patient']);
updates('users/patient', {adviceAckAt: NOW}, ['patient']);
for (const fields of [
  {role: 'therapist'},
  {seats: {other: {role: 'family'}}},
  {publicKey: 'new'},
  {entitlements: ['video']},
  {displayName: ''},
  {displayName: 'x'.repeat(81)},
  {adviceAckAt: 1},
]) {
  updates('users/patient', fields, NOBODY);
}
updates('therapistProfiles/physio', {regNumber: 'PH2', setting: 'private'}, ['physio']);
updates('therapistProfiles/physio', {discipline: 'slt'}, NOBODY);
updates('therapistProfiles/physio', {setting: 'other'}, NOBODY);
updates('notices/first', {read: true}, ['patient']);
updates('notices/first', {read: true, userId: 'family'}, NOBODY);
setsOnlyFlawless(
  'set readMarks',
  ['patient'],
  () => ['readMarks/patient', {v: 1, readAt: {team: 5}}],
  [{readAt: 'now'}],
);
const backup = {v: 1, publicKey: the.KEY, secrets: SEALED, code: SEALED};
setsOnlyFlawless('add to keyBackups', ['patient'], () => ['users/patient/keyBackups/new', backup], [
  {secrets: 'plain'},
]);
sets('replace one of keyBackups', NOBODY, () => ['users/patient/keyBackups/first', backup]);

// Files

const envelopeFlaws = [{epoch: EPOCH - 1}, {senderId: 'nobody'}, {wraps: {removed: SEALED}}];
setsOnlyFlawless(
  'add to keyGrants',
  MEMBERS,
  me => [`keyGrants/${me}_new`, the.envelope(me, {teamId: 'team'})],
  envelopeFlaws,
);
sets('take another’s id in keyGrants', ['slt'], me => [
  'keyGrants/slt_new',
  the.envelope(me, {teamId: 'team'}),
]);
sets('replace one of keyGrants', NOBODY, me => [
  'keyGrants/physio_grant',
  the.envelope(me, {teamId: 'team'}),
]);

const newFile = fields => me => [`files/${me}_new`, the.file(me, {sharedAt: NOW, ...fields})];
setsOnlyFlawless('add to files', SIGNED_IN, newFile(), [
  {ownerId: 'nobody'},
  {sharedAt: 9e12},
  {conversationIds: ['team', 'other']},
]);
sets('share files with the team', MEMBERS, newFile({teamIds: ['team']}));
sets(
  'share files in a direct conversation',
  ['physio', 'patient'],
  newFile({conversationIds: ['direct']}),
);
sets('take over one of files', ['physio'], me => [
  'files/physio_prescribed',
  the.file(me, {sharedAt: NOW}),
]);
const chunk = {v: 1, base64: 'AA=='};
setsOnlyFlawless('add to chunks', ['physio'], () => ['files/physio_prescribed/chunks/99', chunk], [
  {base64: 'A'.repeat(699_076)},
]);
sets('add chunks past 50 MB', NOBODY, () => ['files/physio_prescribed/chunks/100', chunk]);
sets('add chunks to no file', NOBODY, me => [`files/${me}_missing/chunks/0`, chunk]);

// Library and program

const contentFlaws = [
  {title: ''},
  {title: 'x'.repeat(81)},
  {instructions: 'x'.repeat(4001)},
  {attachments: Array(6).fill(FILE), fileKeys: [...'abcdef']},
];
const exerciseAt = (id, me, fields) => [`exercises/${id}`, exerciseOf(me, {id, ...fields})];
setsOnlyFlawless(
  'add to exercises',
  [...THERAPISTS, 'removed', 'stranger'],
  me => exerciseAt(`${me}_new`, me, {instructions: 'é'.repeat(4000)}),
  [...contentFlaws, {ownerTherapistId: 'nobody'}],
);
sets('edit one of exercises', ['physio'], me => exerciseAt('physio_exercise', me));
sets('put an older edit over one of exercises', NOBODY, me =>
  exerciseAt('physio_exercise', me, {updatedAt: 1}),
);

const withFile = {attachments: [FILE], fileKeys: ['f'], keyEpoch: EPOCH};
const newItem = (me, id = `${me}_new`) => [
  `programItems/${id}`,
  the.item(me, {id, ...withFile, startDate: TODAY, effectiveFrom: TODAY, updatedAt: NOW}),
];
setsOnlyFlawless('add to programItems', THERAPISTS, newItem, [
  ...contentFlaws,
  {discipline: 'arts'},
  {therapistId: 'nobody'},
  {teamId: 'closed'},
  {keyEpoch: EPOCH - 1},
  {sets: 0},
  {sets: 21},
  {sets: 1.5},
  {reps: 101},
  {durationMin: 5},
  {reps: null},
  {reps: null, durationMin: 181},
  {daysOfWeek: []},
  {daysOfWeek: [7]},
  {startDate: LAST_WEEK},
  {startDate: LAST_WEEK, effectiveFrom: LAST_WEEK},
  {endDate: LAST_WEEK},
  {endDate: '2999-02-30'},
  {status: 'done'},
]);
sets('take another’s id in programItems', ['slt'], me => newItem(me, 'slt_new'));

const paused = {...revise(the.STORED_ITEM, {status: 'paused'}, TODAY), updatedAt: NOW};
setsOnlyFlawless('pause one of programItems', ['physio'], () => ['programItems/item', paused], [
  {therapistId: 'slt'},
  {discipline: 'slt'},
  {teamId: 'second'},
  {earlier: []},
  {effectiveFrom: addDays(TODAY, -3)},
  {effectiveFrom: addDays(TODAY, 3)},
  {effectiveFrom: LAST_WEEK, earlier: []},
  {...withFile, keyEpoch: EPOCH - 1},
]);
updates('programItems/item', {title: 'Renamed', ...withFile, updatedAt: NOW}, ['physio']);
updates('programItems/orphan', {title: 'Renamed', updatedAt: NOW}, NOBODY);
updates('programItems/orphan', {therapistId: 'physio', updatedAt: NOW}, NOBODY);
updates('programItems/closed', {title: 'Renamed', updatedAt: NOW}, NOBODY);
updates('programItems/ended', {status: 'active', endedOn: NOT_ENDED, updatedAt: NOW}, NOBODY);

// Journal

function logAt(author, me, fields = {}) {
  const log = the.log(me, {savedAt: NOW, ...fields});
  const id = logId(log.programItemId, log.date, author);
  return [`exerciseLogs/${id}`, {...log, id}];
}
setsOnlyFlawless('add to exerciseLogs', CARED_FOR, me => logAt(me, me, {date: TODAY}), [
  {pain: 11},
  {effort: -1},
  {pain: '4'},
  {setsDone: 0},
  {note: 'x'.repeat(501)},
  {savedAt: 1},
]);
sets('add a very old, unsure one to exerciseLogs', CARED_FOR, me =>
  logAt(me, me, {date: '2020-01-01', pain: null, effort: null}),
);
sets('add exerciseLogs for a day to come', NOBODY, me => logAt(me, me, {date: addDays(TODAY, 3)}));
sets('mark exerciseLogs as the other role', NOBODY, me =>
  logAt(me, me, {onBehalf: me === 'patient'}),
);
sets('write exerciseLogs in a relative’s name', ['family'], () => logAt('family', 'family'));
sets('take another’s id in exerciseLogs', ['patient'], me => logAt('patient', me, {date: TODAY}));
sets('add exerciseLogs for another team’s item', NOBODY, me =>
  logAt(me, me, {programItemId: 'elsewhere'}),
);
sets('add exerciseLogs to a closed team', NOBODY, me =>
  logAt(me, me, {programItemId: 'closed', teamId: 'closed'}),
);
sets('send the same edit of exerciseLogs again', ['patient'], () =>
  logAt('patient', 'patient', {undone: true}),
);
sets('put an older edit over exerciseLogs', NOBODY, () =>
  logAt('patient', 'patient', {editedAt: 1}),
);

const entryAt = (id, me, fields) => [
  `journalEntries/${id}`,
  the.entry(me, {id, photo: FILE, keyEpoch: EPOCH, savedAt: NOW, ...fields}),
];
setsOnlyFlawless('add to journalEntries', ['patient'], me => entryAt(`${me}_new`, me), [
  {mood: 0},
  {mood: 6},
  {text: 'x'.repeat(2001)},
  {authorId: 'nobody'},
  {teamId: 'closed'},
  {keyEpoch: EPOCH - 1},
]);
setsOnlyFlawless('edit one of journalEntries', ['patient'], me => entryAt('patient_entry', me), [
  {teamId: 'second'},
  {editedAt: 1},
]);
sets('take another’s id in journalEntries', NOBODY, me => entryAt('family_new', me));

// Conversations

const NEW_KEY_ID = 'c'.repeat(32);
const envelopeAt = (conversation, owner, me) => [
  `conversations/${conversation}/keys/${owner}_${NEW_KEY_ID}`,
  the.envelope(me, {keyId: NEW_KEY_ID}),
];
setsOnlyFlawless('add to keys', MEMBERS, me => envelopeAt('team', me, me), envelopeFlaws);
sets('take another’s id in keys', ['slt'], me => envelopeAt('team', 'slt', me));
sets('add keys to a direct conversation', ['physio', 'patient'], me =>
  envelopeAt('direct', me, me),
);
sets('replace one of keys', NOBODY, me => [
  `conversations/team/keys/${me}_${KEY_ID}`,
  the.envelope(me),
]);

const messageAt = (conversation, id, senderId) => [
  `conversations/${conversation}/messages/${id}`,
  the.message(senderId, {id, createdAt: NOW}),
];
setsOnlyFlawless('add to messages', MEMBERS, me => messageAt('team', `${me}_new`, me), [
  {text: 'plain'},
  {createdAt: 9e12},
  {keyId: the.OLD_KEY_ID},
  {keyId: the.OLD_KEY_ID, epoch: EPOCH - 1},
  {ciphertext: 'x'.repeat(40_001)},
]);
sets('send messages in another’s name', ['physio'], me => messageAt('team', `${me}_new`, 'physio'));
sets('take another’s id in messages', ['slt'], me => messageAt('team', 'slt_new', me));
sets('replace one of messages', NOBODY, me => messageAt('team', 'physio_old', me));
sets('send messages to a closed team', NOBODY, me => messageAt('closed', `${me}_new`, me));

// Calls

const entering = (call, id) => [
  `callSessions/${call}/participants/${id}`,
  the.participant(id, {instance: 'new', offeredTo: ['i'], enteredAt: NOW, seenAt: NOW}),
];
setsOnlyFlawless('enter participants', MEMBERS, me => entering('call', me), [
  {userId: 'nobody'},
  {state: 'host'},
  {seenAt: 9e12},
  {joinedAt: 1},
  {offeredTo: [...'0123456789']},
]);
sets('enter participants as another', ['patient'], () => entering('call', 'patient'));
sets('enter participants of a direct call', ['physio', 'patient'], me => entering('direct', me));
sets('enter participants of an ended call', NOBODY, me => entering('ended', me));
updates(
  'callSessions/call/participants/patient',
  {state: 'joined', instance: 'i', joinedAt: NOW, seenAt: NOW},
  ['patient'],
);
updates(
  'callSessions/call/participants/patient',
  {state: 'left', instance: 'earlier', seenAt: NOW},
  NOBODY,
);

const signalAt = (call, owner, from) => [
  `callSessions/${call}/signals/${owner}_i_9`,
  the.signal(from),
];
setsOnlyFlawless('add to signals', MEMBERS, me => signalAt('call', me, me), [
  {sdp: 'v=0'},
  {to: 'removed'},
  {ciphertext: 'x'.repeat(65_537)},
]);
sets('send signals in another’s name', ['physio'], me => signalAt('call', me, 'physio'));
sets('take another’s id in signals', ['slt'], me => signalAt('call', 'slt', me));
sets('send signals in a direct call', ['physio', 'patient'], me => signalAt('direct', me, me));
sets('replace one of signals', NOBODY, me => [
  'callSessions/call/signals/physio_1',
  the.signal(me),
]);
