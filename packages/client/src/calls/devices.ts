import type { CallKind } from '@goodcheck/contracts/calls';
import type { StoreApi } from 'zustand/vanilla';
import type { ClientPorts } from '../ports';
import type { CallSpeaker } from './port';

export interface MediaState {
  muted: boolean;
  facing: 'user' | 'environment';
  ownPicture: MediaStream | null;
  peerPicture: MediaStream | null;
}

export const NO_MEDIA: MediaState = {
  muted: false,
  facing: 'user',
  ownPicture: null,
  peerPicture: null,
};

/** One call's microphone, camera and speaker. */
export interface CallDevices {
  open: (kind: CallKind) => Promise<'devicesOpen' | 'microphoneDenied' | 'cameraDenied'>;
  attach: (connection: RTCPeerConnection, kind: CallKind) => void;
  setMuted: (muted: boolean) => void;
  flipCamera: () => Promise<void>;
  close: () => void;
}

const stop = (stream: MediaStream | null) => stream?.getTracks().forEach((track) => track.stop());

export function createCallDevices(
  { callMedia, sound }: ClientPorts,
  state: StoreApi<MediaState>,
): CallDevices {
  let microphone: MediaStream | null = null;
  let speaker: CallSpeaker | undefined;
  let videoSender: RTCRtpSender | undefined;
  let closed = false;

  /** Null if it is refused, or if the call ended while the user was being asked. */
  async function capture(constraints: MediaStreamConstraints) {
    const stream = closed ? null : await callMedia.capture(constraints).catch(() => null);
    if (closed) stop(stream);
    return closed ? null : stream;
  }

  async function openCamera(facing: MediaState['facing']) {
    const ownPicture = await capture({ video: { facingMode: facing, width: 960, height: 540 } });
    if (ownPicture) state.setState({ ownPicture, facing });
    return ownPicture?.getVideoTracks()[0];
  }

  function closeCamera() {
    stop(state.getState().ownPicture);
    state.setState({ ownPicture: null });
  }

  function applyMute() {
    for (const track of microphone?.getTracks() ?? []) track.enabled = !state.getState().muted;
  }

  return {
    async open(kind) {
      await sound.lend?.(true);
      microphone = await capture({ audio: true });
      if (!microphone) return 'microphoneDenied';
      applyMute();
      speaker = callMedia.openSpeaker(kind);
      return kind === 'voice' || (await openCamera('user')) ? 'devicesOpen' : 'cameraDenied';
    },
    attach(connection, kind) {
      if (kind === 'voice') closeCamera();
      if (!microphone) return;
      // Both tracks go in one stream, which keeps lips and voice in step.
      for (const track of microphone.getTracks()) connection.addTrack(track, microphone);
      const [camera] = state.getState().ownPicture?.getVideoTracks() ?? [];
      if (camera) videoSender = connection.addTrack(camera, microphone);
      connection.addEventListener('track', ({ track, streams: [stream] }) => {
        if (!stream || closed) return;
        if (track.kind === 'video') state.setState({ peerPicture: stream });
        else speaker?.play(stream);
      });
    },
    setMuted(muted) {
      state.setState({ muted });
      applyMute();
    },
    async flipCamera() {
      const { ownPicture, facing } = state.getState();
      if (!ownPicture) return;
      // Few phones can open both cameras at once.
      closeCamera();
      const other = facing === 'user' ? 'environment' : 'user';
      const track = (await openCamera(other)) ?? (await openCamera(facing));
      if (track) await videoSender?.replaceTrack(track);
    },
    close() {
      closed = true;
      stop(microphone);
      closeCamera();
      speaker?.close();
      state.setState(NO_MEDIA);
      void sound.lend?.(false);
    },
  };
}
