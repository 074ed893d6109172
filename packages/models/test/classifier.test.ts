import { LANGUAGE_CODES, LEXICON_VERSION, summariseAllergens } from '@menu/food';
import { beforeAll, describe, expect, it } from 'vitest';
import { loadModels, type Models } from '../src';
import { loadClassifierFile } from '../src/classifier/predict-allergens';
import { trainClassifier } from '../src/classifier/train-classifier';
import { listTrainingWords } from '../src/classifier/training-words';
import { computeLexiconHash, computeTrainingHash } from '../src/content-hashes';

let models: Models;

beforeAll(async () => {
  models = await loadModels();
});

function analyseIngredient(ingredient: string, language: string) {
  return models.analyseDish({ name: '', ingredients: [ingredient] }, [language]);
}

describe('generated files (run `npm run train` when these fail)', () => {
  it.each(LANGUAGE_CODES)('has a %s classifier trained on the current lexicon', (language) => {
    expect(loadClassifierFile(language).trainingHash).toBe(computeTrainingHash(language));
  });

  it('has the version of the current data and source', () => {
    expect(LEXICON_VERSION).toBe(computeLexiconHash());
  });
});

describe('training', () => {
  it('gives the same weights for the same words', () => {
    const words = listTrainingWords('it').slice(0, 300);
    const [firstWeights, secondWeights] = [trainClassifier(words), trainClassifier(words)].map(
      ({ weights }) => Buffer.from(weights),
    );
    expect(firstWeights.equals(secondWeights)).toBe(true);
  });
});

describe('prediction', () => {
  it.each([
    ['it', 'arachdi', 'peanuts'],
    ['en', 'mozarrella', 'milk'],
    ['es', 'mejiliones', 'molluscs'],
    ['de', 'Garnlen', 'crustaceans'],
  ])('warns that %s "%s" may be %s', (language, word, allergen) => {
    const { contains, possible } = summariseAllergens(analyseIngredient(word, language));
    expect([...contains, ...possible]).toContain(allergen);
  });

  it('quotes the word', () => {
    expect(analyseIngredient('olio di arachdi', 'it').evidence).toContainEqual(
      expect.objectContaining({ kind: 'predicted', quote: 'arachdi' }),
    );
  });

  it('leaves the word unrecognised for every other allergen', () => {
    expect(summariseAllergens(analyseIngredient('arachdi', 'it')).clear).toEqual([]);
  });

  it('is not applied to a word that the lexicon knows', () => {
    expect(analyseIngredient('nutmeg', 'en').evidence.map(({ kind }) => kind)).toEqual(['named']);
  });
});
