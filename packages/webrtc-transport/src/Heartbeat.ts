import type {RTCPeerConnection} from 'react-native-webrtc';
import {peerState, type PeerState} from './protocol';

const BEAT_MS = 500;

interface Options {
  ownState(): PeerState;
  onOpen(): void;
  onState(state: PeerState): void;
}

function readState(data: unknown) {
  try {
    return peerState.parse(JSON.parse(data as string));
  } catch {
    return null;
  }
}

/** Repeats this phone's whole state over a data channel, so that no message has to arrive. */
export class Heartbeat {
  private readonly channel: ReturnType<RTCPeerConnection['createDataChannel']>;
  private sinceBeatMs = 0;

  constructor(
    connection: RTCPeerConnection,
    private readonly options: Options,
  ) {
    this.channel = connection.createDataChannel('state', {
      negotiated: true,
      id: 0,
      ordered: false,
      maxRetransmits: 0,
    });
    this.channel.addEventListener('open', () => {
      this.beatNow();
      options.onOpen();
    });
    this.channel.addEventListener('message', ({data}) => {
      const state = readState(data);
      if (state) {
        options.onState(state);
      }
    });
  }

  /** On a phone, sending on a channel that is not open fails silently. */
  get isOpen() {
    return this.channel.readyState === 'open';
  }

  /** For news. It is repeated at the very next tick, in case this packet is lost. */
  beatNow() {
    this.beat();
    this.sinceBeatMs = BEAT_MS;
  }

  pass(ms: number) {
    this.sinceBeatMs += ms;
    if (this.sinceBeatMs >= BEAT_MS * 0.9) {
      this.beat();
    }
  }

  private beat() {
    this.sinceBeatMs = 0;
    if (this.isOpen) {
      this.channel.send(JSON.stringify(this.options.ownState()));
    }
  }
}
