import type { Subscription } from '@goodcheck/contracts/billing';
import type { FakeStore } from '@goodcheck/test/fakes/billing';
import type { Panel } from './dev-page';

export function storePanel({ purchases }: FakeStore): Panel {
  const setAll = (status: Subscription['status']) => () => {
    for (const purchase of purchases.values()) purchase.status = status;
  };
  return {
    title: 'App store',
    status() {
      const statuses = [...purchases.values()].map(({ status }) => status).join(', ');
      return statuses
        ? `Subscriptions: ${statuses}. After a change, tap Restore purchases on the Plan screen.`
        : 'Nothing is bought yet. Subscribing on the Plan screen costs nothing.';
    },
    buttons: {
      Paid: setAll('active'),
      'Payment fails': setAll('past_due'),
      Refunded: setAll('canceled'),
    },
  };
}
