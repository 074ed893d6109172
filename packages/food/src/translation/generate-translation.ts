import { getCertainAllergens, getComposition } from '../graph/composition';
import { subtractIds } from '../graph/id-lists';
import type { LanguageCode } from '../languages';
import { matchTerms } from '../lexicon/match-terms';
import { expandEnglishNames } from './expand-english-names';
import { type Fragment, joinFragments } from './fill-template';
import { generateClauses } from './generate-clauses';
import { createGenerationContext } from './generation-context';
import type { LanguagePair } from './language-pair';
import { parseClauses } from './parse-clauses';
import type { Clause, Word } from './syntax-tree';

export function listFoodIds(text: string, language: LanguageCode): string[] {
  return matchTerms(text, language).flatMap(({ foods }) => foods.map(({ foodId }) => foodId));
}

/** Whether `joinedIds` add no allergen to `foodIds`, and contain each of theirs at least often. */
function hasSameAllergens(joinedIds: readonly string[], foodIds: readonly string[]): boolean {
  const allergens = foodIds.flatMap(getCertainAllergens);
  const joinedAllergens = joinedIds.flatMap(getCertainAllergens);
  const usualIds = joinedIds.flatMap((foodId) => getComposition(foodId).often ?? []);
  return (
    subtractIds(joinedAllergens, allergens).length === 0 &&
    subtractIds(allergens, [...joinedAllergens, ...usualIds]).length === 0
  );
}

function hasJoinedNouns({ complements }: Clause): boolean {
  return complements.some(({ conjuncts }) =>
    conjuncts.some(({ nounPhrase }) => nounPhrase.nouns.length + nounPhrase.modifiers.length > 1),
  );
}

/** Two foods can join into the name of a third: butter with almonds must not become "almond butter". */
function keepsAllergens(fragments: readonly Fragment[], language: LanguageCode): boolean {
  const translatedFragments = fragments.map((fragment) =>
    !fragment.word || fragment.word.nameOrigin === 'target' ? fragment : { text: ',' },
  );
  const foodIds = translatedFragments.flatMap(({ word }) => word?.foodId ?? []);
  const joinedIds = listFoodIds(joinFragments(translatedFragments), language);
  if (hasSameAllergens(joinedIds, foodIds)) return true;
  const separateIds = translatedFragments.flatMap(({ word, text }) =>
    word ? listFoodIds(text, language) : [],
  );
  return hasSameAllergens(joinedIds, separateIds);
}

/** Parses the words and generates them by the target language's rules. */
export function generateTranslation(words: Word[], text: string, languages: LanguagePair): Fragment[] {
  const { from, to } = languages;
  const needsExpansion = to !== 'en' && words.some(({ nameOrigin }) => nameOrigin === 'english');
  const sourceClauses = parseClauses(words, from);
  const clauses = needsExpansion ? expandEnglishNames(sourceClauses, to) : sourceClauses;
  const context = createGenerationContext(languages);
  const fragments = generateClauses(clauses, text, context);
  return !clauses.some(hasJoinedNouns) || keepsAllergens(fragments, to)
    ? fragments
    : generateClauses(clauses, text, { ...context, keepsNounsApart: true });
}
