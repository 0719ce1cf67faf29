import {addDays, weekdayOf} from '@rallykin/core';
import {storedIn} from '../support/admin';
import {
  attach,
  goOffline,
  goOnline,
  markDone,
  opensPdf,
  openTeamChat,
  prepareToUpload,
  send,
} from '../support/journeys';
import {newTeam} from '../support/people';
import {expect, sees, seesNo, test} from '../support/phones';
import {noonOn, PDF, prescribed, today} from '../support/program';

test('6: an exercise with a PDF, prescribed Mon/Wed/Fri, shows on Wednesday and not on Tuesday', async ({
  phoneOf,
}) => {
  const team = await newTeam();
  const anita = await phoneOf(team.anita);
  await anita.tap('Library', 'New exercise');
  await anita.fill({Title: 'Sit to stand', Instructions: 'Stand up slowly.'});
  await prepareToUpload(anita);
  await attach(anita, 'Document', PDF);
  await anita.tap('Save');
  await sees(anita, '1 file');
  await seesNo(anita, 'Pending');
  await anita.tap('Patients', /^Martin O’Neill/, 'Add exercise', /^Sit to stand/);
  await anita.tap('Tuesday', 'Thursday', 'Saturday', 'Sunday', 'Save');
  await sees(anita, '3 sets of 10 · Mon, Wed, Fri');

  const martin = await phoneOf(team.martin);
  await martin.tap('Got it');
  const wakeOn = async weekday => {
    await martin.page.clock.setSystemTime(
      noonOn(addDays(today(), 7 + weekday - weekdayOf(today()))),
    );
    await martin.leaveAndReturn();
  };
  await wakeOn(2);
  await sees(martin, /^Tuesday \d/, 'Today is a rest day', 'Next exercises: tomorrow.');
  await expect(martin.control(/^Sit to stand/)).toBeHidden();
  await wakeOn(3);
  await sees(martin, /^Wednesday \d/);
  await martin.tap('Sit to stand, 3 sets of 10');
  await sees(martin, 'Stand up slowly.');
  await opensPdf(martin, PDF);
});

test('7: a log with pain 4 shows on the therapist’s chart, and adherence updates', async ({
  phoneOf,
}) => {
  const team = await newTeam();
  await prescribed(team);
  const [anita, martin] = [await phoneOf(team.anita), await phoneOf(team.martin)];
  await anita.tap(/^Martin O’Neill/, 'Journal');
  await expect(anita.page.getByTestId('adherence')).toHaveText('0%');
  await markDone(martin, 'Sit to stand', '4, Medium');
  await sees(martin, /^Done$/, '1 of 1');
  await expect(anita.page.getByTestId('pain:4')).toBeVisible();
  await expect(anita.page.getByTestId('adherence')).toHaveText('100%');
  await anita.tap('Back');
  await sees(anita, '100%', '7 days: 1 of 1', 'Journal: today');
});

test('8: a log made offline is pending, survives a restart, and syncs', async ({phoneOf}) => {
  const team = await newTeam();
  await prescribed(team);
  const [anita, martin] = [await phoneOf(team.anita), await phoneOf(team.martin)];
  await anita.tap(/^Martin O’Neill/, 'Journal');
  await sees(martin, '0 of 1');
  await goOffline(martin);
  await markDone(martin, 'Sit to stand');
  await sees(martin, 'Offline', 'Pending');
  await martin.start();
  await sees(martin, 'Pending');
  expect(await storedIn('exerciseLogs', 'teamId', '==', team.teamId)).toEqual([]);

  await goOnline(martin);
  await sees(martin, /^Done$/);
  await sees(anita, /Today · 3 sets · 10 reps\sPain\s4 · effort\s6/);
  expect(await storedIn('exerciseLogs', 'teamId', '==', team.teamId)).toHaveLength(1);
});

test('9: a relative’s log shows "logged by family member"', async ({phoneOf}) => {
  const team = await newTeam('jo');
  await prescribed(team);
  const [anita, jo] = [await phoneOf(team.anita), await phoneOf(team.jo)];
  await sees(jo, 'Supporting Martin O’Neill');
  await markDone(jo, 'Sit to stand');
  await anita.tap(/^Martin O’Neill/, 'Journal');
  await sees(anita, 'Jo: logged by family member');
  await jo.tap('Journal');
  await sees(jo, 'Jo: logged by family member');
  await expect(jo.control('Add an entry')).toBeHidden();
});

test('10: a message is read by its recipient, and stored as ciphertext', async ({teamOnPhones}) => {
  const {team, martin, anita} = await teamOnPhones();
  await openTeamChat(anita);
  await send(anita, 'How was the zebra crossing?');
  await openTeamChat(martin);
  await sees(martin, 'How was the zebra crossing?');
  const [{ciphertext, ...rest}] = await storedIn(`conversations/${team.teamId}/messages`);
  expect(rest).toMatchObject({senderId: team.anita.id, nonce: expect.any(String)});
  expect(JSON.stringify(rest) + ciphertext + atob(ciphertext)).not.toContain('zebra');
});
