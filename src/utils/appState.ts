import {AppState} from 'react-native';
import type {Stop} from '@rallykin/core';

/** Reports leaving for another app and coming back. iOS's passing "inactive" is neither. */
export function onBackgroundChange(listener: (inBackground: boolean) => void): Stop {
  let inBackground = AppState.currentState === 'background';
  const subscription = AppState.addEventListener('change', state => {
    if (state === (inBackground ? 'active' : 'background')) {
      inBackground = !inBackground;
      listener(inBackground);
    }
  });
  return () => subscription.remove();
}

export const onResume = (listener: () => void) =>
  onBackgroundChange(inBackground => inBackground || listener());
