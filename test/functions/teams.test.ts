import {randomUUID} from 'node:crypto';
import {doc, updateDoc} from 'firebase/firestore/lite';
import {addDays} from '@rallykin/core';
import {addPatient, bringIn, invite, redeem} from '../../dev/seed/teams';
import {admin, ago, stored, storedIn} from '../support/admin';
import {addToTeam, newPerson, newTeam, newTherapist} from '../support/people';
import {prescribed, today} from '../support/program';
import {eventually, outcomeOf} from '../support/refusals';

const remove = (remover, {teamId}, {id}, endItems) =>
  remover.ask('removeMember', {teamId, userId: id, ...(endItems && {endItems})});

test('a code works once, for seven days, and a refusal leaves it unused', async () => {
  const anita = await newTherapist();
  const {teamId, code} = await addPatient(anita, 'Martin');
  const [martin, late] = [await newPerson(), await newPerson()];
  const {expiresAt} = await stored(`invites/${code}`);
  expect(Math.round((expiresAt.toMillis() - Date.now()) / 3_600_000)).toBe(7 * 24);

  expect(await outcomeOf(redeem(anita, code))).toBe('alreadyMember');
  await admin.doc(`invites/${code}`).update({expiresAt: ago(1)});
  expect(await outcomeOf(redeem(martin, code))).toBe('codeExpired');
  await admin.doc(`invites/${code}`).update({expiresAt});
  await martin.ask('redeemInvite', {code, displayName: 'Martin', timeZone: 'Asia/Kolkata'});
  expect(await redeem(martin, code)).toEqual({teamId});
  expect(await outcomeOf(redeem(late, code))).toBe('codeUsed');
  expect(await stored(`teams/${teamId}`)).toMatchObject({
    patientUserId: martin.id,
    timeZone: 'Asia/Kolkata',
    memberIds: [anita.id, martin.id],
  });
  expect(
    await outcomeOf(anita.ask('createInvite', {teamId, offeredRole: 'patient', discipline: null})),
  ).toBe('patientSeatTaken');
});

test('adding a patient again after a lost reply makes one team, and the new code cancels the old', async () => {
  const anita = await newTherapist();
  const teamId = randomUUID();
  const first = await addPatient(anita, 'Martin', {teamId});
  const second = await addPatient(anita, 'Martin', {teamId});
  expect(await storedIn('teams', 'createdBy', '==', anita.id)).toHaveLength(1);
  expect(await outcomeOf(addPatient(await newTherapist(), 'Mine now', {teamId}))).toBe('notMember');
  const martin = await newPerson();
  expect(await outcomeOf(addPatient(martin, 'Myself'))).toBe('notTherapist');
  expect([
    await outcomeOf(redeem(martin, first.code)),
    await outcomeOf(redeem(martin, second.code)),
  ]).toEqual(['codeRevoked', 'allowed']);
});

test('the fourth relative is refused, at the invite and at acceptance, in the spec’s words', async () => {
  const team = await newTeam('jo', 'peter');
  const spare = await invite(team.martin, team.teamId);
  await addToTeam(team, 'erin');
  const fourth = await newPerson();
  await expect(invite(team.martin, team.teamId)).rejects.toThrow(
    'This patient already has three family members.',
  );
  await expect(redeem(fourth, spare.code)).rejects.toThrow(
    'This patient already has three family members.',
  );
  await remove(team.martin, team, team.jo);
  expect(await outcomeOf(redeem(fourth, spare.code))).toBe('allowed');
});

test('a therapist’s code needs that discipline, and a therapist can be someone’s relative', async () => {
  const {anita, martin, teamId} = await newTeam();
  const {code} = await invite(anita, teamId, 'slt');
  const physio = await newTherapist();
  expect(await outcomeOf(redeem(await newPerson(), code))).toBe('needsTherapistProfile');
  expect(await outcomeOf(redeem(physio, code))).toBe('otherDiscipline');
  await bringIn(martin, teamId, physio);
  expect(await stored(`users/${physio.id}`)).toMatchObject({
    role: 'therapist',
    seats: {[teamId]: {role: 'family', discipline: null}},
  });
  expect(await outcomeOf(invite(physio, teamId, 'ot'))).toBe('onlyTherapistsInvite');
});

test('who may invite, remove, list, revoke and correct', async () => {
  const team = await newTeam('jo', 'peter', 'daniel');
  const {anita, martin, jo, peter, daniel, teamId} = team;
  const stranger = await newTherapist();
  const details = {
    teamId,
    patientName: 'Martyn',
    dateOfBirth: '1950-04-04',
    conditionCode: null,
    conditionTitle: ' ',
  };
  const refusals = [
    [() => invite(anita, teamId), 'onlyPatientManagesFamily'],
    [() => invite(jo, teamId), 'onlyPatientManagesFamily'],
    [() => invite(martin, teamId, 'ot'), 'onlyTherapistsInvite'],
    [() => invite(daniel, teamId, 'physio'), 'disciplineTaken'],
    [() => invite(stranger, teamId, 'ot'), 'notMember'],
    [() => remove(anita, team, jo), 'onlyPatientManagesFamily'],
    [() => remove(peter, team, jo), 'onlyPatientManagesFamily'],
    [() => remove(jo, team, anita), 'notForFamily'],
    [() => remove(anita, team, martin), 'patientStays'],
    [() => remove(stranger, team, anita), 'notMember'],
    [() => jo.ask('listInvites', {teamId}), 'notForFamily'],
    [() => martin.ask('correctPatient', details), 'notTherapist'],
    [() => stranger.ask('openDirectConversation', {teamId, userId: jo.id}), 'notMember'],
    [() => jo.ask('openDirectConversation', {teamId, userId: stranger.id}), 'memberGone'],
    [() => stranger.ask('startCall', {conversationId: teamId}), 'notMember'],
    [() => stranger.ask('getIceSettings', {}), 'notMember'],
  ];
  for (const [attempt, reason] of refusals) {
    expect([`${attempt}`, await outcomeOf(attempt())]).toEqual([`${attempt}`, reason]);
  }

  await daniel.ask('correctPatient', details);
  expect(await stored(`teams/${teamId}`)).toMatchObject({
    patientName: 'Martyn',
    conditionTitle: null,
  });
  const {id, code} = await invite(martin, teamId);
  expect(await martin.ask('listInvites', {teamId})).toMatchObject([{id, code}]);
  expect(await anita.ask('listInvites', {teamId})).toMatchObject([{id, code: null}]);
  await anita.ask('revokeInvite', {teamId, inviteId: id});
  expect(await outcomeOf(redeem(stranger, code))).toBe('codeRevoked');
});

test('removal takes away the seat, conversations, live call, relay and open codes, and tells the team', async () => {
  const team = await newTeam('daniel');
  const {martin, daniel, teamId} = team;
  const {code} = await invite(daniel, teamId, 'ot');
  await daniel.ask('openDirectConversation', {teamId, userId: martin.id});
  await martin.ask('startCall', {conversationId: teamId});
  await remove(martin, team, daniel);

  for (const collection of ['teams', 'teamSummaries', 'conversations', 'callSessions']) {
    expect(await storedIn(collection, 'memberIds', 'array-contains', daniel.id)).toEqual([]);
  }
  expect((await stored(`users/${daniel.id}`)).seats).toEqual({});
  expect(await outcomeOf(daniel.ask('getIceSettings', {}))).toBe('notMember');
  expect((await stored(`invites/${code}`)).status).toBe('revoked');
  expect(await storedIn(`conversations/${teamId}/events`, 'kind', '==', 'removed')).toMatchObject([
    {name: daniel.name, byName: martin.name},
  ]);
});

test('a leaver’s items end or pass to a successor, whom the patient may invite', async () => {
  const team = await newTeam('daniel');
  const lastWeek = addDays(today(), -7);
  const [running, ended, finished] = [
    await prescribed(team, {endDate: addDays(today(), 7)}),
    await prescribed(team, {by: team.daniel, discipline: 'slt'}),
    await prescribed(team, {by: team.daniel, discipline: 'slt', daysAgo: 9, endDate: lastWeek}),
  ];
  await remove(team.daniel, team, team.daniel, true);
  await remove(team.anita, team, team.anita);
  expect(await stored(`programItems/${finished.id}`)).toMatchObject({endedOn: lastWeek});
  expect(await stored(`programItems/${ended.id}`)).toMatchObject({
    status: 'ended',
    therapistId: null,
  });
  expect(await stored(`programItems/${running.id}`)).toMatchObject({
    status: 'active',
    therapistId: null,
  });

  const successor = await bringIn(team.martin, team.teamId, await newTherapist(), 'physio');
  expect(await stored(`programItems/${running.id}`)).toMatchObject({
    status: 'active',
    therapistId: successor.id,
  });
});

test('a new name and a new key reach the team, and a key replaces only the one that it names', async () => {
  const {anita, martin, teamId} = await newTeam();
  const epochs = () =>
    Promise.all(
      ['teams', 'conversations'].map(async kind => (await stored(`${kind}/${teamId}`)).epoch),
    );
  const before = await epochs();
  expect(
    await outcomeOf(
      martin.ask('publishKey', {publicKey: anita.publicKey, replaces: anita.publicKey}),
    ),
  ).toBe('keyChanged');
  await martin.ask('createAccount', {publicKey: anita.publicKey});
  expect((await stored(`users/${martin.id}`)).publicKey).toBe(martin.publicKey);

  await martin.ask('publishKey', {publicKey: anita.publicKey, replaces: martin.publicKey});
  await updateDoc(doc(martin.db, 'users', martin.id), {displayName: 'Máirtín'});
  expect(await epochs()).toEqual(before.map(epoch => epoch + 1));
  await eventually(async () =>
    expect(await stored(`teamMembers/${teamId}_${martin.id}`)).toMatchObject({
      displayName: 'Máirtín',
      publicKey: anita.publicKey,
    }),
  );
});

test('guessing meets a limit, which even a right code must wait out', async () => {
  const {code} = await addPatient(await newTherapist(), 'Martin');
  const guesser = await newPerson();
  for (const letter of 'ABCDEFGHJK') {
    expect(await outcomeOf(guesser.ask('previewInvite', {code: letter.repeat(8)}))).toBe(
      'codeUnknown',
    );
  }
  await expect(redeem(guesser, code)).rejects.toThrow(
    'Too many wrong codes. Wait 15 minutes, then try again.',
  );
  await admin.doc(`codeGuesses/${guesser.id}`).update({firstAt: ago(15 * 60)});
  expect(await outcomeOf(redeem(guesser, code))).toBe('allowed');
});
