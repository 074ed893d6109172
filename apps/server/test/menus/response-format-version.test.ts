import { hash } from 'node:crypto';
import path from 'node:path';
import { buildSync } from 'esbuild';
import { expect, test } from 'vitest';
import { dependencies } from '../../package.json';
import { RESPONSE_FORMAT_VERSION } from '../../src/menus/response-format-version';

test('RESPONSE_FORMAT_VERSION is the hash of buildMenuResponse and its imports', () => {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, '../../src/menus/build-menu-response.ts')],
    bundle: true,
    // The analyser version, which is also in the cache key, covers @menu/food and @menu/models.
    external: Object.keys(dependencies).filter((name) => name !== '@menu/contract'),
    platform: 'node',
    format: 'esm',
    minifyWhitespace: true,
    write: false,
  });
  const expectedVersion = hash('sha256', outputFiles[0].text).slice(0, 12);
  expect(RESPONSE_FORMAT_VERSION, 'Update src/menus/response-format-version.ts').toBe(expectedVersion);
});
