import {RTCPeerConnection} from 'react-native-webrtc';
import {takingTurns, type IceSettings} from '@rallykin/core';
import {CandidateBatches} from './CandidateBatches';
import type {Description, Step} from './protocol';

// A new object each time, because the library rewrites the one that it is given.
const configurationFrom = ({iceServers, relayOnly}: IceSettings) => ({
  iceServers: iceServers.map(server => ({...server, urls: [...server.urls]})),
  iceTransportPolicy: relayOnly ? ('relay' as const) : ('all' as const),
  bundlePolicy: 'max-bundle' as const,
  rtcpMuxPolicy: 'require' as const,
});

interface Options {
  send(step: Step): Promise<void>;
  isUrgent(): boolean;
  /** Both descriptions of a round are in place. */
  onAgreed(): void;
}

/** The offers, answers and candidates of one link. Its media lines never change. */
export class Negotiation {
  readonly connection: RTCPeerConnection;
  private readonly candidates: CandidateBatches;
  private round = -1;
  private agreedRound = -1;
  private readonly queue = takingTurns();
  private closed = false;

  constructor(
    ice: IceSettings,
    private readonly options: Options,
  ) {
    this.connection = new RTCPeerConnection(configurationFrom(ice));
    this.candidates = new CandidateBatches(this.connection, {
      canWait: () => !this.closed && ice.iceServers.length > 0 && !options.isUrgent(),
      onLate: candidates => {
        const hasPath = this.round === 0 && this.connection.connectionState === 'connected';
        if (!hasPath) {
          options.send({type: 'candidates', round: this.round, candidates}).catch(() => {});
        }
      },
    });
  }

  get hasAgreed() {
    return this.agreedRound >= 0;
  }

  get awaitsAnswer() {
    return this.agreedRound < this.round;
  }

  /** The caller sends it, and then calls `offerHasGone`. */
  firstOffer() {
    this.connection.addTransceiver('audio', {direction: 'sendrecv'});
    this.connection.addTransceiver('video', {direction: 'sendrecv'});
    this.round = 0;
    return this.inTurn(() => this.describe('offer'));
  }

  offerHasGone = () => this.candidates.allowLate();

  hurry = () => this.candidates.review();

  adoptIce(ice: IceSettings) {
    this.connection.setConfiguration(configurationFrom(ice));
  }

  async restart(iceSettings: () => Promise<IceSettings>) {
    this.round += 1;
    try {
      // Relay credentials may have expired. Without new ones, the old may still do.
      const ice = await iceSettings().catch(() => null);
      const offer = await this.inTurn(async () => {
        if (ice) {
          this.adoptIce(ice);
        }
        this.connection.restartIce();
        return this.describe('offer');
      });
      await this.sendDescription(offer);
    } catch {
      // No answer will come, so let the next restart go ahead.
      this.agreedRound = this.round;
    }
  }

  receive = (step: Step) =>
    this.inTurn(async () => {
      if (step.type === 'offer' && step.round > this.round) {
        await this.answer(step);
      } else if (step.type === 'answer' && step.round === this.round && this.awaitsAnswer) {
        await this.accept(step);
        this.agree();
      } else if (step.type === 'candidates' && step.round === this.agreedRound) {
        this.addCandidates(step.candidates);
      }
    });

  close() {
    this.closed = true;
    this.candidates.reset();
    this.connection.close();
  }

  private async answer(offer: Description) {
    this.round = offer.round;
    await this.accept(offer);
    // Without this, an answerer who has no track yet could never send.
    this.connection.getTransceivers().forEach(line => (line.direction = 'sendrecv'));
    const answer = await this.describe('answer');
    this.sendDescription(answer).catch(() => {});
    this.agree();
  }

  private async accept({type, sdp, candidates}: Description) {
    await this.connection.setRemoteDescription({type, sdp});
    this.stopIfClosed();
    this.addCandidates(candidates);
  }

  private agree() {
    this.agreedRound = this.round;
    this.options.onAgreed();
  }

  private addCandidates(candidates: string[]) {
    for (const candidate of candidates) {
      // One that this phone cannot use must not stop the others.
      this.connection.addIceCandidate({candidate, sdpMLineIndex: 0, sdpMid: '0'}).catch(() => {});
    }
  }

  private async describe(type: Description['type']): Promise<Description> {
    this.stopIfClosed();
    let sdp = '';
    const candidates = await this.candidates.first(async () => {
      await this.connection.setLocalDescription();
      sdp = this.connection.localDescription!.sdp;
      this.stopIfClosed();
    });
    this.stopIfClosed();
    return {type, sdp, candidates, round: this.round};
  }

  private sendDescription(description: Description) {
    const sent = this.options.send(description);
    this.candidates.allowLate();
    return sent;
  }

  private inTurn<T>(work: () => Promise<T>) {
    return this.queue(() => {
      this.stopIfClosed();
      return work();
    });
  }

  // The connection's own state changes too late after close() to be asked.
  private stopIfClosed() {
    if (this.closed) {
      throw new Error('The link is closed');
    }
  }
}
