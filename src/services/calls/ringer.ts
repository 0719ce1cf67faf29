import {AppState} from 'react-native';
import InCallManager from 'react-native-incall-manager';
import {cleanUp, RING_MS, type Stop} from '@rallykin/core';
import {hideRingingNotification, showRingingNotification} from './callNotifications';

// Spelt out to the end, because no timer would stop a repeating pattern in the background.
const BUZZES = [0, ...Array<number>(RING_MS / 1000 - 1).fill(1000)];

export function ring(): Stop {
  InCallManager.startRingtone('_DEFAULT_', BUZZES, 'default', RING_MS / 1000);
  if (AppState.currentState === 'background') {
    showRingingNotification(RING_MS);
  }
  return () =>
    cleanUp(
      () => InCallManager.stopRingtone(),

      hideRingingNotification,
    );
}
