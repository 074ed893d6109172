import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { LanguageCode } from '@menu/food';
import { listTrainingWords } from './classifier/training-words';

const PACKAGES_DIRECTORY = path.resolve(__dirname, '../..');

export const VERSION_FILE = path.join(PACKAGES_DIRECTORY, 'food/data/version.json');
export const CLASSIFIER_DIRECTORY = path.join(PACKAGES_DIRECTORY, 'models/classifiers');

/** Line endings are normalised, because Git may convert them on checkout. */
function readSourceFiles(directory: string): string[] {
  return readdirSync(path.join(PACKAGES_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /(?<!\.test)\.(ts|json)$/.test(fileName))
    .map((fileName) => path.join(PACKAGES_DIRECTORY, directory, fileName))
    .filter((filePath) => filePath !== VERSION_FILE)
    .sort()
    .map((filePath) => readFileSync(filePath, 'utf8').replaceAll('\r\n', '\n'));
}

function computeHash(content: unknown): string {
  return createHash('sha256').update(JSON.stringify(content)).digest('hex').slice(0, 12);
}

/** Changes with anything that can change a dish's facts or translation. */
export function computeLexiconHash(): string {
  return computeHash(['food/data', 'food/src', 'models/src'].map(readSourceFiles));
}

export function computeTrainingHash(language: LanguageCode): string {
  return computeHash([listTrainingWords(language), readSourceFiles('models/src/classifier')]);
}
