import { useEffect } from 'react';
import { useStore } from 'zustand';
import { askBeforeLeaving } from '../platform/device/address';
import { useStation } from './context';

/** A page that is left cannot get back its call, or its Local crew while the server is away. */
export function LeaveGuard(): null {
  const { link, calls } = useStation();
  const local = useStore(link.state, ({ mode }) => mode === 'local');
  const inCall = useStore(calls.state, ({ call }) => call !== null);
  useEffect(() => (local || inCall ? askBeforeLeaving() : undefined), [local, inCall]);
  return null;
}
