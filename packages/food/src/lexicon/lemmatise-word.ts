import type { InflectionRule } from '../data/data-schemas';
import { getCertainAllergens, getCertainIds, getComposition } from '../graph/composition';
import { isMenuWord } from '../graph/food-graph';
import { hasCommonId, subtractIds } from '../graph/id-lists';
import { memoiseByKey } from '../memoise';
import { combineMeanings, type Dictionary, type FoodSense, type Meaning } from './dictionary';

/** A dictionary word of which a word in the text is a form. */
export interface Lemma {
  key: string;
  /** Absent for an uninflected match. */
  rule?: InflectionRule;
}

const MAX_ENDING_LENGTH = 10;

/** A shorter stop word plus an ending too easily spells an unknown food. */
const MIN_INFLECTED_STOP_WORD_LENGTH = 4;

/** In syllabic and logographic scripts one character can be a whole stem. */
const SYLLABIC_SCRIPTS = ['Japanese', 'Han', 'Hangul'];

/** Every suffix of an ending is a key too, so a missing key means that no longer ending can match. */
const getRulesByEnding = memoiseByKey((dictionary: Dictionary): Map<string, InflectionRule[]> => {
  const rulesByEnding = new Map<string, InflectionRule[]>();
  for (const rule of dictionary.grammar.inflections) {
    const foldedRule = { ...rule, lemmaEnding: dictionary.foldText(rule.lemmaEnding) };
    for (const ending of rule.endings.map(dictionary.foldText)) {
      rulesByEnding.set(ending, [...(rulesByEnding.get(ending) ?? []), foldedRule]);
    }
  }
  for (const ending of Array.from(rulesByEnding.keys())) {
    for (let start = 1; start <= ending.length; start++) {
      if (!rulesByEnding.has(ending.slice(start))) rulesByEnding.set(ending.slice(start), []);
    }
  }
  return rulesByEnding;
});

/** Whether an inflected form can end in `character`. */
export function canEndInflectedForm(character: string, dictionary: Dictionary): boolean {
  const rulesByEnding = getRulesByEnding(dictionary);
  return rulesByEnding.has(character) || Boolean(rulesByEnding.get('')?.length);
}

/** `word` itself, then the result of reversing each inflection rule that fits it, shortest ending first. */
export function listLemmaCandidates(word: string, dictionary: Dictionary): Lemma[] {
  const candidates: Lemma[] = [{ key: word }];
  const rulesByEnding = getRulesByEnding(dictionary);
  if (rulesByEnding.size === 0) return candidates;

  const minStemLength = SYLLABIC_SCRIPTS.includes(dictionary.grammar.script) ? 1 : 2;
  const shortestStemLength = Math.max(minStemLength, word.length - MAX_ENDING_LENGTH);
  for (let stemLength = word.length; stemLength >= shortestStemLength; stemLength--) {
    const rules = rulesByEnding.get(word.slice(stemLength));
    if (!rules) break;
    const stem = word.slice(0, stemLength);
    for (const rule of rules) candidates.push({ key: stem + rule.lemmaEnding, rule });
  }
  return candidates;
}

export function selectKnownLemmas(candidates: readonly Lemma[], dictionary: Dictionary): Lemma[] {
  return candidates.filter(({ key }) => dictionary.hasWord(key));
}

/** The dictionary words that differ from the candidates only by having accents. */
export function selectAccentedLemmas(candidates: readonly Lemma[], dictionary: Dictionary): Lemma[] {
  const accentedWords = dictionary.getAccentedWords();
  return candidates.flatMap(({ key, rule }) =>
    (accentedWords.get(key) ?? []).map((accentedKey) => ({ key: accentedKey, rule })),
  );
}

/** A form of both a plain food and a recipe ("vehnästä": wheat, or a bun) is the plain food, if that hides no allergen. */
function removeRedundantRecipes(senses: readonly FoodSense[]): readonly FoodSense[] {
  const plainIds = senses
    .map(({ foodId }) => foodId)
    .filter((id) => !isMenuWord(id) && !getComposition(id).isComposite);
  if (plainIds.length === 0) return senses;
  const plainAllergens = plainIds.flatMap(getCertainAllergens);
  const isMadeFromPlainFood = (id: string): boolean => hasCommonId(getCertainIds(id), plainIds);
  return senses.filter(
    ({ foodId }) =>
      plainIds.includes(foodId) ||
      !isMadeFromPlainFood(foodId) ||
      subtractIds(getCertainAllergens(foodId), plainAllergens).length > 0,
  );
}

function applyRule(sense: FoodSense, rule: InflectionRule): FoodSense {
  const { foodId, isPlural, isModifier, isSynonym, isVariety } = sense;
  return {
    foodId,
    isPlural: isPlural ?? rule.isPlural,
    isModifier: isModifier ?? rule.isModifier,
    isSynonym,
    isVariety,
  };
}

/** Uninflected matches exclude inflected ones. Among the rest every sense is kept, so none can hide an allergen. */
export function mergeMeanings(
  lemmas: readonly Lemma[],
  { meanings, grammar }: Dictionary,
): Meaning | undefined {
  let exactMeaning: Meaning | undefined;
  let inflectedMeaning: Meaning | undefined;
  lemmas.forEach(({ key, rule }) => {
    const meaning = meanings.get(key);
    if (meaning && !rule) exactMeaning = combineMeanings(exactMeaning, meaning);
    if (!meaning || !rule) return;

    // Function words do not inflect, unless they are part of a phrase.
    const marker = key.includes(' ') ? meaning.marker : undefined;
    const isUninflectable =
      meaning.marker !== undefined ||
      (key.length < MIN_INFLECTED_STOP_WORD_LENGTH && !SYLLABIC_SCRIPTS.includes(grammar.script));
    if (isUninflectable && !marker && meaning.foods.length === 0) return;
    const foods = meaning.foods.map((sense) => applyRule(sense, rule));
    inflectedMeaning = combineMeanings(inflectedMeaning, { foods, marker });
  });
  if (exactMeaning || !inflectedMeaning || inflectedMeaning.foods.length < 2)
    return exactMeaning ?? inflectedMeaning;
  return { ...inflectedMeaning, foods: removeRedundantRecipes(inflectedMeaning.foods) };
}
