import { availableParallelism } from 'node:os';
import { findChromium } from './support/chromium';
import { run, runNodeTests } from './support/command';
import { createDatabase } from './support/postgres';
import { runCommand } from './support/setup-error';

runCommand(async () => {
  findChromium();
  await (await createDatabase()).drop();

  await runNodeTests(
    ['{apps,packages,services,dev,test,bench}/**/*.test.ts', '!test/{system,phone}/**'],
    [`--test-concurrency=${availableParallelism()}`],
  );
  await run('npm', ['run', 'build', '-w', '@goodcheck/mobile', '-w', '@goodcheck/dev']);
  await run('npx', ['playwright', 'test', '-c', 'test']);
});
