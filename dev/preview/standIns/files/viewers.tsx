// For react-native-video and @react-native-documents/viewer.
import {useEffect, useImperativeHandle, useRef, useState, type Ref} from 'react';
import {logged} from '../../device';
import {fillingParent} from '../webrtc/VideoElement';
import {blobAt} from './fs';

const urlFor = async (uri: string, type?: string) =>
  URL.createObjectURL(new Blob([await blobAt(uri.replace('file://', ''))], {type}));

export function useObjectUrl(uri: string) {
  const [url, setUrl] = useState<string>();
  useEffect(() => {
    const made = urlFor(uri).catch(() => '');
    made.then(setUrl);
    return () => {
      made.then(URL.revokeObjectURL);
    };
  }, [uri]);
  return url;
}

export async function viewDocument({uri, mimeType}: {uri: string; mimeType: string}) {
  const url = await urlFor(uri, mimeType);
  await logged('viewDocument')(url);
  if (!navigator.webdriver) {
    window.open(url);
  }
}

interface Props {
  ref: Ref<{seek(seconds: number): void}>;
  source: {uri: string};
  paused: boolean;
  onProgress(progress: {currentTime: number; seekableDuration: number}): void;
  onEnd(): void;
  onError(): void;
}

export default function Video({ref, source, paused, onProgress, onEnd, onError}: Props) {
  const video = useRef<HTMLVideoElement>(null);
  const url = useObjectUrl(source.uri);
  useImperativeHandle(ref, () => ({seek: seconds => (video.current!.currentTime = seconds)}));
  useEffect(() => {
    if (paused) {
      video.current!.pause();
    } else if (url) {
      video.current!.play().catch(() => {});
    }
  }, [paused, url]);
  return (
    <video
      ref={video}
      src={url}
      playsInline
      onTimeUpdate={({currentTarget: {currentTime, duration}}) =>
        onProgress({currentTime, seekableDuration: duration})
      }
      onEnded={onEnd}
      onError={onError}
      style={fillingParent('contain')}
    />
  );
}
