import {addDays, dayAt, dayInWords} from '@rallykin/core';
import {firestoreEmulator} from '../../dev/emulatorSettings';
import {plant} from '../../dev/seed/admin';
import {byPath, entryOf, logOf} from '../../dev/seed/records';
import {storedIn} from '../support/admin';
import {
  attach,
  expectSameBytes,
  goOffline,
  goOnline,
  markDone,
  photoUrlOn,
  signIn,
  storageOn,
} from '../support/journeys';
import {newTeam} from '../support/people';
import {expect, sees, seesNo, test} from '../support/phones';
import {noonOn, PHOTO, prescribed, today} from '../support/program';
import {TcpProxy} from '../support/TcpProxy';

test('an entry’s mood, text and photo reach the therapist, and undoing it deletes the photo', async ({
  teamOnPhones,
}) => {
  const {team, martin, anita} = await teamOnPhones();
  await martin.tap('Journal', 'Add an entry', 'Save');
  await sees(martin, 'Choose how you feel.', 'Anita will read this');
  await martin.fill({'Your words (optional)': 'Reached the gate'});
  await attach(martin, 'Photo', PHOTO);
  await martin.tap('Very good', 'Back', 'Add an entry', 'Save');

  await anita.tap(/^Martin/, 'Journal');
  await sees(anita, 'Feeling very good', 'Reached the gate', 'Mood: latest 5.');
  await expectSameBytes(anita, await photoUrlOn(anita), PHOTO);
  await martin.tap('Undo this entry', 'Yes, undo');
  await sees(anita, 'Mood: none recorded.');
  await expect.poll(() => storedIn('files', 'ownerId', '==', team.martin.id)).toEqual([]);
});

test('a log can be corrected, undone, made for yesterday, and added beside a relative’s', async ({
  phoneOf,
}) => {
  const team = await newTeam('jo');
  const item = await prescribed(team, {daysAgo: 1});
  const martin = await phoneOf(team.martin);
  await markDone(martin, 'Sit to stand');
  await martin.tap(
    'Journal',
    'Change this log',
    'Fewer sets',
    'Fewer sets',
    'Next',
    'Next',
    'Not sure',
    'Next',
    'Save',
  );
  await sees(martin, '1 of 3 sets', 'Pain: none recorded.', /^1 of 2$/);
  await martin.tap('Undo this log', 'Yes, undo');
  await sees(martin, '0 of 2, 1 left today');

  await martin.tap('Today', /^Sit to stand/, 'I did this yesterday', 'Next');
  await expect(martin.control('Next')).toBeDisabled();
  await martin.tap('0, No effort', 'Next', '0, No pain', 'Next', 'Save');
  await plant(byPath('exerciseLogs', [logOf(item, today(), team.jo.id, {onBehalf: true})]));
  await martin.tap(
    /^Sit to stand.*Done/,
    'Add my own log',
    'Next',
    'Not sure',
    'Next',
    '9, Bad',
    'Next',
    'Save',
    'Journal',
  );
  await sees(martin, /^2 of 2$/, 'Pain: latest 9');
  await seesNo(martin, 'Pending');
  expect(await storedIn('exerciseLogs', 'teamId', '==', team.teamId)).toHaveLength(3);
});

test('a therapist narrows to a discipline and taps a day; after a quiet week, list and Journal agree', async ({
  phoneOf,
}) => {
  const team = await newTeam('daniel');
  const physio = await prescribed(team, {daysAgo: 6});
  await prescribed(team, {
    daysAgo: 6,
    by: team.daniel,
    discipline: 'slt',
    title: 'Naming pictures',
  });
  const firstDay = addDays(today(), -6);
  await plant(
    byPath(
      'exerciseLogs',
      [firstDay, today()].map(day => logOf(physio, day, team.martin.id, {note: `On ${day}`})),
    ),
  );
  const anita = await phoneOf(team.anita);
  const adherence = anita.page.getByTestId('adherence');
  await anita.tap(/^Martin.*14%/, 'Journal');
  await expect(adherence).toHaveText('14%');
  await anita.tap(/^Showing/, 'Physiotherapy');
  await expect(adherence).toHaveText('29%');
  await anita.control(/^Adherence chart/).click({position: {x: 45, y: 80}});
  await expect(anita.page.getByRole('dialog')).toContainText(`On ${firstDay}`);
  await anita.tap('Close', 'Back');

  for (const [daysLater, percent] of [
    [3, '7%'],
    [8, '0%'],
  ]) {
    await anita.page.clock.setSystemTime(noonOn(addDays(today(), daysLater)));
    await anita.leaveAndReturn();
    await anita.tap(new RegExp(`^Martin.* ${percent}`), 'Journal');
    await expect(adherence).toHaveText(percent);
    await anita.tap('Back');
  }
});

test('with Firestore and sign-in stalled, Today, program, library and 90 days of journal open after a restart', async ({
  phoneOf,
}) => {
  const team = await newTeam();
  const item = await prescribed(team, {daysAgo: 89});
  const longAgo = addDays(today(), -89);
  await plant({
    ...byPath('exerciseLogs', [logOf(item, longAgo, team.martin.id, {note: 'The first log'})]),
    ...byPath('journalEntries', [
      entryOf(team.teamId, longAgo, team.martin.id, {text: 'The first entry'}),
    ]),
  });
  const line = await TcpProxy.to(firestoreEmulator.port);
  const [anita, martin] = await Promise.all(
    [team.anita, team.martin].map(person => phoneOf(person, {ports: {firestore: line.port}})),
  );
  const walkThrough = async () => {
    await martin.tap(/^Sit to stand/);
    await sees(martin, 'Lean forward');
    await anita.tap('Library');
    await sees(anita, 'Sit to stand');
    await anita.tap('Patients', /^Martin.*0%/, /^Sit to stand/);
    for (const phone of [martin, anita]) {
      await phone.tap('Back', 'Journal', '90 days');
      await sees(phone, 'The first log', 'The first entry', '1 of 90');
    }
  };
  await walkThrough();
  line.stall();
  for (const phone of [martin, anita]) {
    await phone.page.route(/identitytoolkit|securetoken/, () => {});
    await phone.start();
  }
  await walkThrough();

  // Now Firestore answers from its empty cache, which must not replace the mirror.
  for (const phone of [martin, anita]) {
    await goOffline(phone);
    await phone.page.waitForTimeout(1500);
    await phone.start();
  }
  await walkThrough();
});

test('on a new phone the week shows before the rest, and no chart is drawn from part of its days', async ({
  phoneOf,
}) => {
  const team = await newTeam();
  const item = await prescribed(team, {daysAgo: 89});
  const days = [addDays(today(), -89), today()];
  await plant(
    byPath(
      'exerciseLogs',
      days.map(day => logOf(item, day, team.martin.id)),
    ),
  );
  const martin = await phoneOf(team.martin, {login: undefined});
  let letThrough;
  const held = new Promise(resolve => (letThrough = resolve));
  await martin.page.route(/Firestore\/Listen/, async route => {
    const asked = route.request().postData() ?? '';
    await (asked.includes('exerciseLogs') && asked.includes(days[0]) && held);
    await route.continue();
  });
  await signIn(martin, team.martin.login);
  await sees(martin, '1 of 1');
  await expect.poll(() => storageOn(martin), 'the week is mirrored').toContain('programItemId');
  await martin.tap('Journal');
  await sees(martin, '1 of 7');
  await martin.tap('90 days');
  await expect(martin.page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  letThrough();
  await sees(martin, '2 of 90');
});

test('pulling a screen down mends a connection that has silently died', async ({phoneOf}) => {
  const team = await newTeam();
  const line = await TcpProxy.to(firestoreEmulator.port);
  const martin = await phoneOf(team.martin, {ports: {firestore: line.port}});
  await sees(martin, 'No exercises yet');
  line.deafenOpenConnections();
  await prescribed(team);
  await martin.emit('pull');
  await sees(martin, 'Sit to stand');
});

test('a relative who logged offline and was removed sees why, and keeps nothing of the team', async ({
  phoneOf,
}) => {
  const team = await newTeam('jo');
  await prescribed(team);
  const jo = await phoneOf(team.jo);
  await sees(jo, '0 of 1');
  await goOffline(jo);
  await markDone(jo, 'Sit to stand');
  await team.martin.ask('removeMember', {teamId: team.teamId, userId: team.jo.id});
  await goOnline(jo);
  await sees(jo, 'You are not in a team');
  await jo.tap('Profile');
  await sees(jo, 'An exercise log', 'It was refused');
  await jo.tap('Cancel sending', 'Yes, delete it');
  await expect.poll(() => storageOn(jo)).not.toContain(team.teamId);
});

test('Today shows the patient’s day, and turns over at their midnight', async ({phoneOf}) => {
  const team = await newTeam('jo');
  await plant({[`teams/${team.teamId}`]: {timeZone: 'Asia/Kolkata'}});
  const day = dayAt(Date.now(), 'Asia/Kolkata');
  const jo = await phoneOf(team.jo, {browserContext: {timezoneId: 'Australia/Sydney'}});
  await sees(jo, 'No exercises yet');
  await jo.page.clock.install({time: Date.parse(`${day}T23:50+05:30`)});
  await jo.start();
  await sees(jo, dayInWords(day, 'EEEE d MMMM'));
  await jo.page.clock.fastForward('10:01');
  await sees(jo, dayInWords(addDays(day, 1), 'EEEE d MMMM'));
});

test('malformed attachments, and a zone that the phone does not know, break nothing', async ({
  phoneOf,
}) => {
  const team = await newTeam();
  const huge = {
    v: 1,
    id: 'a',
    storageKey: '../a',
    sizeBytes: 1e15,
    wrappedKey: '',
    nonce: '',
    keyId: '',
  };
  await prescribed(team, {daysAgo: 2, attachments: [null, huge]});
  await expect
    .poll(async () => (await storedIn('teamSummaries', 'id', '==', team.teamId))[0].schedules)
    .toHaveLength(1);
  await plant({[`teams/${team.teamId}`]: {timeZone: 'Europe/Newtown'}});
  const [anita, martin] = [await phoneOf(team.anita), await phoneOf(team.martin)];
  await martin.tap(/^Sit to stand/);
  await sees(martin, 'Mark done');
  await sees(anita, '0%');
});
