import { getComposition } from '../graph/composition';
import { getGrammar } from '../lexicon/load-dictionary';
import { type CodeList, findCodeLists } from './allergen-codes';
import { createFoodMention, type TextContext } from './food-mentions';
import type { MentionLists } from './mention';
import type { Phrase } from './parse-phrases';
import { isProductDetail } from './product-details';
import { createUnknownStatement } from './unknown-mentions';

const SUPPLIER_INITIALS_PATTERN = /^\p{L}{3}$/u;

function indexPhrasesByOffset(phrases: readonly Phrase[], index: Map<number, Phrase>): Map<number, Phrase> {
  for (const phrase of phrases) {
    for (const { term } of phrase.terms) index.set(term.start, phrase);
    indexPhrasesByOffset(phrase.children, index);
  }
  return index;
}

/** A label has letters of its own, as in "culture (type A)", but a kitchen can add its codes: "spices (L, M)". */
function isSupplierText(
  { start, end, fillsBracket, isUnambiguous }: CodeList,
  phrase: Phrase,
  text: string,
): boolean {
  if (isUnambiguous) return false;
  if (phrase.isLabelNote) return SUPPLIER_INITIALS_PATTERN.test(text.slice(start, end));
  return phrase.label !== undefined && (!fillsBracket || isProductDetail(phrase));
}

/** Appends the allergens that the text's menu codes declare, and the codes that are not understood. */
export function appendCodeMentions(
  { foods, unknowns }: MentionLists,
  phrases: readonly Phrase[],
  { text, terms, language }: TextContext,
): void {
  const codeLists = findCodeLists(text, terms, getGrammar(language));
  if (codeLists.length === 0) return;
  const phrasesByOffset = indexPhrasesByOffset(phrases, new Map());
  for (const codeList of codeLists) {
    const kind = codeList.isCertain ? 'declared' : 'may_contain';
    for (const foodId of codeList.foodIds)
      foods.push(createFoodMention(codeList, undefined, kind, foodId, getComposition(foodId)));

    const phrase = phrasesByOffset.get(codeList.start);
    if (codeList.hasUnknownCode && !(phrase && isSupplierText(codeList, phrase, text)))
      unknowns.push(createUnknownStatement(codeList.start, codeList.end));
  }
}
