import type { Subscription } from '@goodcheck/contracts/billing';

export interface Purchase extends Subscription {
  /** The store's key for the subscription, which stays the same across renewals. */
  providerCustomerId: string;
}

/**
 * Asks a store how the purchase behind a receipt stands now. Gives null for a receipt that the store
 * does not vouch for, and rejects if the store cannot be asked. A subscription that is paid up but
 * will not renew is `active`; `canceled` means lapsed or refunded.
 */
export type ReceiptVerifier = (receipt: string) => Promise<Purchase | null>;
