import {cleanUp, Store, type CallCard} from '@rallykin/core';
import type {
  CallMedia,
  CallTransport,
  Device,
  SignalChannel,
  VideoSize,
} from '../../../src/types/call';
import {LocalDevices} from './LocalDevices';
import {Mesh} from './Mesh';
import {SoundCheck} from './SoundCheck';
import {microphoneLevel} from './stats';
import {shareUpload} from './uploadBudget';

const CARD_MS = 6000;
const LISTEN_EVERY_MS = 200;
const SPEECH_LEVEL = 0.03;
// Long enough to bridge the pauses of someone who is searching for a word.
const SPEECH_HOLD_MS = 1500;

export class WebRtcTransport implements CallTransport {
  private readonly devices = new LocalDevices(() => this.tellEveryone(this.devices.describe()));
  readonly media = new Store<CallMedia>({
    ...this.devices.describe(),
    speaking: false,
    card: null,
    soundLevel: null,
    peers: {},
  });

  private entry?: {channelName: string; mesh: Mesh};
  private joined = false;
  private sizes: Record<string, VideoSize> = {};
  private soundCheck?: SoundCheck;
  private cardTimer?: ReturnType<typeof setTimeout>;
  private listener?: ReturnType<typeof setInterval>;
  private quietMs = Infinity;

  constructor(private readonly openChannel: (channelName: string) => SignalChannel) {}

  async openDevices(devices: Device[]) {
    await Promise.all(devices.map(device => this.devices.open(device)));
  }

  async prepare(channelName: string) {
    this.disconnect();
    const mesh = new Mesh({
      channel: this.openChannel(channelName),
      onChange: () => this.review(),
      stateFor: userId => {
        const {muted, cameraOn, speaking, card} = this.media.get();
        const wants = this.sizes[userId] ?? 'none';
        return {joined: this.joined, muted, cameraOn, speaking, card, wants};
      },
    });
    this.entry = {channelName, mesh};
    await mesh.open();
  }

  async join(channelName: string) {
    this.joined = true;
    this.links.forEach(link => link.tellJoined());
    this.tellEveryone({soundLevel: null});
    this.endSoundCheck();
    this.startListening();
    if (this.entry?.channelName !== channelName) {
      await this.prepare(channelName);
    }
  }

  setMuted = (muted: boolean) => this.devices.setEnabled('microphone', !muted);

  setCameraOn = (on: boolean) => this.devices.setEnabled('camera', on);

  switchCamera = () => this.devices.switchCamera();

  showCard(card: CallCard) {
    clearTimeout(this.cardTimer);
    this.cardTimer = setTimeout(() => this.tellEveryone({card: null}), CARD_MS);
    this.tellEveryone({card});
  }

  wantVideos(sizes: Record<string, VideoSize>) {
    const resized = this.links.filter(({peer}) => sizes[peer.userId] !== this.sizes[peer.userId]);
    this.sizes = sizes;
    resized.forEach(link => link.tellState());
  }

  networkChanged() {
    this.links.forEach(link => link.restart());
  }

  async checkSound() {
    const microphone = this.devices.track('microphone');
    if (microphone && !this.soundCheck && !this.joined) {
      const check = (this.soundCheck = new SoundCheck(microphone));
      this.media.update({soundLevel: 0});
      this.startListening();
      // Joining or leaving closes it halfway, which is no failure.
      await check.start().catch(error => this.soundCheck === check && Promise.reject(error));
    }
  }

  disconnect() {
    this.entry?.mesh.close();
    this.entry = undefined;
    this.review();
  }

  leave() {
    cleanUp(
      () => this.disconnect(),
      () => this.endSoundCheck(),
      () => this.devices.release(),
      () => clearTimeout(this.cardTimer),
      () => clearInterval(this.listener),
    );
  }

  private get links() {
    return this.entry?.mesh.links ?? [];
  }

  private tellEveryone(news: Partial<CallMedia>): void {
    this.media.update(news);
    this.links.forEach(link => link.tellState());
    this.review();
  }

  private review() {
    const {links} = this;
    const {cameraOn} = this.media.get();
    const wanted = links.map(link => (cameraOn ? link.videoWanted : 'none'));
    const encodings = shareUpload(wanted, this.devices.cameraShortSide());
    const [camera, microphone] = [this.devices.track('camera'), this.devices.track('microphone')];
    links.forEach((link, index) => link.send({camera, microphone, video: encodings[index]!}));
    this.media.update({
      peers: Object.fromEntries(links.map(link => [link.peer.userId, link.describe()])),
    });
  }

  private endSoundCheck() {
    this.soundCheck?.close();
    this.soundCheck = undefined;
  }

  private startListening() {
    this.listener ??= setInterval(() => this.listenToMicrophone(), LISTEN_EVERY_MS);
  }

  // Each phone measures only its own voice and tells the others, so the cost stays flat.
  private async listenToMicrophone() {
    const liveLink = this.links.find(
      link => link.audio?.sender.track && link.describe().link === 'connected',
    );
    const sender = this.soundCheck?.sender ?? liveLink?.audio?.sender;
    const level = sender && !this.media.get().muted ? await microphoneLevel(sender) : 0;
    if (this.soundCheck) {
      this.media.update({soundLevel: level});
      return;
    }
    this.quietMs = level >= SPEECH_LEVEL ? 0 : this.quietMs + LISTEN_EVERY_MS;
    const speaking = this.quietMs < SPEECH_HOLD_MS && !this.media.get().muted;
    if (speaking !== this.media.get().speaking) {
      this.tellEveryone({speaking});
    }
  }
}
