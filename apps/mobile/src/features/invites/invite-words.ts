import type { Invite } from '@goodcheck/contracts/invites';
import { DateTime } from 'luxon';

/** In two halves, as it is read out. */
export const spacedCode = ({ code }: Invite): string => `${code.slice(0, 4)} ${code.slice(4)}`;

export const expiry = ({ expiresAt }: Invite): string =>
  `Until ${DateTime.fromISO(expiresAt).toFormat('LLL d, t')}`;

export const usage = ({ uses, maxUses }: Invite): string =>
  maxUses === null ? `${uses} joined` : `${uses} of ${maxUses} used`;
