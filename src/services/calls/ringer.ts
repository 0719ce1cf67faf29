import {AppState, Vibration} from 'react-native';
import InCallManager from 'react-native-incall-manager';
import {cleanUp, RING_MS, type Stop} from '@rallykin/core';
import {hideRingingNotification, showRingingNotification} from './callNotifications';

// Spelt out to the end, because no timer would stop a repeating pattern in the background.
const BUZZES = [0, ...Array<number>(RING_MS / 1000 - 1).fill(1000)];

export function ring(): Stop {
  InCallManager.startRingtone('_DEFAULT_', 0, 'default', RING_MS / 1000);
  Vibration.vibrate(BUZZES);
  if (AppState.currentState === 'background') {
    showRingingNotification(RING_MS);
  }
  return () =>
    cleanUp(
      () => InCallManager.stopRingtone(),
      () => Vibration.cancel(),
      hideRingingNotification,
    );
}
