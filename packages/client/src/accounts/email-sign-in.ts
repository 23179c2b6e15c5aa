import { CODE_MINUTES, requestCode, verifyCode, type Session } from '@goodcheck/contracts/accounts';
import { MINUTE } from '@goodcheck/rules/clock';
import { z } from 'zod';
import type { Api } from '../core/api';
import { openSavedStore, type Store } from '../core/store';
import type { ClientPorts } from '../ports';

const progress = z.object({
  email: z.string().catch(''),
  /** Null unless a code is awaited. */
  sentAt: z.number().nullable().catch(null),
});

/** Signing in by an emailed code. It is saved, since fetching the code means leaving the app. */
export interface EmailSignIn {
  state: Store<z.infer<typeof progress>>;
  sendCode: (email: string) => Promise<void>;
  /** Refuses with `no_account` for a new address, until it is given a name. */
  verify: (code: string, displayName?: string) => Promise<Session>;
  changeAddress: () => void;
  reset: () => void;
}

export async function openEmailSignIn(
  { storage, clock, deviceName }: ClientPorts,
  api: Api,
): Promise<EmailSignIn> {
  const state = await openSavedStore(storage, 'sign-in', progress);
  const changeAddress = () => state.setState({ sentAt: null });
  const { sentAt } = state.getState();
  if (sentAt !== null && clock.now() - sentAt >= CODE_MINUTES * MINUTE) changeAddress();

  return {
    state,
    changeAddress,
    async sendCode(email) {
      await api.call(requestCode, { body: { email } });
      state.setState({ email, sentAt: clock.now() });
    },
    verify: (code, displayName) =>
      api.call(verifyCode, {
        body: { email: state.getState().email, code, displayName, deviceName },
      }),
    reset: () => state.setState({ email: '', sentAt: null }),
  };
}
