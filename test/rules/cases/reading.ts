import {deleteDoc, doc, getDoc} from 'firebase/firestore/lite';
import {BEGINNING, KEY_ID, log, MEMBERS, NEWCOMER_JOINED, OLD_HANDS, SIGNED_IN} from '../world';
import {lists, NOBODY, tries, updates} from './attempts';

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
  [`exerciseLogs/${log('patient').id}`]: MEMBERS,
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
lists('conversations/team/messages', OLD_HANDS, 'createdAt', '>=', new Date(BEGINNING));
lists('conversations/team/messages', MEMBERS, 'createdAt', '>=', new Date(NEWCOMER_JOINED));
