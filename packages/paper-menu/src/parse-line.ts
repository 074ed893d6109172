import { extractPrice, type PricedText } from './parse-price';

const SUPERSCRIPT_NUMBERS_PATTERN = /[⁰¹²³⁴-⁹](?:[⁰¹²³⁴-⁹,˒·]{0,40}[⁰¹²³⁴-⁹])?/g;
/** Bullets, Markdown marks, and a list number such as "12." or "3)". */
const LEADING_MARK_PATTERN = /^(?:[#*•·・●○■□◆◇▪★☆=~_\-–—【\s]+|\d{1,3}[.)] +)/;
const TRAILING_MARK_PATTERN = /(?:[#=~_–—】■□◆◇★☆:：\s]|\*\*|--| -){1,40}$/;

/** Separates a line's words from its price and decoration. Superscript allergen numbers get brackets. */
export function parseLine(line: string, language: string): PricedText {
  const undecoratedLine = line.trim().replace(LEADING_MARK_PATTERN, '').replace(TRAILING_MARK_PATTERN, '');
  const { text, price } = extractPrice(undecoratedLine, language);
  return {
    text: text
      .replace(
        SUPERSCRIPT_NUMBERS_PATTERN,
        (numbers) => ` (${numbers.replace(/[˒·]/g, ',').normalize('NFKC')})`,
      )
      .replace(/\s+/g, ' ')
      .trim(),
    price,
  };
}
