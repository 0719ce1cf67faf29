import {randomUUID} from 'node:crypto';
import {WriteBatch} from 'firebase-admin/firestore';
import {requests} from '@rallykin/core';
import {Person} from '../../dev/seed/Person';
import {functions, runHere} from '../support/inProcess';
import {newTeam} from '../support/people';
import {outcomeOf} from '../support/refusals';

let team, good;
beforeAll(async () => {
  team = await newTeam();
  const {anita, martin, teamId} = team;
  good = {
    teamId,
    conversationId: teamId,
    userId: martin.id,
    callId: 'call',
    instance: 'one',
    inviteId: randomUUID(),
    code: 'ABCDEFGH',
    publicKey: martin.publicKey,
    replaces: anita.publicKey,
    storageKeys: ['file'],
    timeZone: 'Europe/London',
    displayName: 'Anita',
    discipline: 'physio',
    offeredRole: 'therapist',
    regBody: 'HCPC',
    regNumber: 'PH1',
    setting: 'public',
    patientName: 'Martin',
    dateOfBirth: '1950-04-03',
    conditionCode: '8B11',
    conditionTitle: 'Stroke',
  };
});

test('every callable function is listed with its schema', () => {
  const callable = Object.keys(functions).filter(
    name => functions[name].__endpoint.callableTrigger,
  );
  expect(callable.sort()).toEqual(Object.keys(requests).sort());
});

test.each(Object.keys(requests))(
  '%s refuses signed-out, malformed and oversized requests, and writes nothing',
  async name => {
    await expect(new Person('Nobody').ask(name, good)).rejects.toMatchObject({
      code: 'functions/unauthenticated',
      message: expect.stringContaining('You are signed out.'),
    });

    const fields = Object.keys(requests[name].parse(good)).filter(field => field in good);
    const flawed = fields.flatMap(field =>
      [7, {nested: true}, 'x/'.repeat(500_000), Array(500).fill('x')].map(value => ({
        ...good,
        [field]: value,
      })),
    );
    // Every write of the Admin SDK, in a transaction or not, goes through a batch.
    const writes = ['create', 'set', 'update', 'delete'].map(verb =>
      jest.spyOn(WriteBatch.prototype, verb),
    );
    for (const request of [null, 'text', [], ...flawed]) {
      await expect(team.anita.ask(name, request)).rejects.toMatchObject({
        code: 'functions/invalid-argument',
        details: {reason: 'badRequest', problem: expect.stringMatching(/^[A-Z][^{}[\]]{8,90}\.$/)},
      });
      expect(await outcomeOf(runHere(team.anita, name, request))).toBe('badRequest');
    }
    expect(writes.flatMap(spy => spy.mock.calls)).toEqual([]);
  },
);
