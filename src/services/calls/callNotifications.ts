import {Platform} from 'react-native';
import notifee, {AndroidForegroundServiceType, AndroidImportance} from 'react-native-notify-kit';
import {takingTurns} from '@rallykin/core';
import type {Device} from '../../types/call';

const serviceTypes = {
  camera: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CAMERA,
  microphone: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
};

const opensTheApp = {smallIcon: 'ic_call', pressAction: {id: 'default'}};

const inTurn = takingTurns();

// One at a time, so that a stop cannot overtake the start that it undoes.
function onAndroid(step: () => Promise<unknown>) {
  if (Platform.OS === 'android') {
    inTurn(step).catch(error => console.warn('A call notification failed', error));
  }
}

let finishTask: (() => void) | undefined;

/** The service holds a headless task, which keeps JavaScript's timers running in the background. */
export function registerCallService() {
  notifee.registerForegroundService(() => new Promise(resolve => (finishTask = resolve)));
  // A tap opens the app by itself, but the library warns unless somebody listens.
  notifee.onBackgroundEvent(async () => {});
}

/** Android refuses a service type whose permission is missing, so name only what is open. */
export const keepCallAliveInBackground = (devices: Device[]) =>
  onAndroid(async () => {
    const channelId = await notifee.createChannel({
      id: 'ongoing-call',
      name: 'Calls in progress',
      importance: AndroidImportance.LOW,
    });
    await notifee.displayNotification({
      id: channelId,
      title: 'You are on a call',
      body: 'Tap to go back to it.',
      android: {
        ...opensTheApp,
        channelId,
        ongoing: true,
        asForegroundService: true,
        foregroundServiceTypes: devices.map(device => serviceTypes[device]),
      },
    });
  });

export const stopKeepingCallAlive = () =>
  onAndroid(async () => {
    await notifee.stopForegroundService();
    finishTask?.();
  });

/** It names nobody, because it shows on the lock screen. */
export const showRingingNotification = (timeoutAfter: number) =>
  onAndroid(async () => {
    const channelId = await notifee.createChannel({
      id: 'incoming-call',
      name: 'Incoming calls',
      importance: AndroidImportance.HIGH,
    });
    await notifee.displayNotification({
      id: channelId,
      title: 'Your team is calling',
      body: 'Tap to open Rallykin.',
      android: {...opensTheApp, channelId, timeoutAfter},
    });
  });

export const hideRingingNotification = () =>
  onAndroid(() => notifee.cancelNotification('incoming-call'));
