import AsyncStorage from '@react-native-async-storage/async-storage';
import {initializeApp} from 'firebase/app';
import {getReactNativePersistence, initializeAuth} from 'firebase/auth';
import {collection, doc, getFirestore} from 'firebase/firestore';
import {getFunctions} from 'firebase/functions';
import {recordConverter} from '@rallykin/core';

export interface OperatorSettings {
  firebase: {apiKey: string; projectId: string; appId: string};
  region: string;
  /** The operator's privacy notice. */
  privacyUrl?: string;
}

export function missingSettings({firebase, region}: Partial<OperatorSettings>) {
  const needed = {
    'firebase.apiKey': firebase?.apiKey,
    'firebase.projectId': firebase?.projectId,
    'firebase.appId': firebase?.appId,
    region,
  };
  return Object.entries(needed).flatMap(([name, value]) => (value?.trim() ? [] : [name]));
}

function createBackend({firebase, region, privacyUrl}: OperatorSettings) {
  const app = initializeApp(firebase);
  return {
    app,
    auth: initializeAuth(app, {persistence: getReactNativePersistence(AsyncStorage)}),
    db: getFirestore(app),
    functions: getFunctions(app, region),
    privacyUrl,
  };
}

export type Backend = ReturnType<typeof createBackend>;

let started: Backend;

/** An entry file calls this once, before the app is drawn. */
export function startBackend(settings: OperatorSettings) {
  started = createBackend(settings);
  return started;
}

export const backend = () => started;

export const recordsAt = <T>(path: string) =>
  collection(started.db, path).withConverter<T>(recordConverter<T>());

export const recordAt = <T>(path: string) =>
  doc(started.db, path).withConverter<T>(recordConverter<T>());
