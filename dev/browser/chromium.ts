import {chromium} from '@playwright/test';
import {requireProgram} from '../tools/programs';

export const launchChromium = () =>
  chromium.launch({
    executablePath: requireProgram('Chromium'),
    args: [
      '--use-fake-device-for-media-stream=fps=30',
      '--autoplay-policy=no-user-gesture-required',
      '--allow-loopback-in-peer-connection',
      '--disable-gpu',
      '--disable-quic',
      // No name resolves, so nothing can leave this machine by name.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  });
