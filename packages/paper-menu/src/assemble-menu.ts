import type { LanguageCode } from '@menu/food';
import { endsMidPhrase } from './line-features';
import type { PaperLine } from './paper-line';
import { parseLine } from './parse-line';
import type { PricedText } from './parse-price';

/** Stands for a line of which nothing could be read. */
export const UNREADABLE_TEXT = '[…]';

export interface PaperDish {
  section: string;
  name: string;
  description: string;
  price: number | null;
}

export interface PaperMenu {
  /** A first heading that another heading follows, which is usually the restaurant's name. */
  title: string | undefined;
  currency: string | undefined;
  dishes: PaperDish[];
}

type ParsedLine = PricedText & Pick<PaperLine, 'role'>;

function parseLines(lines: readonly PaperLine[], language: LanguageCode): ParsedLine[] {
  return lines
    .map((line) => {
      const { text, price } = parseLine(line.text, language);
      return { role: line.role, price, text: text === '' && line.isUnreadable ? UNREADABLE_TEXT : text };
    })
    .filter(({ text, price }) => text !== '' || price !== undefined);
}

/** A line break inside a word must not split the name of a food. */
function joinLines(text: string, nextText: string): string {
  const isHyphenated = /\p{L}[-\u00ad]$/u.test(text.slice(-2));
  if (isHyphenated && /^\p{Ll}/u.test(nextText)) return text.slice(0, -1) + nextText;
  const isUnspaced = isHyphenated || /[\u3000-\u9fff]/.test(text.slice(-1));
  return (text + (isUnspaced ? '' : ' ') + nextText).trim();
}

/** The line continues the name if the name is unfinished, and the description otherwise. */
function appendLine(dish: PaperDish, { text, price }: ParsedLine, language: LanguageCode): void {
  dish.price ??= price?.amount ?? null;
  const field = dish.description === '' && endsMidPhrase(dish.name, language) ? 'name' : 'description';
  dish[field] = joinLines(dish[field], text);
}

/** Builds dishes from classified lines. Every line's words end up in the title, a section or a dish. */
export function assembleMenu(paperLines: readonly PaperLine[], language: LanguageCode): PaperMenu {
  const lines = parseLines(paperLines, language);
  const title =
    lines[0]?.role === 'heading' && lines[1]?.role === 'heading' ? lines.shift()?.text : undefined;
  const dishes: PaperDish[] = [];
  let section = '';
  let currentDish: PaperDish | undefined;

  lines.forEach((line, index) => {
    // A heading with nothing below it may be a dish without a price, so it is rated as one.
    const headsSection = line.role === 'heading' && (lines[index + 1]?.role ?? 'heading') !== 'heading';
    if (headsSection) {
      section = line.text;
      currentDish = undefined;
    } else if (currentDish && (line.role === 'description' || line.text === '')) {
      appendLine(currentDish, line, language);
    } else if (line.text !== '') {
      currentDish = { section, name: line.text, description: '', price: line.price?.amount ?? null };
      dishes.push(currentDish);
    }
  });
  return { title, currency: lines.find(({ price }) => price?.currency)?.price?.currency, dishes };
}
