import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { glob } from 'tinyglobby';
import { fromRoot } from './paths';
import { SetupError } from './setup-error';

/** Runs a program from the project's root with its output showing, and fails if it does. */
export async function run(
  program: string,
  args: string[],
  options: SpawnOptions = {},
): Promise<void> {
  const child = spawn(program, args, { cwd: fromRoot(), stdio: 'inherit', ...options });
  const [code] = (await once(child, 'exit')) as [number | null];
  if (code !== 0) throw new SetupError(`Failed: ${[program, ...args.slice(0, 4)].join(' ')}`);
}

export async function runNodeTests(patterns: string[], flags: string[] = []): Promise<void> {
  const files = await glob(patterns, { cwd: fromRoot(), ignore: '**/node_modules' });
  await run('node', [
    '--import',
    'tsx',
    '--test',
    '--test-reporter=spec',
    ...flags,
    ...files.sort(),
  ]);
}
