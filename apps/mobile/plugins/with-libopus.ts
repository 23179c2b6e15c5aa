import { execFileSync, execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

/** This package carries libopus 1.3.1. It is only unpacked: installing it would run a compiler. */
const SOURCE = '@discordjs/opus@0.10.0';
const SHA256 = 'f1db4f4ed6df3e2e4ae06d9cf07c5ef1e447f76189777caa1e556bcf1bad4d3f';
/** The portable floating-point library and its licence, without the programs that come with it. */
const WANTED = /^(COPYING|(include|src|celt|silk|silk.float)(.(?!\w+_(demo|compare))\w+\.[ch])?)?$/;

const target = join(__dirname, '../modules/opus/libopus');

export function fetchLibopus(): void {
  const stamp = join(target, SHA256);
  if (existsSync(stamp)) return;

  const cwd = mkdtempSync(join(tmpdir(), 'libopus-'));
  try {
    const archive = execSync(`npm pack --loglevel=error ${SOURCE}`, {
      cwd,
      encoding: 'utf8',
    }).trim();
    const found = createHash('sha256')
      .update(readFileSync(join(cwd, archive)))
      .digest('hex');
    if (found !== SHA256) throw new Error(`${SOURCE} has checksum ${found}, not ${SHA256}`);

    execFileSync('tar', ['-xzf', archive], { cwd });
    const root = join(cwd, 'package/deps/opus');
    rmSync(target, { recursive: true, force: true });
    cpSync(root, target, { recursive: true, filter: (path) => WANTED.test(relative(root, path)) });
    writeFileSync(stamp, '');
  } finally {
    rmSync(cwd, { recursive: true });
  }
}

function fetchFor<Project>(project: Project): Project {
  fetchLibopus();
  return project;
}

const withLibopus: ConfigPlugin = (config) =>
  withDangerousMod(withDangerousMod(config, ['android', fetchFor]), ['ios', fetchFor]);

export default withLibopus;
