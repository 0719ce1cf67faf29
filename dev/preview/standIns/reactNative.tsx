import {useEffect, useSyncExternalStore} from 'react';
import * as web from 'react-native-web';
import type {Stop} from '@rallykin/core';
import {device, logged} from '../device';
import {useObjectUrl} from './files/viewers';
import {inCallManagerModule} from './inCallManager';
import {isAllowed} from './permissions';
import {VideoElement} from './webrtc/VideoElement';
import {webRtcModule} from './webrtc/webRtcModule';

export * from 'react-native-web';
export default {findNodeHandle: web.findNodeHandle};

export const Platform = {OS: device.settings.os, Version: 35};

export const NativeModules = {WebRTCModule: webRtcModule, InCallManager: inCallManagerModule};
Object.assign(device.parts, NativeModules);

export class NativeEventEmitter {
  addListener = device.events.addListener.bind(device.events);
}

export const DeviceEventEmitter = new NativeEventEmitter();

export const requireNativeComponent = () => VideoElement;

export const PermissionsAndroid = {
  PERMISSIONS: {CAMERA: 'camera', RECORD_AUDIO: 'microphone'},
  RESULTS: {GRANTED: true},
  request: isAllowed,
};

export const AppState = {
  currentState: 'active',
  addEventListener: (_: 'change', listener: (state: string) => void) =>
    device.events.addListener('appState', listener),
};
device.events.addListener('appState', state => (AppState.currentState = state));

export const BackHandler = {
  addEventListener: (event: string, listener: () => void) =>
    device.events.addListener(event, listener),
};

export const Linking = {openURL: logged('openURL'), openSettings: logged('openSettings')};
export const Vibration = {vibrate: logged('vibrate'), cancel: logged('stopVibrating')};
export const AccessibilityInfo = {announceForAccessibility: logged('announce')};

export const Share = {
  async share({message}: {message: string}) {
    await logged('share')(message);
    await navigator.clipboard.writeText(message).catch(() => {});
  },
};

const watchSettings = (listener: () => void) =>
  device.events.addListener('settings', listener).remove;
const useFontScale = () => useSyncExternalStore(watchSettings, () => device.settings.fontScale);

// A browser has no system text size, so the phone's is applied here.
function useScaled({style, allowFontScaling = true, maxFontSizeMultiplier}: web.TextProps) {
  const scale = Math.min(
    useFontScale(),
    allowFontScaling ? (maxFontSizeMultiplier ?? Infinity) : 1,
  );
  const {fontSize, lineHeight} = web.StyleSheet.flatten(style) ?? {};
  return [
    style,
    {fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale},
  ];
}

export const Text = (props: web.TextProps) => <web.Text {...props} style={useScaled(props)} />;

export const TextInput = (props: web.TextInputProps) => (
  <web.TextInput numberOfLines={1} {...props} style={useScaled(props as web.TextProps)} />
);

export function Image({source, ...image}: web.ImageProps) {
  return <web.Image {...image} source={{uri: useObjectUrl((source as {uri: string}).uri)}} />;
}

export function RefreshControl({onRefresh, ...control}: web.RefreshControlProps) {
  useEffect((): Stop => device.events.addListener('pull', onRefresh!).remove, [onRefresh]);
  return <web.RefreshControl {...control} />;
}

export const useWindowDimensions = () => ({
  ...web.useWindowDimensions(),
  fontScale: useFontScale(),
});
