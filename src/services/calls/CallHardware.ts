import {Platform} from 'react-native';
import {cleanUp, type Stop} from '@rallykin/core';
import type {CallTransport} from '../../types/call';
import {onBackgroundChange} from '../../utils/appState';
import {AudioRoute} from './AudioRoute';
import {keepCallAliveInBackground, stopKeepingCallAlive} from './callNotifications';
import {DeviceAccess, DEVICES} from './DeviceAccess';

/** The phone's own part in a call or a camera test: permissions, sound and the background. */
export class CallHardware {
  readonly access: DeviceAccess;
  readonly audio = new AudioRoute();
  private readonly stops: Stop[];
  private keptAlive = 0;
  private cameraPaused = false;

  constructor(
    readonly transport: CallTransport,
    private readonly purpose: 'call' | 'test',
  ) {
    this.access = new DeviceAccess(transport);
    this.stops = [this.access.subscribe(this.followAccess), onBackgroundChange(this.pauseCamera)];
  }

  release() {
    cleanUp(
      () => this.transport.leave(),
      ...this.stops,
      () => this.access.close(),
      () => this.audio.stop(),
      () => this.keptAlive > 0 && stopKeepingCallAlive(),
    );
  }

  private followAccess = () => {
    const access = this.access.get();
    const working = DEVICES.filter(device => access[device] === 'working');
    if (access.step === 'ready') {
      this.audio.start();
      if (this.purpose === 'call' && working.length > this.keptAlive) {
        this.keptAlive = working.length;
        keepCallAliveInBackground(working);
      }
    }
  };

  // iOS takes the camera from an app in the background, and the others would see a frozen face.
  private pauseCamera = (inBackground: boolean) => {
    // On Android it keeps running, unless another app took it, of which we are not told.
    const stopsNow = inBackground === (Platform.OS === 'ios');
    if (stopsNow && this.transport.media.get().cameraOn) {
      this.cameraPaused = true;
      this.transport.setCameraOn(false);
    }
    if (!inBackground && this.cameraPaused) {
      this.cameraPaused = false;
      this.transport.setCameraOn(true);
    }
  };
}
