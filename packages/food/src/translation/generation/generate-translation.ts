import type { LanguagePair } from '../language-pair';
import type { Clause } from '../syntax-tree';
import { preservesAllergens } from './compare-allergens';
import type { Fragment } from './fragments';
import { generateClauses } from './generate-clauses';
import { createGenerationContext } from './generation-context';

function hasJoinedNouns({ complements }: Clause): boolean {
  return complements.some(({ conjuncts }) =>
    conjuncts.some(({ nounPhrase }) => nounPhrase.nouns.length + nounPhrase.modifiers.length > 1),
  );
}

/** Generates the clauses, and again with their nouns separated if joining them changed the allergens. */
export function generateTranslation(
  clauses: readonly Clause[],
  sourceText: string,
  languages: LanguagePair,
): Fragment[] {
  const context = createGenerationContext(languages);
  const fragments = generateClauses(clauses, sourceText, context);
  if (!clauses.some(hasJoinedNouns) || preservesAllergens(fragments, languages.to)) return fragments;
  return generateClauses(clauses, sourceText, { ...context, separatesNouns: true });
}
