import {connectAuthEmulator} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import {connectFunctionsEmulator} from 'firebase/functions';
import type {Backend} from '../src/services/backend/firebase';
import {authEmulator, firestoreEmulator, functionsEmulator, urlOf} from './emulatorSettings';

/** A test may put a proxy of its own in front of an emulator, on another port. */
export function pointAtEmulators(
  {app, auth, db, functions}: Backend,
  ports: {firestore?: number; functions?: number} = {},
) {
  connectAuthEmulator(auth, urlOf(authEmulator), {disableWarnings: true});
  const firestorePort = ports.firestore ?? firestoreEmulator.port;
  connectFirestoreEmulator(db, firestoreEmulator.host, firestorePort);
  lite.connectFirestoreEmulator(lite.getFirestore(app), firestoreEmulator.host, firestorePort);
  connectFunctionsEmulator(
    functions,
    functionsEmulator.host,
    ports.functions ?? functionsEmulator.port,
  );
}
