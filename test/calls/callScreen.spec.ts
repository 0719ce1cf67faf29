import {callTheTeam, holdCall, receives, tileOf} from '../support/calls';
import {newTeam} from '../support/people';
import {expect, test} from '../support/phones';

test('each card shows on its sender’s tile, is announced, and goes by itself', async ({
  teamOnPhones,
}) => {
  const {martin, anita} = await teamOnPhones();
  await holdCall(martin, anita);
  for (const [card, says] of [
    ['Yes', 'Yes'],
    ['No', 'No'],
    ['Slower', 'Slower, please'],
    ['Again', 'Again, please'],
  ]) {
    await Promise.all([expect(tileOf(anita, 'Martin')).toContainText(says), martin.tap(card)]);
    await expect.poll(() => anita.asked('announce')).toContainEqual([`Martin says: ${says}`]);
  }
  await expect(tileOf(anita, 'Martin')).not.toContainText('Again');
});

test('the tile of whoever speaks says so', async ({phoneOf}) => {
  const team = await newTeam();
  const [martin, anita] = [await phoneOf(team.martin, {drawn: true}), await phoneOf(team.anita)];
  await callTheTeam(martin);
  await martin.tap('Join');
  await anita.tap('Answer', 'Join');
  const tile = tileOf(anita, 'Martin').getByRole('img');
  await expect(tile).toHaveAccessibleName('Martin · Patient');
  await martin.emit('speak', true);
  await expect(tile).toHaveAccessibleName('Martin · Patient, speaking');
  await martin.tap('Mute');
  await expect(tile).toHaveAccessibleName('Martin · Patient, muted');
});

test('upright and in landscape, tiles do not overlap, and the patient is largest and whole', async ({
  teamOnPhones,
}) => {
  const {martin, anita, jo} = await teamOnPhones('jo');
  await holdCall(jo, anita, martin);
  const timer = async () =>
    Number((await anita.text(/^Encrypted/).textContent()).slice(-5).replace(':', ''));
  await expect.poll(timer).toBeGreaterThan(3);
  for (const size of [
    {width: 844, height: 390},
    {width: 390, height: 844},
  ]) {
    const before = await timer();
    await anita.page.setViewportSize(size);
    await receives(anita, {pictures: 2, voices: 2});
    expect(await timer(), 'the timer runs on').toBeGreaterThanOrEqual(before);
    for (const control of ['End', 'Mute', 'Camera off', 'Switch camera', 'Yes', 'Again']) {
      await expect(anita.control(control)).toBeInViewport({ratio: 1});
    }
    await expect(async () => {
      const views = await anita.page.locator('video').evaluateAll(videos =>
        videos.map(video => ({
          ...video.getBoundingClientRect().toJSON(),
          fit: video.style.objectFit,
          stream: video.srcObject.id,
        })),
      );
      const overlap = (a, b) =>
        a !== b && a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
      expect(views.map(({fit}) => fit)).toEqual(['contain', 'cover', 'cover']);
      expect(new Set(views.map(({stream}) => stream)).size).toBe(3);
      expect(views.filter(a => views.some(b => overlap(a, b)))).toEqual([]);
      expect((await tileOf(anita, 'Martin').boundingBox()).width).toBeGreaterThan(
        2 * views[1].width,
      );
    }).toPass({timeout: 30_000});
  }
});
