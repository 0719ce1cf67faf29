import {readFileSync} from 'node:fs';
import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {initializeApp} from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  setLogLevel,
  writeBatch,
} from 'firebase/firestore/lite';
import {toStored} from '@rallykin/core';
import {firestoreEmulator} from '../../dev/emulatorSettings';
import {ACTORS, world} from './world';

export const RULES = readFileSync('firestore.rules', 'utf8');

// A project of its own, so that no function reacts to these made-up records.
const projectId = 'demo-rules';

function databaseAs(name, mockUserToken) {
  const db = getFirestore(initializeApp({projectId}, name));
  connectFirestoreEmulator(db, firestoreEmulator.host, firestoreEmulator.port, {mockUserToken});
  return db;
}

const owner = databaseAs('owner', 'owner');
const databases = ACTORS.map(id => [
  id,
  databaseAs(id, id === 'signedOut' ? undefined : {sub: id}),
]);
setLogLevel('silent');

let environment;

async function resetWorld() {
  await environment.clearFirestore();
  const batch = writeBatch(owner);
  Object.entries(world).forEach(([path, record]) => batch.set(doc(owner, path), toStored(record)));
  await batch.commit();
}

export async function loadRules(rules) {
  environment = await initializeTestEnvironment({
    projectId,
    firestore: {...firestoreEmulator, rules},
  });
  await resetWorld();
}

export async function whoGetsThrough({attempt, isWrite}) {
  const allowed = [];
  for (const [id, db] of databases) {
    const wasAllowed = await attempt(db, id).then(
      () => true,
      error => (error.code === 'permission-denied' ? false : Promise.reject(error)),
    );
    if (wasAllowed) {
      allowed.push(id);
      await (isWrite && resetWorld());
    }
  }
  return allowed;
}
