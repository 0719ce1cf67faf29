import {allSeeAndHear, callTheTeam, holdsNothing, receives} from '../support/calls';
import {newTeam} from '../support/people';
import {expect, sees, test} from '../support/phones';

const troubles = [
  {
    has: {camera: 'willRefuse'},
    says: 'cannot use your camera',
    join: 'Join with sound only',
    sends: {pictures: 0, voices: 1},
  },
  {
    has: {microphone: 'blocked'},
    says: 'cannot use your microphone',
    join: 'Join with picture only',
    sends: {pictures: 1, voices: 0},
  },
  {
    has: {camera: 'blocked', microphone: 'willRefuse'},
    says: 'cannot use your camera or microphone',
    join: 'Join to watch and listen',
    sends: {pictures: 0, voices: 0},
  },
  {
    has: {camera: 'missing', microphone: 'willAllow'},
    says: 'cannot find your camera',
    join: 'Join with sound only',
    sends: {pictures: 0, voices: 1},
  },
  {
    has: {camera: 'willAllow', microphone: 'missing'},
    says: 'cannot find your microphone',
    join: 'Join with picture only',
    sends: {pictures: 1, voices: 0},
  },
];

for (const {has, says, join, sends} of troubles) {
  test(`fault 15: ${JSON.stringify(has)} joins with what works, and adds the rest once granted`, async ({
    phoneOf,
  }) => {
    const team = await newTeam();
    const [martin, anita] = [await phoneOf(team.martin), await phoneOf(team.anita, has)];
    await callTheTeam(martin);
    await martin.tap('Join');
    await anita.tap('Answer');
    await sees(anita, 'Calls need your camera and microphone');
    expect(await anita.asked('permission.request')).toEqual([]);
    await anita.tap('Continue');
    await sees(anita, new RegExp(`${says}$`));
    await expect(
      anita.control(says.includes('find') ? 'Try again' : 'Open settings'),
    ).toBeVisible();

    await anita.tap(join);
    await receives(anita, {pictures: 1, voices: 1});
    await receives(martin, sends);
    const allowed = [sends.pictures && 'camera', sends.voices && 'microphone'].filter(Boolean);
    expect(await anita.page.evaluate('device.parts.foregroundService.types')).toEqual(allowed);

    await anita.change({camera: 'granted', microphone: 'granted'});
    await anita.leaveAndReturn();
    await allSeeAndHear(martin, anita);
  });
}

test('fault 15: iOS knows of a block without asking, and checks again after Settings', async ({
  phoneOf,
}) => {
  const martin = await phoneOf((await newTeam()).martin, {os: 'ios', camera: 'blocked'});
  await callTheTeam(martin);
  await martin.tap('Open settings');
  expect(await martin.asked('permission.request')).toEqual([]);
  await martin.change({camera: 'granted'});
  await martin.leaveAndReturn();
  await sees(martin, 'Ringing Anita');
});

test('the camera test shows the picture and the sound level, with nobody else', async ({
  phoneOf,
}) => {
  const martin = await phoneOf((await newTeam()).martin, {
    camera: 'willAllow',
    microphone: 'willAllow',
    drawn: true,
  });
  await martin.tap('Profile', 'Test my camera and sound', 'Continue');
  await martin.page.waitForFunction(() => document.querySelector('video')?.videoWidth > 0);
  expect((await martin.asked('permission.request')).flat()).toEqual([
    'camera',
    'microphone',
    'bluetooth',
    'notifications',
  ]);

  await martin.tap('Check my sound');
  const meter = martin.page.getByRole('progressbar', {name: 'Microphone level'});
  await expect(meter).toHaveAttribute('aria-valuenow', '0');
  await martin.emit('speak', true);
  await expect(meter).toHaveAttribute('aria-valuenow', /[4-8]/);
  await martin.tap('Play a sound');
  expect(await martin.asked('audio.startRingback')).toHaveLength(1);
  await martin.tap('Done');
  await holdsNothing(martin);
});
