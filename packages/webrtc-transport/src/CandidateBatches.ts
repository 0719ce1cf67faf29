import type {RTCPeerConnection} from 'react-native-webrtc';

// A phone's interfaces report their candidates within moments of each other.
const FIRST_BURST_MS = 2;
const PATIENT_WAIT_MS = 300;
const LATE_BATCH_MS = 150;

interface Options {
  /** True while nobody is waiting on this link, so that the relay's candidates can go along. */
  canWait(): boolean;
  onLate(candidates: string[]): void;
}

/** Gathers a round's candidates into as few signals as will not keep anyone waiting. */
export class CandidateBatches {
  private found: string[] = [];
  private complete = false;
  private firstHaveGone = false;
  private sendFirst?: () => void;
  private timer?: ReturnType<typeof setTimeout>;
  private deadline?: ReturnType<typeof setTimeout>;

  constructor(
    connection: RTCPeerConnection,
    private readonly options: Options,
  ) {
    connection.addEventListener('icecandidate', ({candidate}) => {
      this.complete = !candidate;
      // Phones only dial out over TCP, so these could never be paired.
      if (candidate?.candidate && !candidate.candidate.includes('tcptype active')) {
        this.found.push(candidate.candidate);
      }
      this.review();
    });
  }

  /** Runs `gather`, and resolves with the candidates that should travel with the description. */
  async first(gather: () => Promise<void>) {
    this.reset();
    await gather();
    await new Promise<void>(resolve => {
      this.sendFirst = resolve;
      this.deadline = setTimeout(resolve, PATIENT_WAIT_MS);
      this.review();
    });
    this.sendFirst = undefined;
    return this.take();
  }

  /** The description is on its way, so further candidates may follow it. */
  allowLate() {
    this.firstHaveGone = true;
    this.review();
  }

  review() {
    const {sendFirst} = this;
    if (sendFirst && this.complete) {
      sendFirst();
    } else if (sendFirst && this.found.length > 0 && !this.options.canWait()) {
      this.timer ??= setTimeout(sendFirst, FIRST_BURST_MS);
    } else if (this.firstHaveGone && this.found.length > 0) {
      const sendLate = () => this.options.onLate(this.take());
      if (this.complete) {
        sendLate();
      } else {
        this.timer ??= setTimeout(sendLate, LATE_BATCH_MS);
      }
    }
  }

  reset() {
    this.sendFirst?.();
    this.take();
    this.complete = false;
    this.firstHaveGone = false;
  }

  private take() {
    clearTimeout(this.timer);
    clearTimeout(this.deadline);
    this.timer = undefined;
    return this.found.splice(0);
  }
}
