import { getCertainAllergens } from '../graph/composition';
import { getCoreEntries, isMenuWord } from '../graph/food-graph';
import { removeDuplicates } from '../graph/id-lists';
import { type LanguageCode, resolveLanguage } from '../languages';
import { getFoodName } from '../lexicon/food-names';
import { matchTerms } from '../lexicon/match-terms';
import { capitaliseText } from './capitalise-text';
import { describeDish } from './describe-dish';
import { expandEnglishNames } from './expand-english-names';
import { type Fragment, joinFragments } from './fill-template';
import { generateClauses } from './generate-clauses';
import { createGenerationContext } from './generation-context';
import type { LanguagePair } from './language-pair';
import { normaliseTerms } from './normalise-terms';
import { getSourceRange, type ParaphrasedText, paraphraseText } from './paraphrase-text';
import { parseClauses } from './parse-clauses';
import type { Word } from './syntax-tree';
import { tagWords } from './tag-words';
import type { Translation } from './translation';
import { hasKind, isFood } from './word-roles';

/** A proper name counts as one word, however long it is. */
function isMostlyUnknown(words: readonly Word[]): boolean {
  let balance = 0;
  for (const { role, text, foodId, isProperName } of words) {
    if (foodId) balance++;
    if (role === 'unknown') balance -= isProperName ? 1 : text.split(' ').length;
  }
  return balance < 0;
}

function listFoodIds(text: string, language: LanguageCode): string[] {
  return matchTerms(text, language).flatMap(({ foods }) => foods.map(({ foodId }) => foodId));
}

function createOriginalTranslation(text: string, { from, to }: LanguagePair): Translation {
  const foodIds = listFoodIds(text, from).filter((foodId) => !isMenuWord(foodId));
  const recognisedFoods = removeDuplicates(foodIds.flatMap((foodId) => getFoodName(foodId, to) ?? []));
  return { text, isOriginal: true, ...(recognisedFoods.length > 0 && { recognisedFoods }) };
}

/** Two foods can join into the name of a third: butter with almonds must not become "almond butter". */
function keepsAllergens(fragments: readonly Fragment[], language: LanguageCode): boolean {
  if (fragments.filter(({ word }) => isFood(word)).length < 2) return true;
  const translatedFragments = fragments.map((fragment) =>
    !fragment.word || fragment.word.nameOrigin === 'target' ? fragment : { text: ',' },
  );
  const foodIds = translatedFragments.flatMap(({ word }) => word?.foodId ?? []);
  const serialiseAllergens = (ids: readonly string[]): string =>
    removeDuplicates(ids.flatMap(getCertainAllergens)).sort().join();
  const joinedAllergens = serialiseAllergens(listFoodIds(joinFragments(translatedFragments), language));
  if (joinedAllergens === serialiseAllergens(foodIds)) return true;
  const separateIds = translatedFragments.flatMap(({ word, text }) =>
    word ? listFoodIds(text, language) : [],
  );
  return joinedAllergens === serialiseAllergens(separateIds);
}

/** A food that keeps its own name is as unknown to the reader as any word, unless a gloss describes it. */
function isUntranslated({ role, foodId, nameOrigin }: Word, language: LanguageCode): boolean {
  return (
    role === 'unknown' ||
    (foodId !== undefined && nameOrigin === 'source' && describeDish(foodId, language) === '')
  );
}

function locateWords(
  fragments: readonly Fragment[],
  paraphrase: ParaphrasedText,
  language: LanguageCode,
): Pick<Translation, 'unknownRanges' | 'alignments'> {
  const unknownRanges: [number, number][] = [];
  const alignments: [number, number, number, number][] = [];
  let offset = 0;
  for (const { text, word } of fragments) {
    if (word && isUntranslated(word, language)) unknownRanges.push([offset, offset + text.length]);
    if (word && word.role !== 'number')
      alignments.push([...getSourceRange(word.start, word.end, paraphrase), offset, offset + text.length]);
    offset += text.length;
  }
  return { ...(unknownRanges.length > 0 && { unknownRanges }), ...(alignments.length > 0 && { alignments }) };
}

/** Describes each food that keeps its own name, and each of a cuisine's dishes that has only a general one. */
function listGlosses(words: readonly Word[], language: LanguageCode): Pick<Translation, 'glosses'> {
  const glosses: NonNullable<Translation['glosses']> = [];
  for (const word of words) {
    const { foodId, nameOrigin, entry, varietyName } = word;
    if (!foodId || getCoreEntries().has(foodId)) continue;
    const name =
      nameOrigin === 'source' ? entry.name : nameOrigin === 'target' && hasKind(word, 'dish') && varietyName;
    const description = name && describeDish(foodId, language);
    if (description && description !== entry.name && glosses.every((gloss) => gloss.name !== name))
      glosses.push({ name, description });
  }
  return glosses.length > 0 ? { glosses } : {};
}

function generateTranslation(words: Word[], text: string, languages: LanguagePair): Fragment[] {
  const { from, to } = languages;
  const needsExpansion = to !== 'en' && words.some(({ nameOrigin }) => nameOrigin === 'english');
  const sourceClauses = parseClauses(words, from);
  const clauses = needsExpansion ? expandEnglishNames(sourceClauses, to) : sourceClauses;
  const context = createGenerationContext(languages);
  const fragments = generateClauses(clauses, text, context);
  return keepsAllergens(fragments, to)
    ? fragments
    : generateClauses(clauses, text, { ...context, keepsNounsApart: true });
}

/** Parses menu text into foods, modifiers and connectives, and generates it by the target language's rules. */
export function translateText(text: string, fromTag: string, toTag: string): Translation {
  const from = resolveLanguage(fromTag);
  const to = resolveLanguage(toTag);
  if (text.trim() === '' || (from && from === to)) return { text };
  if (!from || !to) return { text, isOriginal: true };

  const languages = { from, to };
  const paraphrase = paraphraseText(text, from);
  const words = tagWords(normaliseTerms(paraphrase.terms, paraphrase.text, from), paraphrase.text, languages);
  const glosses = listGlosses(words, to);
  if (isMostlyUnknown(words)) return { ...createOriginalTranslation(text, languages), ...glosses };

  const fragments = generateTranslation(words, paraphrase.text, languages);
  const translatedText = joinFragments(fragments);
  if (translatedText === '') return { text, isOriginal: true };
  return {
    text: /^\P{L}*\p{Ll}/u.test(text) ? translatedText : capitaliseText(translatedText, to),
    ...locateWords(fragments, paraphrase, to),
    ...glosses,
  };
}
