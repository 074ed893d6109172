import type { InflectionRule } from '../data/data-schemas';
import { getCertainAllergens, getCertainIds, getComposition } from '../graph/composition';
import { isMenuWord } from '../graph/food-graph';
import { hasCommonId, subtractIds } from '../graph/id-lists';
import { memoiseByKey } from '../memoise';
import { combineMeanings, type Dictionary, type FoodSense, type Meaning } from './dictionary';

/** A dictionary word of which a word in the text is a form. */
export interface Lemma {
  key: string;
  /** Undefined for an uninflected match. */
  rule: InflectionRule | undefined;
}

/** A node of a trie whose paths spell the inflectional endings backwards. */
interface EndingNode {
  rules: InflectionRule[];
  childrenByCodeUnit: Map<number, EndingNode>;
}

export const NO_LEMMAS: readonly Lemma[] = [];

const MAX_ENDING_LENGTH = 10;

/** A shorter stop word plus an ending too easily spells an unknown food. */
const MIN_INFLECTED_STOP_WORD_LENGTH = 4;

/** In syllabic and logographic scripts one character can be a whole stem. */
const SYLLABIC_SCRIPTS = ['Japanese', 'Han', 'Hangul'];

export function createUninflectedLemma(key: string): Lemma {
  return { key, rule: undefined };
}

export function isMarkerRule({ marker }: InflectionRule): boolean {
  return marker !== undefined;
}

export function isPlainRule({ marker }: InflectionRule): boolean {
  return marker === undefined;
}

function createEndingNode(): EndingNode {
  return { rules: [], childrenByCodeUnit: new Map() };
}

function insertEnding(root: EndingNode, ending: string, rule: InflectionRule): void {
  let node = root;
  for (let index = ending.length - 1; index >= 0; index--) {
    const codeUnit = ending.charCodeAt(index);
    const child = node.childrenByCodeUnit.get(codeUnit) ?? createEndingNode();
    node.childrenByCodeUnit.set(codeUnit, child);
    node = child;
  }
  node.rules.push(rule);
}

const getEndingTrie = memoiseByKey(({ grammar, foldText }: Dictionary) => {
  const root = createEndingNode();
  for (const { lemmaEnding, endings, isPlural, isModifier, marker } of grammar.inflections) {
    const foldedRule = { lemmaEnding: foldText(lemmaEnding), endings, isPlural, isModifier, marker };
    for (const ending of endings.map(foldText)) {
      if (ending.length <= MAX_ENDING_LENGTH) insertEnding(root, ending, foldedRule);
    }
  }
  return { root, minStemLength: SYLLABIC_SCRIPTS.includes(grammar.script) ? 1 : 2 };
});

/** By end offset in `text`, the start of the longest inflectional ending there, or -1 where there is none. */
export function listEndingStarts(text: string, dictionary: Dictionary): number[] {
  const { root } = getEndingTrie(dictionary);
  const endingStarts: number[] = [];
  for (let end = 0; end <= text.length; end++) {
    let endingStart = -1;
    let node: EndingNode | undefined = root;
    for (let start = end; node && start > 0; start--) {
      if (node.rules.length > 0) endingStart = start;
      node = node.childrenByCodeUnit.get(text.charCodeAt(start - 1));
    }
    endingStarts.push(endingStart);
  }
  return endingStarts;
}

/** `word` itself, then the result of reversing each selected rule that fits it, shortest ending first. */
export function listLemmaCandidates(
  word: string,
  dictionary: Dictionary,
  isSelected: (rule: InflectionRule) => boolean,
): Lemma[] {
  const candidates = [createUninflectedLemma(word)];
  const { root, minStemLength } = getEndingTrie(dictionary);
  let node: EndingNode | undefined = root;
  for (let stemLength = word.length; node && stemLength >= minStemLength; stemLength--) {
    const stem = word.slice(0, stemLength);
    for (const rule of node.rules) {
      if (isSelected(rule)) candidates.push({ key: stem + rule.lemmaEnding, rule });
    }
    node = node.childrenByCodeUnit.get(word.charCodeAt(stemLength - 1));
  }
  return candidates;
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
  for (const { key, rule } of lemmas) {
    const meaning = meanings.get(key);
    if (meaning && !rule) exactMeaning = combineMeanings(exactMeaning, meaning);
    if (!meaning || !rule) continue;

    // Function words do not inflect, unless they are part of a phrase.
    const marker = key.includes(' ') ? meaning.marker : undefined;
    const isUninflectable =
      meaning.marker !== undefined ||
      (key.length < MIN_INFLECTED_STOP_WORD_LENGTH && !SYLLABIC_SCRIPTS.includes(grammar.script));
    if (isUninflectable && !marker && meaning.foods.length === 0) continue;
    const foods = meaning.foods.map((sense) => applyRule(sense, rule));
    inflectedMeaning = combineMeanings(inflectedMeaning, { foods, marker });
  }
  if (exactMeaning || !inflectedMeaning || inflectedMeaning.foods.length < 2)
    return exactMeaning ?? inflectedMeaning;
  return { foods: removeRedundantRecipes(inflectedMeaning.foods), marker: inflectedMeaning.marker };
}
