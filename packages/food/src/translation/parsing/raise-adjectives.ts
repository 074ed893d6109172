import type { LanguageCode } from '../../languages';
import { foldText } from '../../lexicon/fold-text';
import { findNameEntry } from '../../lexicon/food-names';
import { getGrammar } from '../../lexicon/load-dictionary';
import { hasTrait } from '../food-traits';
import { inflectAdjective } from '../grammar/inflect-name';
import { findHeadNoun, moveAdjectives, type NounModifier, type NounPhrase } from '../syntax-tree';
import type { Word } from '../word';
import { isFood, isStockPhrase } from '../word-predicates';

/** Whether the adjective's form rules the noun out. It cannot where either is a synonym, whose forms are unknown. */
function lacksAgreement(adjective: Word, noun: Word, language: LanguageCode): boolean {
  if (!adjective.foodId || !noun.foodId || adjective.isSynonym || noun.isSynonym) return false;
  const adjectiveEntry = findNameEntry(adjective.foodId, language);
  const nounEntry = findNameEntry(noun.foodId, language);
  if (!adjectiveEntry || !nounEntry?.gender) return false;
  const features = { gender: nounEntry.gender, isPlural: nounEntry.isPlural ?? noun.isPlural ?? false };
  return (
    foldText(inflectAdjective(adjectiveEntry, features, getGrammar(language))) !== foldText(adjective.text)
  );
}

/** Decides by agreement where it can ("quesos de oveja curados"), and otherwise by what the adjective can describe. */
function describesHead(adjective: Word, head: Word, noun: Word, language: LanguageCode): boolean {
  if (isStockPhrase(adjective)) return true;
  if (getGrammar(language).adjectivePosition === 'before' || lacksAgreement(adjective, head, language))
    return false;
  if (lacksAgreement(adjective, noun, language) || !isFood(noun)) return true;
  if (hasTrait(adjective, 'origin') || head.entry.isPortion || hasTrait(head, 'assortment')) return false;
  if (hasTrait(adjective, 'dish_quality')) return true;
  const describesIngredient = hasTrait(adjective, 'ingredient_quality') && hasTrait(head, 'assembled');
  return hasTrait(adjective, 'method') && !describesIngredient;
}

/** Moves the adjectives that follow the modifier but describe the head: "lomo de bacalao confitado". */
export function raiseAdjectives(
  headPhrase: NounPhrase,
  modifier: NounModifier,
  language: LanguageCode,
): void {
  const lastPhrase = modifier.conjuncts[modifier.conjuncts.length - 1]?.nounPhrase;
  const head = findHeadNoun(headPhrase);
  const noun = findHeadNoun(lastPhrase);
  const endsLongList = modifier.conjuncts.length > 2;
  if (!head || !noun || !lastPhrase?.adjectives.length || endsLongList) return;
  // A side ingredient is cooked by itself: "poulet aux légumes grillés".
  const isSideIngredient = modifier.relation === 'flavoured' && !hasTrait(noun, 'seasoning');
  const isRaised = (adjective: Word): boolean =>
    adjective.start > noun.start &&
    !(
      isSideIngredient &&
      hasTrait(adjective, 'ingredient_quality') &&
      !lacksAgreement(adjective, noun, language)
    ) &&
    describesHead(adjective, head, noun, language);
  moveAdjectives(lastPhrase, headPhrase, isRaised);
}
