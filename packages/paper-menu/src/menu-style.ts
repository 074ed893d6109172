import type { LineFeatures } from './line-features';

const MIN_PRICED_FRACTION = 0.15;
const MIN_PARAGRAPH_COUNT = 3;
const MAX_LINES_PER_DISH = 3;

/** The conventions of one menu, which decide what a feature of a line means. */
export interface MenuStyle {
  /** Where the price stands among the lines of a dish. */
  pricePosition: 'first_line' | 'last_line' | 'none';
  /** Whether blank space separates dishes, as opposed to sections. */
  hasParagraphPerDish: boolean;
  /** Whether nearly every line within a paragraph has a price, so that descriptions are rare. */
  hasLinePerDish: boolean;
  hasCapitalisedNames: boolean;
  hasUpperCaseNames: boolean;
}

function getFraction(
  lines: readonly LineFeatures[],
  matchesLine: (line: LineFeatures, index: number) => boolean,
): number {
  return lines.filter(matchesLine).length / Math.max(lines.length, 1);
}

function findPricePosition(lines: readonly LineFeatures[]): MenuStyle['pricePosition'] {
  const pricedFraction = getFraction(lines, (line) => line.hasPrice);
  if (pricedFraction < MIN_PRICED_FRACTION) return 'none';
  const trailingFraction = getFraction(
    lines,
    (line, index) =>
      line.hasPrice &&
      lines[index - 1]?.hasPrice === false &&
      (!line.hasWords || (!line.startsParagraph && (line.startsInLowerCase || line.isProse))),
  );
  return trailingFraction > pricedFraction / 3 ? 'last_line' : 'first_line';
}

export function detectMenuStyle(lines: readonly LineFeatures[]): MenuStyle {
  const pricePosition = findPricePosition(lines);
  const wordedLines = lines.filter((line) => line.hasWords);
  const paragraphCount = wordedLines.filter((line) => line.startsParagraph).length;
  const likelyNames = wordedLines.filter((line) =>
    pricePosition === 'first_line'
      ? line.hasPrice
      : !line.isProse && !line.startsInLowerCase && !line.isHeadingWord,
  );
  return {
    pricePosition,
    hasParagraphPerDish:
      paragraphCount >= MIN_PARAGRAPH_COUNT && wordedLines.length < MAX_LINES_PER_DISH * paragraphCount,
    hasLinePerDish:
      getFraction(
        wordedLines.filter((line) => !line.startsParagraph),
        (line) => line.hasPrice,
      ) > 0.7,
    hasCapitalisedNames: getFraction(wordedLines, (line) => line.startsInLowerCase) < 0.7,
    hasUpperCaseNames: getFraction(likelyNames, (line) => line.isUpperCase) >= 0.5,
  };
}
