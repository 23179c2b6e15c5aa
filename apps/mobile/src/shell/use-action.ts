import { explain } from '@goodcheck/client/core/notices';
import { Refusal } from '@goodcheck/contracts/refusals';
import { useRef, useState } from 'react';
import type { Action } from '../design-system';
import { navigationRef } from '../navigation/routes';

/** Something that the user asks for. It runs one at a time, and a plan's limit opens Plan. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const [status, setStatus] = useState<Omit<Action, 'run'>>({ busy: false });
  const running = useRef(false);

  async function run(args: Args) {
    if (running.current) return;
    running.current = true;
    setStatus({ busy: true });
    try {
      await work(...args);
      setStatus({ busy: false });
    } catch (error) {
      setStatus({ busy: false, error: explain(error) });
      if (error instanceof Refusal && error.code === 'plan_limit') {
        navigationRef.navigate('Plan', { reason: error.message });
      }
    }
    running.current = false;
  }

  return { ...status, run: (...args) => void run(args) };
}
