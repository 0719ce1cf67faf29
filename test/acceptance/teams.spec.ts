import {addPatient} from '../../dev/seed/teams';
import {liveCallIn, storedIn} from '../support/admin';
import {callTheTeam} from '../support/calls';
import {addMartin, enterCode, signUp, signUpPhysiotherapist} from '../support/journeys';
import {newTeam, newTherapist} from '../support/people';
import {expect, sees, seesNo, test} from '../support/phones';

test('1: a new physiotherapist sees the empty Patients tab', async ({phoneOf}) => {
  const phone = await phoneOf();
  await signUpPhysiotherapist(phone);
  await sees(phone, 'No patients yet – Add patient', 'Anita Rao', 'Physiotherapy');
  await expect(phone.control('Patients')).toHaveAttribute('aria-selected', 'true');
});

test('2: adding a patient shows an 8-character code, and the team appears', async ({phoneOf}) => {
  const phone = await phoneOf(await newTherapist());
  expect(await addMartin(phone)).toMatch(/^[A-HJKMNP-Z2-9]{4} [A-HJKMNP-Z2-9]{4}$/);
  await seesNo(phone, 'No patients yet');
  await phone.tap(/^Martin O’Neill/);
  await sees(phone, 'Born 3 April 1950');
});

test('3: a new user redeems a code, and Patient home opens with their name', async ({phoneOf}) => {
  const {code} = await addPatient(await newTherapist(), 'Siân Bevan');
  const phone = await phoneOf();
  await signUp(phone, 'I have an invite code');
  await enterCode(phone, ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase());
  await sees(phone, 'Are you Siân Bevan?', 'Patient');
  await phone.tap('Accept');
  await sees(phone, /^Good \w+, Siân$/, 'Today’s exercises');
});

test('4: with three family members, the invite button is disabled with the limit message', async ({
  phoneOf,
}) => {
  const phone = await phoneOf((await newTeam('jo', 'peter', 'erin')).martin);
  await phone.tap('Team');
  await expect(phone.control('Invite family member')).toBeDisabled();
  await sees(phone, 'This patient already has three family members.');
});

test('5: inviting a second physiotherapist is refused', async ({phoneOf}) => {
  const {anita, teamId} = await newTeam();
  const phone = await phoneOf(anita);
  await phone.tap(/^Martin O’Neill/, 'Team', 'Invite a colleague', /^Physiotherapy/, 'Make a code');
  await sees(phone, 'This team already has a therapist in that discipline.');
  const invites = await storedIn('invites', 'teamId', '==', teamId);
  expect(invites.map(({offeredRole}) => offeredRole)).toEqual(['patient']);
});

test('11: with the camera refused, a call explains and links to settings', async ({phoneOf}) => {
  const {martin, teamId} = await newTeam();
  const phone = await phoneOf(martin, {camera: 'willRefuse'});
  await callTheTeam(phone);
  await phone.tap('Continue');
  await sees(phone, 'Rallykin cannot use your camera');
  await phone.tap('Open settings');
  expect(await phone.asked('openSettings')).toHaveLength(1);
  expect(await liveCallIn(teamId)).toBeNull();
  await phone.tap('Back');
  await sees(phone, 'Your therapists');
});

test('12: a removed family member’s app loses the team', async ({phoneOf}) => {
  const team = await newTeam('jo');
  const [martin, jo] = [await phoneOf(team.martin), await phoneOf(team.jo)];
  await jo.tap('Messages', /^Martin’s team/);
  await sees(jo, '3 people');
  await martin.tap('Team', 'Jo O’Neill', 'Remove from team', 'Yes, remove');
  await sees(martin, '0 of 3');
  await sees(jo, 'You are not in a team');
  await jo.start();
  await sees(jo, 'You are not in a team');
  await seesNo(jo, 'Martin');
});
