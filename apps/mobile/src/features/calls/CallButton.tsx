import type { Peer } from '@goodcheck/client/calls/call-state';
import { whyNoCalls } from '@goodcheck/client/calls/calls';
import { callNames } from '@goodcheck/client/calls/ringer';
import type { CallKind } from '@goodcheck/contracts/calls';
import { useStore } from 'zustand';
import { Banner } from '../../design-system';
import { useStation } from '../../shell/context';
import { RowButton } from '../people/PersonLine';

const useWhyNoCalls = () => whyNoCalls[useStore(useStation().link.state).mode];

/** With no server it is dimmed, and a press says why. */
export function CallButton({ peer, kind }: { peer: Peer; kind: CallKind }) {
  const { calls } = useStation();
  return (
    <RowButton
      icon={kind === 'video' ? 'videocam-outline' : 'call-outline'}
      label={`${callNames[kind]} ${peer.displayName}`}
      dimmed={useWhyNoCalls() !== null}
      onPress={() => calls.dial(peer, kind)}
    />
  );
}

export function NoCallsBanner() {
  const why = useWhyNoCalls();
  return why && <Banner tone="warning" icon="cloud-offline" text={why} />;
}
