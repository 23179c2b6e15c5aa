import type { Billing } from '@goodcheck/client/hubs/billing';
import { reportReceipt } from '@goodcheck/contracts/billing';
import { Refusal } from '@goodcheck/contracts/refusals';
import { useQuery } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { Card, InlineError, Row, Section } from '../../design-system';
import { useClient, useStation } from '../../shell/context';
import { Loaded } from '../../shell/Loaded';
import { useAction } from '../../shell/use-action';

interface Props {
  billing: Billing;
  /** Any hub that the user owns. A subscriber with none can only manage the subscription. */
  hubId?: string;
  subscribed: boolean;
}

export function Store({ billing, hubId = '', subscribed }: Props) {
  const { liveHub } = useStation();
  const { notices } = useClient();
  const offers = useQuery({ queryKey: ['offers'], queryFn: billing.getOffers });
  const report = (receipt: string) =>
    liveHub.change(reportReceipt, { params: { id: hubId }, body: { receipt } });

  async function subscribe(offerId: string) {
    const receipt = await billing.purchase(offerId);
    if (receipt) await report(receipt);
  }
  async function restore() {
    const receipts = await billing.restore();
    if (receipts.length === 0) {
      throw new Refusal('not_found', 'This store account has no purchase to restore.');
    }
    await Promise.all(receipts.map(report));
    notices.show({ tone: 'good', text: 'Your plan is up to date with the store.' });
  }
  const { run, busy, error } = useAction((errand: () => Promise<unknown>) => errand());

  return (
    <Section
      title="Subscription"
      note="It renews until you cancel it in the store. If you paid and don’t see Pro, restore your purchases."
    >
      <Card rows>
        {subscribed ? (
          <Row
            icon="card-outline"
            title="Manage subscription"
            onPress={() => run(() => Linking.openURL(billing.manageUrl))}
          />
        ) : (
          <Loaded query={offers} what="prices">
            {(all) =>
              all.map(({ id, price, period }) => (
                <Row
                  key={id}
                  icon="sparkles"
                  colour="action"
                  title={`Subscribe ${period}ly`}
                  detail={`${price} a ${period}`}
                  disabled={busy}
                  onPress={() => run(() => subscribe(id))}
                />
              ))
            }
          </Loaded>
        )}
        {hubId !== '' && (
          <Row
            icon="refresh"
            title="Restore purchases"
            disabled={busy}
            onPress={() => run(restore)}
          />
        )}
      </Card>
      <InlineError message={error} />
    </Section>
  );
}
