import { getCoreEntries } from '../../graph/food-graph';
import type { LanguageCode } from '../../languages';
import type { Translation } from '../translation';
import type { Word } from '../word';
import { hasKind } from '../word-predicates';
import { describeDish } from './describe-dish';

/** A food that keeps its own name needs a gloss, and so does a cuisine's dish that has only a general name. */
function findGlossedName(word: Word): string | undefined {
  if (word.nameOrigin === 'source') return word.entry.name;
  return word.nameOrigin === 'target' && hasKind(word, 'dish') ? word.varietyName : undefined;
}

export function listGlosses(words: readonly Word[], language: LanguageCode): Pick<Translation, 'glosses'> {
  const glosses: NonNullable<Translation['glosses']> = [];
  for (const word of words) {
    const name = findGlossedName(word);
    if (!name || !word.foodId || getCoreEntries().has(word.foodId)) continue;
    const description = describeDish(word.foodId, language);
    if (description === '' || description === word.entry.name) continue;
    const isDuplicate = glosses.some((gloss) => gloss.name === name || gloss.description === description);
    if (!isDuplicate) glosses.push({ name, description });
  }
  return glosses.length > 0 ? { glosses } : {};
}
