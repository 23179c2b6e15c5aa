import { useStore } from 'zustand';
import type { AudioRoutes } from '../../platform/audio/port';
import { privateRoute } from '../../platform/call-media/route-call';
import { usePlatform, useStation } from '../../shell/context';
import { CallKey } from './CallKey';

function RouteSwitch({ audioRoutes }: { audioRoutes: AudioRoutes }) {
  const { radio } = useStation();
  const { routes, current } = useStore(audioRoutes.state);
  const on = current?.kind === 'speaker';
  const other = on ? privateRoute(routes) : routes.find(({ kind }) => kind === 'speaker');

  function toggle() {
    radio.allowLoudspeaker();
    if (other) audioRoutes.choose(other);
  }

  return <CallKey label="Speaker" icon="volume-high" on={on} disabled={!other} onPress={toggle} />;
}

export function SpeakerKey() {
  const { audioRoutes } = usePlatform();
  return audioRoutes && <RouteSwitch audioRoutes={audioRoutes} />;
}
