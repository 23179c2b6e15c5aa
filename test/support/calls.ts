import type { Phase } from '@goodcheck/client/calls/call-state';
import { listCalls, type CallKind } from '@goodcheck/contracts/calls';
import type { Device } from './device';
import { until } from './until';

type Party = Pick<Device, 'station'>;

export const callOn = ({ station }: Party) => station.calls.state.getState().call;

export const reaches = (device: Party, phase: Phase) =>
  until(() => (callOn(device)?.phase === phase ? callOn(device) : null));

export const dial = (from: Party, to: Party, kind: CallKind = 'voice') =>
  from.station.calls.dial({ userId: to.station.userId, displayName: '', avatarKey: null }, kind);

/** The state of each of the user's calls, as the server has it. */
export const logOf = async ({ station }: Party) =>
  (await station.api.call(listCalls)).items.map(({ state }) => state);
