import { getOwnPlan, startTrial, type OwnPlan } from '@goodcheck/contracts/billing';
import type { Hub } from '@goodcheck/contracts/hubs';
import { findMember } from '@goodcheck/rules/access';
import { TRIAL_DAYS } from '@goodcheck/rules/plans';
import { use, useState } from 'react';
import { ActionButton, Banner, Confined } from '../../design-system';
import type { RouteProps } from '../../navigation/routes';
import { HubContext, usePlatform, useStation } from '../../shell/context';
import { Loaded } from '../../shell/Loaded';
import { Page } from '../../shell/Page';
import { useAction } from '../../shell/use-action';
import { useEndpoint } from '../../shell/use-endpoint';
import { CutChannelsCard } from './CutChannelsCard';
import { PlanStatus } from './PlanStatus';
import { PlanTable } from './PlanTable';
import { Store } from './Store';

const isSubscribed = ({ subscription }: OwnPlan) =>
  subscription !== null && subscription.status !== 'canceled';

function explainPlan(own: OwnPlan) {
  if (own.subscription?.status === 'past_due') return 'The store could not take the last payment.';
  if (own.hubIds.length === 0) return 'It applies once you create a hub.';
  if (own.plan === 'free')
    return own.trialUsed ? 'Your trial is over. Nothing was deleted.' : 'Try Pro with no card.';
  if (isSubscribed(own)) return 'Then the store renews it, unless you cancel.';
  return 'Then your hubs return to Free. Nothing is deleted.';
}

function OthersHubStatus({ hub }: { hub: Hub }) {
  const owner = findMember(hub, hub.ownerId)?.displayName ?? 'them';
  return (
    <PlanStatus
      plan={hub.plan}
      daysLeft={hub.plan === 'trial' ? hub.daysLeft : null}
      label={hub.name}
      note={`A hub is on its owner’s plan. Ask ${owner} to change it.`}
    />
  );
}

function TrialButton({ hubId }: { hubId: string }) {
  const { liveHub } = useStation();
  const [clientId] = useState(usePlatform().newId);
  const start = useAction(() =>
    liveHub.change(startTrial, { params: { id: hubId }, body: { clientId } }),
  );
  return (
    <ActionButton icon="sparkles" label={`Start ${TRIAL_DAYS}-day free trial`} action={start} />
  );
}

export function PlanScreen({ route }: RouteProps<'Plan'>) {
  const { billing } = usePlatform();
  const hub = use(HubContext);
  const query = useEndpoint(getOwnPlan);
  const own = query.data;
  const hubId = own?.hubIds[0];
  const guest = hub !== null && hub.role !== 'owner';
  const reason = (guest || own?.plan === 'free') && route.params?.reason;

  return (
    <Page
      title="Plan"
      subtitle={hubId && 'It covers every hub you own'}
      footer={hubId && own.plan === 'free' && !own.trialUsed && <TrialButton hubId={hubId} />}
    >
      {reason ? <Banner tone="action" text={reason} /> : null}
      {guest && <OthersHubStatus hub={hub} />}
      <Loaded query={query} what="your plan">
        {(data) =>
          (!guest || hubId !== undefined || data.plan !== 'free') && (
            <PlanStatus
              plan={data.plan}
              daysLeft={data.daysLeft}
              label="Your plan"
              note={explainPlan(data)}
            />
          )
        }
      </Loaded>
      {hub?.role === 'owner' && <CutChannelsCard />}
      <Confined>
        <PlanTable />
      </Confined>
      {own && billing && (hubId !== undefined || isSubscribed(own)) && (
        <Store billing={billing} hubId={hubId} subscribed={isSubscribed(own)} />
      )}
      {!billing && hubId !== undefined && (
        <Banner
          tone="info"
          text="This app sells nothing. For Pro beyond the trial, ask whoever runs your Goodcheck server."
        />
      )}
    </Page>
  );
}
