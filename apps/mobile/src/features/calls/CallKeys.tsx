import type { CurrentCall } from '@goodcheck/client/calls/call-state';
import { useStore } from 'zustand';
import { useStation } from '../../shell/context';
import { CallKey } from './CallKey';
import { SpeakerKey } from './SpeakerKey';

/** Which keys a call shows. They stay the same from dialling or accepting until it is over. */
export const keySetOf = ({ phase }: CurrentCall) =>
  phase === 'incoming' || phase === 'noCamera' || phase === 'over' ? phase : 'underWay';

/** The way out is always on the left, so that a second tap on Accept cannot hang up. */
export function CallKeys({ call }: { call: CurrentCall }) {
  const { phase, kind, peer, outcome } = call;
  const keySet = keySetOf(call);
  const { calls, link } = useStation();
  const { muted, ownPicture } = useStore(calls.media);
  const { mode } = useStore(link.state);
  const icon = kind === 'video' ? 'videocam' : 'call';
  const endKey = (label: string) => (
    <CallKey key={label} label={label} icon="hang-up" accent="danger" onPress={calls.hangUp} />
  );

  if (keySet === 'incoming') {
    return (
      <>
        {endKey('Decline')}
        <CallKey label="Accept" icon={icon} accent="good" onPress={calls.accept} />
      </>
    );
  }
  if (keySet === 'noCamera') {
    return (
      <>
        {endKey('Hang up')}
        <CallKey label="Go on by voice" icon="call" accent="good" onPress={calls.goOnByVoice} />
      </>
    );
  }
  if (keySet === 'over') {
    return (
      <>
        <CallKey label="Close" icon="close" onPress={calls.hangUp} />
        {outcome !== 'ended' && mode === 'cloud' && (
          <CallKey
            label="Call again"
            icon={icon}
            accent="good"
            onPress={() => calls.dial(peer, kind)}
          />
        )}
      </>
    );
  }
  return (
    <>
      {endKey('Hang up')}
      <CallKey
        label="Mute"
        icon={muted ? 'mic-off' : 'mic'}
        on={muted}
        onPress={() => calls.setMuted(!muted)}
      />
      <SpeakerKey />
      {kind === 'video' && (
        <CallKey
          label="Flip"
          icon="camera-reverse"
          disabled={!ownPicture || phase !== 'connected'}
          onPress={calls.flipCamera}
        />
      )}
    </>
  );
}
