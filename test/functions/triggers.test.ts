import {Query} from 'firebase-admin/firestore';
import {addDays, revise} from '@rallykin/core';
import {plant} from '../../dev/seed/admin';
import {byPath, entryOf, logOf} from '../../dev/seed/records';
import {say, uploadSample} from '../../dev/seed/sealed';
import {invite, TIME_ZONE} from '../../dev/seed/teams';
import {stored, storedIn} from '../support/admin';
import {hasIndex, shapeOf} from '../support/indexes';
import {runHere} from '../support/inProcess';
import {LONGEST_TEST_MS, waitOutMidnight} from '../support/midnight';
import {newTeam, newTherapist} from '../support/people';
import {prescribed, today} from '../support/program';
import {eventually, outcomeOf} from '../support/refusals';
import {clearAccount} from '../../functions/src/accounts/deletion';
import {noteMessage} from '../../functions/src/conversations/newMessage';
import {noticeChange} from '../../functions/src/program/notices';
import {refreshSummary} from '../../functions/src/program/summaries';

const PDF = 'Standing safely.pdf';

const sentQueries = jest.spyOn(Query.prototype, 'toProto');

beforeEach(waitOutMidnight, 2 * LONGEST_TEST_MS);

afterAll(() => {
  const shapes = sentQueries.mock.results.map(({value}) => shapeOf(value.structuredQuery));
  expect(shapes.length).toBeGreaterThan(0);
  expect(shapes.filter(shape => !hasIndex(shape))).toEqual([]);
});

test('the index check knows a missing index, and an exempt field, from a good query', () => {
  const shape = (matched, ...sorted) => hasIndex({collection: 'exerciseLogs', matched, sorted});
  expect([
    shape(['teamId'], ['date', 'ASCENDING']),
    shape(['loggedBy'], ['date', 'ASCENDING']),
    shape(['note']),
  ]).toEqual([true, false, false]);
});

test('a change notifies the patient and family once, however often its trigger fires', async () => {
  const team = await newTeam('jo', 'daniel');
  const item = await prescribed(team);
  const paused = {...revise(item, {status: 'paused'}, today()), updatedAt: item.updatedAt + 1};
  const told = () => storedIn('notices', 'teamId', '==', team.teamId);
  await eventually(async () => expect(await told()).toHaveLength(2));
  await plant(
    byPath(
      'notices',
      (await told()).map(({id}) => ({id, read: true})),
    ),
  );

  for (const change of [
    [item, paused],
    [undefined, item],
    [item, paused],
  ]) {
    await noticeChange(...change);
  }
  const lines = (await told()).map(({userId, headline, read}) => [userId, headline, read].join());
  const expected = [team.martin, team.jo].flatMap(({id}) => [
    `${id},Anita added “Sit to stand”,true`,
    `${id},Anita paused “Sit to stand”,false`,
  ]);
  expect(lines.sort()).toEqual(expected.sort());
});

test('a summary follows logs, undoing and entries, and an older reading never replaces a newer', async () => {
  const team = await newTeam();
  const {teamId, martin} = team;
  const item = await prescribed(team, {daysAgo: 30});
  const summary = () => stored(`teamSummaries/${teamId}`);
  const log = logOf(item, today(), martin.id);
  await plant(byPath('exerciseLogs', [log]));
  await eventually(async () =>
    expect(await summary()).toMatchObject({
      doneDays: {[item.id]: [today()]},
      lastJournalDay: today(),
    }),
  );

  await plant(byPath('journalEntries', [entryOf(teamId, addDays(today(), -20), martin.id)]));
  await plant(byPath('exerciseLogs', [{...log, undone: true}]));
  await eventually(async () =>
    expect((await summary()).lastJournalDay).toBe(addDays(today(), -20)),
  );
  expect((await summary()).doneDays).toEqual({});

  await plant({
    [`teamSummaries/${teamId}`]: {
      readMicros: (Date.now() + 1e6) * 1000,
      lastJournalDay: '2999-01-01',
    },
  });
  await refreshSummary(teamId);
  expect((await summary()).lastJournalDay).toBe('2999-01-01');
});

test('messages noted out of order still leave each reader an unread mark', async () => {
  const {teamId, anita, martin} = await newTeam();
  const now = Date.now() + 1000;
  await noteMessage(teamId, {senderId: martin.id, createdAt: now + 1});
  await noteMessage(teamId, {senderId: anita.id, createdAt: now});
  const {updatedAt, newsAt} = await stored(`conversations/${teamId}`);
  expect(
    [updatedAt, newsAt[anita.id], newsAt[martin.id]].map(time => time.toMillis() - now),
  ).toEqual([1, 1, 0]);
});

test('a file is unused only when no listed item or message has it, a successor’s item included', async () => {
  const team = await newTeam();
  const {anita, martin, teamId} = team;
  const storageKeys = ['prescribed', 'ended', 'spare'].map(name => `${anita.id}_${name}`);
  await prescribed(team, {fileKeys: [storageKeys[0]]});
  await prescribed(team, {fileKeys: [storageKeys[1]], status: 'ended'});
  storageKeys.push((await uploadSample(anita, PDF, {conversationIds: [teamId]})).storageKey);
  await runHere(anita, 'removeMember', {teamId, userId: anita.id});
  const {code} = await runHere(martin, 'createInvite', {
    teamId,
    offeredRole: 'therapist',
    discipline: 'physio',
  });
  await runHere(await newTherapist(), 'redeemInvite', {
    code,
    displayName: 'Successor',
    timeZone: TIME_ZONE,
  });
  expect(await runHere(anita, 'findUnusedFiles', {storageKeys})).toEqual(storageKeys.slice(1, 3));
  expect(await martin.ask('findUnusedFiles', {storageKeys})).toEqual([]);
});

async function deleteAccountOf(person) {
  await person.auth.currentUser.delete();
  await eventually(async () => expect(await stored(`users/${person.id}`)).toBeUndefined());
  await clearAccount(person.id);
}

test('a deleted therapist’s library goes, and what they shared stays', async () => {
  const team = await newTeam();
  const {anita, martin, teamId} = team;
  const item = await prescribed(team);
  const files = [
    await uploadSample(anita, PDF, {}),
    await uploadSample(anita, PDF, {teamIds: [teamId]}),
  ];
  await say(anita, teamId, 'Goodbye');
  await plant({[`users/${anita.id}/keyBackups/one`]: {v: 1}});
  await deleteAccountOf(anita);

  expect((await stored(`teams/${teamId}`)).memberIds).toEqual([martin.id]);
  expect(await stored(`programItems/${item.id}`)).toMatchObject({
    status: 'active',
    therapistId: null,
  });
  expect(await storedIn(`conversations/${teamId}/messages`)).toHaveLength(1);
  expect(await storedIn(`conversations/${teamId}/events`, 'kind', '==', 'left')).toHaveLength(1);
  expect(await stored(`files/${files[1].storageKey}/chunks/0`)).toBeDefined();
  for (const path of [
    `files/${files[0].storageKey}/chunks/0`,
    `exercises/${item.exerciseId}`,
    `therapistProfiles/${anita.id}`,
    `users/${anita.id}/keyBackups/one`,
  ]) {
    expect(await stored(path)).toBeUndefined();
  }
});

test('a deleted relative frees a seat; a deleted patient closes the team for all but its therapists', async () => {
  const team = await newTeam('jo', 'peter');
  const {anita, martin, jo, peter, teamId} = team;
  const item = await prescribed(team);
  const {code} = await invite(anita, teamId, 'slt');
  await deleteAccountOf(peter);
  expect(await stored(`teams/${teamId}`)).toMatchObject({
    status: 'active',
    memberIds: [anita.id, martin.id, jo.id],
  });

  await deleteAccountOf(martin);
  expect(await stored(`teams/${teamId}`)).toMatchObject({
    status: 'archived',
    memberIds: [anita.id],
  });
  expect((await stored(`users/${jo.id}`)).seats).toEqual({});
  expect((await stored(`programItems/${item.id}`)).status).toBe('ended');
  expect((await stored(`invites/${code}`)).status).toBe('revoked');
  expect(await outcomeOf(invite(anita, teamId, 'ot'))).toBe('teamArchived');
  expect(await outcomeOf(anita.ask('startCall', {conversationId: teamId}))).toBe('teamArchived');
});
