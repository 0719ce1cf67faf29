import {setTimeout as sleep} from 'node:timers/promises';
import {PRESENCE_REFRESH_MS} from '@rallykin/core';
import {firestoreEmulator} from '../../dev/emulatorSettings';
import {admin, ago, liveCallIn, storedIn} from '../support/admin';
import {
  allSeeAndHear,
  callTheTeam,
  hangUp,
  holdCall,
  joinedRowOf,
  holdsNothing,
  receives,
  tileOf,
  voicesHeardBy,
} from '../support/calls';
import {newTeam} from '../support/people';
import {expect, sees, seesNo, test} from '../support/phones';
import {TcpProxy} from '../support/TcpProxy';

test('fault 1: two people press Call at the same instant', async ({teamOnPhones}) => {
  const {team, martin, anita} = await teamOnPhones();
  // Neither request reaches the server until both have been made.
  const held = [];
  for (const phone of [martin, anita]) {
    await phone.tap('Messages', /^Martin’s team/);
    await phone.page.route(
      '**/startCall',
      route => held.push(route) === 2 && held.forEach(one => one.continue()),
    );
  }
  await Promise.all([martin.tap('Call', 'Join'), anita.tap('Call', 'Join')]);
  await allSeeAndHear(martin, anita);
  expect(await storedIn('callSessions', 'teamId', '==', team.teamId)).toHaveLength(1);
});

test('fault 2: a restart at each step of joining, and replayed signals', async ({teamOnPhones}) => {
  const {team, martin, anita} = await teamOnPhones();
  await callTheTeam(martin);
  await martin.tap('Join');

  await sees(anita, 'Martin is calling');
  await anita.start();
  await anita.tap('Answer');
  await anita.start();
  await anita.tap(/^(Answer|Join the call)$/);
  await expect
    .poll(async () => (await anita.links()).map(({state}) => state))
    .toEqual(['connected']);
  await anita.start();
  await anita.tap('Join the call', 'Join');
  await anita.start();
  await anita.tap('Join the call', 'Join');
  await allSeeAndHear(martin, anita);
  await anita.start();
  await anita.tap('Join the call', 'Join');
  await allSeeAndHear(martin, anita);

  const call = `callSessions/${await liveCallIn(team.teamId)}`;
  const participants = await storedIn(`${call}/participants`);
  const linksMade = () =>
    Promise.all([martin, anita].map(({page}) => page.evaluate('connections.length')));
  const before = await linksMade();
  const signals = await storedIn(`${call}/signals`);
  expect(signals.length).toBeGreaterThanOrEqual(6);
  for (const signal of signals) {
    const toInstance = participants.find(({userId}) => userId === signal.to).instance;
    await admin.collection(`${call}/signals`).add({...signal, toInstance});
  }
  await sleep(1500);
  await allSeeAndHear(martin, anita);
  expect(await linksMade()).toEqual(before);
});

for (const side of ['offerer', 'answerer']) {
  test(`fault 4: the ${side} joins muted with the camera off, then turns both on`, async ({
    teamOnPhones,
  }) => {
    const {martin, anita} = await teamOnPhones();
    const [shy, other] = side === 'offerer' ? [anita, martin] : [martin, anita];
    await callTheTeam(martin);
    await anita.tap('Answer');
    await shy.tap('Mute', 'Camera off', 'Join');
    await other.tap('Join');
    const tile = tileOf(other, shy.name.split(' ')[0]);
    await expect(tile.getByRole('img')).toHaveAccessibleName(/camera off, muted/);
    expect(await voicesHeardBy(other)).toBe(0);
    expect((await other.links())[0].frames).toBe(0);
    await shy.tap('Unmute', 'Camera on');
    await allSeeAndHear(martin, anita);
    await expect(tile.locator('video')).toBeVisible();
  });
}

test('fault 6: two people, then three, then the starter leaves', async ({teamOnPhones}) => {
  const {team, martin, anita, jo} = await teamOnPhones('jo');
  await Promise.all([holdCall(martin, anita), jo.tap('Not now')]);
  await jo.tap('Join the call', 'Join');
  await allSeeAndHear(martin, anita, jo);
  await hangUp(martin);
  await expect(tileOf(jo, 'Martin')).toBeHidden();
  await expect(tileOf(anita, 'Martin')).toBeHidden();
  await allSeeAndHear(anita, jo);

  await martin.tap('Join the call', 'Join');
  await receives(martin, {pictures: 2, voices: 2});
  const callId = await liveCallIn(team.teamId);
  await Promise.all([martin, anita, jo].map(hangUp));
  await martin.tap('Messages', /^Martin’s team/);
  await sees(martin, /Team call · \d+ (second|minute)/);
  for (const leftBehind of ['signals', 'participants']) {
    await expect.poll(() => storedIn(`callSessions/${callId}/${leftBehind}`)).toEqual([]);
  }
});

test('fault 7: the caller cancels, and someone comes online afterwards', async ({phoneOf}) => {
  const team = await newTeam('jo');
  const line = await TcpProxy.to(firestoreEmulator.port);
  const [martin, anita] = [await phoneOf(team.martin), await phoneOf(team.anita)];
  const jo = await phoneOf(team.jo, {ports: {firestore: line.port}});
  await jo.tap('Messages', /^Martin’s team/);
  await sees(jo, 'You joined');
  line.stall();

  await callTheTeam(martin);
  await sees(anita, 'Martin is calling');
  expect(await anita.asked('audio.startRingtone')).toHaveLength(1);
  expect(await anita.asked('vibrate')).toHaveLength(1);
  await martin.tap('Back');
  await seesNo(anita, 'Martin is calling');
  expect(await anita.asked('audio.stopRingtone')).toHaveLength(1);
  expect(await anita.asked('stopVibrating')).toHaveLength(1);
  await expect.poll(() => liveCallIn(team.teamId)).toBeNull();

  await jo.change({offline: true});
  await jo.change({offline: false});
  line.resume();
  await sees(jo, 'Missed call from Martin');
  expect(await jo.asked('audio.startRingtone')).toEqual([]);
});

test('fault 16: nothing connects while ringing, and no media flows before Join', async ({
  teamOnPhones,
  network,
}) => {
  const {team, martin, anita} = await teamOnPhones();
  await callTheTeam(martin);
  await martin.tap('Join');
  await sees(anita, 'Martin is calling');
  await sleep(1000);
  const signals = `callSessions/${await liveCallIn(team.teamId)}/signals`;
  await holdsNothing(anita);
  expect(await anita.page.evaluate('connections.length')).toBe(0);
  expect(await storedIn(signals)).toEqual([]);

  await anita.tap('Answer');
  await expect.poll(async () => (await anita.links())[0]?.state).toBe('connected');
  await sees(martin, 'Getting ready');
  await sleep(2500);
  expect(network.rtpPackets).toBe(0);
  const sealed = await storedIn(signals);
  const readable = JSON.stringify(sealed) + sealed.map(({ciphertext}) => atob(ciphertext));
  expect(sealed.length).toBeGreaterThanOrEqual(2);
  expect(readable).not.toMatch(/fingerprint|candidate|ice-ufrag|127\.0\.0\.1/);

  await anita.tap('Join');
  await allSeeAndHear(martin, anita);
  expect(network.rtpPackets).toBeGreaterThan(0);
});

test('once the preview has connected, Join needs no server', async ({phoneOf}) => {
  const team = await newTeam();
  const line = await TcpProxy.to(firestoreEmulator.port);
  const viaLine = {ports: {firestore: line.port}};
  const [martin, anita] = [await phoneOf(team.martin, viaLine), await phoneOf(team.anita, viaLine)];
  await callTheTeam(martin);
  await anita.tap('Answer');
  await expect.poll(async () => (await anita.links())[0]?.state).toBe('connected');
  line.stall();
  for (const phone of [martin, anita]) {
    await phone.page.route('**/demo-rallykin/**', route => route.abort());
    await phone.tap('Join');
  }
  await allSeeAndHear(martin, anita);
});

test('fault 3: when every app is killed, the call ends and a new one can start', async ({
  teamOnPhones,
}) => {
  const {team, martin, anita} = await teamOnPhones();
  await holdCall(martin, anita);
  const callId = await liveCallIn(team.teamId);
  const rows = await Promise.all(
    [team.martin, team.anita].map(person => joinedRowOf(person, team.teamId)),
  );
  await Promise.all([martin.kill(), anita.kill()]);
  await Promise.all(rows.map(row => row.update({seenAt: ago(160)})));
  await Promise.all([martin.start(), anita.start()]);
  await expect.poll(() => liveCallIn(team.teamId)).toBeNull();
  await holdCall(martin, anita);
  expect(await liveCallIn(team.teamId)).not.toBe(callId);
});

test('a failed join says so, and Retry mends it', async ({teamOnPhones}) => {
  const {martin, anita} = await teamOnPhones();
  await martin.tap('Team');
  await sees(martin, 'Your therapists');
  await martin.change({offline: true});
  await martin.tap('Call the team');
  await sees(martin, 'Could not join the call', 'Offline. Check your internet connection');
  await martin.change({offline: false});
  await martin.page.route('**/startCall', route => route.abort());
  await martin.tap('Retry');
  await sees(martin, 'Rallykin cannot be reached');
  await martin.page.unrouteAll();
  await martin.tap('Retry', 'Join');
  await anita.tap('Answer', 'Join');
  await allSeeAndHear(martin, anita);
});

test('a phone that has joined keeps its presence fresh, so a long call stays open', async ({
  phoneOf,
}) => {
  const team = await newTeam();
  const martin = await phoneOf(team.martin);
  await martin.page.evaluate(refreshMs => {
    const repeat = window.setInterval;
    window.setInterval = (work, ms) => repeat(work, ms === refreshMs ? 1000 : ms);
  }, PRESENCE_REFRESH_MS);
  await callTheTeam(martin);
  await martin.tap('Join');
  const row = await joinedRowOf(team.martin, team.teamId);
  const msPresent = async () => {
    const {joinedAt, seenAt} = (await row.get()).data();
    return seenAt.toMillis() - joinedAt.toMillis();
  };
  await expect.poll(msPresent).toBeGreaterThan(3000);
});
