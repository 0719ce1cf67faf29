import {setTimeout as sleep} from 'node:timers/promises';
import {firestoreEmulator} from '../../dev/emulatorSettings';
import {relayEnv, relayUrls} from '../../dev/tools/relay';
import {iceSettingsFrom} from '../../functions/src/calls/relay';
import {admin, ago, liveCallIn} from '../support/admin';
import {
  allSeeAndHear,
  callTheTeam,
  holdCall,
  joinedRowOf,
  receives,
  tileOf,
  voicesHeardBy,
} from '../support/calls';
import {newTeam} from '../support/people';
import {expect, sees, seesNo, test} from '../support/phones';
import {TcpProxy} from '../support/TcpProxy';

const iceUsername = phone =>
  phone.page.evaluate(() => /ice-ufrag:(.*)/.exec(window.connections[0].localDescription.sdp)[1]);

const answerIceSettings = (phone, result, options) =>
  phone.page.route(
    '**/getIceSettings',
    route =>
      route.fulfill({json: {result: result()}, headers: {'access-control-allow-origin': '*'}}),
    options,
  );

const operatorSets = (phone, env) =>
  answerIceSettings(phone, () => ({...iceSettingsFrom(env, Date.now()), now: Date.now()}));

test('fault 3: a killed app’s tile says so, and then goes', async ({teamOnPhones}) => {
  const {team, martin, anita} = await teamOnPhones();
  await holdCall(martin, anita);
  await anita.kill();
  await expect(tileOf(martin, 'Anita')).toContainText('Reconnecting');
  await expect(tileOf(martin, 'Anita')).toBeHidden({timeout: 90_000});
  await sees(martin, 'You cannot see or hear Anita');
  await admin
    .doc(`callSessions/${await liveCallIn(team.teamId)}/participants/${team.anita.id}`)
    .update({seenAt: ago(151)});
  await seesNo(martin, 'You cannot see or hear Anita');
});

test('fault 5: mute holds through a camera switch, a reconnection and a newcomer', async ({
  phoneOf,
  network,
}) => {
  const team = await newTeam('jo');
  const [martin, anita] = [await phoneOf(team.martin), await phoneOf(team.anita)];
  await holdCall(martin, anita);
  await martin.tap('Mute');
  await expect.poll(() => voicesHeardBy(anita)).toBe(0);
  const [{sound}] = await anita.links();

  await martin.tap('Switch camera');
  network.blackOut();
  network.cutExistingPaths();
  await expect
    .poll(() => anita.asked('announce'))
    .toContainEqual(['Martin · Patient: Reconnecting']);
  network.restore();
  await receives(martin, {pictures: 1, voices: 1});
  const jo = await phoneOf(team.jo);
  await jo.tap(/^(Answer|Join the call)$/, 'Join');
  await receives(martin, {pictures: 2, voices: 2});
  await receives(jo, {pictures: 2, voices: 1});

  expect(await voicesHeardBy(jo)).toBe(1);
  expect((await anita.links())[0].sound).toBeCloseTo(sound, 3);
  await martin.tap('Unmute');
  await allSeeAndHear(martin, anita, jo);
});

test('fault 11: the call recovers from blackouts of 5 s and 20 s, and from a path that is gone', async ({
  teamOnPhones,
  network,
}) => {
  const {martin, anita} = await teamOnPhones();
  await holdCall(martin, anita);
  for (const seconds of [5, 20]) {
    network.blackOut();
    await sleep(seconds * 1000);
    await sees(martin, 'Reconnecting');
    network.restore();
    await allSeeAndHear(martin, anita);
    await seesNo(martin, 'Reconnecting');
  }
  const before = await iceUsername(martin);
  network.cutExistingPaths();
  await expect.poll(() => iceUsername(martin)).not.toBe(before);
  await allSeeAndHear(martin, anita);
});

test('fault 11: a stalled Firestore, and stale documents, do not disturb a call', async ({
  phoneOf,
}) => {
  const team = await newTeam();
  const line = await TcpProxy.to(firestoreEmulator.port);
  const martin = await phoneOf(team.martin);
  const anita = await phoneOf(team.anita, {ports: {firestore: line.port}});
  await holdCall(martin, anita);
  const anitasRow = await joinedRowOf(team.anita, team.teamId);
  line.stall();
  await anitasRow.update({seenAt: ago(600)});
  await sleep(4000);
  await allSeeAndHear(martin, anita);
  await anita.tap('Mute');
  await expect(tileOf(martin, 'Anita').getByRole('img')).toHaveAccessibleName(/muted/);
  expect(await martin.page.evaluate('connections.length')).toBe(1);
});

test('a change of network on either phone restarts ICE at once', async ({teamOnPhones}) => {
  const {martin, anita} = await teamOnPhones();
  await holdCall(martin, anita);
  for (const phone of [martin, anita]) {
    const before = await iceUsername(phone);
    await phone.emit('network', 'cellular');
    await expect.poll(() => iceUsername(phone)).not.toBe(before);
    await expect
      .poll(() =>
        Promise.all(
          [martin, anita].map(({page}) => page.evaluate('connections[0].signalingState')),
        ),
      )
      .toEqual(['stable', 'stable']);
    await allSeeAndHear(martin, anita);
  }
});

test('fault 12: with no direct path and no relay, "no route" offers Retry', async ({
  teamOnPhones,
  network,
}) => {
  const {martin, anita} = await teamOnPhones();
  for (const phone of [martin, anita]) {
    await operatorSets(phone, {});
  }
  network.allows = {direct: false, relay: true};
  await callTheTeam(martin);
  await martin.tap('Join');
  await anita.tap('Answer', 'Join');
  await sees(martin, 'No route to Anita');
  await sees(anita, 'No route to Martin');
  await anita.tap('Retry');
  network.allows.direct = true;
  await allSeeAndHear(martin, anita);
  await seesNo(martin, 'No route');
});

test('fault 12: with no direct path it connects by relay, and renews expired credentials', async ({
  teamOnPhones,
  network,
}) => {
  const {martin, anita} = await teamOnPhones();
  network.allows = {direct: false, relay: true};
  await holdCall(martin, anita);
  expect(await martin.links()).toMatchObject([{relayed: true}]);

  // Both enter again with credentials that coturn finds expired, though the phones do not know yet.
  const longAgo = Date.now() - 2.1 * 3_600_000;
  const expired = () => ({
    ...iceSettingsFrom(relayEnv, longAgo),
    now: Date.now(),
    expiresAt: Date.now(),
  });
  for (const phone of [martin, anita]) {
    await answerIceSettings(phone, expired);
    await phone.start();
    await phone.tap('Join the call', 'Join');
  }
  await sees(martin, 'No route to Anita');
  await Promise.all([martin, anita].map(({page}) => page.unrouteAll()));
  await allSeeAndHear(martin, anita);
  expect(await martin.links()).toMatchObject([{relayed: true}]);
});

for (const [protocol, url] of Object.entries(relayUrls)) {
  test(`on a network with no UDP, the relay carries a call over ${protocol}`, async ({
    teamOnPhones,
    network,
  }) => {
    const {phones} = await teamOnPhones();
    network.allows = {direct: false, relay: true};
    for (const phone of phones) {
      await operatorSets(phone, {...relayEnv, ICE_URLS: url, RELAY_ONLY: 'true'});
    }
    await holdCall(...phones);
    expect(await phones[0].links()).toMatchObject([{relayProtocol: protocol.toLowerCase()}]);
  });
}

test('"relay only" gives no phone another’s address', async ({teamOnPhones, network}) => {
  const {martin, anita} = await teamOnPhones();
  network.allows = {direct: true, relay: true};
  for (const phone of [martin, anita]) {
    await operatorSets(phone, {...relayEnv, RELAY_ONLY: 'true'});
  }
  await holdCall(martin, anita);
  for (const {page} of [martin, anita]) {
    const sdp = await page.evaluate('connections[0].remoteDescription.sdp');
    expect([...new Set(sdp.match(/typ \w+ (raddr \S+)?/g))]).toEqual(['typ relay raddr 0.0.0.0']);
  }
});

test('fault 13: when one pair’s link is cut, those two see who they cannot hear', async ({
  teamOnPhones,
  network,
}) => {
  const {martin, anita, jo} = await teamOnPhones('jo');
  await holdCall(martin, anita, jo);
  network.blackOut(anita.name, jo.name);
  await expect(tileOf(anita, 'Jo')).toContainText('Reconnecting');
  await expect(tileOf(jo, 'Anita')).toContainText('Reconnecting');
  await receives(martin, {pictures: 2, voices: 2});
  await expect(anita.text('You cannot see or hear Jo.')).toBeVisible({timeout: 90_000});
  await sees(jo, 'You cannot see or hear Anita.');
  await seesNo(martin, /Reconnecting|cannot see/);
  await jo.tap('Rejoin');
  network.restore();
  await allSeeAndHear(martin, anita, jo);
});
