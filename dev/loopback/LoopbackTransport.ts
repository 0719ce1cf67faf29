import {Store, type CallCard, type Stop} from '@rallykin/core';
import type {
  CallMedia,
  CallTransport,
  Device,
  PeerMedia,
  SignalChannel,
} from '../../src/types/call';
import {device} from '../preview/device';

const atRest = {muted: false, cameraOn: true, speaking: false, card: null};

/**
 * A transport with no media and no network of its own. Everyone in the channel appears at once as
 * a drawn picture, and a screen test poses them with `pose`.
 */
export class LoopbackTransport implements CallTransport {
  readonly media = new Store<CallMedia>({
    ...atRest,
    streamUrl: String(device.settings.portrait),
    hasCamera: false,
    hasMicrophone: false,
    frontCamera: true,
    soundLevel: null,
    peers: {},
  });
  private stopListening?: Stop;

  constructor(private readonly openChannel: (channelName: string) => SignalChannel) {}

  async openDevices(devices: Device[]) {
    const opens = (name: Device) => devices.includes(name) && device.settings[name] !== 'missing';
    const [hasCamera, hasMicrophone] = [opens('camera'), opens('microphone')];
    this.media.update({hasCamera, hasMicrophone, cameraOn: hasCamera, muted: !hasMicrophone});
  }

  async prepare(channelName: string) {
    this.disconnect();
    const channel = this.openChannel(channelName);
    this.stopListening = channel.listen({
      onSignal: () => {},
      onPeers: present => {
        const newcomer: PeerMedia = {...atRest, link: 'connected', joined: true, streamUrl: '0'};
        const {peers} = this.media.get();
        this.media.update({
          peers: Object.fromEntries(present.map(({userId}) => [userId, peers[userId] ?? newcomer])),
        });
      },
    });
    channel.enter([]);
  }

  async join(channelName: string) {
    if (!this.stopListening) {
      await this.prepare(channelName);
    }
  }

  pose(userId: string, changes: Partial<PeerMedia>) {
    const {peers} = this.media.get();
    this.media.update({peers: {...peers, [userId]: {...peers[userId]!, ...changes}}});
  }

  setMuted = (muted: boolean) => this.media.update({muted});
  setCameraOn = (cameraOn: boolean) => this.media.update({cameraOn});
  switchCamera = async () => this.media.update({frontCamera: !this.media.get().frontCamera});
  showCard = (card: CallCard) => this.media.update({card});
  checkSound = async () => this.media.update({soundLevel: 0.2});
  wantVideos() {}
  networkChanged() {}

  disconnect() {
    this.stopListening?.();
    this.stopListening = undefined;
    this.media.update({peers: {}});
  }

  leave = () => this.disconnect();
}
