/** The `text` that replaces the source text from `start` to `end`. */
export interface Replacement {
  start: number;
  end: number;
  text: string;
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
export function applyReplacements(sourceText: string, replacements: readonly Replacement[]): string {
  let text = '';
  let sourceOffset = 0;
  for (const replacement of replacements) {
    text += sourceText.slice(sourceOffset, replacement.start) + replacement.text;
    sourceOffset = replacement.end;
  }
  return text + sourceText.slice(sourceOffset);
}

/** Maps a range of the replaced text to the source text. A part of a replacement maps to all that it replaced. */
export function mapRangeToSource(
  start: number,
  end: number,
  replacements: readonly Replacement[],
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
