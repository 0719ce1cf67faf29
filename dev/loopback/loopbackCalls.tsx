import type {CallAdapter} from '../../src/types/call';
import {portraitUrl} from '../portraits';
import {device} from '../preview/device';
import {fillingParent} from '../preview/standIns/webrtc/VideoElement';
import {LoopbackTransport} from './LoopbackTransport';

export const loopbackCalls: CallAdapter = {
  createTransport: openChannel => (device.parts.loopback = new LoopbackTransport(openChannel)),
  VideoView: ({streamUrl, mirrored, fit}) => (
    <img alt="" src={portraitUrl(Number(streamUrl))} style={fillingParent(fit, mirrored)} />
  ),
};
