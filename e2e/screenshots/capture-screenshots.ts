// Usage: npm run screenshots -- [--feature NAME] [--theme light] [--language de] [--width 320] [--output DIR]
// Every option except --output can be repeated.
import { LANGUAGE_CODES } from '@menu/food';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { exitWithError } from '../../apps/server/src/startup-error';
import { openPreviewPage, type PageOptions } from '../harness/preview-page';
import { runWithPreview, type Preview } from '../harness/run-with-preview';
import type { ScenarioContext, ScenarioPage } from './scenario';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
const FEATURE_NAMES = readdirSync(SCENARIO_DIRECTORY).map((fileName) => path.parse(fileName).name);
const ANIMATION_DURATION_MS = 500;

const { values } = parseArgs({
  options: {
    feature: { type: 'string', multiple: true, default: FEATURE_NAMES },
    theme: { type: 'string', multiple: true, default: ['light', 'dark'] },
    language: { type: 'string', multiple: true, default: ['en'] },
    width: { type: 'string', multiple: true, default: ['390'] },
    output: { type: 'string', default: 'dist/screenshots' },
  },
});

const variantSchema = z.object({
  theme: z.enum(['light', 'dark']),
  language: z.enum(LANGUAGE_CODES),
  width: z.coerce.number().int().min(320),
});

async function runScenario(preview: Preview, featureName: string, variant: PageOptions): Promise<void> {
  const outputDirectory = path.resolve(
    values.output,
    `${variant.language}-${variant.width}-${variant.theme}`,
  );
  const openPages: ScenarioPage[] = [];

  const context: ScenarioContext = {
    server: preview.server,
    async openApp(options) {
      const app = await openPreviewPage(preview, { ...variant, ...options });
      async function saveScreenshot(name: string): Promise<void> {
        await app.page.waitForTimeout(ANIMATION_DURATION_MS);
        await app.page.screenshot({ path: path.join(outputDirectory, `${featureName}-${name}.png`) });
      }
      const scenarioPage = { ...app, saveScreenshot };
      openPages.push(scenarioPage);
      return scenarioPage;
    },
  };

  try {
    const { captureScreens } = await import(path.join(SCENARIO_DIRECTORY, `${featureName}.ts`));
    await captureScreens(context);
    console.log(`${featureName}: ${outputDirectory}`);
  } catch (error) {
    await openPages.at(-1)?.saveScreenshot('failure');
    console.error(`${featureName} failed; its last screen is in ${outputDirectory}`, error);
    process.exitCode = 1;
  }
  await Promise.all(openPages.map(({ page }) => page.close()));
}

const variants = values.language.flatMap((language) =>
  values.width.flatMap((width) =>
    values.theme.map((theme) => variantSchema.parse({ language, width, theme })),
  ),
);

runWithPreview({}, async (preview) => {
  for (const variant of variants) {
    for (const featureName of values.feature) await runScenario(preview, featureName, variant);
  }
}).catch(exitWithError);
