import {cases} from './cases';
import {loadRules, RULES, whoGetsThrough} from './harness';

beforeAll(() => loadRules(RULES));

test.each(cases)('$what: $who', async one => {
  expect(await whoGetsThrough(one)).toEqual(one.who);
});

test('every collection in the rules is tried', () => {
  const collections = [...RULES.matchAll(/(\w+)\/\{\w+\} \{/g)].map(([, name]) => name);
  expect(collections.length).toBeGreaterThan(15);
  expect(
    collections.filter(
      name => !cases.some(({what}) => what.startsWith('get ') && what.includes(`${name}/`)),
    ),
  ).toEqual([]);
});
