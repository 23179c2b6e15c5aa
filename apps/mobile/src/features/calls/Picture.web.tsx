import { useEffect, useRef } from 'react';
import type { PictureProps } from './picture-props';

export function Picture({ stream, label, mirrored, inset }: PictureProps) {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (video.current) video.current.srcObject = stream;
  }, [stream]);
  return (
    <video
      ref={video}
      aria-label={label}
      autoPlay
      muted
      playsInline
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: inset ? 'cover' : 'contain',
        transform: mirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
