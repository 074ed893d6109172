import { matchTerms, type LanguageCode } from '@menu/food';
import { extractPrice, type PricedText } from './parse-price';

const SUPERSCRIPT_NUMBERS_PATTERN = /[⁰¹²³⁴-⁹](?:[⁰¹²³⁴-⁹,˒·]{0,40}[⁰¹²³⁴-⁹])?/g;
/** Bullets, Markdown marks, and a list number such as "12." or "3)". */
const LEADING_MARK_PATTERN = /^(?:[#*•·・●○■□◆◇▪★☆=~_\-–—【\s]+|\d{1,3}[.)] +)/;
const TRAILING_MARK_PATTERN = /(?:[#=~_–—】■□◆◇★☆:：\s]|--| -){1,40}$/;

/** Whether the line ends like "Allergens: 7", where the number is not a price. */
function endsWithLabelledAllergen(line: string, language: LanguageCode): boolean {
  const label = /(\p{L}{1,20}):? ?\d\d?$/u.exec(line)?.[1] ?? '';
  return matchTerms(label, language).some(
    ({ marker, foods }) => marker === 'contains' || foods.some(({ foodId }) => foodId === 'allergen'),
  );
}

/** Separates a line's words from its price and decoration. Superscript allergen numbers get brackets. */
export function parseLine(line: string, language: LanguageCode): PricedText {
  const undecoratedLine = line
    .replace(/\*\*/g, '')
    .trim()
    .replace(LEADING_MARK_PATTERN, '')
    .replace(TRAILING_MARK_PATTERN, '');
  const { text, price } = endsWithLabelledAllergen(undecoratedLine, language)
    ? { text: undecoratedLine, price: undefined }
    : extractPrice(undecoratedLine, language);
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
