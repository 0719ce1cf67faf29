import {KEY, SEALED} from '../world';
import {NOBODY, NOW, sets, setsOnlyFlawless, updates} from './attempts';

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
const backup = {v: 1, publicKey: KEY, secrets: SEALED, code: SEALED};
setsOnlyFlawless('add to keyBackups', ['patient'], () => ['users/patient/keyBackups/new', backup], [
  {secrets: 'plain'},
]);
sets('replace one of keyBackups', NOBODY, () => ['users/patient/keyBackups/first', backup]);
