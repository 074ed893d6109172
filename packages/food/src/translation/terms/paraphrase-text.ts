import { PARAPHRASE_LOADERS } from '../../data/data-loaders';
import type { LanguageCode } from '../../languages';
import { matchTerms, type Term } from '../../lexicon/match-terms';
import { memoiseByKey } from '../../memoise';
import { capitaliseText } from '../capitalise-text';
import { applyReplacements, listCompositions, type ReplacedText, type Replacement } from './replace-text';

export interface ParaphrasedText extends ReplacedText {
  /** The terms of `text`. */
  terms: Term[];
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
      const startsSentence = /^[.!?] \p{Lu}/u.test(text.slice(Math.max(0, start - 2), start + 1));
      replacements.push({
        start,
        end,
        text: startsSentence ? capitaliseText(paraphrase, language) : paraphrase,
      });
      replacedEnd = end;
      return;
    }
  });
  return replacements;
}

/** Replaces idioms with wordings that translate by their parts, and removes words such as "our". */
export function paraphraseText(sourceText: string, language: LanguageCode): ParaphrasedText {
  const composed = applyReplacements(sourceText, listCompositions(sourceText));
  const composedTerms = matchTerms(composed.text, language);
  const { text, getSourceRange } = applyReplacements(
    composed.text,
    findReplacements(composed.text, composedTerms, language),
  );
  return {
    text,
    terms: text === composed.text ? composedTerms : matchTerms(text, language),
    getSourceRange: (start, end) => composed.getSourceRange(...getSourceRange(start, end)),
  };
}
