import {callTheTeam, holdCall, receives, tileOf} from '../support/calls';
import {EVERYONE_ELSE} from '../support/people';
import {expect, sees, test} from '../support/phones';

const light = {testCamera: {width: 160, height: 120, frameRate: 5}, microphone: 'missing'};
const lightTest = test.extend({handset: [light, {option: true}]});

test('four people hear each other in all 12 directions', async ({teamOnPhones}) => {
  const {phones} = await teamOnPhones('jo', 'daniel');
  await holdCall(...phones);
  const directions = (await Promise.all(phones.map(phone => phone.links()))).flat();
  expect(directions.filter(({sound, frames}) => sound > 0 && frames > 0)).toHaveLength(12);
});

lightTest(
  'ten people make all 45 links, and video goes only to screens that show it',
  async ({teamOnPhones}) => {
    test.slow();
    const {martin, anita, phones} = await teamOnPhones(...EVERYONE_ELSE);
    await callTheTeam(martin);
    await martin.tap('Join with picture only');
    for (const phone of phones.slice(1)) {
      await phone.tap(/^(Answer|Join the call)$/, 'Join with picture only');
    }

    const allLinks = async () => (await Promise.all(phones.map(phone => phone.links()))).flat();
    const patiently = {timeout: 90_000, intervals: [2000]};
    await expect
      .poll(
        async () => (await allLinks()).filter(({state}) => state === 'connected').length / 2,
        patiently,
      )
      .toBe(45);
    await expect
      .poll(async () => (await allLinks()).filter(({caps}) => caps.length > 0).length, patiently)
      .toBe(30);
    const caps = (await martin.links()).flatMap(link => link.caps);
    expect(caps).toHaveLength(9);
    expect(caps.reduce((sum, {maxBitrate}) => sum + maxBitrate, 0)).toBeLessThanOrEqual(2_000_000);

    await sees(anita, '10 people');
    const [nextUp] = (await anita.control(/^Also here/).textContent()).match(/(?<=: )\w+/);
    await anita.tap(/^Also here/);
    await expect
      .poll(
        () =>
          tileOf(anita, nextUp)
            .locator('video')
            .evaluate(video => video.videoWidth),
        patiently,
      )
      .toBeGreaterThan(0);
    await receives(anita, {pictures: 3, voices: 0});
  },
);
