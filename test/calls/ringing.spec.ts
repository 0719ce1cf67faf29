import {formTeam} from '../../dev/seed/teams';
import {admin, ago, liveCallIn, storedIn} from '../support/admin';
import {allSeeAndHear, callTheTeam, hangUp, holdCall, holdsNothing} from '../support/calls';
import {newPerson, newTeam} from '../support/people';
import {expect, sees, seesNo, test} from '../support/phones';

test('fault 14: a second caller sees "Busy", and no other patient’s name', async ({phoneOf}) => {
  const team = await newTeam();
  const secondPatient = await newPerson('Siân Bevan');
  const secondTeamId = await formTeam(team.anita, secondPatient);
  const [martin, anita, sian] = [
    await phoneOf(team.martin),
    await phoneOf(team.anita),
    await phoneOf(secondPatient),
  ];
  await holdCall(martin, anita);
  await callTheTeam(sian);
  await sian.tap('Join');
  await sees(sian, /^Busy$/);

  const readable = await storedIn(`callSessions/${await liveCallIn(secondTeamId)}/participants`);
  expect((await sian.page.content()) + JSON.stringify(readable)).not.toMatch(
    new RegExp(`Martin|${team.teamId}`),
  );
  expect(await anita.asked('audio.startRingtone')).toHaveLength(1);
  await allSeeAndHear(martin, anita);
});

test('a call rings over a form and over a dialog, and declining loses nothing', async ({
  teamOnPhones,
}) => {
  const {martin, anita, jo} = await teamOnPhones('jo');
  await anita.tap('Add patient');
  await anita.fill({'Patient’s name': 'Half typed'});
  await jo.tap('Profile', 'Sign out');
  await callTheTeam(martin);
  await sees(martin, 'Ringing Anita and Jo');
  await martin.tap('Join');
  await anita.tap('Not now');
  await jo.tap('Not now');
  await expect(martin.page.getByText('Declined')).toHaveCount(2);
  await expect(anita.field('Patient’s name')).toHaveValue('Half typed');
  await sees(jo, 'Sign out?');
});

test('ringing stops after a minute of the server’s time, whatever the phone’s clock says', async ({
  teamOnPhones,
}) => {
  const {team, martin, anita} = await teamOnPhones();
  await sees(anita, 'Add patient');
  await anita.page.evaluate(() => {
    const trueNow = Date.now;
    Date.now = () => trueNow() + 20 * 60_000;
  });
  await callTheTeam(martin);
  await martin.tap('Join');
  await sees(anita, 'Martin is calling');
  await admin.doc(`callSessions/${await liveCallIn(team.teamId)}`).update({startedAt: ago(58)});
  await sees(martin, 'No answer', 'A phone rings only while Rallykin is open');
  await seesNo(anita, 'Martin is calling');
  await anita.tap('Join the call', 'Join');
  await allSeeAndHear(martin, anita);
});

test('a direct call rings one person, and ends for both', async ({teamOnPhones}) => {
  const {martin, anita, jo} = await teamOnPhones('jo');
  await jo.tap('Team', /^Anita Rao/, 'Call Anita', 'Join');
  await sees(anita, 'Jo is calling', 'Just the two of you');
  await anita.tap('Answer', 'Join');
  await allSeeAndHear(jo, anita);
  await hangUp(anita);
  await holdsNothing(jo);
  await expect.poll(() => jo.asked('announce')).toContainEqual(['The call has ended']);
  await jo.tap('Message Anita');
  await sees(jo, /Video call · \d+ (second|minute)/);
  expect(await martin.asked('audio.startRingtone')).toEqual([]);
});

test('entering from a second phone moves the call there', async ({phoneOf, teamOnPhones}) => {
  const {team, martin, anita} = await teamOnPhones();
  await holdCall(martin, anita);
  const tablet = await phoneOf(team.anita);
  await tablet.tap('Join the call', 'Join');
  await holdsNothing(anita);
  await allSeeAndHear(martin, tablet);
});

test('a direct call ends when the other’s goodbye misses the server, or they are removed', async ({
  phoneOf,
}) => {
  const team = await newTeam('jo');
  const [anita, jo] = [await phoneOf(team.anita), await phoneOf(team.jo)];
  await jo.page.route('**/leaveCall', route => route.abort());
  await jo.tap('Team', /^Anita Rao/);
  for (const go of [
    () => hangUp(jo),
    () => team.martin.ask('removeMember', {teamId: team.teamId, userId: team.jo.id}),
  ]) {
    await jo.tap('Call Anita', 'Join');
    await anita.tap('Answer', 'Join');
    await allSeeAndHear(jo, anita);
    await go();
    await holdsNothing(anita);
    await expect
      .poll(() => storedIn('callSessions', 'memberIds', 'array-contains', team.anita.id))
      .toEqual([]);
  }
});

test('a failed join that is left open does not swallow the next call', async ({teamOnPhones}) => {
  const {martin, anita} = await teamOnPhones();
  await martin.page.route('**/startCall', route => route.abort());
  await callTheTeam(martin);
  await sees(martin, 'Could not join the call');
  await anita.tap(/^Martin/, 'Call', 'Join');
  await martin.tap('Answer', 'Join');
  await allSeeAndHear(martin, anita);
});
