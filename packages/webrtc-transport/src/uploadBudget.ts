import type {VideoSize} from '../../../src/types/call';

const UPLOAD_BPS = 2_000_000;
export const AUDIO_BPS = 24_000;
// The caps cover payload only. Each link also pays for audio headers, RTCP and heartbeats.
const LINK_OVERHEAD_BPS = 32_000;
const VIDEO_PAYLOAD_SHARE = 0.92;

const SHARES = {none: 0, small: 1, large: 4};
const CEILINGS_BPS = {none: 0, small: 250_000, large: 1_400_000};
const FULL_SIZE_FROM_BPS = 450_000;
const REDUCED_SHORT_SIDE = 240;

export interface Encoding {
  active: boolean;
  maxBitrate?: number;
  maxFramerate?: number;
  scaleResolutionDownBy?: number;
}

/** One video encoding for each link. Sound is paid for first, and video shares what is left. */
export function shareUpload(wanted: VideoSize[], cameraShortSide: number): Encoding[] {
  const forVideo =
    (UPLOAD_BPS - wanted.length * (AUDIO_BPS + LINK_OVERHEAD_BPS)) * VIDEO_PAYLOAD_SHARE;
  const allShares = wanted.reduce((sum, size) => sum + SHARES[size], 0);
  return wanted.map(size => {
    if (size === 'none') {
      return {active: false};
    }
    const maxBitrate = Math.floor(
      Math.min(CEILINGS_BPS[size], (forVideo * SHARES[size]) / allShares),
    );
    const isFullSize = maxBitrate >= FULL_SIZE_FROM_BPS;
    return {
      active: true,
      maxBitrate,
      maxFramerate: isFullSize ? 30 : 15,
      scaleResolutionDownBy: isFullSize ? 1 : Math.max(1, cameraShortSide / REDUCED_SHORT_SIDE),
    };
  });
}
