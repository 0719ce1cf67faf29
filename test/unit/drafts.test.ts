import {Keyring} from '../../src/services/keys/Keyring';
import {Drafts} from '../../src/services/offline/Drafts';
import {mirror} from '../../src/services/offline/mirror';
import storage from '../support/memoryStorage';

let keyring;
let drafts;
const afterRestart = async form => (await Drafts.open(keyring)).get(form);

beforeEach(async () => {
  await mirror.belongTo('martin');
  keyring = await Keyring.open('martin');
  await keyring.addKeyPair();
  drafts = await Drafts.open(keyring);
  drafts.amend('entry', {values: {text: 'Reached the gate'}});
});

afterEach(() => {
  jest.restoreAllMocks();
  return mirror.belongTo(null);
});

test('a draft gathers its edits, outlives a restart, and is stored sealed', async () => {
  drafts.amend('entry', {values: {mood: 4}});
  drafts.amend('entry', {attemptId: 'first'});
  expect(await afterRestart('entry')).toMatchObject({
    values: {text: 'Reached the gate', mood: 4},
    attemptId: 'first',
  });
  expect([...storage.values.values()].join()).not.toContain('Reached');
});

test.each([
  ['it is saved', () => drafts.delete('entry')],
  ['a sign-out', () => mirror.belongTo(null).then(() => mirror.belongTo('martin'))],
  ['a week', () => jest.spyOn(Date, 'now').mockReturnValue(+new Date() + 7 * 86_400_000)],
])('a draft is gone after %s', async (_, happen) => {
  await happen();
  expect(await afterRestart('entry')).toBeUndefined();
});
