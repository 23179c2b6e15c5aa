import { DAY, HOUR, MINUTE } from '@goodcheck/rules/clock';
import type { MovableClock } from '@goodcheck/test/fakes/clock';
import type { Panel } from './dev-page';

export const clockPanel = (clock: MovableClock): Panel => ({
  title: 'Server clock',
  status: () =>
    `It is ${new Date(clock.now()).toLocaleString()}. Move it on to end a code, an invite or a trial. A restart sets it back.`,
  buttons: {
    '+10 minutes': () => clock.advance(10 * MINUTE),
    '+1 hour': () => clock.advance(HOUR),
    '+1 day': () => clock.advance(DAY),
    '+12 days': () => clock.advance(12 * DAY),
    '+15 days': () => clock.advance(15 * DAY),
  },
});
