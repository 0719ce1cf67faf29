import {setTimeout as sleep} from 'node:timers/promises';
import nacl from 'tweetnacl';
import {firestoreEmulator} from '../../dev/emulatorSettings';
import {fromBase64, toBase64} from '../../src/utils/bytes';
import {
  allSeeAndHear,
  callTheTeam,
  holdCall,
  holdsNothing,
  receives,
  tileOf,
  voicesHeardBy,
} from '../support/calls';
import {newTeam, withoutKey} from '../support/people';
import {expect, sees, seesNo, test} from '../support/phones';
import {TcpProxy} from '../support/TcpProxy';

test('fault 9: a removed member whose app ignores it gets no more media', async ({phoneOf}) => {
  const team = await newTeam('jo');
  const line = await TcpProxy.to(firestoreEmulator.port);
  const [martin, anita] = [await phoneOf(team.martin), await phoneOf(team.anita)];
  const jo = await phoneOf(team.jo, {ports: {firestore: line.port}});
  await holdCall(martin, anita, jo);

  line.stall();
  await team.martin.ask('removeMember', {teamId: team.teamId, userId: team.jo.id});
  for (const phone of [martin, anita]) {
    await expect(tileOf(phone, 'Jo')).toBeHidden();
    // No wait: the link is closed by the time that the screen has heard of it.
    expect(await phone.links()).toHaveLength(1);
  }
  await sleep(2000);
  const frames = async () => (await jo.links()).map(link => link.frames);
  const before = await frames();
  expect(await voicesHeardBy(jo)).toBe(0);
  expect(await frames()).toEqual(before);
  await expect(jo.control('End')).toBeVisible();
  await allSeeAndHear(martin, anita);

  line.resume();
  await sees(jo, 'You are not in a team');
  await holdsNothing(jo);
});

/** Plays a dishonest server: rewrites each signal that this phone stores. */
async function tamperWithSignals(phone, rewrite) {
  const seen = {count: 0};
  await phone.page.route(/Firestore\/Write/, route => {
    const form = new URLSearchParams(route.request().postData() ?? '');
    for (const [name, json] of [...form].filter(([, value]) => value.includes('"ciphertext"'))) {
      const request = JSON.parse(json);
      for (const {nonce, ciphertext} of request.writes.map(({update}) => update.fields)) {
        if (ciphertext) {
          ciphertext.stringValue = toBase64(
            rewrite(fromBase64(ciphertext.stringValue), fromBase64(nonce.stringValue)),
          );
          seen.count += 1;
        }
      }
      form.set(name, JSON.stringify(request));
    }
    return route.continue(form.size ? {postData: String(form)} : {});
  });
  return seen;
}

const resealed = (team, secretKey, edit) => (box, nonce) => {
  const {publicKey} = team.martin.keyPair;
  const text = Buffer.from(
    nacl.box.open(box, nonce, publicKey, team.anita.keyPair.secretKey),
  ).toString();
  return nacl.box(Buffer.from(edit(text)), nonce, publicKey, secretKey);
};

const otherFingerprint = text =>
  text.replace(/(sha-256 )(..)/g, (_, start, byte) => start + (byte === 'AA' ? 'BB' : 'AA'));

const forgeries = {
  'a flipped ciphertext bit': () => box =>
    box.map((byte, index) => (index === 99 ? byte + 1 - 2 * (byte % 2) : byte)),
  'an offer sealed with another key': team =>
    resealed(team, nacl.box.keyPair().secretKey, text => text),
  'a changed fingerprint': team => resealed(team, team.anita.keyPair.secretKey, otherFingerprint),
};

for (const [forgery, forge] of Object.entries(forgeries)) {
  test(`fault 10: ${forgery} gives no link`, async ({teamOnPhones}) => {
    const {team, martin, anita} = await teamOnPhones();
    let rewrite = forge(team);
    const seen = await tamperWithSignals(anita, (...signal) => rewrite(...signal));
    await callTheTeam(martin);
    await martin.tap('Join');
    await anita.tap('Answer', 'Join');
    await expect.poll(() => seen.count).toBeGreaterThan(0);
    await sleep(3000);
    const links = [...(await martin.links()), ...(await anita.links())];
    expect(links.filter(({frames, soundPackets}) => frames + soundPackets > 0)).toEqual([]);
    expect((await martin.links()).filter(({state}) => state === 'connected')).toEqual([]);

    // The same detour without the forgery connects, so the forgery is what stopped it.
    rewrite = resealed(team, team.anita.keyPair.secretKey, text => text);
    await anita.start();
    await anita.tap('Join the call', 'Join');
    await allSeeAndHear(martin, anita);
  });
}

test('fault 10: a new key brings one notice, and a block only where codes were compared', async ({
  phoneOf,
}) => {
  const team = await newTeam('jo');
  const [martin, anita, oldPhone] = [
    await phoneOf(team.martin),
    await phoneOf(team.anita),
    await phoneOf(team.jo),
  ];
  await holdCall(martin, anita, oldPhone);

  await anita.tap(/People and encryption$/, /^Jo O’Neill/);
  await oldPhone.tap(/People and encryption$/, /^Anita Rao/);
  const codeOn = phone => phone.page.getByTestId('safetyCode').textContent();
  const oldCode = await codeOn(anita);
  expect(oldCode).toMatch(/^\d{48}$/);
  expect(await codeOn(oldPhone)).toBe(oldCode);
  await anita.tap('The numbers match');

  const jo = await phoneOf(withoutKey(team.jo));
  await jo.tap('Use this phone instead', 'Yes, use this phone');
  await holdsNothing(oldPhone);
  await expect.poll(() => codeOn(anita)).not.toBe(oldCode);
  await anita.tap('Back', 'Close');
  await jo.tap('Join the call', 'Join');
  await receives(jo, {pictures: 1, voices: 1});
  await expect(martin.page.getByText('Jo has a new phone.').filter({visible: true})).toHaveCount(1);
  await martin.tap('OK');
  await seesNo(martin, 'Jo has a new phone');
  await sees(anita, 'Nothing goes to it until you have checked');
  expect(await anita.links()).toHaveLength(1);

  await anita.tap('I have checked');
  await allSeeAndHear(martin, anita, jo);
});
