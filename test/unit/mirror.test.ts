import {mirror} from '../../src/services/offline/mirror';
import storage from '../support/memoryStorage';

beforeEach(async () => {
  await mirror.belongTo(null);
  await mirror.belongTo('martin');
});

test.each(['', 'x'])(
  'a large value comes back whole, from pieces well under 2 MB (%j)',
  async shift => {
    const journal = shift + '🙂'.repeat(900_000);
    await mirror.write(['team', 'journal'], journal);
    expect((await mirror.read(['team', 'journal'])) === journal).toBe(true);
    expect(
      Math.max(...[...storage.values.values()].map(value => Buffer.byteLength(value))),
    ).toBeLessThan(700_000);

    await mirror.write(['team', 'journal'], 'short');
    expect([...storage.values.values()].join()).not.toContain('🙂');
  },
);

test('removal from a team wipes that team, and a late write does not bring it back', async () => {
  for (const scope of ['own', 'kept', 'lost']) {
    await mirror.write([scope, 'items'], scope);
  }
  await Promise.all([mirror.keepTeams(['kept']), mirror.write(['lost', 'logs'], 'late')]);
  expect([...storage.values.keys()].filter(key => key.includes('lost'))).toEqual([]);
  expect([await mirror.read(['own', 'items']), await mirror.read(['kept', 'items'])]).toEqual([
    'own',
    'kept',
  ]);
});

test('signing out wipes the mirror, and leaves the outbox', async () => {
  await storage.setItem('rallykin/v1/outbox/martin/log', '{}');
  await Promise.all([
    mirror.write(['own', 'user'], 'Martin'),
    mirror.belongTo(null),
    mirror.write(['own', 'teams'], 'late'),
  ]);
  expect([...storage.values.keys()]).toEqual(['rallykin/v1/outbox/martin/log']);
});
