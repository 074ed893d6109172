import { rmSync } from 'node:fs';
import { buildSync } from 'esbuild';
import { dependencies } from './package.json';

const OUTPUT_DIRECTORY = 'dist';

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
buildSync({
  entryPoints: ['src/main.ts', 'src/*-worker.ts', 'src/commands/*.ts'],
  outbase: 'src',
  outdir: OUTPUT_DIRECTORY,
  // Workspace packages are TypeScript source and so are bundled. Installed packages load from node_modules.
  bundle: true,
  external: [
    '@menu/server/package.json',
    ...Object.keys(dependencies).filter((name) => !name.startsWith('@menu/')),
  ],
  // Data inlined as object literals would stay in memory as source text too.
  loader: { '.json': 'copy' },
  assetNames: 'data/[name]-[hash]',
  platform: 'node',
  target: 'node20',
  logLevel: 'info',
});
