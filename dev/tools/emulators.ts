import {mkdirSync, writeFileSync} from 'node:fs';
import {resolve} from 'node:path';
import {emulators} from '../../firebase.json';
import {authEmulator, firestoreEmulator, PROJECT_ID, urlOf} from '../emulatorSettings';
import {Advice, requireFreePorts, run, startServer} from './command';
import {findOnPath, requireProgram} from './programs';

// Not in package.json: a local copy would hide an installed one and download its emulator again.
export const firebaseTool = () =>
  findOnPath('firebase') ? ['firebase'] : ['npx', '--yes', 'firebase-tools@14.27.0'];

export const buildFunctions = () => run(process.execPath, ['functions/build.mjs']);

/** Settings with no login and a fresh "message of the day", so that the tool calls no one. */
function offlineToolConfig() {
  const folder = resolve('out/firebase-config');
  mkdirSync(`${folder}/configstore`, {recursive: true});
  writeFileSync(
    `${folder}/configstore/firebase-tools.json`,
    JSON.stringify({motd: {fetched: Date.now()}}),
  );
  return folder;
}

/** `env` reaches the functions, as an operator's .env file would. */
export async function startEmulators(env: Record<string, string> = {}) {
  requireProgram('Java');
  await requireFreePorts(
    [emulators.auth, emulators.firestore, emulators.functions].map(({port}) => port),
  );
  await buildFunctions();
  await startServer({
    name: 'emulators',
    commandLine: [
      ...firebaseTool(),
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
    ],
    env: {
      // Otherwise the Admin SDK probes a cloud metadata address.
      METADATA_SERVER_DETECTION: 'none',
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      NO_UPDATE_NOTIFIER: '1',
      XDG_CONFIG_HOME: offlineToolConfig(),
      ...env,
    },
    isReady: log => {
      if (log.includes('Failed to load function definition')) {
        throw new Advice(`${log}\nThe functions did not load.`);
      }
      return log.includes('All emulators ready');
    },
  });
}

export async function emptyEmulators() {
  const project = `emulator/v1/projects/${PROJECT_ID}`;
  for (const url of [
    `${urlOf(authEmulator)}/${project}/accounts`,
    `${urlOf(firestoreEmulator)}/${project}/databases/(default)/documents`,
  ]) {
    await fetch(url, {method: 'DELETE'});
  }
}
