import {device} from '../../device';
import {localTracks, mediaMethods, streams} from './mediaMethods';
import {NativeConnection} from './NativeConnection';

const connections = new Map<number, NativeConnection>();
Object.assign(device.parts, {connections, localTracks, streams});

const native = (id: number) => connections.get(id)!;
const asJson = async (report: Promise<RTCStatsReport>) => JSON.stringify([...(await report)]);

/**
 * react-native-webrtc's native module, on the browser's WebRTC. The library's own JavaScript runs
 * on top of it, so the app meets the same quirks here as on a phone.
 */
export const webRtcModule = {
  ...mediaMethods,

  peerConnectionInit: (configuration: RTCConfiguration, id: number) =>
    connections.set(id, new NativeConnection(id, configuration)),
  peerConnectionSetConfiguration: (configuration: RTCConfiguration, id: number) =>
    native(id).browser.setConfiguration(configuration),
  peerConnectionClose: (id: number) => connections.get(id)?.close(),
  peerConnectionDispose: (id: number) => connections.delete(id),
  peerConnectionGetStats: async (id: number) => asJson(native(id).browser.getStats()),

  peerConnectionAddTransceiver(
    id: number,
    {type, trackId, init}: {type?: string; trackId: string; init: RTCRtpTransceiverInit},
  ) {
    native(id).browser.addTransceiver(type ?? localTracks.get(trackId)!, init);
    return native(id).newLines()[0];
  },

  peerConnectionRestartIce: (id: number) => native(id).browser.restartIce(),

  peerConnectionCreateOffer: async (id: number) =>
    native(id).reply(await native(id).browser.createOffer()),

  peerConnectionCreateAnswer: async (id: number) =>
    native(id).reply(await native(id).browser.createAnswer()),

  async peerConnectionSetLocalDescription(id: number, description: RTCSessionDescriptionInit) {
    await native(id).browser.setLocalDescription(description ?? undefined);
    return native(id).reply(native(id).browser.localDescription);
  },

  async peerConnectionSetRemoteDescription(id: number, description: RTCSessionDescriptionInit) {
    await native(id).browser.setRemoteDescription(description);
    return native(id).reply(description);
  },

  async peerConnectionAddICECandidate(id: number, candidate: RTCIceCandidateInit) {
    await native(id).browser.addIceCandidate(candidate);
    return native(id).browser.remoteDescription;
  },

  async transceiverSetDirection(id: number, line: string, direction: RTCRtpTransceiverDirection) {
    native(id).line(line).direction = direction;
  },

  senderGetStats: async (id: number, line: string) =>
    asJson(native(id).line(line).sender.getStats()),

  senderReplaceTrack: async (id: number, line: string, trackId: string) =>
    native(id)
      .line(line)
      .sender.replaceTrack(localTracks.get(trackId) ?? null),

  // As on Android, a failure is swallowed, and the reply is whatever is really in force.
  async senderSetParameters(id: number, line: string, {encodings}: RTCRtpSendParameters) {
    const {sender} = native(id).line(line);
    await sender.setParameters({...sender.getParameters(), encodings}).catch(() => {});
    return sender.getParameters();
  },

  createDataChannel: (id: number, label: string, options: RTCDataChannelInit) =>
    native(id).openChannel(label, options),
  dataChannelDispose: (id: number, tag: string) => connections.get(id)?.channels.delete(tag),

  dataChannelSend(id: number, tag: string, text: string) {
    const channel = connections.get(id)?.channels.get(tag);
    if (channel?.readyState === 'open') {
      channel.send(text);
    }
  },
};
