import { assembleApp } from '@goodcheck/api/app';
import { migrate } from '@goodcheck/api/migrate';
import { readSettings } from '@goodcheck/api/settings';
import { createFakeStore } from '@goodcheck/test/fakes/billing';
import { createJumpingClock } from '@goodcheck/test/fakes/clock';
import { openMailbox } from '@goodcheck/test/fakes/mailbox';
import { freePort } from '@goodcheck/test/support/ports';
import { createDatabase } from '@goodcheck/test/support/postgres';
import { runCommand, SetupError } from '@goodcheck/test/support/setup-error';
import { startBundler } from './bundler';
import { RESPONDER, seedDemoHub } from './demo-hub';
import { clockPanel } from './page/clock-panel';
import { cloudPanel } from './page/cloud-panel';
import { devPage } from './page/dev-page';
import { pushPanel } from './page/push-panel';
import { storePanel } from './page/store-panel';
import { weatherPanel } from './page/weather-panel';
import { startResponder } from './responder';
import { serveTestLogins } from './test-logins';
import { openWeatherService } from './weather/service';

function portFrom(setting: string, usual: number): Promise<number> {
  const port = Number(process.env[setting] ?? usual);
  return freePort(port).catch(() => {
    throw new SetupError(
      `Port ${port} is taken. Stop what is using it, or run: ${setting}=${port + 10} npm run dev`,
    );
  });
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => process.exit());

runCommand(async () => {
  const [apiPort, webPort] = await Promise.all([
    portFrom('PORT', 3000),
    portFrom('WEB_PORT', 8081),
  ]);
  const serverUrl = `http://localhost:${apiPort}`;
  const appUrl = `http://localhost:${webPort}`;

  console.log('1/3 Preparing the database…');
  const database = await createDatabase('dev');
  await migrate(database.url);

  console.log('2/3 Starting the server…');
  const mailbox = await openMailbox();
  const clock = createJumpingClock();
  const weather = await openWeatherService(clock);
  const settings = readSettings({
    DATABASE_URL: database.url,
    PUBLIC_URL: appUrl,
    APP_SECRET: 'a secret that is only ever used in development',
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Goodcheck <radio@example.com>',
    LOG_LEVEL: 'warn',
    ...weather.env,
    WEATHER_POLL_SECONDS: '3',
  });
  const store = createFakeStore(clock);
  const { app, ctx } = await assembleApp(settings, { clock, verifyReceipt: store.verifyReceipt });
  await seedDemoHub(ctx);
  serveTestLogins(app, ctx);
  await app.register(devPage, {
    appUrl,
    mailbox,
    panels: [
      cloudPanel(app),
      weatherPanel(weather, clock),
      clockPanel(clock),
      storePanel(store),
      pushPanel(app),
    ],
  });
  await app.listen({ host: 'localhost', port: apiPort });
  await startResponder(ctx, serverUrl);

  console.log('3/3 Bundling the app. The first time takes a minute or two…');
  await startBundler(webPort, serverUrl);

  console.log(`
Goodcheck is ready.

  App       ${appUrl}
  Mailbox   ${serverUrl}/dev/mail
  Controls  ${serverUrl}/dev

Pick a test login and hold the button: ${RESPONDER} answers when you are alone on a channel.
A second tab is a second person; wear headphones. Ctrl-C stops everything.
`);
});
