import {logged} from '../device';

// Only what both Android and iOS have.
const methods = [
  'start',
  'stop',
  'setKeepScreenOn',
  'setForceSpeakerphoneOn',
  'startRingtone',
  'stopRingtone',
  'startRingback',
  'stopRingback',
];

export const inCallManagerModule = {
  ...Object.fromEntries(methods.map(name => [name, logged(`audio.${name}`)])),
  getIsWiredHeadsetPluggedIn: async () => false,
};
