import {admin} from '../../dev/seed/admin';

export {admin};

export const stored = async path => (await admin.doc(path).get()).data();

export const storedIn = async (path, ...where) => {
  const records = admin.collection(path);
  return (await (where.length ? records.where(...where) : records).get()).docs.map(one =>
    one.data(),
  );
};

/** Every document at or below these collections, by path. With none, the whole database. */
export async function dump(collections) {
  const found = {};
  await Promise.all(
    (collections ?? (await admin.listCollections())).map(async collection => {
      for (const ref of await collection.listDocuments()) {
        found[ref.path] = (await ref.get()).data();
        Object.assign(found, await dump(await ref.listCollections()));
      }
    }),
  );
  return found;
}

export const liveCallIn = async conversationId =>
  (await stored(`conversations/${conversationId}`)).liveCallId;

export const ago = seconds => new Date(Date.now() - seconds * 1000);
