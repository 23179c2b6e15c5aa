export interface Offer {
  id: string;
  /** As the store shows it, in the buyer's currency. */
  price: string;
  period: 'month' | 'year';
}

/** A store's billing. Its receipts grant nothing until the server's verifier accepts them. */
export interface Billing {
  getOffers: () => Promise<Offer[]>;
  /** Gives the receipt, or null if the buyer backed out. */
  purchase: (offerId: string) => Promise<string | null>;
  /** Gives the receipts of what this store account has bought. */
  restore: () => Promise<string[]>;
  /** The store's page for changing or cancelling a subscription. */
  manageUrl: string;
}
