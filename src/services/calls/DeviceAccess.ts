import {Platform} from 'react-native';
import {check, PERMISSIONS, request, requestNotifications} from 'react-native-permissions';
import {Store, type Stop} from '@rallykin/core';
import type {CallTransport, Device} from '../../types/call';
import {onResume} from '../../utils/appState';

export const DEVICES: Device[] = ['camera', 'microphone'];

/** `refused` can be asked again; `blocked` only changes in Settings; `missing` did not open. */
export type DeviceState = 'unasked' | 'working' | 'refused' | 'blocked' | 'missing';

export interface Access extends Record<Device, DeviceState> {
  step: 'checking' | 'reason' | 'asking' | 'trouble' | 'ready';
}

const permissionFor = (device: Device) =>
  Platform.OS === 'ios'
    ? {camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE}[device]
    : {camera: PERMISSIONS.ANDROID.CAMERA, microphone: PERMISSIONS.ANDROID.RECORD_AUDIO}[device];

const statesByAnswer = {
  granted: 'working',
  limited: 'working',
  denied: 'refused',
  blocked: 'blocked',
  unavailable: 'missing',
} as const;

// A call works without these: they are for Bluetooth headsets and the "on a call" notification.
async function askForAndroidExtras() {
  if (Number(Platform.Version) >= 31) {
    await request(PERMISSIONS.ANDROID.BLUETOOTH_CONNECT);
  }
  await requestNotifications();
}

/** Takes a person from "may we?" to an open camera and microphone, or to whichever of them works. */
export class DeviceAccess extends Store<Access> {
  private readonly stopResume: Stop;
  private closed = false;

  constructor(private readonly transport: CallTransport) {
    super({step: 'checking', camera: 'unasked', microphone: 'unasked'});
    // Android's own prompt also sends the app to the background and back.
    this.stopResume = onResume(() => this.get().step === 'asking' || this.checkAgain());
    this.checkAgain();
  }

  checkAgain = () =>
    this.settle(async device => {
      const answer = await check(permissionFor(device));
      const known = this.get()[device];
      // Android's check says "denied" for unasked, refused and blocked alike.
      if (answer === 'denied') {
        return known === 'refused' || known === 'blocked' ? known : 'unasked';
      }
      return statesByAnswer[answer];
    });

  ask = () => {
    this.update({step: 'asking'});
    return this.settle(async device => {
      const state = statesByAnswer[await request(permissionFor(device))];
      if (Platform.OS === 'android' && device === 'microphone' && state === 'working') {
        await askForAndroidExtras().catch(() => {});
      }
      return state;
    });
  };

  goOnWithWhatWorks = () => this.update({step: 'ready'});

  showTrouble = () => this.update({step: 'trouble'});

  close() {
    this.closed = true;
    this.stopResume();
  }

  private async settle(learn: (device: Device) => Promise<DeviceState>) {
    const states = {camera: this.get().camera, microphone: this.get().microphone};
    for (const device of DEVICES) {
      if (!this.closed) {
        states[device] = await learn(device).catch(() => 'missing' as const);
      }
    }
    const allowed = DEVICES.filter(device => states[device] === 'working');
    if (this.closed || DEVICES.some(device => states[device] === 'unasked')) {
      this.update({...states, step: 'reason'});
      return;
    }
    await this.transport.openDevices(allowed);
    const {hasCamera, hasMicrophone} = this.transport.media.get();
    const opened = {camera: hasCamera, microphone: hasMicrophone};
    allowed.filter(device => !opened[device]).forEach(device => (states[device] = 'missing'));
    const canGoOn = (hasCamera && hasMicrophone) || this.get().step === 'ready';
    this.update({...states, step: canGoOn ? 'ready' : 'trouble'});
  }
}
