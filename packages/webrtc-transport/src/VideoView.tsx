import {StyleSheet} from 'react-native';
import {RTCView} from 'react-native-webrtc';
import type {VideoViewProps} from '../../../src/types/call';

export const VideoView = ({streamUrl, mirrored, fit}: VideoViewProps) => (
  <RTCView
    streamURL={streamUrl}
    mirror={mirrored}
    objectFit={fit}
    style={StyleSheet.absoluteFill}
  />
);
