import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGE_CODES } from '@menu/food';
import { serialiseClassifier } from '../classifier/classifier-file';
import { loadClassifierFile } from '../classifier/predict-allergens';
import { trainClassifier } from '../classifier/train-classifier';
import { listTrainingWords } from '../classifier/training-words';
import {
  CLASSIFIER_DIRECTORY,
  computeLexiconHash,
  computeTrainingHash,
  VERSION_FILE,
} from '../content-hashes';

function writeJsonFile(filePath: string, content: unknown): void {
  writeFileSync(filePath, `${JSON.stringify(content, undefined, 2)}\n`);
}

for (const language of LANGUAGE_CODES) {
  const filePath = path.join(CLASSIFIER_DIRECTORY, `${language}.json`);
  const trainingHash = computeTrainingHash(language);
  if (existsSync(filePath) && loadClassifierFile(language).trainingHash === trainingHash) continue;

  const words = listTrainingWords(language);
  writeJsonFile(filePath, serialiseClassifier(trainClassifier(words), trainingHash));
  console.log(`Trained ${language} on ${words.length} words`);
}

const hash = computeLexiconHash();
writeJsonFile(VERSION_FILE, { hash });
console.log(`Lexicon version ${hash}`);
