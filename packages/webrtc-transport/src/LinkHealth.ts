import type {LinkStatus} from '../../../src/types/call';

const RECONNECTING_AFTER_MS = 2000;
const LOST_AFTER_MS = 30_000;
const NO_ROUTE_AFTER_MS = 12_000;
const UNANSWERED_AFTER_MS = 20_000;
const RESTART_GAPS_MS = [0, 3000, 5000, 8000];

/** Judges a link by how long it has been silent. WebRTC's own states take far longer to change. */
export class LinkHealth {
  silentMs = 0;
  private everHeard = false;
  private agreed = false;
  private restarts = 0;
  private sinceRestartMs = 0;

  get status(): LinkStatus {
    if (this.everHeard) {
      if (this.silentMs < RECONNECTING_AFTER_MS) {
        return 'connected';
      }
      return this.silentMs < LOST_AFTER_MS ? 'reconnecting' : 'lost';
    }
    if (this.agreed) {
      return this.silentMs < NO_ROUTE_AFTER_MS ? 'connecting' : 'noRoute';
    }
    return this.silentMs < UNANSWERED_AFTER_MS ? 'connecting' : 'lost';
  }

  get restartIsDue() {
    const gap = RESTART_GAPS_MS[Math.min(this.restarts, RESTART_GAPS_MS.length - 1)]!;
    const isDown = this.agreed && this.status !== 'connected' && this.status !== 'connecting';
    return isDown && this.sinceRestartMs >= gap;
  }

  pass(ms: number) {
    this.silentMs += ms;
    this.sinceRestartMs += ms;
  }

  heard() {
    this.everHeard = true;
    this.silentMs = 0;
    this.restarts = 0;
  }

  descriptionsAgreed() {
    if (!this.agreed) {
      this.silentMs = 0;
    }
    this.agreed = true;
    this.sinceRestartMs = 0;
  }

  restarted() {
    this.restarts += 1;
    this.sinceRestartMs = 0;
  }
}
