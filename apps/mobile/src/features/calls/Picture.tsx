import { useKeepAwake } from 'expo-keep-awake';
import { StyleSheet } from 'react-native';
import { RTCView, type MediaStream as NativeStream } from 'react-native-webrtc';
import type { PictureProps } from './picture-props';

export function Picture({ stream, label, mirrored, inset }: PictureProps) {
  useKeepAwake();
  return (
    <RTCView
      aria-label={label}
      streamURL={(stream as unknown as NativeStream).toURL()}
      mirror={mirrored}
      objectFit={inset ? 'cover' : 'contain'}
      zOrder={inset ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}
