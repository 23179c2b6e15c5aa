import type { Purchase, ReceiptVerifier } from '@goodcheck/api/lib/plans/verifier';
import type { Billing, Offer } from '@goodcheck/client/hubs/billing';
import type { ClientPorts } from '@goodcheck/client/ports';
import { DAY, type Clock } from '@goodcheck/rules/clock';

const RECEIPT_KEY = 'test-store-receipt';
const offers: Offer[] = [
  { id: 'monthly', price: '$29.00', period: 'month' },
  { id: 'yearly', price: '$290.00', period: 'year' },
];

export const fakeReceipt = (offerId: string, uuid: string): string =>
  `test-store ${offerId} ${uuid}`;

/** The app's side of a store that charges nothing. */
export function createFakeBilling(
  { storage, newId }: Pick<ClientPorts, 'storage' | 'newId'>,
  manageUrl: string,
): Billing {
  return {
    manageUrl,
    getOffers: () => Promise.resolve(offers),
    async purchase(offerId) {
      const receipt = fakeReceipt(offerId, newId());
      await storage.setItem(RECEIPT_KEY, receipt);
      return receipt;
    },
    async restore() {
      const receipt = await storage.getItem(RECEIPT_KEY);
      return receipt ? [receipt] : [];
    },
  };
}

export interface FakeStore {
  verifyReceipt: ReceiptVerifier;
  /** By receipt. Change one to script what the store says of it next. */
  purchases: Map<string, Purchase>;
}

/** The server's side of that store. A purchase is active for one period from when it is first seen. */
export function createFakeStore(clock: Clock): FakeStore {
  const purchases = new Map<string, Purchase>();
  return {
    purchases,
    verifyReceipt(receipt) {
      const offer = offers.find(({ id }) => receipt === fakeReceipt(id, receipt.slice(-36)));
      if (offer && !purchases.has(receipt)) {
        const days = offer.period === 'month' ? 30 : 365;
        const currentPeriodEnd = new Date(clock.now() + days * DAY).toISOString();
        purchases.set(receipt, { providerCustomerId: receipt, status: 'active', currentPeriodEnd });
      }
      return Promise.resolve(purchases.get(receipt) ?? null);
    },
  };
}
