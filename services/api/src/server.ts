import { fileURLToPath } from 'node:url';
import { systemClock } from '@goodcheck/rules/clock';
import { config as loadDotEnv } from 'dotenv';
import { assembleApp } from './app';
import { migrate } from './migrate';
import { readSettings } from './settings';

try {
  loadDotEnv({ quiet: true });
  const settings = readSettings(process.env);
  await migrate(settings.DATABASE_URL);
  const { app } = await assembleApp(settings, {
    clock: systemClock,
    webRoot: fileURLToPath(new URL('../../../apps/mobile/dist', import.meta.url)),
  });
  await app.listen({ host: settings.HOST, port: settings.PORT });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
} catch (error) {
  const { message, code = '' } = error as NodeJS.ErrnoException;
  console.error(`Goodcheck could not start.\n${message || code}`);
  process.exit(1);
}
