import { getCertainAllergens } from '../graph/composition';
import { isMenuWord } from '../graph/food-graph';
import { removeDuplicates } from '../graph/id-lists';
import { type LanguageCode, resolveLanguage } from '../languages';
import { findNameEntry, getFoodName } from '../lexicon/food-names';
import { getGrammar } from '../lexicon/load-dictionary';
import { matchTerms } from '../lexicon/match-terms';
import { capitaliseText } from './capitalise-text';
import { describeDish } from './describe-dish';
import { expandEnglishNames } from './expand-english-names';
import { type Fragment, joinFragments } from './fill-template';
import { generateClauses } from './generate-clauses';
import type { GenerationContext } from './generation-context';
import { getSourceRange, type ParaphrasedText, paraphraseText } from './paraphrase-text';
import { parseClauses } from './parse-clauses';
import type { Word } from './syntax-tree';
import { type LanguagePair, tagWords } from './tag-words';
import { getUntranslatedName } from './target-name';
import type { Translation } from './translation';

function isMostlyUnknown(words: readonly Word[]): boolean {
  const unknownCount = words.filter(({ role }) => role === 'unknown').length;
  return unknownCount > words.filter(({ foodId }) => foodId).length;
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
  const translatedFragments = fragments.map((fragment) =>
    !fragment.word || findNameEntry(fragment.word.foodId ?? '', language) ? fragment : { text: ',' },
  );
  const foodIds = translatedFragments.flatMap(({ word }) => word?.foodId ?? []);
  if (foodIds.filter((foodId) => !isMenuWord(foodId)).length < 2) return true;
  const serialiseAllergens = (ids: readonly string[]): string =>
    removeDuplicates(ids.flatMap(getCertainAllergens)).sort().join();
  const joinedAllergens = serialiseAllergens(listFoodIds(joinFragments(translatedFragments), language));
  if (joinedAllergens === serialiseAllergens(foodIds)) return true;
  const separateIds = translatedFragments.flatMap(({ word, text }) =>
    word ? listFoodIds(text, language) : [],
  );
  return joinedAllergens === serialiseAllergens(separateIds);
}

function locateWords(
  fragments: readonly Fragment[],
  paraphrase: ParaphrasedText,
): Pick<Translation, 'unknownRanges' | 'alignments'> {
  const unknownRanges: [number, number][] = [];
  const alignments: [number, number, number, number][] = [];
  let offset = 0;
  for (const { text, word } of fragments) {
    if (word?.role === 'unknown') unknownRanges.push([offset, offset + text.length]);
    if (word && word.role !== 'number')
      alignments.push([...getSourceRange(word.start, word.end, paraphrase), offset, offset + text.length]);
    offset += text.length;
  }
  return { ...(unknownRanges.length > 0 && { unknownRanges }), ...(alignments.length > 0 && { alignments }) };
}

function listGlosses(dishes: readonly Word[], context: GenerationContext): Pick<Translation, 'glosses'> {
  const glosses = [...new Map(dishes.map((dish) => [dish.foodId ?? '', dish]))]
    .map(([foodId, dish]) => ({
      name: getUntranslatedName(dish, context.languages),
      description: describeDish(foodId, context),
    }))
    .filter(({ description }) => description !== '');
  return glosses.length > 0 ? { glosses } : {};
}

/** Parses menu text into foods, modifiers and connectives, and generates it by the target language's rules. */
export function translateText(text: string, fromTag: string, toTag: string): Translation {
  const from = resolveLanguage(fromTag);
  const to = resolveLanguage(toTag);
  if (text.trim() === '' || (from && from === to)) return { text };
  if (!from || !to) return { text, isOriginal: true };

  const languages = { from, to };
  const paraphrase = paraphraseText(text, from);
  const { words, unnamedDishes } = tagWords(paraphrase, languages);
  const context: GenerationContext = { languages, grammar: getGrammar(to), keepsNounsApart: false };
  if (isMostlyUnknown(words))
    return { ...createOriginalTranslation(text, languages), ...listGlosses(unnamedDishes, context) };

  const sourceClauses = parseClauses(words, from);
  const clauses = unnamedDishes.length > 0 ? expandEnglishNames(sourceClauses, to) : sourceClauses;
  let fragments = generateClauses(clauses, paraphrase.text, context);
  if (!keepsAllergens(fragments, to))
    fragments = generateClauses(clauses, paraphrase.text, { ...context, keepsNounsApart: true });

  const translatedText = joinFragments(fragments);
  if (translatedText === '') return { text, isOriginal: true };
  const outputIds = new Set(fragments.map(({ word }) => word?.foodId));
  const untranslatedDishes = unnamedDishes.filter(({ foodId }) => outputIds.has(foodId));
  return {
    text: /^\P{L}*\p{Ll}/u.test(text) ? translatedText : capitaliseText(translatedText, to),
    ...locateWords(fragments, paraphrase),
    ...listGlosses(untranslatedDishes, context),
  };
}
