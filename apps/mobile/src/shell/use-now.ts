import { every } from '@goodcheck/rules/clock';
import { useEffect, useReducer } from 'react';
import { usePlatform } from './context';

/** The time, with a fresh render at least every `ms`. */
export function useNow(ms: number): number {
  const { clock } = usePlatform();
  const [, render] = useReducer((count: number) => count + 1, 0);
  useEffect(() => every(clock, ms, render), [clock, ms]);
  return clock.now();
}
