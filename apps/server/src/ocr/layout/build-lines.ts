import type { OcrLine } from '@menu/contract';
import { quantile } from 'simple-statistics';
import { getHeight, getWidth } from './box';
import { isNumeric, orderRows, type RecognisedSegment, type Row } from './order-rows';

export const MIN_READABLE_CONFIDENCE = 60;
const SEGMENT_SEPARATOR = '  ';
/** The first and last dots of a leader lie in the margins of the segments that it joins. */
const LEADER_REMNANT_PATTERN = /[ .…]* {2}[ .…]*/g;
const LARGE_TYPE_RATIO = 1.2;
/** In font sizes: how much wider than the page's tightest line spacing a paragraph break is. */
const MIN_PARAGRAPH_SPACING = 0.3;

// Proportions of the font size, averaged over common typefaces.
const ASCENDER_HEIGHT = 0.75;
const X_HEIGHT = 0.53;
const DESCENDER_DEPTH = 0.21;
const COMMA_DEPTH = 0.14;
const CAPITAL_ACCENT_HEIGHT = 0.92;
const FULL_HEIGHT_SCRIPT_PATTERN = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/u;

interface TypeMetrics {
  fontSize: number;
  baseline: number;
}

function getAscent(text: string): number {
  if (/\p{Lu}\p{M}/u.test(text.normalize('NFD'))) return CAPITAL_ACCENT_HEIGHT;
  return /^[acegmnopqrsuvwxyzав-ик-ух-яє\s.,-]+$/.test(text) ? X_HEIGHT : ASCENDER_HEIGHT;
}

function getDescent(text: string): number {
  if (/[gjpqyçQдруфцщ()]/.test(text) || FULL_HEIGHT_SCRIPT_PATTERN.test(text)) return DESCENDER_DEPTH;
  return text.includes(',') ? COMMA_DEPTH : 0;
}

/** The height of the ink depends on the letters ("casa", "Tagliata"), so the size is inferred from both. */
function measureType({ segments }: Row): TypeMetrics {
  const segment = segments.reduce((widest, next) => (getWidth(next) > getWidth(widest) ? next : widest));
  const descent = getDescent(segment.text);
  const fontSize = getHeight(segment) / (getAscent(segment.text) + descent);
  return { fontSize, baseline: segment.bottom - descent * fontSize };
}

/** The blank space between two rows, in font sizes of the lower one. */
function measureSpacing(upperRow: Row, lowerRow: Row): number {
  const [upper, lower] = [measureType(upperRow), measureType(lowerRow)];
  const upperBottom = upper.baseline + DESCENDER_DEPTH * upper.fontSize;
  return (lower.baseline - upperBottom) / lower.fontSize - ASCENDER_HEIGHT;
}

/** A low-confidence price does not make its line unreadable. */
function isUnreadableRow({ segments }: Row): boolean {
  return segments.some((segment) => segment.confidence < MIN_READABLE_CONFIDENCE && !isLikelyPrice(segment));
}

function isLikelyPrice(segment: RecognisedSegment): boolean {
  return isNumeric(segment) && /\d\d/.test(segment.text);
}

/** `segments` must not be empty. */
export function buildLines(segments: readonly RecognisedSegment[]): OcrLine[] {
  const rows = orderRows(segments).flatMap((column) =>
    column.map((row, index) => {
      const upperRow = column[index - 1];
      return { ...row, ...measureType(row), spacing: upperRow ? measureSpacing(upperRow, row) : undefined };
    }),
  );
  const spacings = rows.flatMap(({ spacing }) => (spacing === undefined ? [] : [spacing]));
  const lineSpacing = spacings.length === 0 ? 0 : quantile(spacings, 0.1);
  const nameFontSize = quantile(
    rows.map(({ fontSize }) => fontSize),
    0.7,
  );

  return rows.map((row) => ({
    text: row.segments
      .map(({ text }) => text)
      .join(SEGMENT_SEPARATOR)
      .replace(LEADER_REMNANT_PATTERN, SEGMENT_SEPARATOR)
      .trim(),
    startsParagraph: row.spacing === undefined || row.spacing > lineSpacing + MIN_PARAGRAPH_SPACING,
    isLarge: row.fontSize > LARGE_TYPE_RATIO * nameFontSize,
    isUnreadable: isUnreadableRow(row),
  }));
}
