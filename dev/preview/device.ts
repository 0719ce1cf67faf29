import {EventEmitter} from './standIns/EventEmitter';

/**
 * `browser` follows the browser's own permission. `willAllow` and `willRefuse` have not been asked
 * yet. `missing` is allowed, but there is no such hardware.
 */
export type Permission = 'browser' | 'granted' | 'willAllow' | 'willRefuse' | 'blocked' | 'missing';

export interface DeviceSettings {
  os: 'android' | 'ios';
  fontScale: number;
  camera: Permission;
  microphone: Permission;
  /** A drawn person and a quiet room, in place of the computer's camera and microphone. */
  drawn: boolean;
  portrait: number;
  /** A drawn camera of this size. Chromium's one test camera freezes when five pages share it. */
  testCamera?: {width: number; height: number; frameRate: number};
  transport: 'webrtc' | 'loopback';
  ports?: {firestore?: number; functions?: number};
  /** Signs in once, at the next start. */
  login?: {email: string; password: string};
  offline?: boolean;
  unconfigured?: boolean;
}

const settings: DeviceSettings = {
  os: 'android',
  fontScale: 1,
  camera: 'browser',
  microphone: 'browser',
  drawn: new URLSearchParams(location.search).get('camera') === 'drawn',
  portrait: Number(location.port) % 10,
  transport: 'webrtc',
  ...JSON.parse(sessionStorage.getItem('device') ?? '{}'),
};

/** The pretend phone under the app. Tests reach it as `window.device`. */
export const device = {
  settings,
  events: new EventEmitter(),
  /** What the app has asked of the phone, as [what, ...details]. */
  log: [] as [string, ...unknown[]][],
  /** Stand-ins put here whatever a test may look into or break. */
  parts: {} as Record<string, unknown>,
  change(changes: Partial<DeviceSettings>) {
    Object.assign(settings, changes);
    const saved = JSON.parse(sessionStorage.getItem('device') ?? '{}');
    sessionStorage.setItem('device', JSON.stringify({...saved, ...changes}));
    device.events.emit('settings');
  },
};

export const logged =
  (what: string) =>
  async (...details: unknown[]) => {
    device.log.push([what, ...details]);
  };

Object.assign(window, {device});
