import type {MediaStream} from 'react-native-webrtc';
import {cleanUp} from '@rallykin/core';

/** On a phone, stop() only disables a track. release() is what frees the hardware. */
export const free = (stream: MediaStream) =>
  cleanUp(
    ...stream
      .getTracks()
      .flatMap(track => [
        () => track.stop(),
        () => stream.removeTrack(track),
        () => track.release(),
      ]),
    () => stream.release(),
  );
