import type {Device} from '../../../src/types/call';
import {device, logged} from '../device';

export const PERMISSIONS = {
  IOS: {CAMERA: 'camera', MICROPHONE: 'microphone'},
  ANDROID: {CAMERA: 'camera', RECORD_AUDIO: 'microphone', BLUETOOTH_CONNECT: 'bluetooth'},
};

async function permissionFor(name: Device) {
  const setting = device.settings[name];
  if (setting !== 'browser' || device.settings.drawn) {
    return setting === 'browser' ? 'granted' : setting;
  }
  const {state} = await navigator.permissions.query({name});
  return ({granted: 'granted', denied: 'blocked', prompt: 'browser'} as const)[state];
}

export async function isAllowed(name: Device) {
  return ['granted', 'missing'].includes(await permissionFor(name));
}

// A computer without the hardware counts as a yes, and gets the drawn picture.
const askBrowser = (name: Device) =>
  navigator.mediaDevices.getUserMedia({[name === 'camera' ? 'video' : 'audio']: true}).then(
    stream => {
      stream.getTracks().forEach(track => track.stop());
      return true;
    },
    error => error.name !== 'NotAllowedError',
  );

export async function check(name: Device) {
  if (await isAllowed(name)) {
    return 'granted';
  }
  // Android says "blocked" only in answer to a request.
  return device.settings.os === 'ios' && (await permissionFor(name)) === 'blocked'
    ? 'blocked'
    : 'denied';
}

export async function request(name: Device | 'bluetooth') {
  await logged('permission.request')(name);
  if (name === 'bluetooth' || (await isAllowed(name))) {
    return 'granted';
  }
  const permission = await permissionFor(name);
  if (permission === 'willAllow' || (permission === 'browser' && (await askBrowser(name)))) {
    device.change({[name]: 'granted'});
    return 'granted';
  }
  // Android asks twice before it stops asking, and iOS once.
  if (permission === 'willRefuse') {
    device.change({[name]: 'blocked'});
  }
  return permission === 'willRefuse' && device.settings.os === 'android' ? 'denied' : 'blocked';
}

export const requestNotifications = () => logged('permission.request')('notifications');
