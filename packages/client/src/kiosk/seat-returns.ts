import { endKiosk } from '@goodcheck/contracts/kiosk';
import { Refusal } from '@goodcheck/contracts/refusals';
import { createAlarm, SECOND } from '@goodcheck/rules/clock';
import { z } from 'zod';
import { createApi } from '../core/api';
import { openSavedStore } from '../core/store';
import type { ClientPorts } from '../ports';

const RETRY_MS = 30 * SECOND;

const owedSeats = z.object({ tokens: z.array(z.string()).catch([]) });

/** Frees the seats of ended kiosks. One that ended offline is freed once the server is in reach. */
export async function openSeatReturns({ serverUrl, secrets, clock }: ClientPorts) {
  const owed = await openSavedStore(secrets, 'ended-kiosks', owedSeats);
  const retry = createAlarm(clock);
  let closed = false;

  async function settle(token: string) {
    const freed = await createApi(serverUrl, { token })
      .call(endKiosk)
      .then(
        () => true,
        (error: unknown) => error instanceof Refusal && error.code === 'signed_out',
      );
    if (closed) return;
    if (freed) owed.setState(({ tokens }) => ({ tokens: tokens.filter((t) => t !== token) }));
    else retry.set(RETRY_MS, settleAll);
  }

  function settleAll() {
    for (const token of owed.getState().tokens) void settle(token);
  }

  settleAll();
  return {
    add(token: string) {
      owed.setState(({ tokens }) => ({ tokens: [...tokens, token] }));
      void settle(token);
    },
    close() {
      closed = true;
      retry.clear();
    },
  };
}
