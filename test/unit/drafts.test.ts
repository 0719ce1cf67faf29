import {Keyring} from '../../src/services/keys/Keyring';
import {Drafts} from '../../src/services/offline/Drafts';
import {DRAFTS, mirror} from '../../src/services/offline/mirror';
import storage from '../support/memoryStorage';

let keyring;
let drafts;
const afterRestart = async form => (await Drafts.open(keyring)).get(form);

beforeEach(async () => {
  await mirror.belongTo('martin');
  keyring = await Keyring.open('martin');
  await keyring.addKeyPair();
  drafts = await Drafts.open(keyring);
  drafts.amend('entry', {teamId: 'team', values: {text: 'Reached the gate'}});
});

afterEach(() => {
  jest.restoreAllMocks();
  return mirror.belongTo(null);
});

test('a draft gathers its edits, outlives a crash and a restart, and is stored sealed', async () => {
  drafts.amend('entry', {values: {mood: 4}});
  drafts.amend('entry', {attemptId: 'first'});
  drafts.keepTeams(['team']);
  await mirror.clear();
  expect(await afterRestart('entry')).toMatchObject({
    values: {text: 'Reached the gate', mood: 4},
    attemptId: 'first',
  });
  expect([...storage.values.values()].join()).not.toContain('Reached');
});

test.each([
  ['it is saved', () => drafts.delete('entry')],
  ['removal from its team', () => drafts.keepTeams(['another'])],
  ['a sign-out', () => mirror.belongTo(null).then(() => mirror.belongTo('martin'))],
  ['a week', () => jest.spyOn(Date, 'now').mockReturnValue(+new Date() + 7 * 86_400_000)],
])('a draft is gone after %s', async (_, happen) => {
  await happen();
  expect(await afterRestart('entry')).toBeUndefined();
  await mirror.read(DRAFTS);
  expect([...storage.values.values()].join()).not.toContain('ciphertext');
});
