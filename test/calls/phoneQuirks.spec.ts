import {callTheTeam, hangUp, holdCall, holdsNothing, tileOf} from '../support/calls';
import {newTeam} from '../support/people';
import {expect, sees, test} from '../support/phones';

const isMirrored = tile => tile.locator('video').evaluate(video => video.style.transform !== '');

test('a camera that is off, or that iOS takes in the background, is covered at the far end', async ({
  phoneOf,
}) => {
  const team = await newTeam();
  const [martin, anita] = [await phoneOf(team.martin, {os: 'ios'}), await phoneOf(team.anita)];
  await holdCall(martin, anita);
  const picture = tileOf(anita, 'Martin').locator('video');
  await martin.emit('appState', 'background');
  await expect(picture).toHaveCount(0);
  await martin.emit('appState', 'active');
  await expect(picture).toHaveCount(1);

  await martin.tap('Camera off');
  await expect(tileOf(anita, 'Martin')).toContainText('Camera is off');
  await martin.leaveAndReturn();
  await expect(martin.control('Camera on')).toBeVisible();
  await expect(picture).toHaveCount(0);
});

test('switching camera keeps its size and rate, and only one’s own front camera is mirrored', async ({
  teamOnPhones,
}) => {
  const {martin, anita} = await teamOnPhones();
  await holdCall(martin, anita);
  expect(await isMirrored(tileOf(martin, 'You'))).toBe(true);
  expect(await isMirrored(tileOf(martin, 'Anita'))).toBe(false);
  await martin.tap('Switch camera');
  await expect.poll(() => isMirrored(tileOf(martin, 'You'))).toBe(false);
  expect(await martin.asked('camera.switch')).toEqual([
    [{facingMode: 'environment', width: 640, height: 480, frameRate: 30}],
  ]);
});

test('swallowed failures of replaceTrack and setParameters are found and mended', async ({
  teamOnPhones,
}) => {
  const {martin, anita} = await teamOnPhones();
  await martin.page.evaluate(() => {
    const native = window.device.parts.WebRTCModule;
    const {senderReplaceTrack, senderSetParameters} = native;
    window.swallowed = 0;
    native.senderReplaceTrack = async (...inputs) =>
      ++window.swallowed > 2 ? senderReplaceTrack(...inputs) : true;
    native.senderSetParameters = (id, line, parameters) =>
      senderSetParameters(id, line, window.swallowed > 2 ? parameters : {encodings: []});
  });
  await holdCall(martin, anita);
  expect(await martin.page.evaluate('swallowed')).toBeGreaterThanOrEqual(4);
  await expect
    .poll(async () => (await martin.links())[0].caps.map(({maxBitrate}) => maxBitrate))
    .toEqual([24_000, 1_400_000]);

  await martin.page.evaluate(
    () => (window.device.parts.WebRTCModule.senderReplaceTrack = async () => true) && null,
  );
  await martin.tap('Mute');
  expect(
    await martin.page.evaluate(() => window.connections[0].getSenders()[0].track.enabled),
  ).toBe(false);
});

test('a link is not called connected before any packet has come', async ({
  teamOnPhones,
  network,
}) => {
  const {martin, anita} = await teamOnPhones();
  network.blackOut();
  await callTheTeam(martin);
  await martin.tap('Join');
  await anita.tap('Answer', 'Join');
  await martin.page.waitForFunction(() => window.connections[0]?.currentLocalDescription);
  await sees(martin, /^Connecting$|No route/);
  await expect(tileOf(martin, 'Anita').locator('video')).toHaveCount(0);
});

test('sound starts on the loudspeaker and follows a headset; the screen and the call stay awake', async ({
  phoneOf,
}) => {
  const martin = await phoneOf((await newTeam()).martin);
  await callTheTeam(martin);
  await sees(martin, 'Ringing Anita');
  await martin.tap('Join');
  expect(await martin.asked('audio.start')).toEqual([['video', true, '']]);
  expect(await martin.asked('audio.setKeepScreenOn')).toEqual([[true]]);
  expect(await martin.page.evaluate('device.parts.foregroundService')).toEqual({
    types: ['camera', 'microphone'],
    holdsTask: true,
  });

  await martin.tap('Speaker', 'Earpiece');
  await martin.emit('onAudioDeviceChanged', {
    availableAudioDeviceList: '["SPEAKER_PHONE","BLUETOOTH"]',
  });
  await martin.tap('Headset', 'Speaker');
  await martin.emit('onAudioDeviceChanged', {availableAudioDeviceList: '["SPEAKER_PHONE"]'});
  await expect(martin.control('Speaker')).toBeVisible();
  expect((await martin.asked('audio.setForceSpeakerphoneOn')).flat()).toEqual([-1, 1, 0, 1, 0, 0]);

  await martin.emit('hardwareBackPress');
  await martin.tap('Stay');
  await hangUp(martin);
  await holdsNothing(martin);
});

test('Firestore reconnects on a new network and on resume, and NetInfo probes nothing', async ({
  phoneOf,
}) => {
  const martin = await phoneOf((await newTeam()).martin);
  await martin.tap('Team');
  await sees(martin, 'Your therapists');
  for (const wake of [() => martin.emit('network', 'cellular'), () => martin.leaveAndReturn()]) {
    const newStream = martin.page.waitForResponse(
      reply => /\/Listen\//.test(reply.url()) && !reply.url().includes('&SID='),
    );
    await wake();
    await newStream;
  }
  expect(await martin.asked('netInfo.probes')).toEqual([[false]]);
});

test('a call to an Android app in the background shows a notification that names nobody', async ({
  teamOnPhones,
}) => {
  const {martin, anita} = await teamOnPhones();
  await anita.emit('appState', 'background');
  await callTheTeam(martin);
  await expect.poll(() => anita.asked('notification')).toEqual([['Your team is calling']]);
  await martin.tap('Back');
  await expect.poll(() => anita.asked('notification.cancel')).toEqual([['incoming-call']]);
});
