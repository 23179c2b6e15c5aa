import { systemClock } from '@goodcheck/rules/clock';
import { openWeatherService } from '../../dev/server/weather/service';
import { test as base } from './fixtures';

/** Tests whose server asks the weather stand-in. */
export const test = base.extend<{ weather: Awaited<ReturnType<typeof openWeatherService>> }>({
  // eslint-disable-next-line no-empty-pattern -- how Playwright takes a fixture that needs no other
  weather: async ({}, use) => {
    const service = await openWeatherService(systemClock);
    await use(service);
    await service.close();
  },
  serverOptions: ({ weather }, use) =>
    use({ env: { ...weather.env, WEATHER_POLL_SECONDS: '0.5' } }),
});
