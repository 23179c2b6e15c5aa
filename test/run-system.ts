import { runNodeTests } from './support/command';
import { runCommand } from './support/setup-error';

runCommand(() => runNodeTests(['test/system/**/*.test.ts'], ['--test-concurrency=1']));
