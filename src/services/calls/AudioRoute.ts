import {DeviceEventEmitter, NativeEventEmitter, NativeModules, Platform} from 'react-native';
import InCallManager from 'react-native-incall-manager';
import {cleanUp, Store, type Stop} from '@rallykin/core';

const TEST_TONE_MS = 2000;

export type SoundOutput = 'speaker' | 'earpiece' | 'headset';

function onHeadsetChange(listener: (connected: boolean) => void): Stop {
  const subscription =
    Platform.OS === 'android'
      ? DeviceEventEmitter.addListener('onAudioDeviceChanged', ({availableAudioDeviceList}) =>
          listener(/BLUETOOTH|WIRED_HEADSET/.test(availableAudioDeviceList)),
        )
      : new NativeEventEmitter(NativeModules.InCallManager).addListener(
          'WiredHeadset',
          ({isPlugged}) => listener(isPlugged),
        );
  return () => subscription.remove();
}

// Null means the system's own choice: in video mode, a headset if there is one, else the speaker.
const forceSpeaker = (on: boolean | null) => InCallManager.setForceSpeakerphoneOn(on as boolean);

/** Where a call's sound comes out. It also keeps the screen awake. */
export class AudioRoute extends Store<{output: SoundOutput}> {
  private hasHeadset = false;
  private toneTimer?: ReturnType<typeof setTimeout>;
  private stopWatching?: Stop;

  constructor() {
    super({output: 'speaker'});
  }

  start() {
    if (!this.stopWatching) {
      this.stopWatching = onHeadsetChange(this.followHeadset);
      InCallManager.start({media: 'video'});
      InCallManager.setKeepScreenOn(true);
      InCallManager.getIsWiredHeadsetPluggedIn().then(
        ({isWiredHeadsetPluggedIn}) => isWiredHeadsetPluggedIn && this.followHeadset(true),
        () => {},
      );
    }
  }

  toggleSpeaker = () => {
    const quiet = this.hasHeadset ? 'headset' : 'earpiece';
    const output = this.get().output === 'speaker' ? quiet : 'speaker';
    forceSpeaker({speaker: true, earpiece: false, headset: null}[output]);
    this.update({output});
  };

  playTestTone = () => {
    clearTimeout(this.toneTimer);
    InCallManager.startRingback('_DTMF_');
    this.toneTimer = setTimeout(() => InCallManager.stopRingback(), TEST_TONE_MS);
  };

  stop() {
    if (this.stopWatching) {
      cleanUp(
        this.stopWatching,
        () => clearTimeout(this.toneTimer),
        () => InCallManager.setKeepScreenOn(false),
        () => InCallManager.stop(),
      );
      this.stopWatching = undefined;
    }
  }

  private followHeadset = (connected: boolean) => {
    if (this.stopWatching && connected !== this.hasHeadset) {
      this.hasHeadset = connected;
      forceSpeaker(null);
      this.update({output: connected ? 'headset' : 'speaker'});
    }
  };
}
