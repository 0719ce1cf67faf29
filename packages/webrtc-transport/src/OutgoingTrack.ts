import type {MediaStreamTrack, RTCRtpSender} from 'react-native-webrtc';
import {sumOfStat} from './stats';
import type {Encoding} from './uploadBudget';

/**
 * Keeps one sender on the track and the caps that are wanted. On a phone, replaceTrack and
 * setParameters can fail without a word, so both are checked afterwards and tried again.
 */
export class OutgoingTrack {
  private track: MediaStreamTrack | null = null;
  private encoding: Encoding = {active: true};
  private work = Promise.resolve();
  /** Set until the stats show packets leaving with the current track. */
  private unconfirmed?: {packetsBefore?: number};
  private checking = false;
  private closed = false;

  constructor(readonly sender: RTCRtpSender) {}

  want(track: MediaStreamTrack | null, encoding: Encoding) {
    if (track !== this.track || JSON.stringify(encoding) !== JSON.stringify(this.encoding)) {
      this.track = track;
      this.encoding = encoding;
      this.apply();
    }
  }

  /** Call this about once a second while the link is up. */
  async confirm() {
    if (this.checking) {
      return;
    }
    this.checking = true;
    const {unconfirmed} = this;
    let isStuck = false;
    if (unconfirmed && this.track?.enabled && this.encoding.active) {
      const packets = await sumOfStat(this.sender, 'outbound-rtp', 'packetsSent');
      isStuck = packets === unconfirmed.packetsBefore;
      if (packets > (unconfirmed.packetsBefore ?? Infinity) && this.unconfirmed === unconfirmed) {
        this.unconfirmed = undefined;
      }
      unconfirmed.packetsBefore = packets;
    }
    await this.apply(isStuck);
    this.checking = false;
  }

  close() {
    this.closed = true;
  }

  private apply(attachAgain = false) {
    // Failures are left for confirm() to find.
    this.work = this.work
      .then(() => this.applyEncoding())
      .catch(() => {})
      .then(() => this.attach(attachAgain))
      .catch(() => {});
    return this.work;
  }

  private async attach(again: boolean) {
    if (!this.closed && (again || this.sender.track !== this.track)) {
      this.unconfirmed = again ? this.unconfirmed : {};
      await this.sender.replaceTrack(this.track);
    }
  }

  private async applyEncoding() {
    const parameters = this.sender.getParameters();
    const [current] = parameters.encodings;
    const fields = Object.keys(this.encoding) as (keyof Encoding)[];
    if (this.closed || !current || fields.every(name => current[name] === this.encoding[name])) {
      return;
    }
    parameters.encodings = [this.encoding];
    const applied = this.sender.setParameters(parameters);
    // The library hands out its own copy, which must go on saying what the phone last confirmed.
    parameters.encodings = [current];
    await applied;
  }
}
