import {randomBytes} from 'node:crypto';
import {rmSync} from 'node:fs';
import {CHUNK_BYTES} from '@rallykin/core';
import {FirestoreMedia} from '@rallykin/firestore-media';
import {LocalFileMedia} from '../../dev/loopback/LocalFileMedia';
import {uploadSample} from '../../dev/seed/sealed';
import {root} from '../support/nodeDisk';
import {newPerson} from '../support/people';

const stores = {
  'local files': async () => [new LocalFileMedia(`${root}/store`), 'owner_file'],
  Firestore: async () => {
    const owner = await newPerson();
    return [
      new FirestoreMedia(owner.db),
      (await uploadSample(owner, 'Standing safely.pdf', {})).storageKey,
    ];
  },
};

afterAll(() => rmSync(root, {recursive: true}));

test.each(Object.keys(stores))('the MediaStore contract holds on %s', async name => {
  const [store, storageKey] = await stores[name]();
  const [key, otherKey] = [1, 10].map(index => `${storageKey}/${index}`);
  const largest = randomBytes(CHUNK_BYTES + 16);
  expect(await store.get(key)).toBeNull();

  await store.put(largest, key);
  await store.put(Uint8Array.of(9, 0, 255, 9).subarray(1, 3), otherKey);
  expect(largest.equals(await store.get(key))).toBe(true);
  await store.put(Uint8Array.of(1), key);
  expect([...(await store.get(key))]).toEqual([1]);

  await store.delete(key);
  await store.delete(key);
  expect(await store.get(key)).toBeNull();
  expect([...(await store.get(otherKey))]).toEqual([0, 255]);
});
