import {randomBytes} from 'node:crypto';
import {appendFileSync, readFileSync, writeFileSync} from 'node:fs';
import {LARGEST_FILE_BYTES} from '@rallykin/core';
import {storedIn} from '../support/admin';
import {
  attach,
  expectSameBytes,
  opensPdf,
  openTeamChat,
  pick,
  plainFilesOn,
  playsVideo,
  send,
} from '../support/journeys';
import {expect, sees, seesNo, test} from '../support/phones';
import {PDF, VIDEO} from '../support/program';

/** The sample video, filled up to exactly 50 MB with a box of noise that players skip. */
function writeLargestVideo(path) {
  const video = readFileSync(VIDEO);
  const filler = randomBytes(LARGEST_FILE_BYTES - video.length);
  filler.writeUInt32BE(filler.length);
  filler.write('free', 4);
  writeFileSync(path, Buffer.concat([video, filler]));
  return path;
}

test('a 50 MB video, killed halfway up, opens byte for byte on another phone; one byte more is refused', async ({
  teamOnPhones,
}, info) => {
  test.slow();
  const video = writeLargestVideo(info.outputPath('Walk.MP4'));
  const {team, martin, anita} = await teamOnPhones();
  let chunksSent = 0;
  martin.page.on(
    'requestfinished',
    request => (chunksSent += Number(request.url().includes(':commit'))),
  );
  await openTeamChat(martin);
  await attach(martin, 'Video', video);
  await send(martin, 'My walk');
  await martin.page.waitForFunction(
    () => document.querySelector('[aria-label=Upload]')?.ariaValueNow >= 50,
    null,
    {timeout: 180_000},
  );
  await martin.kill();
  expect(await storedIn(`conversations/${team.teamId}/messages`)).toEqual([]);

  await martin.start();
  await openTeamChat(anita);
  await anita.text('My walk').waitFor({timeout: 180_000});
  expect(chunksSent).toBeLessThanOrEqual(106);
  anita.page.setDefaultTimeout(180_000);
  await playsVideo(anita);
  await expectSameBytes(anita, await anita.page.locator('video').getAttribute('src'), video);
  expect(await plainFilesOn(anita)).toHaveLength(1);
  await anita.tap('Back');
  await expect.poll(() => plainFilesOn(anita)).toEqual([]);

  appendFileSync(video, 'x');
  await openTeamChat(martin);
  await martin.tap('Add a file');
  for (const source of ['Video', 'Document']) {
    await pick(martin, source, {
      name: 'Notes.exe',
      mimeType: 'application/x-msdownload',
      buffer: Buffer.from('x'),
    });
    await sees(martin, '“Notes.exe” cannot be used');
    await pick(martin, source, video);
    await sees(martin, '“Walk.MP4” is 50.1 MB. A file can be up to 50 MB.');
  }
  expect(await plainFilesOn(martin)).toEqual([]);
});

test('a failed upload stays pending, and can be cancelled or retried', async ({teamOnPhones}) => {
  const {team, martin, anita} = await teamOnPhones();
  const storedFiles = () => storedIn('files', 'ownerId', '==', team.martin.id);
  await martin.page.route(/:commit/, route =>
    route.request().postData()?.includes('base64') ? route.abort() : route.continue(),
  );
  await openTeamChat(martin);
  await attach(martin, 'Document', PDF);
  await send(martin, 'Wrong one');
  await sees(martin, 'Not sent. Rallykin cannot be reached');
  expect(await storedFiles()).toHaveLength(1);
  await martin.tap('Cancel sending', 'Yes, delete it');
  await seesNo(martin, 'Wrong one');
  await expect.poll(storedFiles).toEqual([]);

  await attach(martin, 'Document', PDF);
  await send(martin, 'Right one');
  await sees(martin, 'Not sent');
  await Promise.all([martin.page.waitForRequest(/:commit/), martin.tap('Retry')]);
  await martin.page.unrouteAll({behavior: 'wait'});
  await martin.leaveAndReturn();
  await openTeamChat(anita);
  await opensPdf(anita, PDF);
  await seesNo(anita, 'Wrong one');
});
