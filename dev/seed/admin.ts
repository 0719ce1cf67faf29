import {initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';
import {toStored} from '@rallykin/core';
import {emulators} from '../../firebase.json';
import {firestoreEmulator, PROJECT_ID, urlOf} from '../emulatorSettings';

process.env.FIRESTORE_EMULATOR_HOST = `${firestoreEmulator.host}:${firestoreEmulator.port}`;
process.env.GCLOUD_PROJECT = PROJECT_ID;
process.env.METADATA_SERVER_DETECTION = 'none';

/** The database as its administrator sees it, past all rules. */
export const admin = getFirestore(initializeApp({projectId: PROJECT_ID}, 'administrator'));

/** Records by path. */
export async function plant(records: Record<string, object>) {
  const left = Object.entries(records);
  while (left.length > 0) {
    const batch = admin.batch();
    left
      .splice(0, 500)
      .forEach(([path, record]) => batch.set(admin.doc(path), toStored(record), {merge: true}));
    await batch.commit();
  }
}

/** For planting history, which would otherwise start a function for every record. */
export async function withoutTriggers<T>(work: () => Promise<T>) {
  const turn = (state: string) =>
    fetch(`${urlOf(emulators.hub)}/functions/${state}BackgroundTriggers`, {method: 'PUT'});
  await turn('disable');
  return work().finally(() => turn('enable'));
}
