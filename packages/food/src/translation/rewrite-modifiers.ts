import type { Grammar } from '../data/data-schemas';
import { getIdentityIds, isKindOf, isMenuWord } from '../graph/food-graph';
import { hasCommonId } from '../graph/id-lists';
import type { LanguageCode } from '../languages';
import { findNameEntry } from '../lexicon/food-names';
import { getGrammar } from '../lexicon/load-dictionary';
import { needsPreposition } from '../lexicon/word-order';
import { isContentWord } from './reorder-suffix-markers';
import type { Word } from './syntax-tree';

/** The preparations that take the food before them as their means: "honey glazed", "beer battered". */
// prettier-ignore
export const PREPARATION_IDS = new Set<string | undefined>([
  'au_gratin', 'battered', 'braised', 'coated', 'crusted', 'cured', 'glazed', 'infused', 'marinated', 'poached',
  'roasted', 'seasoned', 'soaked', 'spiced', 'stuffed', 'wrapped', 'fried', 'grilled', 'steamed', 'stir_fried',
]);

/** The foods in which another is cooked, and which are not themselves what is grilled or steamed. */
const SEASONING_KIND_IDS = [
  'butter',
  'cheese',
  'garlic',
  'herb',
  'spice',
  'sauce',
  'wine',
  'sake',
  'miso',
  'salt',
];

function isFood(word: Word | undefined): word is Word & { foodId: string } {
  return word?.role === 'noun' && word.foodId !== undefined && !word.isNegated && !isMenuWord(word.foodId);
}

function createMarker(marker: Word['marker'], { start }: Word): Word {
  return { role: 'marker', marker, text: '', start, end: start };
}

/** "Tenderstem broccoli" names one food twice, and in "cocinado a fuego lento" the first word adds nothing. */
function isRedundant(word: Word, nextWord: Word | undefined, grammar: Grammar): boolean {
  if (!word.foodId || !nextWord?.foodId || word.isVariety || nextWord.isVariety) return false;
  if (word.foodId === 'cooked') return nextWord.role === 'adjective' && nextWord.text.includes(' ');
  return word.foodId === nextWord.foodId && (word.role === 'adjective' || !needsPreposition(grammar));
}

/** Adds the connective that menus omit in "filet de bœuf sauce au poivre" and "eine Kugel Vanilleeis". */
function insertImpliedMarkers(words: readonly Word[], language: LanguageCode): Word[] {
  const grammar = getGrammar(language);
  if (!grammar.joinsCompounds && grammar.modifierPosition === 'before') return [...words];
  return words.flatMap((word, index) => {
    const previousWord = words[index - 1];
    if (!previousWord?.foodId || !isContentWord(word) || previousWord.end === word.start) return [word];
    if (grammar.joinsCompounds && findNameEntry(previousWord.foodId, language)?.isPortion)
      return isFood(words[index - 2]) ? [word] : [createMarker('of', word), word];
    const isAddedSauce =
      isFood(word) &&
      isKindOf(word.foodId, 'sauce') &&
      isFood(previousWord) &&
      hasCommonId(getIdentityIds(previousWord.foodId), ['meat', 'seafood']) &&
      needsPreposition(grammar);
    return isAddedSauce ? [createMarker('with', word), word] : [word];
  });
}

/** Rewrites "honey glazed ham" and "mit Käse überbackener Blumenkohl" as "glazed ham with honey". */
function postposeMeans(sourceWords: readonly Word[]): Word[] {
  const words = [...sourceWords];
  for (let index = 0; index < words.length - 2; index++) {
    const means = words[index];
    if (!PREPARATION_IDS.has(words[index + 1]?.foodId) || !isFood(means)) continue;
    if (!isContentWord(words[index + 2]) || words[index - 1]?.role === 'noun') continue;
    let runEnd = index + 2;
    while (isContentWord(words[runEnd])) runEnd++;
    const runStart = index === 1 && ['with', 'in'].includes(words[0]?.marker ?? '') ? 0 : index;
    const head = words.slice(index + 1, runEnd);
    words.splice(runStart, runEnd - runStart, ...head, createMarker('flavoured', means), means);
    index = runEnd;
  }
  return words;
}

/** Rewrites "ホタテのバター焼き" (scallop OF butter grilled) as "grilled scallop with butter". */
function postposeSeasonings(sourceWords: readonly Word[]): Word[] {
  const words = [...sourceWords];
  sourceWords.forEach(({ marker }, index) => {
    if (marker !== 'of_suffix' || index === 0) return;
    const [head, , seasoning, method, nextWord] = words.slice(index - 1, index + 4);
    if (head?.role !== 'noun' || !isFood(seasoning) || method?.role !== 'adjective') return;
    if (isContentWord(nextWord) || !hasCommonId(getIdentityIds(seasoning.foodId), SEASONING_KIND_IDS)) return;
    words.splice(index, 3, method, createMarker('with', seasoning), seasoning);
  });
  return words;
}

/** Rewrites modifiers that the parser would attach to the wrong noun, so that each follows a marker. */
export function rewriteModifiers(sourceWords: readonly Word[], language: LanguageCode): Word[] {
  const grammar = getGrammar(language);
  const distinctWords = sourceWords.filter(
    (word, index) => !isRedundant(word, sourceWords[index + 1], grammar),
  );
  const words = insertImpliedMarkers(distinctWords, language);
  return grammar.adjectivePosition === 'before' && grammar.modifierPosition === 'before'
    ? postposeSeasonings(postposeMeans(words))
    : words;
}
