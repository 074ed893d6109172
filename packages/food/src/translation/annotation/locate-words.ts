import { getFoodEntry } from '../../graph/food-graph';
import type { LanguageCode } from '../../languages';
import type { Fragment } from '../generation/fragments';
import type { ParaphrasedText } from '../terms/paraphrase-text';
import type { Translation } from '../translation';
import type { Word } from '../word';
import { describeDish } from './describe-dish';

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
      alignments.push([...paraphrase.getSourceRange(word.start, word.end), offset, offset + text.length]);
    offset += text.length;
  }
  return { ...(unknownRanges.length > 0 && { unknownRanges }), ...(alignments.length > 0 && { alignments }) };
}
