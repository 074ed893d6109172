import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { runExpo } from '../harness/run-expo';

/** Source map paths are relative to the repository. */
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|e2e|bench|apps\/server|apps\/mobile\/test)\/|node_modules\/(react-native-web|sql\.js)\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Exports both Hermes bundles, and checks that they contain the app and no development code. */
export async function checkBundles(outputDirectory: string, serverUrl: string): Promise<void> {
  // Expo ships no Hermes compiler for Linux on Arm.
  const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await runExpo(
    'apps/mobile',
    ['export', '--source-maps', '--output-dir', outputDirectory, ...bytecodeArguments],
    { EXPO_PUBLIC_API_URL: serverUrl },
  );

  for (const platform of ['ios', 'android']) {
    const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
    const sources = readdirSync(bundleDirectory)
      .filter((fileName) => fileName.endsWith('.map'))
      .flatMap(
        (fileName) =>
          sourceMapSchema.parse(JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')))
            .sources,
      );
    assert.ok(sources.includes('/apps/mobile/src/app.tsx'), `The ${platform} bundle lacks the app's source`);
    assert.deepEqual(
      sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
      [],
    );
  }
}
