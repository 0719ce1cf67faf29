import {device, logged} from '../../device';
import {isAllowed} from '../permissions';
import {drawnCamera, drawnMicrophone} from './drawnDevices';

interface CameraWish {
  width: number;
  height: number;
  frameRate: number;
  facingMode: string;
}

export const localTracks = new Map<string, MediaStreamTrack>();
export const remoteTracks = new Map<string, MediaStreamTrack>();
export const streams = new Map<string, MediaStream>();

const LOCAL = -1;
const trackIn = (connectionId: number, id: string) =>
  (connectionId === LOCAL ? localTracks : remoteTracks).get(id);

const cameraSettings = (wish: CameraWish) => ({...wish, ...device.settings.testCamera});

async function capture(video?: CameraWish) {
  if (device.settings[video ? 'camera' : 'microphone'] === 'missing') {
    throw new Error('No such hardware');
  }
  const size = video && {...cameraSettings(video), facingMode: undefined};
  const real =
    device.settings.drawn || (video && device.settings.testCamera)
      ? null
      : await navigator.mediaDevices
          .getUserMedia(size ? {video: size} : {audio: true})
          .catch(() => null);
  const track = real?.getTracks()[0] ?? (size ? await drawnCamera(size) : drawnMicrophone());
  localTracks.set(track.id, track);
  const {id, kind, readyState} = track;
  return {
    id,
    kind,
    readyState,
    remote: false,
    enabled: true,
    settings: video && cameraSettings(video),
  };
}

/** The native module's tracks and streams. As on a phone, only a release frees the hardware. */
export const mediaMethods = {
  requestPermission: isAllowed,

  getUserMedia(
    {audio, video}: {audio?: object; video?: CameraWish},
    succeed: (streamId: string, tracks: object[]) => void,
    fail: (type: string, message: string) => void,
  ) {
    Promise.all([...(audio ? [capture()] : []), ...(video ? [capture(video)] : [])]).then(
      tracks => {
        const stream = new MediaStream(tracks.map(({id}) => trackIn(LOCAL, id)!));
        streams.set(stream.id, stream);
        succeed(stream.id, tracks);
      },
      error => fail('DOMException', error.message),
    );
  },

  mediaStreamCreate: (id: string) => streams.set(id, new MediaStream()),
  mediaStreamRelease: (id: string) => streams.delete(id),

  mediaStreamAddTrack(streamId: string, connectionId: number, trackId: string) {
    streams.get(streamId)?.addTrack(trackIn(connectionId, trackId)!);
  },

  mediaStreamRemoveTrack(streamId: string, connectionId: number, trackId: string) {
    const track = trackIn(connectionId, trackId);
    if (track) {
      streams.get(streamId)?.removeTrack(track);
    }
  },

  mediaStreamTrackSetEnabled(connectionId: number, trackId: string, enabled: boolean) {
    Object.assign(trackIn(connectionId, trackId) ?? {}, {enabled});
  },

  async mediaStreamTrackApplyConstraints(_: string, wish: CameraWish) {
    await logged('camera.switch')(wish);
    return cameraSettings(wish);
  },

  mediaStreamTrackRelease(trackId: string) {
    localTracks.get(trackId)?.stop();
    localTracks.delete(trackId);
  },
};
