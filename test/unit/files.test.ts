import {randomBytes} from 'node:crypto';
import {
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  truncateSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import exifr from 'exifr';
import {CHUNK_BYTES} from '@rallykin/core';
import {LocalFileMedia} from '../../dev/loopback/LocalFileMedia';
import {PLAIN_FOLDER, sealedFolderOf} from '../../src/services/files/disk';
import {erasePhotoLocation} from '../../src/services/files/photoLocation';
import {FileVault} from '../../src/services/files/FileVault';
import {root} from '../support/nodeDisk';

let count = 0;
const store = new LocalFileMedia(`${root}/store`);
const newPhone = (media = store) => new FileVault(`person${++count}`, media);

function picked(bytes, mime = 'video/mp4') {
  const path = `${root}/picked${++count}`;
  writeFileSync(path, bytes);
  return {path, name: 'A file', mime, sizeBytes: bytes.length};
}

async function sent(bytes, mime) {
  const sender = newPhone();
  const file = await sender.seal(picked(bytes, mime));
  await sender.upload(file);
  return file;
}

const received = async (file, phone = newPhone()) => readFileSync(await phone.open(file));

beforeEach(() => rmSync(PLAIN_FOLDER, {recursive: true, force: true}));
afterAll(() => rmSync(root, {recursive: true}));

test.each([1, CHUNK_BYTES - 1, CHUNK_BYTES, CHUNK_BYTES + 1, 4 * CHUNK_BYTES])(
  '%d bytes arrive as they were',
  async size => {
    const bytes = randomBytes(size);
    expect((await received(await sent(bytes))).equals(bytes)).toBe(true);
  },
);

const damage = {
  changed: async (_, at) => store.put((await store.get(at(1))).fill(7, 9, 25), at(1)),
  moved: async (_, at) => store.put(await store.get(at(0)), at(1)),
  'missing its end': (_, at) => store.delete(at(2)),
  'passed off as shorter': file => (file.sizeBytes = 2 * CHUNK_BYTES),
};

test.each(Object.keys(damage))(
  'a file that is %s is unreadable, and leaves no plain copy',
  async kind => {
    const file = await sent(randomBytes(2.5 * CHUNK_BYTES));
    await damage[kind](file, index => `${file.storageKey}/${index}`);
    await expect(received(file)).rejects.toThrow('unreadable');
    expect(readdirSync(PLAIN_FOLDER)).toEqual([]);
  },
);

test('an upload carries on from where it failed, also after a restart', async () => {
  const bytes = randomBytes(9 * CHUNK_BYTES);
  const failing = new FileVault('sender', {
    put: (chunk, key) =>
      key.endsWith('/7') ? Promise.reject(new Error('Down')) : store.put(chunk, key),
  });
  const file = await failing.seal(picked(bytes));
  await expect(failing.upload(file)).rejects.toThrow('Down');

  const put = jest.fn(store.put);
  await new FileVault('sender', {put}).upload(file);
  expect(put.mock.calls.map(([, key]) => key.split('/')[1])).toEqual(['6', '7', '8']);
  expect((await received(file)).equals(bytes)).toBe(true);
});

test('cancelling leaves neither the picked copy nor any ciphertext', async () => {
  const file = picked(randomBytes(3 * CHUNK_BYTES));
  const signal = {aborted: false};
  await expect(
    new FileVault('quitter', store).seal(file, {signal, onProgress: () => (signal.aborted = true)}),
  ).rejects.toThrow('Cancelled');
  expect([
    existsSync(file.path),
    readdirSync(sealedFolderOf('quitter')),
    readdirSync(PLAIN_FOLDER),
  ]).toEqual([false, [], []]);
});

test('a downloaded file opens with no network, and a copy cut short by a kill is fetched again', async () => {
  const bytes = randomBytes(2 * CHUNK_BYTES);
  const file = await sent(bytes);
  await new FileVault('reader', store).download(file);
  truncateSync(`${sealedFolderOf('reader')}/${file.storageKey}/1`, 100);
  expect((await received(file, new FileVault('reader', store))).equals(bytes)).toBe(true);
  expect((await received(file, new FileVault('reader', {}))).equals(bytes)).toBe(true);
});

test('old copies are dropped, but never one that is unsent or still wanted', async () => {
  const phone = new FileVault('hoarder', store);
  const files = [];
  for (let index = 0; index < 3; index++) {
    files.push(await phone.seal(picked(randomBytes(5))));
    utimesSync(`${sealedFolderOf('hoarder')}/${files[index].storageKey}`, 0, 1);
  }
  const [unsent, wanted] = files;
  await phone.download(wanted);
  await phone.dropCopies('old', [unsent]);
  expect(readdirSync(sealedFolderOf('hoarder')).sort()).toEqual(
    [unsent.storageKey, wanted.storageKey].sort(),
  );
});

test.each(['II', 'MM'])(
  'a photo in byte order %s loses its location and keeps its orientation',
  async order => {
    const photo = readFileSync(`test/support/fixtures/located-${order}.jpg`);
    const tagsOf = bytes =>
      exifr.parse(Uint8Array.from(bytes), {xmp: true, translateValues: false});
    expect(await tagsOf(photo)).toMatchObject({
      latitude: expect.closeTo(51.5, 1),
      City: 'Westminster',
    });

    const arrived = await received(await sent(photo, 'image/jpeg'));
    const tags = await tagsOf(arrived);
    expect(Object.keys(tags).filter(name => /GPS|latitude|longitude|City/.test(name))).toEqual([]);
    expect(tags.Orientation).toBe(6);
    expect(arrived.subarray(-2000).equals(photo.subarray(-2000))).toBe(true);
    for (let length = 0; length < 400; length++) {
      expect(() => erasePhotoLocation(Uint8Array.from(photo.subarray(0, length)))).not.toThrow();
    }
  },
);

function box(type, ...contents) {
  const whole = Buffer.concat(['size', type, ...contents].map(part => Buffer.from(part, 'latin1')));
  whole.writeUInt32BE(whole.length);
  return whole;
}

const PLACE = '+51.5007-000.1246+012.000/';
const NOWHERE = '+00.0000-000.0000+000.000/';

test.each([
  ['android.mov', text => text.replace(PLACE, NOWHERE)],
  ['apple.mov', text => text.replace(PLACE, NOWHERE)],
  ['3gpp.mp4', text => text.replace(/(?<=loci).*/s, place => '\0'.repeat(place.length))],
])(
  'a video like %s loses its location and nothing else, wherever a chunk ends',
  async (name, blanked) => {
    const video = readFileSync(`test/support/fixtures/located-${name}`);
    for (let overhang = 0; overhang < 200; overhang += 3) {
      const padding = box('free', Buffer.alloc(CHUNK_BYTES + overhang - video.length - 8));
      const arrived = await received(await sent(Buffer.concat([padding, video])));
      expect(arrived.subarray(padding.length).equals(video)).toBe(false);
      expect(arrived.toString('latin1', padding.length)).toBe(blanked(video.toString('latin1')));
    }
  },
);

test('a location is found past a 64-bit size, a closed list and an unversioned "meta", and in XMP', async () => {
  const video = (place, xmp) =>
    Buffer.concat([
      Buffer.from('\0\0\0\x01mdat\0\0\0\0\0\0\0\x14film'),
      box(
        'moov',
        box('udta', box('XMP_', xmp), '\0\0\0\0'),
        box(
          'meta',
          box('hdlr'),
          box('ilst', box('\0\0\0\x01', box('data', '\0\0\0\x01GB\0\0', place))),
        ),
      ),
    ]);
  const xmp = '<x:xmpmeta>51,30.04N</x:xmpmeta>';
  expect(await received(await sent(video(PLACE, xmp)))).toEqual(
    video(NOWHERE, ' '.repeat(xmp.length)),
  );
});
