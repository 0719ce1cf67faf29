import {firestoreEmulator, PROJECT_ID, urlOf} from '../../dev/emulatorSettings';
import {addPatient, invite, TIME_ZONE} from '../../dev/seed/teams';
import {stored, storedIn} from '../support/admin';
import {runHere} from '../support/inProcess';
import {newTeam, newTherapist} from '../support/people';
import {outcomeOf} from '../support/refusals';
// After the support files, which point the Admin SDK at the emulator.
import {inTransaction, readOne, teams} from '../../functions/src/database';
import {readOpenInvites} from '../../functions/src/teams/invites';

const racers = [];
beforeAll(async () => {
  while (racers.length < 20) {
    racers.push(await newTherapist('ot'));
  }
});

async function expectOneWinner(teamId, codeFor, refusal) {
  const codes = [];
  while (codes.length < racers.length) {
    codes.push(await codeFor());
  }
  const outcomes = await Promise.all(
    racers.map((racer, index) =>
      outcomeOf(
        runHere(racer, 'redeemInvite', {
          code: codes[index],
          displayName: 'Racer',
          timeZone: TIME_ZONE,
        }),
      ),
    ),
  );
  expect([...outcomes].sort()).toEqual(['allowed', ...Array(19).fill(refusal)]);
  const winner = racers[outcomes.indexOf('allowed')];
  const {memberIds} = await stored(`teams/${teamId}`);
  expect(racers.filter(({id}) => memberIds.includes(id)).map(({id}) => id)).toEqual([winner.id]);
  expect(await storedIn('teamMembers', 'teamId', '==', teamId)).toHaveLength(memberIds.length);
}

test('twenty people race for one code', async () => {
  const {teamId, code} = await addPatient(await newTherapist(), 'Martin');
  await expectOneWinner(teamId, () => code, 'codeUsed');
});

test('twenty people race for the last family seat', async () => {
  const {teamId, martin} = await newTeam('jo', 'peter');
  await expectOneWinner(teamId, async () => (await invite(martin, teamId)).code, 'familyFull');
});

test('twenty therapists race for one discipline', async () => {
  const {teamId, anita} = await newTeam();
  await expectOneWinner(
    teamId,
    async () => (await invite(anita, teamId, 'ot')).code,
    'disciplineTaken',
  );
});

test('four people who press Call at once get one call', async () => {
  const {teamId, ...people} = await newTeam('jo', 'daniel');
  const replies = await Promise.all(
    Object.values(people).map(person => runHere(person, 'startCall', {conversationId: teamId})),
  );
  expect(new Set(replies.map(({callId}) => callId)).size).toBe(1);
});

/** Does what the database does to the loser of a race for a lock. */
const abort = async tx =>
  fetch(
    `${urlOf(firestoreEmulator)}/v1/projects/${PROJECT_ID}/databases/(default)/documents:rollback`,
    {
      method: 'POST',
      headers: {Authorization: 'Bearer owner'},
      body: JSON.stringify({transaction: (await tx._transactionIdPromise).toString('base64')}),
    },
  );

test('a transaction that the database closes before its query is run again', async () => {
  const {teamId} = await addPatient(await newTherapist(), 'Martin');
  let tries = 0;
  const open = await inTransaction(async tx => {
    await readOne(tx, teams.doc(teamId));
    if (++tries === 1) {
      await abort(tx);
    }
    return readOpenInvites(tx, teamId);
  });
  expect([tries, open.length]).toEqual([2, 1]);
});
