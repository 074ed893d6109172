/** The `text` that replaces the source text from `start` to `end`. */
export interface Replacement {
  start: number;
  end: number;
  text: string;
}

export interface ReplacedText {
  text: string;
  /** Maps a range of `text` to the source text. A part of a replacement maps to all that it replaced. */
  getSourceRange: (start: number, end: number) => [number, number];
}

/** A character with the accents or Hangul jamo that NFC composes with it. */
const DECOMPOSED_CHARACTER_PATTERN = /[^][\p{M}\u1160-\u11ff]+/gu;

/** The replacements that convert `text` to Unicode form NFC, in which the names' lengths are compared. */
export function listCompositions(text: string): Replacement[] {
  if (text.normalize('NFC') === text) return [];
  return [...text.matchAll(DECOMPOSED_CHARACTER_PATTERN)].map(({ index, 0: cluster }) => ({
    start: index,
    end: index + cluster.length,
    text: cluster.normalize('NFC'),
  }));
}

/** `replacements` must be in text order and must not overlap. */
export function applyReplacements(sourceText: string, replacements: readonly Replacement[]): ReplacedText {
  if (replacements.length === 0) return { text: sourceText, getSourceRange: (start, end) => [start, end] };

  let text = '';
  /** By offset in `text`, the source range of that character. */
  const sourceRanges: { start: number; end: number }[] = [];
  let sourceOffset = 0;
  const copySourceText = (end: number): void => {
    text += sourceText.slice(sourceOffset, end);
    for (let start = sourceOffset; start < end; start++) sourceRanges.push({ start, end: start + 1 });
  };
  for (const replacement of replacements) {
    copySourceText(replacement.start);
    text += replacement.text;
    while (sourceRanges.length < text.length) sourceRanges.push(replacement);
    sourceOffset = replacement.end;
  }
  copySourceText(sourceText.length);
  return {
    text,
    getSourceRange: (start, end) => [
      sourceRanges[start]?.start ?? 0,
      sourceRanges[end - 1]?.end ?? sourceText.length,
    ],
  };
}
