import type { Alert } from '@goodcheck/contracts/weather';
import { createAlarm, SECOND } from '@goodcheck/rules/clock';
import { isAtLeast } from '@goodcheck/rules/weather';
import type { Notifications } from '../push/notifications';
import type { OnPush } from '../push/push-service';
import type { Base } from '../station/base';
import { isBlocking, type Weather } from './weather';

const REPEAT_MS = 30 * SECOND;

/** Makes alerts heard, felt and seen: a severe one until it is acknowledged, a lesser one once. */
export function soundAlerts(
  base: Base,
  weather: Weather,
  onPush: OnPush,
  notifications: Notifications,
): void {
  const repeat = createAlarm(base.ports.clock);

  function sound() {
    notifications.sound('alert');
    repeat.set(REPEAT_MS, sound);
  }

  const raise = ({ eventId, requiresAck, event, hubId, hubName, instruction, headline }: Alert) =>
    notifications.raise({
      id: eventId,
      kind: requiresAck ? 'alert' : 'message',
      title: `${event} · ${hubName}`,
      body: instruction || headline,
      opens: { hubId, tab: 'Alerts' },
    });

  base.onStop(
    repeat.clear,
    weather.state.subscribe(({ alerts }, { alerts: earlier }) => {
      const [blocking, before] = [alerts.filter(isBlocking), earlier.filter(isBlocking)];
      for (const { eventId } of before)
        if (!blocking.some((still) => still.eventId === eventId)) notifications.withdraw(eventId);

      const fresh = blocking.filter(
        ({ eventId, severity }) =>
          !before.some((old) => old.eventId === eventId && isAtLeast(old.severity, severity)),
      );
      fresh.forEach(raise);
      if (fresh.length > 0) sound();
      if (blocking.length === 0) repeat.clear();
    }),
    onPush('alert.new', (alert) => {
      if (alert.requiresAck) return;
      raise(alert);
      notifications.sound('message');
      base.notices.show({ tone: 'warning', text: `${alert.event} for ${alert.hubName}.` });
    }),
  );
}
