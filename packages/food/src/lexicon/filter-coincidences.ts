import { getScriptLimitsAt, type ScriptLimits } from './script-limits';
import { createUnknownPart, type WordPart } from './split-compound';

function mergeUnknownParts(parts: readonly WordPart[]): WordPart[] {
  const mergedParts: WordPart[] = [];
  let unknownPart: WordPart | undefined;
  for (const part of parts) {
    if (unknownPart && !part.meaning) {
      unknownPart.end = part.end;
      continue;
    }
    unknownPart = part.meaning ? undefined : createUnknownPart(part.start, part.end);
    mergedParts.push(unknownPart ?? part);
  }
  return mergedParts;
}

function isScriptContinuous(word: string, offset: number): boolean {
  if (offset === 0 || offset === word.length) return false;
  return getScriptLimitsAt(word, offset - 1) === getScriptLimitsAt(word, offset);
}

function isUnknownPart(part: WordPart | undefined): boolean {
  return part !== undefined && !part.meaning;
}

function isMinimalPart(part: WordPart | undefined, { minPartLength }: ScriptLimits): boolean {
  return part !== undefined && part.end - part.start <= (part.meaning?.marker ? 1 : minPartLength);
}

function reassessPart(word: string, parts: readonly WordPart[], index: number): WordPart {
  const part = parts[index] as WordPart;
  const { start, end, meaning, lemmas, loanLemmas } = part;
  // A change of script is a word boundary, so the part beyond it is no evidence of a coincidence.
  const previousPart = isScriptContinuous(word, start) ? parts[index - 1] : undefined;
  const nextPart = isScriptContinuous(word, end) ? parts[index + 1] : undefined;

  const limits = getScriptLimitsAt(word, start);
  const unknownPartCount = Number(isUnknownPart(previousPart)) + Number(isUnknownPart(nextPart));
  const isEmbeddedInAlphabet = limits.isAlphabetic && unknownPartCount === 2;
  if (!meaning || (end - start >= limits.minCertainLength && !isEmbeddedInAlphabet)) return part;

  // An unknown word can consist entirely of minimal words: "はも" (pike conger) of two particles.
  const isInMinimalPair =
    isMinimalPart(part, limits) && (isMinimalPart(previousPart, limits) || isMinimalPart(nextPart, limits));
  if (unknownPartCount === 0 && !isInMinimalPair) return part;

  const minLength = isEmbeddedInAlphabet ? limits.minCertainLength : limits.minPossibleLength;
  const isPossibleFood = meaning.foods.length > 0 && (end - start >= minLength || unknownPartCount === 0);
  return isPossibleFood
    ? { start, end, meaning, lemmas, loanLemmas, isUncertain: true }
    : createUnknownPart(start, end);
}

/** Discards, or marks as uncertain, the parts of a split word that may have matched by coincidence. */
export function filterCoincidences(word: string, splitParts: readonly WordPart[]): WordPart[] {
  const parts = mergeUnknownParts(splitParts);
  const reassessedParts = parts.map((_, index) => reassessPart(word, parts, index));
  const hasDiscardedPart = reassessedParts.some((part, index) => part.meaning !== parts[index]?.meaning);
  return hasDiscardedPart ? filterCoincidences(word, reassessedParts) : reassessedParts;
}
