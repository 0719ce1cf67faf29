import {useEffect, useRef, type CSSProperties} from 'react';
import {streams} from './mediaMethods';

interface Props {
  streamURL: string;
  mirror?: boolean;
  objectFit?: 'contain' | 'cover';
}

export const fillingParent = (objectFit: Props['objectFit'], mirror?: boolean): CSSProperties => ({
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: objectFit ?? 'fill',
  transform: mirror ? 'scaleX(-1)' : undefined,
});

export function VideoElement({streamURL, mirror, objectFit}: Props) {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    video.current!.srcObject = streams.get(streamURL) ?? null;
  }, [streamURL]);
  return <video ref={video} autoPlay muted playsInline style={fillingParent(objectFit, mirror)} />;
}
