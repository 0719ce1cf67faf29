import {bringIn, formTeam} from '../../dev/seed/teams';
import {newPerson, newTeam, newTherapist} from '../support/people';
import {AT_WORK, picture, test} from './camera';

test('a therapist’s first patient', async ({phoneOf}) => {
  const phone = await phoneOf(await newTherapist());
  await picture(phone, 'patients-empty', 'No patients yet', AT_WORK);
  await phone.tap('Add patient');
  await phone.fill({
    'Patient’s name': 'Maximiliana Featherstonehaugh-Cholmondeley',
    Day: '3',
    Month: '4',
    Year: '1950',
  });
  await picture(phone, 'patients-add', '3 April 1950', AT_WORK);
  await phone.tap('Save');
  await picture(phone, 'team-invite-code', 'For Maximiliana', AT_WORK);
  await phone.tap('Done', /^Maximiliana/);
  await picture(phone, 'program-empty', 'No exercises prescribed', AT_WORK);
  await phone.tap('Journal');
  await picture(phone, 'journal-no-points', 'Not joined yet', AT_WORK);
  await phone.tap('Team');
  await picture(phone, 'team-open-invites', 'Revoke', AT_WORK);
  await phone.tap('Correct details');
  await phone.fill({'Primary condition (optional)': 'parkinsons'});
  await picture(phone, 'patients-correct-condition', 'World Health Organization', AT_WORK);
  await phone.tap('Back');
  await picture(phone, 'team-not-joined-long-name', 'New patient code', AT_WORK);
  await phone.tap('Invite a colleague', /^Speech/);
  await picture(phone, 'team-invite-therapist', 'Which discipline?', AT_WORK);
});

test('a patient’s team', async ({phoneOf}) => {
  const team = await newTeam('daniel', 'ruth', 'jo', 'peter', 'erin');
  const phone = await phoneOf(team.martin);
  await phone.tap('Team');
  await picture(phone, 'team-patient', 'Your therapists');
  await picture(phone, 'team-patient-family-full', 'already has three family members');
  await phone.tap(/^Daniel/);
  await picture(phone, 'team-member', 'Self-declared registration');
  await phone.tap('Remove from team');
  await picture(phone, 'team-member-remove', 'Remove Daniel Okoye?');
});

test('a relative’s teams', async ({phoneOf}) => {
  const {anita, jo, teamId} = await newTeam('jo');
  const sian = await newPerson('Siân Bevan');
  const secondId = await formTeam(anita, sian);
  await bringIn(sian, secondId, jo);
  const phone = await phoneOf(jo);
  await phone.tap('Team');
  await picture(phone, 'team-family', 'Call the team');
  await phone.tap(/Switch team$/);
  await picture(phone, 'team-switch', /^Siân Bevan/);
  for (const id of [teamId, secondId]) {
    await jo.ask('removeMember', {teamId: id, userId: jo.id});
  }
  await phone.start();
  await picture(phone, 'team-none', 'You are not in a team');
});
