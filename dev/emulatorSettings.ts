import {emulators} from '../firebase.json';
import {region} from '../rallykin.config.json';

export const PROJECT_ID = 'demo-rallykin';

export const emulatorSettings = {
  firebase: {apiKey: 'demo', projectId: PROJECT_ID, appId: 'demo'},
  region,
  privacyUrl: 'https://clinic.example/privacy',
};

export const {
  auth: authEmulator,
  firestore: firestoreEmulator,
  functions: functionsEmulator,
} = emulators;

export const urlOf = ({host, port}: {host: string; port: number}) => `http://${host}:${port}`;
