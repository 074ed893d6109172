import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { LANGUAGE_CODES, type LanguageCode, matchTerms, translateText, type Translation } from '../src';
import { PARAPHRASE_LOADERS, STOP_WORD_LOADERS } from '../src/data/data-loaders';
import { getNameEntries } from '../src/lexicon/food-names';
import { getGrammar } from '../src/lexicon/load-dictionary';
import { PROPERTY_OPTIONS } from './arbitraries';
import { summariseDish } from './dish-builders';

const BASE_FOODS = ['rice', 'carrots', 'chicken', 'potatoes', 'salmon', 'tofu', 'spinach', 'lentils'];
const ADDED_FOODS = ['almonds', 'cheese', 'prawns', 'lemon', 'butter', 'garlic', 'squid', 'honey'];
// prettier-ignore
const ALLERGENS = ['gluten', 'peanuts', 'hazelnuts', 'eggs', 'sesame', 'celery', 'mustard', 'lupin', 'sulphites'];
const STATEMENTS = [
  '{base} with {added}',
  '{base} and {added} without {allergen}',
  '{base}, {added} (may contain {allergen})',
];
const UNKNOWN_WORDS = ['Zorblat', 'vronk'];
const JOINING_TEMPLATE_KEYS = ['and', 'or', 'comma', 'of', 'with', 'in', 'without'];

function selectFrom<Value>(values: readonly Value[]): fc.Arbitrary<Value> {
  return fc.nat(values.length - 1).map((index) => values[index] as Value);
}

function createStatementArbitrary(language: LanguageCode): fc.Arbitrary<string> {
  return fc
    .record<Record<string, string>>({
      statement: selectFrom(STATEMENTS),
      base: selectFrom(BASE_FOODS),
      added: selectFrom(ADDED_FOODS),
      allergen: selectFrom(ALLERGENS),
    })
    .map((values) => values.statement.replace(/\{(\w+)\}/g, (_, name) => values[name]))
    .map((englishText) => translateText(englishText, 'en', language).text);
}

/** Names, varieties, stop words and unknown words, joined by spaces or by the language's own connectives. */
function createWordSequenceArbitrary(language: LanguageCode): fc.Arbitrary<string> {
  const entries = Object.values(getNameEntries(language));
  const { templates } = getGrammar(language);
  const wordArbitrary = fc.oneof(
    { weight: 6, arbitrary: selectFrom(entries.map(({ name }) => name)) },
    { weight: 2, arbitrary: selectFrom(entries.flatMap(({ name, varieties }) => varieties ?? name)) },
    { weight: 1, arbitrary: selectFrom(STOP_WORD_LOADERS[language]()) },
    { weight: 1, arbitrary: selectFrom(UNKNOWN_WORDS) },
  );
  const templateArbitrary = fc.oneof(
    fc.constant('{head} {object}'),
    selectFrom(JOINING_TEMPLATE_KEYS.map((key) => templates[key])),
  );
  return fc
    .tuple(wordArbitrary, fc.array(fc.tuple(templateArbitrary, wordArbitrary), { maxLength: 5 }))
    .map(([firstWord, links]) =>
      links.reduce(
        (head, [template, word]) =>
          template.replace(/\{(head|object)[^}]*\}/g, (_, slot) => (slot === 'head' ? head : word)),
        firstWord,
      ),
    );
}

/** The words of the text that are neither function words nor removed by a paraphrase, as "our" is. */
function listContentTerms(text: string, language: LanguageCode) {
  const { phrases } = PARAPHRASE_LOADERS[language]();
  return matchTerms(text, language).filter(({ type, marker, start, end }) => {
    const word = text.slice(start, end).toLowerCase();
    return (type === 'known' || type === 'unknown') && !marker && phrases[word] !== '';
  });
}

describe.each(LANGUAGE_CODES)('translation from %s into every language', (from) => {
  function assertForEveryTarget(
    textArbitrary: fc.Arbitrary<string>,
    assertTranslation: (text: string, translation: Translation, to: LanguageCode, message: string) => void,
  ) {
    const property = fc.property(fc.noBias(textArbitrary), (text) => {
      for (const to of LANGUAGE_CODES.filter((language) => language !== from)) {
        const translation = translateText(text, from, to);
        assertTranslation(text, translation, to, `${to}: ${translation.text}`);
      }
    });
    fc.assert(property, {
      seed: PROPERTY_OPTIONS.seed + LANGUAGE_CODES.indexOf(from),
      numRuns: 12,
    });
  }

  function assertValueIsKept(
    textArbitrary: fc.Arbitrary<string>,
    extractValue: (text: string, language: LanguageCode) => unknown,
  ) {
    assertForEveryTarget(textArbitrary, (text, translation, to, message) =>
      expect(extractValue(translation.text, to), message).toEqual(extractValue(text, from)),
    );
  }

  it('keeps the allergens that are named, denied and possible', () => {
    assertValueIsKept(createStatementArbitrary(from), (text, language) => {
      const { contains, possible } = summariseDish({ ingredients: [text] }, language);
      return { contains, possible };
    });
  });

  it('keeps the number of foods', () => {
    assertValueIsKept(
      createStatementArbitrary(from),
      (text, language) => matchTerms(text, language).filter(({ foods }) => foods.length > 0).length,
    );
  });

  it('keeps every number', () => {
    const textArbitrary = fc
      .tuple(fc.nat(99), createStatementArbitrary(from), fc.nat(999))
      .map(([count, text, weight]) => `${count} ${text}, ${weight}g`);
    assertValueIsKept(textArbitrary, (text) => text.match(/\d+/g)?.sort());
  });

  it('gives every source word a counterpart', () => {
    assertForEveryTarget(
      createWordSequenceArbitrary(from),
      (text, { text: output, alignments = [] }, _, message) => {
        const droppedWords = listContentTerms(text, from)
          .filter(
            ({ start, end }) =>
              !alignments.some(([sourceStart, sourceEnd]) => sourceStart < end && sourceEnd > start),
          )
          .map(({ start, end }) => text.slice(start, end))
          .filter((word) => !output.toLowerCase().includes(word.toLowerCase()));
        expect(droppedWords, message).toEqual([]);
      },
    );
  });

  it('adds no word other than the connectives of the target language', () => {
    assertForEveryTarget(
      createWordSequenceArbitrary(from),
      (text, { text: output, alignments = [] }, to, message) => {
        const { templates, contractions, markers, wordSeparation } = getGrammar(to);
        const permittedText = JSON.stringify([
          text,
          Object.values(templates),
          contractions,
          markers.et_cetera,
        ]).toLowerCase();
        const unalignedText = alignments.reduce(
          (remainder, [, , start, end]) =>
            remainder.slice(0, start) + ' '.repeat(end - start) + remainder.slice(end),
          output,
        );
        const addedWords = (
          unalignedText.match(wordSeparation === 'none' ? /\p{L}/gu : /\p{L}+/gu) ?? []
        ).filter((word) => !permittedText.includes(word.toLocaleLowerCase(to)) && !text.includes(word));
        expect(addedWords, message).toEqual([]);
      },
    );
  });
});
