import {MediaStream, type MediaStreamTrack} from 'react-native-webrtc';
import {cleanUp, type IceSettings} from '@rallykin/core';
import type {Endpoint, PeerMedia, SignalChannel, VideoSize} from '../../../src/types/call';
import {free} from './free';
import {Heartbeat} from './Heartbeat';
import {LinkHealth} from './LinkHealth';
import {Negotiation} from './Negotiation';
import {OutgoingTrack} from './OutgoingTrack';
import type {PeerState, Signal, Step} from './protocol';
import {sumOfStat} from './stats';
import {AUDIO_BPS, type Encoding} from './uploadBudget';

const LOOK_FOR_PACKETS_AFTER_MS = 750;
const CONFIRM_EVERY_MS = 1000;
const OPENING_MS = 1000;

export interface LinkOwner {
  channel: SignalChannel;
  stateFor(userId: string): Omit<PeerState, 'sequence'>;
  onChange(): void;
}

export interface Outgoing {
  microphone: MediaStreamTrack | null;
  camera: MediaStreamTrack | null;
  video: Encoding;
}

/** This phone's link to one other phone. */
export class PeerLink {
  readonly negotiation: Negotiation;
  audio?: OutgoingTrack;
  private video?: OutgoingTrack;
  private readonly health = new LinkHealth();
  private readonly heartbeat: Heartbeat;
  private picture?: MediaStream;
  private theirs?: PeerState;
  private sequence = 0;
  private bytesReceived?: number;
  private sinceConfirmMs = 0;
  private videoFlowedMs?: number;
  private reported = '';
  private closed = false;

  constructor(
    readonly peer: Endpoint,
    ice: IceSettings,
    private readonly owner: LinkOwner,
  ) {
    this.negotiation = new Negotiation(ice, {
      send: step => this.signal(step),
      isUrgent: () => owner.stateFor(peer.userId).joined && (this.theirs?.joined ?? true),
      onAgreed: () => this.takeUpMediaLines(),
    });
    this.heartbeat = new Heartbeat(this.negotiation.connection, {
      ownState: () => this.ownState(),
      onOpen: () => this.hear(),
      onState: state => this.hear(state),
    });
  }

  /** The lower id wins crossed offers, and makes every ICE restart. */
  get leads() {
    return this.owner.channel.self.userId < this.peer.userId;
  }

  get videoWanted(): VideoSize {
    return this.isGivenUp ? 'none' : (this.theirs?.wants ?? 'none');
  }

  describe(): PeerMedia {
    const {joined = false, muted = false, cameraOn = false, speaking, card} = this.theirs ?? {};
    const link = this.health.status;
    const isLive = link === 'connected';
    return {
      link,
      joined,
      muted,
      cameraOn,
      speaking: isLive && Boolean(speaking),
      card: isLive && card ? card : null,
      streamUrl: this.picture?.toURL() ?? null,
    };
  }

  address(step: Step) {
    const body: Signal = {step, state: this.ownState()};
    return {to: this.peer, body};
  }

  receive({step, state}: Signal) {
    if (step.type === 'restart' && this.leads) {
      this.restart();
    }
    // A description that cannot be used leaves the link silent, which its health then reports.
    this.negotiation.receive(step).catch(() => {});
    this.learn(state);
    this.reportChange();
  }

  /** Tracks are attached only once both ends have joined. The caps are set beforehand. */
  send({microphone, camera, video}: Outgoing) {
    const flows =
      this.owner.stateFor(this.peer.userId).joined && this.theirs?.joined && !this.isGivenUp;
    this.videoFlowedMs = flows && camera && video.active ? (this.videoFlowedMs ?? 0) : undefined;
    // A small first picture is encoded, and gets through an unmeasured network, sooner.
    const opening = video.scaleResolutionDownBy === 1 &&
      this.isOpening && {scaleResolutionDownBy: 2};
    this.video?.want(flows ? camera : null, {...video, ...opening});
    this.audio?.want(flows ? microphone : null, {active: true, maxBitrate: AUDIO_BPS});
  }

  tellState() {
    this.heartbeat.beatNow();
  }

  /** Joining cannot wait for a data channel that is still opening. */
  tellJoined() {
    this.negotiation.hurry();
    if (!this.heartbeat.isOpen && this.sequence > 0) {
      this.signal({type: 'state'}).catch(() => {});
    }
  }

  restart() {
    if (!this.negotiation.hasAgreed || this.negotiation.awaitsAnswer) {
      return;
    }
    this.health.restarted();
    if (this.leads) {
      this.negotiation.restart(() => this.owner.channel.iceSettings());
    } else {
      this.signal({type: 'restart'}).catch(() => {});
    }
  }

  pass(ms: number, peerIsFresh: boolean) {
    this.health.pass(ms);
    this.heartbeat.pass(ms);
    if (this.health.silentMs >= LOOK_FOR_PACKETS_AFTER_MS && this.heartbeat.isOpen) {
      this.lookForPackets();
    }
    if (this.leads && peerIsFresh && this.health.restartIsDue) {
      this.restart();
    }
    if (this.videoFlowedMs !== undefined) {
      this.videoFlowedMs += ms;
    }
    this.sinceConfirmMs += ms;
    if (this.sinceConfirmMs >= CONFIRM_EVERY_MS && this.health.status === 'connected') {
      this.sinceConfirmMs = 0;
      this.audio?.confirm();
      this.video?.confirm();
    }
    this.reportChange();
  }

  close() {
    this.closed = true;
    cleanUp(
      () => this.audio?.close(),
      () => this.video?.close(),
      () => this.picture && free(this.picture),
      () => this.negotiation.close(),
    );
  }

  private get isOpening() {
    return (this.videoFlowedMs ?? 0) < OPENING_MS;
  }

  private get isGivenUp() {
    return this.health.status === 'lost' || this.health.status === 'noRoute';
  }

  private takeUpMediaLines() {
    this.health.descriptionsAgreed();
    if (!this.audio) {
      const lines = this.negotiation.connection.getTransceivers();
      const lineFor = (kind: string) => lines.find(({receiver}) => receiver.track?.kind === kind)!;
      this.audio = new OutgoingTrack(lineFor('audio').sender);
      this.video = new OutgoingTrack(lineFor('video').sender);
      this.picture = new MediaStream([lineFor('video').receiver.track!]);
    }
    this.reportChange();
  }

  // A busy or sleeping JavaScript thread sends no heartbeat, though its media still flows.
  private async lookForPackets() {
    const bytes = await sumOfStat(this.negotiation.connection, 'transport', 'bytesReceived');
    const before = this.bytesReceived;
    this.bytesReceived = bytes;
    if (before !== undefined && bytes > before) {
      this.hear();
    }
  }

  private hear(state?: PeerState) {
    // Opening again sends a small key frame at once. The far end would wait seconds to ask for one.
    if (this.health.status === 'reconnecting') {
      this.videoFlowedMs = undefined;
    }
    this.bytesReceived = undefined;
    this.health.heard();
    if (state) {
      this.learn(state);
    }
    this.reportChange();
  }

  private learn(state: PeerState) {
    if (state.sequence > (this.theirs?.sequence ?? 0)) {
      this.theirs = state;
      this.negotiation.hurry();
    }
  }

  private reportChange() {
    const now = JSON.stringify([this.describe(), this.videoWanted, this.isOpening]);
    if (!this.closed && now !== this.reported) {
      this.reported = now;
      this.owner.onChange();
    }
  }

  private ownState(): PeerState {
    this.sequence += 1;
    return {...this.owner.stateFor(this.peer.userId), sequence: this.sequence};
  }

  private async signal(step: Step) {
    if (!this.closed) {
      await this.owner.channel.send(this.address(step));
    }
  }
}
