import { isEngaged } from '@goodcheck/client/calls/call-state';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { askBeforeLeaving } from '../platform/device/address';
import { useStation } from './context';

/** A page that is left loses its Latch, its call, and its Local crew while the server is away. */
export function LeaveGuard(): null {
  const { link, calls, radio } = useStation();
  const local = useStore(link.state, ({ mode }) => mode === 'local');
  const inCall = useStore(calls.state, ({ call }) => call !== null);
  const latched = useStore(radio.state, ({ transmission }) => transmission?.kind === 'latch');
  const atStake = local || inCall || latched;
  useEffect(() => {
    if (!atStake) return;
    return askBeforeLeaving(() => {
      // A call that only rings here can still be answered on another device.
      if (isEngaged(calls.state.getState().call)) calls.hangUp();
    });
  }, [atStake, calls]);
  return null;
}
