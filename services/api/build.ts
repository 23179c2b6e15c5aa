import { build } from 'esbuild';
import manifest from './package.json';

// Workspace packages are TypeScript source, so they go into the bundle. The rest stay outside.
await build({
  entryPoints: ['src/server.ts', 'src/pro.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@goodcheck/')),
});
