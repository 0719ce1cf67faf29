import type {CallAdapter} from '../../../src/types/call';
import {VideoView} from './VideoView';
import {WebRtcTransport} from './WebRtcTransport';

export const webRtcCalls: CallAdapter = {
  createTransport: openChannel => new WebRtcTransport(openChannel),
  VideoView,
};
