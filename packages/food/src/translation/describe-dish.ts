import { getCoreEntries, getFoodEntry, getIdentityIds, isMenuWord } from '../graph/food-graph';
import { createNounPhrase } from './build-noun-phrase';
import { joinFragments } from './fill-template';
import { generateClauses } from './generate-clauses';
import type { GenerationContext } from './generation-context';
import type { Complement, Conjunct, NounPhrase, Word } from './syntax-tree';

const MAX_INGREDIENT_COUNT = 4;

function createWord(foodId: string, role: Word['role']): Word {
  return { role, foodId, text: '', start: 0, end: 0 };
}

function createConjuncts(nounPhrases: readonly NounPhrase[]): Conjunct[] {
  return nounPhrases.map((nounPhrase, index) => ({
    conjunction: index === nounPhrases.length - 1 ? 'and' : 'comma',
    nounPhrase,
  }));
}

/** Says what a dish usually is from its graph entry: its kind, then its defining ingredients. */
export function describeDish(foodId: string, context: GenerationContext): string {
  const { always = [], often = [] } = getFoodEntry(foodId);
  const isCore = (id: string): boolean => getCoreEntries().has(id);
  const kindId = getIdentityIds(foodId).find((id) => isCore(id) && !isMenuWord(id));
  const methodIds = always.filter((id) => isCore(id) && getFoodEntry(id).wordClass === 'adjective');
  const ingredientIds = (always.length > 0 ? always : often).filter((id) => isCore(id) && !isMenuWord(id));

  const complements: Complement[] = [];
  if (kindId) {
    const methods = methodIds.map((id) => createWord(id, 'adjective'));
    complements.push({
      conjuncts: createConjuncts([createNounPhrase([createWord(kindId, 'noun')], methods)]),
    });
  }
  if (ingredientIds.length > 0) {
    const ingredients = ingredientIds
      .slice(0, MAX_INGREDIENT_COUNT)
      .map((id) => createNounPhrase([createWord(id, 'noun')]));
    complements.push({ connective: 'with', conjuncts: createConjuncts(ingredients) });
  }
  return joinFragments(generateClauses([{ complements }], '', context));
}
