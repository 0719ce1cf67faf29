import {envelope, file, MEMBERS, SIGNED_IN} from '../world';
import {envelopeFlaws, NOBODY, NOW, sets, setsOnlyFlawless} from './attempts';

setsOnlyFlawless(
  'add to keyGrants',
  MEMBERS,
  me => [`keyGrants/${me}_new`, envelope(me, {teamId: 'team'})],
  envelopeFlaws,
);
sets('take another’s id in keyGrants', ['slt'], me => [
  'keyGrants/slt_new',
  envelope(me, {teamId: 'team'}),
]);
sets('replace one of keyGrants', NOBODY, me => [
  'keyGrants/physio_grant',
  envelope(me, {teamId: 'team'}),
]);

const newFile = fields => me => [`files/${me}_new`, file(me, {sharedAt: NOW, ...fields})];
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
  file(me, {sharedAt: NOW}),
]);
const chunk = {v: 1, base64: 'AA=='};
setsOnlyFlawless('add to chunks', ['physio'], () => ['files/physio_prescribed/chunks/99', chunk], [
  {base64: 'A'.repeat(699_076)},
]);
sets('add chunks past 50 MB', NOBODY, () => ['files/physio_prescribed/chunks/100', chunk]);
sets('add chunks to no file', NOBODY, me => [`files/${me}_missing/chunks/0`, chunk]);
