import { useState } from 'react';
import { useStore } from 'zustand';
import { Card, IconButton, OptionRow, Sheet, target, type IconName } from '../../design-system';
import type { AudioRoutes, Route } from '../../platform/audio/port';
import { useStation } from '../../shell/context';

const looks: Record<Route['kind'], { title: string; icon: IconName }> = {
  speaker: { title: 'Speaker', icon: 'volume-high' },
  earpiece: { title: 'Earpiece', icon: 'ear' },
  bluetooth: { title: 'Bluetooth', icon: 'bluetooth' },
  wired: { title: 'Wired headset', icon: 'headset' },
  usb: { title: 'USB-C headset', icon: 'headset' },
};

interface Props {
  audioRoutes: AudioRoutes;
}

export function RouteList({ audioRoutes, onChosen }: Props & { onChosen: () => void }) {
  const { radio } = useStation();
  const { routes, current } = useStore(audioRoutes.state);
  if (routes.length === 0) return null;

  function choose(route: Route) {
    radio.allowLoudspeaker();
    audioRoutes.choose(route);
    onChosen();
  }

  return (
    <Card rows role="radiogroup" aria-label="Sound through">
      {routes.map((route) => (
        <OptionRow
          key={route.id}
          {...looks[route.kind]}
          detail={route.kind === 'bluetooth' ? route.name : undefined}
          chosen={route.id === current?.id}
          onPress={() => choose(route)}
        />
      ))}
    </Card>
  );
}

/** Shows where the sound goes, and opens the choice. */
export function RoutePicker({ audioRoutes }: Props) {
  const { current } = useStore(audioRoutes.state);
  const [open, setOpen] = useState(false);
  const { title, icon } = looks[current?.kind ?? 'speaker'];
  const close = () => setOpen(false);
  return (
    <>
      <IconButton
        icon={icon}
        label={`Sound through: ${title}`}
        size={target.main}
        disabled={!current}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title="Sound through" onClose={close}>
          <RouteList audioRoutes={audioRoutes} onChosen={close} />
        </Sheet>
      )}
    </>
  );
}
