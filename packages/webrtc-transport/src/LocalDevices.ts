import {mediaDevices, type MediaStream, type MediaStreamTrack} from 'react-native-webrtc';
import {cleanUp} from '@rallykin/core';
import type {Device} from '../../../src/types/call';
import {free} from './free';

// Always given whole: the library fills whatever is left out with 720p at 30.
const cameraFacing = (front: boolean) => ({
  width: 640,
  height: 480,
  frameRate: 30,
  facingMode: front ? 'user' : 'environment',
});

/** The camera and the microphone, each in a stream of its own so that either works alone. */
export class LocalDevices {
  private readonly streams: Partial<Record<Device, MediaStream>> = {};
  private readonly opening: Partial<Record<Device, Promise<void>>> = {};
  private readonly enabled = {camera: true, microphone: true};
  private front = true;
  private released = false;

  constructor(private readonly onChange: () => void) {}

  track = (device: Device): MediaStreamTrack | null => this.streams[device]?.getTracks()[0] ?? null;

  describe() {
    const {camera, microphone} = this.streams;
    return {
      streamUrl: camera?.toURL() ?? null,
      hasCamera: Boolean(camera),
      hasMicrophone: Boolean(microphone),
      cameraOn: Boolean(camera) && this.enabled.camera,
      muted: !microphone || !this.enabled.microphone,
      frontCamera: this.front,
    };
  }

  cameraShortSide() {
    const {width, height} = {...cameraFacing(true), ...this.track('camera')?.getSettings()};
    return Math.min(width, height);
  }

  async open(device: Device) {
    if (!this.streams[device] && !this.released) {
      this.opening[device] ??= this.capture(device).finally(() => delete this.opening[device]);
      await this.opening[device];
    }
  }

  /** Every link sends this one track, so no link, present or future, can miss the change. */
  setEnabled(device: Device, enabled: boolean) {
    const track = this.track(device);
    this.enabled[device] = enabled;
    if (track) {
      track.enabled = enabled;
    }
    this.onChange();
  }

  async switchCamera() {
    const track = this.track('camera');
    const constraints = cameraFacing(!this.front);
    await track?.applyConstraints(constraints);
    // A phone with one camera stays on it.
    this.front = (track?.getSettings().facingMode ?? constraints.facingMode) === 'user';
    this.onChange();
  }

  release() {
    this.released = true;
    this.drop('camera');
    this.drop('microphone');
  }

  private async capture(device: Device) {
    const wish = device === 'camera' ? {video: cameraFacing(this.front)} : {audio: true};
    const stream = await mediaDevices.getUserMedia(wish).catch(() => null);
    const track = stream?.getTracks()[0];
    if (stream && (!track || this.released)) {
      free(stream);
    } else if (stream && track) {
      track.enabled = this.enabled[device];
      track.addEventListener('ended', () => this.drop(device));
      this.streams[device] = stream;
      this.onChange();
    }
  }

  private drop(device: Device) {
    const stream = this.streams[device];
    if (stream) {
      delete this.streams[device];
      cleanUp(() => free(stream), this.onChange);
    }
  }
}
