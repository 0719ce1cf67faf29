import {addPatient, bringIn, formTeam, invite, redeem} from '../../dev/seed/teams';
import {admin, ago, stored, storedIn} from '../support/admin';
import {callTheTeam} from '../support/calls';
import {enterCode, registerAs, signUp, takeCode} from '../support/journeys';
import {newPerson, newTeam, newTherapist} from '../support/people';
import {expect, sees, seesNo, test} from '../support/phones';
import {prescribed} from '../support/program';

const KOFI = {'Patient’s name': 'Kofi Asante', Day: '2', Month: '6', Year: '1981'};

test('invalid, expired, used and revoked codes, and too many guesses, each say so', async ({
  phoneOf,
}) => {
  const team = await newTeam();
  const [expired, used] = [
    await invite(team.martin, team.teamId),
    await invite(team.martin, team.teamId),
  ];
  await admin.doc(`invites/${expired.code}`).update({expiresAt: ago(1)});
  await redeem(await newPerson(), used.code);

  const martin = await phoneOf(team.martin);
  await martin.tap('Team', 'Invite family member');
  const revoked = await takeCode(martin);
  await martin.tap('Share Family invite', 'Share the code', 'Done');
  expect(await martin.asked('share')).toEqual([[expect.stringContaining(revoked)]]);
  const anita = await phoneOf(team.anita);
  await anita.tap(/^Martin/, 'Team');
  await sees(anita, 'From Martin, until');
  await expect(anita.control(/^Share/)).toHaveCount(0);
  await anita.tap('Revoke Family invite', 'Yes, revoke');
  await seesNo(anita, 'Open invites');

  const newcomer = await newPerson();
  const phone = await phoneOf(newcomer);
  for (const [code, message] of [
    ['ABC', 'A code has 8 letters and numbers'],
    ['ABCD EFGH', 'That code is not valid'],
    [expired.code, 'That code has expired'],
    [used.code, 'That code has already been used'],
    [revoked, 'That code was cancelled'],
  ]) {
    await enterCode(phone, code);
    await sees(phone, message);
    await expect(phone.field('Invite code')).toHaveValue(code);
  }
  await admin.doc(`codeGuesses/${newcomer.id}`).update({count: 10});
  await phone.tap('Continue');
  await sees(phone, 'Too many wrong codes. Wait 15 minutes');
});

test('a therapist leaves, and a successor who starts from the code takes the items over', async ({
  phoneOf,
}) => {
  const team = await newTeam();
  await prescribed(team);
  const [anita, martin, successor] = [
    await phoneOf(team.anita),
    await phoneOf(team.martin),
    await phoneOf(),
  ];
  await anita.tap(/^Martin/, 'Team', /^Anita Rao \(you\)/, 'Leave this team', 'Yes, leave');
  await sees(anita, 'No patients yet');
  await martin.tap(/^Sit to stand/);
  await sees(martin, 'No therapist at the moment');
  await martin.tap('Back', 'Team', 'Invite a therapist', 'Physiotherapy', 'Make a code');
  const code = await takeCode(martin);

  await signUp(successor, 'I have an invite code');
  await enterCode(successor, code);
  await sees(successor, 'That code is for a therapist');
  await successor.tap('Register as a therapist');
  await registerAs(successor, 'Priya Shah', 'Physiotherapy', 'PH1');
  await successor.tap('Enter a code', 'Continue', 'Accept', /^Martin/, /^Sit to stand/, 'Pause');
  await sees(successor, 'Paused', 'From Priya Shah');
});

test('a therapist who is also a relative switches between homes', async ({phoneOf}) => {
  const {anita} = await newTeam();
  const colleague = await newTherapist();
  for (const name of ['Siân Bevan', 'Kofi Asante']) {
    const patient = await newPerson(name);
    await bringIn(patient, await formTeam(colleague, patient), anita);
  }
  const phone = await phoneOf(anita);
  await sees(phone, 'Martin O’Neill');
  await seesNo(phone, 'Siân');
  await phone.tap('My family’s teams', 'Siân Bevan, Family', 'Supporting Siân Bevan. Switch team');
  await phone.tap('Kofi Asante, Family', 'Supporting Kofi Asante. Switch team', /^My patients/);
  await sees(phone, 'Add patient');
});

test('a patient’s details are corrected, with the offline condition search, and the draft survives Back', async ({
  phoneOf,
}) => {
  const anita = await newTherapist();
  const {teamId} = await addPatient(anita, 'Martin');
  const phone = await phoneOf(anita);
  await phone.tap(/^Martin/, 'Team', /^Correct details/);
  await phone.fill({Day: '31', 'Primary condition (optional)': 'mnd'});
  await phone.tap('Motor neuron disease, 8B60', 'Back', /^Correct details/, 'Save');
  await sees(phone, 'That date does not exist', 'ICD-11 8B60');
  await phone.fill({Day: '30'});
  await phone.tap('Save');
  await sees(phone, 'Born 30 April 1950');
  expect(await stored(`teams/${teamId}`)).toMatchObject({
    conditionCode: '8B60',
    conditionTitle: 'Motor neuron disease',
  });
});

test('saving again after a lost reply and Back adds the patient once', async ({phoneOf}) => {
  const anita = await newTherapist();
  const phone = await phoneOf(anita);
  await phone.page.route('**/addPatient', route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await phone.tap('Add patient');
  await phone.fill(KOFI);
  await phone.tap('Save');
  await sees(phone, 'Rallykin cannot be reached');
  await phone.tap('Back', 'Add patient', 'Save', 'Done');
  expect(await storedIn('teams', 'createdBy', '==', anita.id)).toHaveLength(1);
});

test('a slow save closes neither the home that one went back to, nor a call that has come', async ({
  teamOnPhones,
}) => {
  const {martin, anita} = await teamOnPhones();
  const held = [];
  const letThrough = async () => {
    await expect.poll(() => held.length).toBe(1);
    await Promise.all([anita.page.waitForResponse('**/addPatient'), held.pop().continue()]);
    await anita.page.waitForTimeout(500);
  };
  await anita.page.route('**/addPatient', route => held.push(route));
  await anita.tap('Add patient');
  await anita.fill(KOFI);
  await anita.tap('Save', 'Back');
  await letThrough();

  await anita.tap('Add patient');
  await anita.fill({...KOFI, 'Patient’s name': 'Siân Bevan'});
  await anita.tap('Save');
  await callTheTeam(martin);
  await sees(anita, 'Martin is calling');
  await letThrough();
  await anita.tap('Not now');
  await sees(anita, 'For Siân Bevan');
});
