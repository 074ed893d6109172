import { getComposition } from '../graph/composition';
import { getFoodEntry, isMenuWord } from '../graph/food-graph';
import type { Term } from '../lexicon/match-terms';
import { isClaimTerm } from './clause-terms';
import { isContradicted } from './negation';
import type { Phrase, ScopedTerm } from './parse-phrases';
import { isBareProductWord } from './source-modifier';

/** What a phrase says that its food is free from. */
export interface Claim {
  freeFromIds: readonly string[];
  isImitation: boolean;
}

function isClaimPart({ term, scope }: ScopedTerm): boolean {
  return scope === 'negated' || scope === 'possibly_negated' || (scope === 'named' && isClaimTerm(term));
}

function isClaimOrMarker(scopedTerm: ScopedTerm): boolean {
  return isClaimPart(scopedTerm) || scopedTerm.term.marker !== undefined;
}

/** "Pasta (gluten-free)" is a claim; "pasta (gluten-free available)" and "cheese (or vegan)" are offers. */
function hasOnlyClaims({ terms, isAlternative, children }: Phrase): boolean {
  return !isAlternative && children.length === 0 && terms.every(isClaimOrMarker);
}

/** The "also" of "(also vegan cheese)", or a surcharge. */
function mayStateOffer({ term }: ScopedTerm): boolean {
  return term.foods.length === 0 && !term.marker && term.type !== 'percentage';
}

/** The claims of "pasta (gluten-free)" and of "oat flakes (gluten-free oats)". */
function listBracketClaimTerms(foodId: string, { children }: Phrase): ScopedTerm[] {
  if (children.every(hasOnlyClaims)) return children.flatMap(({ terms }) => terms);
  const isRestatedWithClaim = children.every(
    ({ foodIds, terms, connective }) =>
      !connective && foodIds.includes(foodId) && terms.some(isClaimPart) && !terms.some(mayStateOffer),
  );
  return isRestatedWithClaim ? (children[0]?.terms.filter(isClaimPart) ?? []) : [];
}

function isRecipeTerm({ foods }: Term): boolean {
  return foods.some(
    ({ foodId }) => !isMenuWord(foodId) && !isBareProductWord(foodId) && getComposition(foodId).isComposite,
  );
}

/** The claim that reaches the food at `phrase.terms[index]`. */
export function findClaim(
  foodId: string,
  phrase: Phrase,
  index: number,
  terms: readonly Term[],
): Claim | undefined {
  if (phrase.terms.length === 1 && phrase.children.length === 0) return undefined;
  const bracketTerms = phrase.children.length > 0 ? listBracketClaimTerms(foodId, phrase) : [];
  const phraseTerms = bracketTerms.length > 0 ? [...phrase.terms, ...bracketTerms] : phrase.terms;

  let claim: Claim | undefined;
  phraseTerms.forEach((scopedTerm, claimIndex) => {
    if (claimIndex === index || !isClaimPart(scopedTerm) || isContradicted(terms, scopedTerm.termIndex))
      return;
    // In "vegan burger cheddar" a dish stands between the claim and the cheese.
    const termsBetween = phraseTerms.slice(Math.min(index, claimIndex) + 1, Math.max(index, claimIndex));
    if (!getComposition(foodId).isComposite && termsBetween.some(({ term }) => isRecipeTerm(term))) return;

    for (const sense of scopedTerm.term.foods) {
      const {
        covers = [],
        freeFrom = [sense.foodId, ...covers],
        isImitation = false,
      } = getFoodEntry(sense.foodId);
      claim = {
        freeFromIds: [...(claim?.freeFromIds ?? []), ...freeFrom],
        isImitation: claim?.isImitation || isImitation,
      };
    }
  });
  return claim;
}
