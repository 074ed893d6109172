import { getScriptLimits } from './script-limits';
import { createUnknownPart, type WordPart } from './split-compound';

function mergeUnknownParts(parts: readonly WordPart[]): WordPart[] {
  const mergedParts: WordPart[] = [];
  for (const part of parts) {
    const previousPart = mergedParts[mergedParts.length - 1];
    if (previousPart && !previousPart.meaning && !part.meaning) previousPart.end = part.end;
    else mergedParts.push({ ...part });
  }
  return mergedParts;
}

/** The adjacent parts that no change of script divides from `parts[index]`. */
function listAttachedParts(word: string, parts: readonly WordPart[], index: number): WordPart[] {
  const isScriptContinuous = (offset: number): boolean =>
    getScriptLimits(word.charAt(offset - 1)) === getScriptLimits(word.charAt(offset));
  const previousPart = parts[index - 1];
  const nextPart = parts[index + 1];
  return [
    ...(previousPart && isScriptContinuous(previousPart.end) ? [previousPart] : []),
    ...(nextPart && isScriptContinuous(nextPart.start) ? [nextPart] : []),
  ];
}

function getPartLength(part: WordPart): number {
  return part.end - part.start;
}

function reassessPart(part: WordPart, attachedParts: readonly WordPart[], word: string): WordPart {
  const limits = getScriptLimits(word.charAt(part.start));
  const length = getPartLength(part);
  const unknownPartCount = attachedParts.filter(({ meaning }) => !meaning).length;
  const isEmbeddedInAlphabet = limits.isAlphabetic && unknownPartCount === 2;
  if (!part.meaning || (length >= limits.minCertainLength && !isEmbeddedInAlphabet)) return part;

  // An unknown word can consist entirely of minimal words: "はも" (pike conger) of two particles.
  const isMinimal = (candidate: WordPart): boolean =>
    getPartLength(candidate) <= (candidate.meaning?.marker ? 1 : limits.minPartLength);
  const isInMinimalPair = isMinimal(part) && attachedParts.some(isMinimal);
  if (unknownPartCount === 0 && !isInMinimalPair) return part;

  const minLength = isEmbeddedInAlphabet ? limits.minCertainLength : limits.minPossibleLength;
  const isPossibleFood = part.meaning.foods.length > 0 && (length >= minLength || unknownPartCount === 0);
  return isPossibleFood ? { ...part, isUncertain: true } : createUnknownPart(part.start, part.end);
}

/** Discards, or marks as uncertain, the parts of a split word that may have matched by coincidence. */
export function filterCoincidences(word: string, splitParts: readonly WordPart[]): WordPart[] {
  const countKnownParts = (parts: readonly WordPart[]): number =>
    parts.filter(({ meaning }) => meaning).length;
  const parts = mergeUnknownParts(splitParts);
  const reassessedParts = parts.map((part, index) =>
    reassessPart(part, listAttachedParts(word, parts, index), word),
  );
  const hasDiscardedPart = countKnownParts(reassessedParts) < countKnownParts(parts);
  return hasDiscardedPart ? filterCoincidences(word, reassessedParts) : reassessedParts;
}
