import { getCertainAllergens } from '../graph/composition';
import { getFoodEntry, getIdentityIds, isKindOf, isMenuWord } from '../graph/food-graph';
import { hasCommonId, subtractIds } from '../graph/id-lists';
import type { LanguageCode } from '../languages';
import type { FoodSense } from '../lexicon/dictionary';
import { findNameEntry } from '../lexicon/food-names';
import { matchSubterms, matchTerms, type Term } from '../lexicon/match-terms';
import { describesVariety, findSharedName, isVariety } from './resolve-variety';
import { PREPARATION_IDS } from './rewrite-modifiers';
import type { Word } from './syntax-tree';
import type { LanguagePair } from './tag-words';
import { hasNounSense } from './word-roles';

export function isTranslatable(term: Term, language: LanguageCode): boolean {
  const hasName = ({ foodId }: FoodSense): boolean =>
    Boolean(findNameEntry(foodId, language) ?? (language === 'en' && getFoodEntry(foodId).englishName));
  return term.marker !== undefined || term.foods.some(hasName);
}

function listSubterms(term: Term, text: string, language: LanguageCode): Term[] {
  const subterms = matchSubterms(text.slice(term.start, term.end), language);
  if (subterms.length === 0) return [term];
  return subterms.map((subterm) => ({
    ...subterm,
    start: term.start + subterm.start,
    end: term.start + subterm.end,
  }));
}

/** A descriptive dish name ("zuppa di cozze") translates better by its parts than it reads untranslated. */
export function splitName(term: Term, text: string, { from, to }: LanguagePair): Term[] {
  const subterms = listSubterms(term, text, from);
  const isDescriptive =
    subterms.some(hasNounSense) && subterms.every((subterm) => isTranslatable(subterm, to));
  return isDescriptive ? subterms : [term];
}

/** A name with a number in it ("pizza 4 formaggi") is translated by its parts, which keeps the number. */
export function splitAtNumbers(term: Term, text: string, language: LanguageCode): Term[] {
  if (term.type !== 'known' || !/(?:^|\s)\d/.test(text.slice(term.start, term.end))) return [term];
  const subterms = listSubterms(term, text, language);
  return subterms.length > 1
    ? subterms.flatMap((subterm) => splitAtNumbers(subterm, text, language))
    : [term];
}

/** "Mousse au chocolat noir" matches "mousse au chocolat" first, which separates "noir" from its noun. */
export function splitOverlaps(terms: readonly Term[], text: string, language: LanguageCode): Term[] {
  const splitTerms: Term[] = [];
  for (const term of terms) {
    const previousTerm = splitTerms[splitTerms.length - 1];
    const isOverlapped = previousTerm?.type === 'known' && previousTerm.possibleFoods.length > 0;
    const subterms = isOverlapped && !hasNounSense(term) ? listSubterms(previousTerm, text, language) : [];
    const lastSubterm = subterms.pop();
    const [phrase, ...otherTerms] = lastSubterm
      ? matchTerms(text.slice(lastSubterm.start, term.end), language)
      : [];
    if (lastSubterm && phrase && otherTerms.length === 0 && subterms.some(({ marker }) => marker))
      splitTerms.splice(-1, 1, ...subterms, { ...phrase, start: lastSubterm.start, end: term.end });
    else splitTerms.push(term);
  }
  return splitTerms;
}

/** Whether the dish's graph entry has the food, or a kind of it, as its kind or among its ingredients. */
function isInRecipe(partId: string, dishId: string): boolean {
  const { is = [], always = [], often = [] } = getFoodEntry(dishId);
  return [...is, ...always, ...often].some((id) => isKindOf(id, partId) || isKindOf(partId, id));
}

/** "Crema catalana" is not cream, and "わらび餅" has no fiddleheads: a dessert's parts must be in its recipe. */
export function describesDish(subterms: readonly Term[], { foodId, role }: Word): boolean {
  const englishName = foodId && getFoodEntry(foodId).englishName;
  const partIds = subterms.flatMap(({ foods }) => foods[0]?.foodId ?? []);
  const foodPartIds = partIds.filter((id) => !isMenuWord(id));
  const ingredientIds = foodPartIds.filter((id) => !isKindOf(id, 'dish'));
  if (!foodId || role !== 'noun') {
    // "Alla diavola" is a way of cooking, although "diavola" alone is a pizza.
    if (ingredientIds.length < foodPartIds.length) return false;
    const endsWithPreparation = subterms.length === 2 && PREPARATION_IDS.has(partIds[1]);
    return (
      !subterms.some(hasNounSense) ||
      subterms[0]?.marker !== undefined ||
      (endsWithPreparation && !englishName)
    );
  }
  const addedIds = ingredientIds.filter((id) => !isInRecipe(id, foodId));
  if (foodPartIds.length === 0) return false;
  if (isKindOf(foodId, 'dessert'))
    return addedIds.length === 0 && (foodPartIds.length > 1 || ingredientIds.length === 0);
  const dishAllergens = getCertainAllergens(foodId);
  const addsFood =
    subtractIds(addedIds.flatMap(getCertainAllergens), dishAllergens).length > 0 ||
    addedIds.some((id) => isKindOf(id, 'sausage'));
  // Parts that name no dish would hide the batter of "midye tava", or that "crema de calabaza" is a soup.
  const hidesRecipe =
    ingredientIds.length === foodPartIds.length &&
    (hasCommonId(getIdentityIds(foodId), ['soup', 'fritter']) ||
      (isKindOf(foodId, 'dish') &&
        subtractIds(dishAllergens, partIds.flatMap(getCertainAllergens)).length > 0));
  // "Reibekuchen" is no cake, which its English name shows.
  const namesOtherDish = Boolean(englishName) && foodPartIds.some((id) => isKindOf(id, 'dessert'));
  return !addsFood && !hidesRecipe && !namesOtherDish;
}

/** A variety that names its general food ("smoked paprika", "arroz bomba") is translated by its parts. */
export function splitVariety(term: Term, text: string, languages: LanguagePair): Term[] {
  const [sense] = term.foods;
  if (!sense || term.marker || !isVariety(sense, languages.to)) return [term];
  if (findSharedName(text.slice(term.start, term.end), sense.foodId, languages.to)) return [term];
  const parts = listSubterms(term, text, languages.from);
  const isFragment = ({ type, start, end }: Term): boolean =>
    type === 'unknown' && /^[a-z]{1,3}$/.test(text.slice(start, end));
  if (parts.length === 1 || parts.some(isFragment)) return [term];
  const splitParts = parts.flatMap((part) => splitVariety(part, text, languages));
  return describesVariety(splitParts, sense.foodId) ? splitParts : [term];
}
