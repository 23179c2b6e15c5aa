import type { ActiveAlert } from '@goodcheck/client/weather/weather';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useHub, useStation } from '../../shell/context';

export function useHubAlerts(): ActiveAlert[] {
  const { id } = useHub();
  const alerts = useStore(useStation().weather.state, (state) => state.alerts);
  return useMemo(() => alerts.filter(({ hubId }) => hubId === id), [alerts, id]);
}

export const useAlertCount = (): number => useHubAlerts().length;
