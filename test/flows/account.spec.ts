import {confirmPasswordReset} from 'firebase/auth';
import {addDays, dayInWords} from '@rallykin/core';
import {authEmulator, PROJECT_ID, urlOf} from '../../dev/emulatorSettings';
import {randomLogin} from '../../dev/seed/Person';
import {admin, stored, storedIn} from '../support/admin';
import {
  goOffline,
  goOnline,
  markDone,
  openTeamChat,
  registerAs,
  signIn,
  storageOn,
} from '../support/journeys';
import {newTeam} from '../support/people';
import {expect, sees, test} from '../support/phones';
import {noonOn, prescribed, today} from '../support/program';

test('a wrong password and no network show inline and keep the form; a reset lets one in', async ({
  phoneOf,
}) => {
  const {martin} = await newTeam();
  const {email} = martin.login;
  const phone = await phoneOf(martin, {login: undefined});
  const typed = ` ${email.toUpperCase()}`;
  await signIn(phone, {email: typed, password: 'not the password'});
  await sees(phone, 'That email or password is not right');
  await phone.change({offline: true});
  await phone.tap('Sign in');
  await sees(phone, 'Offline. Check your internet connection');
  await phone.change({offline: false});
  await phone.page.route(/signInWithPassword/, route => route.abort(), {times: 1});
  await phone.tap('Sign in');
  await sees(phone, 'Rallykin cannot be reached');
  await expect(phone.field('Password')).toHaveValue('not the password');

  await phone.tap('Forgot your password?', 'Send the link');
  await sees(phone, `If ${email} has an account`);
  const {oobCodes} = await (
    await fetch(`${urlOf(authEmulator)}/emulator/v1/projects/${PROJECT_ID}/oobCodes`)
  ).json();
  await confirmPasswordReset(
    martin.auth,
    oobCodes.find(sent => sent.email === email).oobCode,
    'a new password',
  );
  await phone.tap('Back to sign in');
  await signIn(phone, {email: typed, password: 'a new password'});
  await sees(phone, 'Today’s exercises');
});

test('sign-up resumes where it stopped; the advice notice is acknowledged once, and stays in Profile', async ({
  phoneOf,
}) => {
  const phone = await phoneOf();
  const login = randomLogin();
  const account = async () => (await storedIn('users', 'email', '==', login.email))[0];
  await phone.tap('I am a therapist', 'Create account');
  await sees(phone, 'Enter your email address.', 'Use 8 characters or more.');
  await phone.fill({Email: login.email, Password: login.password});
  await phone.tap('Create account');
  await sees(phone, 'before you make any medical decision');
  await phone.start();
  expect((await account()).adviceAckAt).toBeNull();
  await phone.tap('I understand');
  await sees(phone, 'About your practice');
  expect((await account()).adviceAckAt).not.toBeNull();

  await phone.start();
  await registerAs(phone, 'Daniel Okoye', 'Speech and language', 'PH123');
  await sees(phone, 'an HCPC number is SL and up to six digits');
  await registerAs(phone, 'Daniel Okoye', 'Speech and language', 'sl 123');
  await phone.tap('Profile', 'Change my name');
  await phone.fill({'Your name': 'Dáníèl Okoye'});
  await phone.tap('Save', /^HCPC SL123/);
  await phone.fill({'Registration number': 'SL456'});
  await phone.tap('Save', 'Sign out', 'Yes, sign out');
  await signIn(phone, login);
  await phone.tap('Profile');
  await sees(phone, 'Dáníèl Okoye', 'HCPC SL456');
  await phone.tap(
    'What is encrypted',
    'Your clinic’s privacy notice',
    'Back',
    'Clinical advice notice',
  );
  await sees(phone, 'before you make any medical decision');
  expect(await phone.asked('openURL')).toEqual([['https://clinic.example/privacy']]);
});

test('sign-out warns of an unsent log, keeps it from the next person, and sends it later', async ({
  phoneOf,
}) => {
  const team = await newTeam('jo');
  await prescribed(team);
  const phone = await phoneOf({
    ...team.martin,
    keychain: {...team.martin.keychain, ...team.jo.keychain},
  });
  await sees(phone, '0 of 1');
  await goOffline(phone);
  await markDone(phone, 'Sit to stand');
  await phone.tap('Profile', 'Sign out');
  await sees(phone, '1 thing is not sent yet');
  await phone.tap('Yes, sign out');
  await expect.poll(() => storageOn(phone)).not.toMatch(/Sit to stand|O’Neill/);

  await goOnline(phone);
  await signIn(phone, team.jo.login);
  await sees(phone, '0 of 1');
  await phone.tap('Profile', 'Sign out', 'Yes, sign out');
  await signIn(phone, team.martin.login);
  await sees(phone, /^Done$/);
  expect(await storedIn('exerciseLogs', 'teamId', '==', team.teamId)).toMatchObject([
    {loggedBy: team.martin.id},
  ]);
});

test('each kind of account can be deleted, and a therapist then reads "Patient left"', async ({
  phoneOf,
}) => {
  const team = await newTeam('jo', 'peter');
  await prescribed(team);
  const [anita, martin, jo, peter] = await Promise.all(
    ['anita', 'martin', 'jo', 'peter'].map(key => phoneOf(team[key])),
  );
  const deleteAccount = async (phone, {id, login}) => {
    await phone.tap('Profile', 'Delete my account');
    await phone.fill({Password: 'wrong'});
    await phone.tap('Delete for ever');
    await sees(phone, 'That password is not right.', 'What stays');
    await phone.fill({Password: login.password});
    await phone.tap('Delete for ever');
    await sees(phone, 'New to Rallykin?');
    await expect.poll(() => stored(`users/${id}`)).toBeUndefined();
    await expect.poll(() => storageOn(phone)).not.toContain(id);
  };

  await markDone(martin, 'Sit to stand');
  await sees(martin, /^Done$/);
  await deleteAccount(peter, team.peter);
  await deleteAccount(martin, team.martin);
  await sees(jo, 'You are not in a team');
  await anita.tap(/^Martin O’Neill.*Patient left/);
  await sees(anita, 'Sit to stand');
  await expect(anita.control(/^(Add exercise|Call)$/)).toHaveCount(0);
  await anita.tap('Journal');
  await sees(anita, 'Pain 4');
  await anita.tap('Back');
  await openTeamChat(anita);
  await sees(anita, 'Peter O’Neill left the team', 'These messages can only be read');

  // Long after, the team is fetched only when asked for, and its last 90 days are still there.
  await anita.page.clock.setSystemTime(noonOn(addDays(today(), 200)));
  await anita.start();
  await anita.tap('Show 1 earlier patient', /^Martin O’Neill.*Patient left/, 'Journal');
  await sees(anita, 'Pain 4', `Patient left on ${dayInWords(today())}`);
  await anita.tap('Back');
  await deleteAccount(anita, team.anita);
});

test('a crash shows a screen with a way back', async ({phoneOf}) => {
  const {martin} = await newTeam();
  const phone = await phoneOf(martin);
  await sees(phone, 'Today’s exercises');
  await admin.doc(`users/${martin.id}`).update({displayName: 7});
  await sees(phone, 'Something went wrong');
  await admin.doc(`users/${martin.id}`).update({displayName: 'Martin'});
  await phone.tap('Start again');
  await sees(phone, 'Today’s exercises');
});
