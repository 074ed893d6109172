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

function parseLines(lines: readonly PaperLine[], language: string): ParsedLine[] {
  return lines
    .map((line) => {
      const { text, price } = parseLine(line.text, language);
      return { role: line.role, price, text: text === '' && line.isUnreadable ? UNREADABLE_TEXT : text };
    })
    .filter(({ text, price }) => text !== '' || price !== undefined);
}

/** A line break inside a word must not split the name of a food. */
function joinBrokenWord(text: string, nextText: string): string | undefined {
  const isHyphenated = /\p{L}[-\u00ad]$/u.test(text.slice(-2)) && /^\p{Ll}/u.test(nextText);
  return isHyphenated ? text.slice(0, -1) + nextText : undefined;
}

function appendDescription(dish: PaperDish, { text, price }: ParsedLine): void {
  dish.price ??= price?.amount ?? null;
  const joinedName = dish.description === '' ? joinBrokenWord(dish.name, text) : undefined;
  if (joinedName !== undefined) {
    dish.name = joinedName;
    return;
  }
  const separator = /[\u3000-\u9fff]/.test(dish.description.slice(-1)) ? '' : ' ';
  dish.description = joinBrokenWord(dish.description, text) ?? (dish.description + separator + text).trim();
}

/** Builds dishes from classified lines. Every line's words end up in the title, a section or a dish. */
export function assembleMenu(paperLines: readonly PaperLine[], language: string): PaperMenu {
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
      appendDescription(currentDish, line);
    } else if (line.text !== '') {
      currentDish = { section, name: line.text, description: '', price: line.price?.amount ?? null };
      dishes.push(currentDish);
    }
  });
  return { title, currency: lines.find(({ price }) => price?.currency)?.price?.currency, dishes };
}
