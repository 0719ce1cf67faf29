import {
  collection,
  doc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import {toStored} from '@rallykin/core';
import {EPOCH, SEALED} from '../world';

export const NOBODY = [];
export const NOW = serverTimestamp();

/** Every actor tries each case, and exactly those in `who` must get through. */
export const cases = [];

export const tries = (what, who, attempt, isWrite) => cases.push({what, who, attempt, isWrite});

/** `record` is given the actor's id, and returns a path and what to store there. */
export const sets = (what, who, record) =>
  tries(what, who, (db, me) => setDoc(doc(db, record(me)[0]), toStored(record(me)[1])), true);

export const updates = (path, fields, who) =>
  tries(
    `update ${path} with ${JSON.stringify(fields).slice(0, 80)}`,
    who,
    db => updateDoc(doc(db, path), toStored(fields)),
    true,
  );

export const lists = (path, who, ...filter) =>
  tries(`list ${path} ${filter.join(' ')}`, who, (db, me) =>
    getDocs(
      filter.length
        ? query(collection(db, path), where(filter[0], filter[1], filter[2] ?? me))
        : collection(db, path),
    ),
  );

/** A good write, and then the same with each flaw, which nobody may make. */
export function setsOnlyFlawless(what, who, record, flaws) {
  sets(what, who, record);
  for (const flaw of [{plan: 'premium'}, {v: 2}, ...flaws]) {
    sets(`${what}, but with ${JSON.stringify(flaw).slice(0, 80)}`, NOBODY, me => [
      record(me)[0],
      {...record(me)[1], ...flaw},
    ]);
  }
}

export const envelopeFlaws = [{epoch: EPOCH - 1}, {senderId: 'nobody'}, {wraps: {removed: SEALED}}];
