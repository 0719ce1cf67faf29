import {startEmulators} from './emulators';
import {startPreview} from './previewServer';
import {requireProgram} from './programs';
import {relayEnv, startRelay} from './relay';

let backend: Promise<unknown> | undefined;
let everything: Promise<unknown> | undefined;

export const needBackend = () => (backend ??= startEmulators(relayEnv));

export function needPhones() {
  requireProgram('Chromium');

  return (everything ??= Promise.all([needBackend(), startRelay(), startPreview()]));
}
