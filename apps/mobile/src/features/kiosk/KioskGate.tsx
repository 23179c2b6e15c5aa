import type { Station } from '@goodcheck/client/station/station';
import { useState, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';
import { Button, EmptyState, Screen } from '../../design-system';
import { useClient } from '../../shell/context';
import { ExitKioskSheet } from './ExitKioskSheet';

function OffTheAir({ title, text }: { title: string; text: string }) {
  const [exiting, setExiting] = useState(false);
  return (
    <Screen>
      <EmptyState icon="lock-closed-outline" title={title} text={text}>
        <Button look="plain" label="Exit kiosk mode" onPress={() => setExiting(true)} />
      </EmptyState>
      {exiting && <ExitKioskSheet onClose={() => setExiting(false)} />}
    </Screen>
  );
}

const joining = <OffTheAir title="Joining the hub…" text="This needs a connection." />;
const removed = (
  <OffTheAir
    title="This kiosk is off the air"
    text="It is no longer in its hub. An admin can unlock it with the PIN."
  />
);

function InItsHub({ station, children }: PropsWithChildren<{ station: Station }>) {
  const { hubId, hub } = useStore(station.liveHub.state);
  if (hub) return children;
  return hubId ? joining : removed;
}

/** A kiosk shows its hub or a lock, and never the hub list or sign-in. */
export function KioskGate({ children }: PropsWithChildren) {
  const client = useClient();
  const { userId, starting } = useStore(client.kiosk.state);
  const { station } = useStore(client.state);
  if (!userId) return children;
  if (starting) return joining;
  return station?.userId === userId ? <InItsHub station={station}>{children}</InItsHub> : removed;
}
