import fc from 'fast-check';
import {logId} from '@rallykin/core';
import {saveLog} from '../../src/services/journal/journalWrites';
import {startDeliveries} from '../../src/services/offline/courier';
import {Outbox} from '../../src/services/offline/Outbox';
import {memoryStorage} from '../support/memoryStorage';

// The app's own path from saving a log to writing it, over a Firestore that a run controls.
let mockWorld;

jest.mock('firebase/firestore', () => ({
  serverTimestamp: () => 0,
  writeBatch: () => ({set: (path, record) => ({commit: () => mockWorld.request(path, record)})}),
  getDocFromServer: path => mockWorld.request(path),
}));
jest.mock('../../src/services/backend/firebase', () => ({
  backend: () => ({}),
  recordAt: path => path,
}));
jest.mock('../../src/services/backend/network', () => ({network: {subscribe: () => () => {}}}));
jest.mock('../../src/services/files/fileRecords', () => ({tidyLater: async () => {}}));
jest.mock('../../src/services/files/teamFiles', () => ({}));
jest.mock('../../src/services/library/exercises', () => ({}));
jest.mock('../../src/services/messages/sending', () => ({}));
jest.useFakeTimers({doNotFake: ['setImmediate']});

const DENIED = {code: 'permission-denied'};
const FORBIDDEN_ITEM = 'removed';

async function settle() {
  await new Promise(setImmediate);
  jest.advanceTimersByTime(1);
  await new Promise(setImmediate);
}

/** A phone, its disk and a server, in which every write waits until the run lets it happen. */
class World {
  disk = memoryStorage();
  server = new Map();
  /** By path: the notes that the phone said it had saved, and those it was only asked to. */
  saved = new Map();
  asked = new Map();
  waiting = [];
  notes = 0;

  async start(userId) {
    const life = (this.life = {});
    const later =
      work =>
      (...inputs) =>
        new Promise(resolve =>
          this.waiting.push({
            life,
            isDisk: true,
            happen: () => work(...inputs).then(() => this.life === life && resolve()),
          }),
        );
    const outbox = await Outbox.open(userId, {
      ...this.disk,
      setItem: later(this.disk.setItem),
      removeItem: later(this.disk.removeItem),
    });
    const account = (this.account = {user: {id: userId, seats: {}}, outbox});
    this.stop = startDeliveries(() => account);
  }

  /** Unfinished disk writes die with the app. Requests already sent may still reach the server. */
  async kill(nextUserId = this.account.user.id) {
    this.stop();
    this.waiting = this.waiting.filter(({isDisk}) => !isDisk);
    await this.start(nextUserId);
  }

  request(path, record) {
    const {life, account} = this;
    const answer = () => {
      const stored = this.server.get(path);
      if (!record) {
        return stored ? {exists: () => true, metadata: {}, data: () => stored} : DENIED;
      }
      const isAllowed =
        record.loggedBy === account.user.id &&
        record.programItemId !== FORBIDDEN_ITEM &&
        !(stored?.editedAt > record.editedAt);
      return isAllowed ? this.server.set(path, record) : DENIED;
    };
    return new Promise((resolve, reject) => {
      const happen = fate => {
        const reply = fate === 'never arrives' ? null : answer();
        if (this.life === life) {
          return fate === 'is answered'
            ? (reply === DENIED ? reject : resolve)(reply)
            : reject({code: 'unavailable'});
        }
      };
      this.waiting.push({life, happen});
    });
  }

  save(programItemId) {
    const {account} = this;
    const id = logId(programItemId, '2027-03-01', account.user.id);
    const path = `exerciseLogs/${id}`;
    // The screen allows one save at a time, and shows the outbox over the server's copy.
    if (!this.life.isSaving) {
      const {life} = this;
      const known =
        account.outbox.get().jobs.find(job => job.id === id)?.content ?? this.server.get(path);
      const note = ++this.notes;
      life.isSaving = true;
      this.asked.set(path, [...(this.asked.get(path) ?? []), note]);
      saveLog(account, {programItemId, date: '2027-03-01', teamId: 'team', note}, known).then(
        () => {
          life.isSaving = false;
          this.saved.set(path, note);
        },
      );
    }
  }

  async drain(userId) {
    await this.kill(userId);
    await settle();
    while (this.waiting.length > 0) {
      this.waiting.shift().happen('is answered');
      await settle();
    }
    return this.account.outbox.get().jobs;
  }
}

const action = fc.oneof(
  {
    weight: 4,
    arbitrary: fc
      .constantFrom('a', 'b', 'c', FORBIDDEN_ITEM)
      .map(item => world => world.save(item)),
  },
  {
    weight: 10,
    arbitrary: fc
      .tuple(
        fc.nat(),
        fc.constantFrom('is answered', 'is answered', 'loses its reply', 'never arrives'),
      )
      .map(
        ([pick, fate]) =>
          ({waiting}) =>
            waiting.splice(pick % waiting.length, 1)[0]?.happen(fate),
      ),
  },
  {
    weight: 1,
    arbitrary: fc
      .constantFrom(undefined, 'martin', 'jo')
      .map(userId => world => world.kill(userId)),
  },
  {
    weight: 1,
    arbitrary: fc
      .integer({min: -1e10, max: 1e10})
      .map(error => () => jest.setSystemTime(1.8e12 + error)),
  },
  {weight: 1, arbitrary: fc.constant(() => jest.advanceTimersByTime(20_000))},
);

test('1,000 runs with kills, lost replies, refusals, wrong clocks and two accounts lose and duplicate nothing', async () => {
  const met = {stored: 0, refused: 0};
  await fc.assert(
    fc.asyncProperty(fc.array(action, {minLength: 40, maxLength: 60}), async actions => {
      const world = (mockWorld = new World());
      await world.start('martin');
      for (const act of actions) {
        await act(world);
        await settle();
      }
      const left = [...(await world.drain('martin')), ...(await world.drain('jo'))];
      world.stop();

      expect(
        left.filter(job => job.content.programItemId !== FORBIDDEN_ITEM || !job.refusal),
      ).toEqual([]);
      expect(world.disk.values.size).toBe(left.length);
      const kept = new Map([
        ...world.server,
        ...left.map(job => [`exerciseLogs/${job.id}`, job.content]),
      ]);
      expect([...world.saved].filter(([path, note]) => !(kept.get(path)?.note >= note))).toEqual(
        [],
      );
      expect([...kept].filter(([path, {note}]) => !world.asked.get(path)?.includes(note))).toEqual(
        [],
      );
      met.stored += world.server.size;
      met.refused += left.length;
    }),
    {seed: 2027, numRuns: 1000, endOnFailure: true},
  );
  expect(met.stored).toBeGreaterThan(2000);
  expect(met.refused).toBeGreaterThan(500);
});

test('a lane keeps its order through a failure, and a refused job holds up nothing', async () => {
  const {Refusal} = jest.requireActual('../../src/services/backend/problems');
  const outbox = await Outbox.open('martin', memoryStorage());
  const failures = {first: [new Refusal('No')], second: [new Error('Down')], third: []};
  const delivered = [];
  for (const id of Object.keys(failures)) {
    await outbox.put({id, kind: 'message', lane: 'chat'});
  }
  const stop = outbox.deliverWith(async ({id}) =>
    failures[id].length ? Promise.reject(failures[id].pop()) : delivered.push(id),
  );
  await settle();
  expect(delivered).toEqual([]);
  jest.advanceTimersByTime(20_000);
  await settle();
  expect(delivered).toEqual(['second', 'third']);
  expect(outbox.get().jobs).toMatchObject([{id: 'first', refusal: 'No'}]);
  stop();
});
