import {randomLogin} from '../../dev/seed/Person';
import {addPatient, invite} from '../../dev/seed/teams';
import {admin} from '../support/admin';
import {enterCode, signIn} from '../support/journeys';
import {newPerson, newTeam, withoutKey} from '../support/people';
import {AT_WORK, picture, test} from './camera';

test('signing in', async ({phoneOf}) => {
  const phone = await phoneOf();
  await picture(phone, 'account-welcome', 'Your rehab team, together');
  await signIn(phone, randomLogin());
  await picture(phone, 'account-welcome-wrong-password', 'That email or password is not right');
  await phone.tap('Forgot your password?');
  await picture(phone, 'account-reset', 'Choose a new password');
  await phone.tap('Send the link');
  await picture(phone, 'account-reset-sent', 'Check your email');
  await picture(
    await phoneOf(undefined, {unconfigured: true}),
    'account-settings-missing',
    'not set up yet',
  );
});

test('signing up as a therapist', async ({phoneOf}) => {
  const phone = await phoneOf();
  const {email, password} = randomLogin();
  await phone.tap('I am a therapist');
  await picture(phone, 'account-sign-up', 'First, make your account');
  await phone.page.route('**/createAccount', route => route.abort());
  await phone.fill({Email: email, Password: password});
  await phone.tap('Create account');
  await picture(phone, 'account-starting-failed', 'This did not load');
  await phone.page.unrouteAll();
  await phone.tap('Try again');
  await picture(phone, 'account-advice', 'Keep asking your clinician');
  await phone.tap('I understand');
  await picture(phone, 'account-registration', 'About your practice', AT_WORK);
  await phone.tap('Register');
  await picture(phone, 'account-registration-errors', 'Choose a discipline.', AT_WORK);
});

test('entering a code', async ({phoneOf}) => {
  const {anita, martin, teamId} = await newTeam();
  const phone = await phoneOf(await newPerson());
  await enterCode(phone, 'ABCD 2345');
  await picture(phone, 'code-invalid', 'That code is not valid');
  await enterCode(phone, (await addPatient(anita, 'Siân Bevan')).code);
  await picture(phone, 'code-for-patient', 'Are you Siân Bevan?');
  await phone.tap('No, that is not me');
  await enterCode(phone, (await invite(martin, teamId)).code);
  await picture(phone, 'code-for-family', 'Join Martin O’Neill’s team?');
});

test('profile', async ({phoneOf}) => {
  const team = await newTeam();
  const anita = await phoneOf(team.anita);
  await anita.tap('Profile');
  await picture(anita, 'profile-therapist', 'Self-declared', AT_WORK);
  const martin = await phoneOf(team.martin);
  await martin.tap('Profile');
  await picture(martin, 'profile-patient', 'Change my name');
  await martin.tap('Change my name');
  await picture(martin, 'profile-name', 'Everyone in your team sees this');
  await martin.tap('Back', 'Clinical advice notice');
  await picture(martin, 'profile-advice', 'Keep asking your clinician');
  await martin.tap('Back', 'What is encrypted');
  await picture(martin, 'profile-privacy', 'Not end-to-end encrypted');
  await martin.tap('Back', 'My recovery code');
  await picture(martin, 'profile-recovery-code', 'It opens your messages');
  await martin.tap('Back', 'Delete my account');
  await picture(martin, 'profile-delete', 'What goes');
});

test('a crash', async ({phoneOf}) => {
  const {martin} = await newTeam();
  await admin.doc(`users/${martin.id}`).update({displayName: 7});
  await picture(await phoneOf(martin), 'account-crash', 'Something went wrong');
});

test('a new phone', async ({phoneOf}) => {
  const phone = await phoneOf(withoutKey((await newTeam()).martin));
  await picture(phone, 'account-new-phone', 'Is this a new phone?');
  await phone.tap('Enter my recovery code');
  await phone.fill({'Recovery code': 'ABCD EFGH JKMN PQRS TUVW XYZ2'});
  await phone.tap('Unlock');
  await picture(phone, 'account-recover', 'not this account’s recovery code');
  await phone.tap('Back', 'Use this phone instead');
  await picture(phone, 'account-new-phone-confirm', 'Move to this phone?');
});
