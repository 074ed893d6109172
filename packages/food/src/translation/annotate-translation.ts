import { getCoreEntries, getFoodEntry } from '../graph/food-graph';
import type { LanguageCode } from '../languages';
import { describeDish } from './describe-dish';
import type { Fragment } from './fill-template';
import { getSourceRange, type ParaphrasedText } from './paraphrase-text';
import type { Word } from './syntax-tree';
import type { Translation } from './translation';
import { hasKind } from './word-roles';

/** A food that keeps its own name is as unknown as any word, unless the name is international or has a gloss. */
function isUntranslated({ role, foodId, nameOrigin }: Word, language: LanguageCode): boolean {
  if (!foodId || nameOrigin !== 'source') return role === 'unknown';
  return !getFoodEntry(foodId).internationalNames && describeDish(foodId, language) === '';
}

export function locateWords(
  fragments: readonly Fragment[],
  paraphrase: ParaphrasedText,
  language: LanguageCode,
): Pick<Translation, 'unknownRanges' | 'alignments'> {
  const unknownRanges: [number, number][] = [];
  const alignments: [number, number, number, number][] = [];
  let offset = 0;
  for (const { text, word } of fragments) {
    if (word && isUntranslated(word, language)) unknownRanges.push([offset, offset + text.length]);
    if (word && word.role !== 'number')
      alignments.push([...getSourceRange(word.start, word.end, paraphrase), offset, offset + text.length]);
    offset += text.length;
  }
  return { ...(unknownRanges.length > 0 && { unknownRanges }), ...(alignments.length > 0 && { alignments }) };
}

/** Describes each food that keeps its own name, and each of a cuisine's dishes that has only a general one. */
export function listGlosses(words: readonly Word[], language: LanguageCode): Pick<Translation, 'glosses'> {
  const glosses: NonNullable<Translation['glosses']> = [];
  for (const word of words) {
    const { foodId, nameOrigin, entry, varietyName } = word;
    if (!foodId || getCoreEntries().has(foodId)) continue;
    const name =
      nameOrigin === 'source' ? entry.name : nameOrigin === 'target' && hasKind(word, 'dish') && varietyName;
    const description = name && describeDish(foodId, language);
    if (
      description &&
      description !== entry.name &&
      glosses.every((gloss) => gloss.name !== name && gloss.description !== description)
    )
      glosses.push({ name, description });
  }
  return glosses.length > 0 ? { glosses } : {};
}
