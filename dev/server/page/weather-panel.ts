import type { Clock } from '@goodcheck/rules/clock';
import { cancellation, update, warning, type Properties } from '../weather/bulletins';
import { outage, type WeatherService } from '../weather/service';
import type { Panel } from './dev-page';

const advisory = {
  event: 'Wind Advisory',
  severity: 'Moderate',
  description: '* WHAT...West winds 20 to 30 mph with gusts up to 45 mph.',
  instruction: 'Secure tents, flags and anything loose.',
};

export function weatherPanel(service: WeatherService, clock: Clock): Panel {
  const reissue = (next: (now: number, earlier: Properties) => Properties) => () => {
    service.active = service.active
      .filter(({ messageType }) => messageType !== 'Cancel')
      .map((earlier) => next(clock.now(), earlier));
  };
  return {
    title: 'Weather service',
    status() {
      const lines = service.active.map(({ messageType, severity, event }) =>
        [messageType, severity, event].join(' · '),
      );
      if (service.fault) return 'It is failing.';
      return lines.join('\n') || 'All is calm. A storm covers every Pro hub in the United States.';
    },
    buttons: {
      'Start a storm': () => service.active.push(warning(clock.now())),
      'Issue an advisory': () => service.active.push(warning(clock.now(), advisory)),
      Update: reissue(update),
      'Make it Extreme': reissue((now, earlier) => update(now, earlier, { severity: 'Extreme' })),
      Cancel: reissue(cancellation),
      Fail: () => (service.fault = outage),
      Recover: () => (service.fault = undefined),
    },
  };
}
