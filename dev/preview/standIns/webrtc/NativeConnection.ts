import {device} from '../../device';
import {remoteTracks} from './mediaMethods';

const NO_PARAMETERS = {codecs: [], headerExtensions: [], rtcp: {}};

/** A browser connection, described and reported in the shapes of the library's native side. */
export class NativeConnection {
  readonly browser: RTCPeerConnection;
  readonly channels = new Map<string, RTCDataChannel>();
  private readonly speakers: HTMLAudioElement[] = [];
  private linesAnnounced = 0;

  constructor(
    private readonly id: number,
    configuration: RTCConfiguration,
  ) {
    const browser = (this.browser = new RTCPeerConnection(configuration));
    browser.onconnectionstatechange = () =>
      this.emit('peerConnectionStateChanged', {connectionState: browser.connectionState});
    browser.onicegatheringstatechange = () =>
      this.emit('peerConnectionIceGatheringChanged', {
        iceGatheringState: browser.iceGatheringState,
        sdp: {},
      });
    browser.onicecandidate = ({candidate}) =>
      candidate &&
      this.emit('peerConnectionGotICECandidate', {candidate: candidate.toJSON(), sdp: {}});
    browser.ontrack = ({track, transceiver}) => {
      remoteTracks.set(track.id, track);
      if (track.kind === 'audio') {
        // A phone plays what it receives without being asked.
        this.speakers.push(
          Object.assign(new Audio(), {autoplay: true, srcObject: new MediaStream([track])}),
        );
      }
      const line = this.describe(transceiver);
      this.emit('peerConnectionOnTrack', {transceiver: line, receiver: line.receiver, streams: []});
    };
  }

  line = (id: string) => this.browser.getTransceivers()[Number(id)]!;

  /** The media lines that the library's JavaScript has not been told of yet. */
  newLines() {
    const fresh = this.browser.getTransceivers().slice(this.linesAnnounced);
    return fresh.map(line => ({
      transceiverOrder: this.linesAnnounced++,
      transceiver: this.describe(line),
    }));
  }

  reply(description: RTCSessionDescriptionInit | null) {
    const sdpInfo = {type: description?.type, sdp: description?.sdp};
    const transceiversInfo = this.browser.getTransceivers().map((line, index) => ({
      transceiverId: String(index),
      mid: line.mid,
      currentDirection: line.currentDirection,
      senderRtpParameters: line.sender.getParameters(),
      receiverRtpParameters: NO_PARAMETERS,
    }));
    return {sdpInfo, newTransceivers: this.newLines(), transceiversInfo};
  }

  openChannel(label: string, options: RTCDataChannelInit) {
    const channel = this.browser.createDataChannel(label, options);
    const reactTag = `${this.id} ${label}`;
    this.channels.set(reactTag, channel);
    channel.onopen = channel.onclose = () =>
      this.emit('dataChannelStateChanged', {reactTag, id: channel.id, state: channel.readyState});
    channel.onmessage = ({data}) =>
      this.emit('dataChannelReceiveMessage', {reactTag, type: 'text', data});
    return {...options, label, reactTag, peerConnectionId: this.id, readyState: channel.readyState};
  }

  close() {
    this.browser.getReceivers().forEach(({track}) => remoteTracks.delete(track.id));
    this.speakers.forEach(speaker => (speaker.srcObject = null));
    this.browser.close();
    // As on a phone, the state changes only some time after close() has returned.
    setTimeout(() => {
      this.emit('peerConnectionStateChanged', {connectionState: 'closed'});
      this.emit('peerConnectionSignalingStateChanged', {signalingState: 'closed'});
    }, 50);
  }

  private describe(line: RTCRtpTransceiver) {
    const ids = {
      id: String(this.browser.getTransceivers().indexOf(line)),
      peerConnectionId: this.id,
    };
    const {id, kind} = line.receiver.track;
    const track = {
      id,
      kind,
      peerConnectionId: this.id,
      remote: true,
      enabled: true,
      readyState: 'live',
    };
    return {
      ...ids,
      mid: line.mid,
      direction: line.direction,
      sender: {...ids, rtpParameters: line.sender.getParameters()},
      receiver: {...ids, track, rtpParameters: NO_PARAMETERS},
    };
  }

  private emit(event: string, details: object) {
    device.events.emit(event, {pcId: this.id, ...details});
  }
}
