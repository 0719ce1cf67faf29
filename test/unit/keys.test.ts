import {SignalSeal} from '../../src/services/calls/SignalSeal';
import {unwrapFile, wrapFile, wrapForOwner} from '../../src/services/files/attachments';
import {isOwnCurrentKey, openEnvelope, sealEnvelope} from '../../src/services/keys/envelopes';
import {Keyring} from '../../src/services/keys/Keyring';
import {PinnedKeys} from '../../src/services/keys/PinnedKeys';
import {safetyCode} from '../../src/services/keys/safetyCode';
import {newSecretKey} from '../../src/services/keys/secretBox';
import {openMessage, sealMessage} from '../../src/services/messages/messageSeal';
import {keychain} from '../support/memoryKeychain';

async function person(userId) {
  const keyring = await Keyring.open(userId);
  const publicKey = await keyring.addKeyPair();
  return {userId, publicKey, keyring, user: {id: userId, publicKey}, instance: `${userId}-1`};
}

let anita, martin, jo;
beforeEach(async () => {
  keychain.entries.clear();
  keychain.isBroken = false;
  [anita, martin, jo] = await Promise.all(['anita', 'martin', 'jo'].map(person));
});

test('a keyring keeps old secrets, apart from other accounts, and uses none that it could not store', async () => {
  const second = await anita.keyring.addKeyPair();
  const reopened = await Keyring.open('anita');
  expect([anita.publicKey, second, jo.publicKey].map(key => reopened.holds(key))).toEqual([
    true,
    true,
    false,
  ]);
  keychain.isBroken = true;
  await expect(reopened.addKeyPair()).rejects.toThrow('did not store');
  expect(Object.keys(reopened.get())).toHaveLength(2);
});

test('a changed key is noticed after a restart, and blocks only if it had been compared', async () => {
  const before = await PinnedKeys.open('anita');
  await before.pinNewcomers([martin, jo]);
  await before.accept(jo, {compared: true});
  const pins = await PinnedKeys.open('anita');
  const changed = [martin, jo].map(({userId}) => ({userId, publicKey: anita.publicKey}));
  await pins.pinNewcomers(changed);
  expect([martin, jo, ...changed].map(one => pins.trustIn(one))).toEqual([
    'seen',
    'compared',
    'changed',
    'blocked',
  ]);
  expect(pins.unblocked(changed)).toEqual([changed[0]]);
});

test('a safety code is the same for both people, and changes with either key', () => {
  expect(safetyCode(anita, jo)).toEqual(safetyCode(jo, anita));
  expect(safetyCode(anita, {...jo, publicKey: martin.publicKey})).not.toEqual(
    safetyCode(anita, jo),
  );
  expect(safetyCode({...anita, publicKey: martin.publicKey}, jo)).not.toEqual(
    safetyCode(anita, jo),
  );
});

describe('a key sealed to Anita and Martin', () => {
  const key = newSecretKey();
  const scope = 'team one';
  let envelope;
  beforeEach(
    () => (envelope = sealEnvelope(anita, {scope, epoch: 3, key}, [anita, martin])) && undefined,
  );

  test('opens for them, and not for Jo even when she is handed their wraps', () => {
    expect([...openEnvelope(martin, scope, envelope)]).toEqual([...key]);
    for (const wrap of Object.values(envelope.wraps)) {
      expect(openEnvelope(jo, scope, {...envelope, wraps: {jo: wrap}})).toBeNull();
      expect(
        openEnvelope(jo, scope, {...envelope, wraps: {jo: {...wrap, publicKey: jo.publicKey}}}),
      ).toBeNull();
    }
  });

  test('cannot be relabelled, and a malformed one is only unreadable', () => {
    expect(openEnvelope(martin, 'team two', envelope)).toBeNull();
    for (const forged of [
      {epoch: 4},
      {senderId: 'jo'},
      {keyId: 'other'},
      {senderKey: '!'},
      {wraps: {martin: 5}},
      {wraps: {martin: null}},
    ]) {
      expect(openEnvelope(martin, scope, {...envelope, ...forged})).toBeNull();
    }
  });

  test('is used again only in its epoch, for exactly its people', () => {
    const reusable = (epoch, people) => isOwnCurrentKey(anita, envelope, epoch, people);
    expect([
      reusable(3, [anita, martin]),
      reusable(4, [anita, martin]),
      reusable(3, [anita]),
      reusable(3, [anita, jo]),
    ]).toEqual([true, false, false, false]);
  });

  test('unwraps their team’s files for them alone', () => {
    const file = {
      storageKey: 'anita_1',
      sizeBytes: 5,
      key: 'AAAA',
      name: 'Scan.pdf',
      mime: 'application/pdf',
    };
    const [shared, grants] = [wrapFile(file, envelope.keyId, key), [{...envelope, teamId: 'one'}]];
    expect(JSON.stringify(shared)).not.toMatch(/Scan\.pdf|application/);
    expect([martin, jo].map(one => unwrapFile(one, shared, grants))).toEqual([file, null]);
    expect([anita, martin].map(one => unwrapFile(one, wrapForOwner(anita, file), grants))).toEqual([
      file,
      null,
    ]);
    expect(unwrapFile(martin, {...shared, storageKey: 'anita_2'}, grants)).toBeNull();
  });
});

test('a message opens only unchanged, and in its own place', () => {
  const key = newSecretKey();
  const body = {text: 'Héllo 🙂', file: null};
  const place = {senderId: 'anita', id: 'anita_1'};
  const message = {...place, ...sealMessage(key, {conversationId: 'one', ...place}, body)};
  expect(openMessage(key, 'one', message)).toEqual(body);
  expect(openMessage(key, 'two', {...message, conversationId: 'one'})).toBeNull();
  for (const forged of [
    {id: 'anita_2'},
    {senderId: 'jo'},
    {ciphertext: message.ciphertext.slice(0, -4)},
    {nonce: 'short'},
  ]) {
    expect(openMessage(key, 'one', {...message, ...forged})).toBeNull();
  }
});

test('signals open once, in order, and only for the call and the entries that they name', () => {
  const sealOf = ({userId, instance, keyring, publicKey}, callId = 'call') =>
    new SignalSeal(callId, {userId, instance}, keyring, publicKey);
  const sender = sealOf(anita);
  const signals = ['offer', 'candidates'].map(
    body => sender.seal({to: martin, body}, martin.publicKey).stored,
  );
  const opened = (seal, from = anita) =>
    seal.open([...signals].reverse(), from, from.publicKey).bodies;

  const receiver = sealOf(martin);
  expect(opened(receiver)).toEqual(['offer', 'candidates']);
  expect(opened(receiver)).toEqual([]);
  expect(opened(sealOf(martin, 'another call'))).toEqual([]);
  expect(opened(sealOf({...martin, instance: 'martin-2'}))).toEqual([]);
  expect(opened(sealOf(martin), {...anita, instance: 'anita-2'})).toEqual([]);
  expect(opened(sealOf(anita), martin)).toEqual([]);
  expect(opened(sealOf(jo))).toEqual([]);
});
