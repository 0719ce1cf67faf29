import {webRtcCalls} from '@rallykin/webrtc-transport';
import type {Adapters} from './src/types/adapters';

export const phoneAdapters = (): Adapters => ({calls: webRtcCalls});
