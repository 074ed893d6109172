import { PARAPHRASE_LOADERS } from '../../data/data-loaders';
import type { LanguageCode } from '../../languages';
import { matchTerms, type Term } from '../../lexicon/match-terms';
import { memoiseByKey } from '../../memoise';

/** The `text` that replaces the source text from `start` to `end`. */
interface Replacement {
  start: number;
  end: number;
  text: string;
}

export interface ParaphrasedText {
  text: string;
  /** The terms of `text`. */
  terms: Term[];
  replacements: Replacement[];
}

const MAX_PHRASE_TERM_COUNT = 5;

function listPrefixes(phrase: string): string[] {
  return Array.from({ length: phrase.length }, (_, index) => phrase.slice(0, index + 1));
}

const getParaphrases = memoiseByKey((language: LanguageCode) => {
  const { wholeTexts, phrases } = PARAPHRASE_LOADERS[language]();
  return {
    wholeTexts: new Map(Object.entries(wholeTexts)),
    phrases: new Map(Object.entries(phrases)),
    phrasePrefixes: new Set(Object.keys(phrases).flatMap(listPrefixes)),
  };
});

/** Matching whole terms keeps "our" in "ask our staff", which is one term. The longest phrase has priority. */
function findReplacements(text: string, terms: readonly Term[], language: LanguageCode): Replacement[] {
  const { wholeTexts, phrases, phrasePrefixes } = getParaphrases(language);
  const wholeText = wholeTexts.get(text.toLowerCase());
  if (wholeText) return [{ start: 0, end: text.length, text: wholeText }];

  const replacements: Replacement[] = [];
  let replacedEnd = 0;
  terms.forEach(({ start, end: termEnd }, index) => {
    if (start < replacedEnd || !phrasePrefixes.has(text.slice(start, termEnd).toLowerCase())) return;
    for (const { end } of terms.slice(index, index + MAX_PHRASE_TERM_COUNT).reverse()) {
      const paraphrase = phrases.get(text.slice(start, end).toLowerCase());
      if (paraphrase === undefined) continue;
      replacements.push({ start, end, text: paraphrase });
      replacedEnd = end;
      return;
    }
  });
  return replacements;
}

/** Replaces idioms with wordings that translate by their parts, and removes words such as "our". */
export function paraphraseText(sourceText: string, language: LanguageCode): ParaphrasedText {
  const sourceTerms = matchTerms(sourceText, language);
  const replacements = findReplacements(sourceText, sourceTerms, language);
  if (replacements.length === 0) return { text: sourceText, terms: sourceTerms, replacements };

  let text = '';
  let sourceOffset = 0;
  for (const replacement of replacements) {
    text += sourceText.slice(sourceOffset, replacement.start) + replacement.text;
    sourceOffset = replacement.end;
  }
  text += sourceText.slice(sourceOffset);
  return { text, terms: matchTerms(text, language), replacements };
}

/** Maps a range of the paraphrased text to the source text. A part of a replacement maps to all that it replaced. */
export function getSourceRange(
  start: number,
  end: number,
  { replacements }: ParaphrasedText,
): [number, number] {
  const range: [number, number] = [start, end];
  let shift = 0;
  for (const replacement of replacements) {
    const textStart = replacement.start + shift;
    const textEnd = textStart + replacement.text.length;
    if (end <= textStart) break;
    shift = textEnd - replacement.end;
    if (start >= textStart) range[0] = start < textEnd ? replacement.start : start - shift;
    range[1] = Math.max(end - shift, replacement.end);
  }
  return range;
}
