import { describe, expect, it } from 'vitest';
import {
  ALLERGEN_CODES,
  buildStaffQuestion,
  buildWaiterCard,
  createAllergyItem,
  type DietItem,
  LANGUAGE_CODES,
} from '../src';
import { computeDishVerdict, createDietItem, createFoodItem } from './dish-builders';

function listCardEntries(items: DietItem[], language: string, cuisineLanguage?: string) {
  return buildWaiterCard({ people: [{ items }], language, cuisineLanguage }).sections.flatMap(
    ({ entries }) => entries,
  );
}

function buildQuestion(item: DietItem, ingredients: string[]) {
  const [reason] = computeDishVerdict({ ingredients }, [item]).reasons;
  return buildStaffQuestion({ item, reason, language: 'en' }).question;
}

describe('waiter card', () => {
  it.each(LANGUAGE_CODES)('has a distinct %s label for each allergen', (language) => {
    const entries = listCardEntries(ALLERGEN_CODES.map(createAllergyItem), language);
    expect(new Set(entries.map(({ text }) => text)).size).toBe(14);
  });

  it('names a lexicon food in the language of the card', () => {
    expect(listCardEntries([createFoodItem('buckwheat')], 'it')).toMatchObject([{ text: 'Grano saraceno' }]);
  });

  it('shows a custom item as typed and marks it untranslated', () => {
    const item = { id: 'custom', kind: 'custom', label: 'zorblat', severity: 'allergy' };
    expect(listCardEntries([item], 'ja')).toMatchObject([{ text: 'zorblat', isUntranslated: true }]);
  });

  it('uses English for an unsupported language', () => {
    expect(buildWaiterCard({ people: [], language: 'sw' }).language).toBe('en');
  });

  it('lists the hidden sources of the cuisine in the language of the card', () => {
    expect(listCardEntries([createAllergyItem('gluten')], 'en', 'ja')[0].note).toContain('soy sauce');
  });

  it('orders the sections by severity', () => {
    const items = [createDietItem('vegan'), createFoodItem('kiwi', 'avoid'), createAllergyItem('fish')];
    const { sections } = buildWaiterCard({ people: [{ items }], language: 'en' });
    expect(sections.map(({ kind }) => kind)).toEqual(['allergy', 'avoid', 'diet']);
  });

  it('inserts a name literally', () => {
    const people = [{ name: '$& {food}', items: [createFoodItem('kiwi', 'avoid')] }];
    expect(buildWaiterCard({ people, language: 'en' }).sections[0].heading).toBe(
      '$& {food} prefers not to eat:',
    );
  });
});

describe('staff question', () => {
  const peanutAllergy = createAllergyItem('peanuts');

  it('quotes a composite ingredient', () => {
    expect(buildQuestion(peanutAllergy, ['house sauce'])).toBe('Does “house sauce” contain peanuts?');
  });

  it('asks about the whole dish when it has no ingredients', () => {
    expect(buildQuestion(peanutAllergy, [])).toBe('Does this dish contain peanuts?');
  });

  it('asks about traces for a precautionary statement', () => {
    expect(buildQuestion(peanutAllergy, ['rice', 'may contain peanuts'])).toContain('traces of peanuts');
  });

  it('asks about gluten for the coeliac diet', () => {
    expect(buildQuestion(createDietItem('coeliac'), [])).toContain('Does this dish contain gluten');
  });
});
