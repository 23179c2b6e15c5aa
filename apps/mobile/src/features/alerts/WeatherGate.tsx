import type { Place } from '@goodcheck/contracts/weather';
import { isAdmin } from '@goodcheck/rules/access';
import { planLimits } from '@goodcheck/rules/plans';
import { WEATHER_LIMIT_REASON } from '@goodcheck/rules/weather';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, EmptyState } from '../../design-system';
import { useHub } from '../../shell/context';
import { useSite } from '../map/use-site';

interface Props {
  /** For a screen that does not scroll by itself. */
  scroll?: boolean;
  children: (site: Place) => ReactNode;
}

/** Shows weather once the hub has the plan and the location for it, and else what is missing. */
export function WeatherGate({ scroll, children }: Props) {
  const navigation = useNavigation();
  const { plan, role } = useHub();
  const site = useSite();

  if (!planLimits[plan].weather) {
    const next = role === 'owner' ? '' : ' Ask the hub’s owner to upgrade.';
    return (
      <EmptyState
        scroll={scroll}
        icon="thunderstorm-outline"
        title="Weather alerts come with Pro"
        text={`Storm warnings reach the whole crew at once, with live radar.${next}`}
      >
        {role === 'owner' && (
          <Button
            label="Upgrade to Pro"
            onPress={() => navigation.navigate('Plan', { reason: WEATHER_LIMIT_REASON })}
          />
        )}
      </EmptyState>
    );
  }
  if (site) return children(site);
  return (
    <EmptyState
      scroll={scroll}
      icon="location-outline"
      title="Set hub location"
      text={`Alerts and radar need to know where the site is.${isAdmin(role) ? '' : ' Ask an admin to set it.'}`}
    >
      {isAdmin(role) && (
        <Button label="Set location" onPress={() => navigation.navigate('HubLocation')} />
      )}
    </EmptyState>
  );
}
