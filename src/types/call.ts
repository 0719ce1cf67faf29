import type {ComponentType} from 'react';
import type {CallCard, IceSettings, Readable, Stop} from '@rallykin/core';

export type Device = 'camera' | 'microphone';
export type VideoSize = 'none' | 'small' | 'large';

/** One entry of one person into a call. */
export interface Endpoint {
  userId: string;
  instance: string;
}

export interface PeerPresence extends Endpoint {
  /** Their phone has been heard from lately. */
  fresh: boolean;
  offeredToUs: boolean;
}

export interface AddressedSignal {
  to: Endpoint;
  body: unknown;
}

export interface SignalListener {
  /** Everyone who may be linked to. Whoever is missing must be cut off. */
  onPeers(peers: PeerPresence[]): void;
  /** Authentic, in order, once only, and only from the peers last given. */
  onSignal(from: Endpoint, body: unknown): void;
}

export interface SignalChannel {
  readonly self: Endpoint;
  listen(listener: SignalListener): Stop;
  /** Announces this endpoint together with its offers. The channel reports its own failure. */
  enter(offers: AddressedSignal[]): void;
  send(signal: AddressedSignal): Promise<void>;
  iceSettings(): Promise<IceSettings>;
}

/** `noRoute`: both sides answered and no path was found. `lost`: silent for too long. */
export type LinkStatus = 'connecting' | 'connected' | 'reconnecting' | 'lost' | 'noRoute';

export interface PersonMedia {
  streamUrl: string | null;
  muted: boolean;
  cameraOn: boolean;
  speaking: boolean;
  card: CallCard | null;
}

export interface PeerMedia extends PersonMedia {
  link: LinkStatus;
  joined: boolean;
}

export interface CallMedia extends PersonMedia {
  hasCamera: boolean;
  hasMicrophone: boolean;
  frontCamera: boolean;
  /** From 0 to 1 during a sound check, otherwise null. */
  soundLevel: number | null;
  /** By user id. */
  peers: Record<string, PeerMedia>;
}

export interface CallTransport {
  readonly media: Readable<CallMedia>;
  /** Opens those not yet open. `media` then says which of them work. */
  openDevices(devices: Device[]): Promise<void>;
  /** Connects to the channel's people, in place of any earlier links, and sends no media. */
  prepare(channelName: string): Promise<void>;
  /** Starts media, to and from everyone else who has joined. */
  join(channelName: string): Promise<void>;
  setMuted(muted: boolean): void;
  setCameraOn(on: boolean): void;
  switchCamera(): Promise<void>;
  showCard(card: CallCard): void;
  /** By user id: how large each person is on this screen. */
  wantVideos(sizes: Record<string, VideoSize>): void;
  /** Looks for new paths at once, without waiting for the old ones to fall silent. */
  networkChanged(): void;
  /** Measures the microphone on this phone alone, until joining or leaving. */
  checkSound(): Promise<void>;
  /** Closes every link and keeps the devices. */
  disconnect(): void;
  /** Releases everything. The transport is not used again. */
  leave(): void;
}

export interface VideoViewProps {
  streamUrl: string;
  mirrored: boolean;
  fit: 'contain' | 'cover';
}

export interface CallAdapter {
  createTransport(openChannel: (channelName: string) => SignalChannel): CallTransport;
  /** Fills its parent. */
  VideoView: ComponentType<VideoViewProps>;
}
