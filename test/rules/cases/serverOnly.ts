import {SIGNED_IN, world} from '../world';
import {NOBODY, sets, updates} from './attempts';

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
  {...world['therapistProfiles/physio'], discipline: 'arts'},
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
