import { splitIngredients, type ImportedDish, type ParsedMenu } from '@menu/contract';
import { isPlainObject } from 'es-toolkit';
import { cleanText } from './cells/clean-text';
import { createPriceParser, findCurrency } from './cells/parse-price';
import { collectDishes } from './collect-dishes';
import { assertDishCount, ImportError } from './import-error';

const MAX_NESTING_DEPTH = 40;

type JsonNode = Record<string, unknown>;

interface MenuItem {
  node: JsonNode;
  section: string;
}

/** Parses the `MenuItem` nodes of a schema.org document, wherever they are nested. */
export function parseJsonLd(text: string, language = 'en'): ParsedMenu {
  const items = listMenuItems(parseJson(text), '', 0);
  if (items.length === 0) throw new ImportError('no_dishes', 'The JSON has no node whose @type is MenuItem');
  assertDishCount(items.length);

  const currency = findCurrency(items.map(({ node }) => readText(getOffer(node).priceCurrency)).join(' '));
  const parsePrice = createPriceParser(
    items.map(({ node }) => readText(getOffer(node).price)),
    currency,
  );
  const parseItem = ({ node, section }: MenuItem): ImportedDish => {
    const ingredients = [node.recipeIngredient ?? node.ingredients]
      .flat()
      .map(readText)
      .flatMap((list) => splitIngredients(list, language));
    const offer = getOffer(node);
    const availability = readText(offer.availability);
    return {
      section: section || undefined,
      name: readText(node.name),
      description: readDescription(node.description) || undefined,
      ingredients: ingredients.length > 0 ? ingredients : undefined,
      price: typeof offer.price === 'number' ? offer.price : parsePrice(readText(offer.price)),
      isSoldOut: availability === '' ? undefined : /(SoldOut|OutOfStock)$/.test(availability),
      contains: [],
      mayContain: [],
    };
  };
  const sources = items.map((item, index) => ({
    rowNumber: index + 1,
    name: readText(item.node.name),
    parseDish: () => parseItem(item),
  }));
  return {
    table: null,
    ...collectDishes(sources),
    skippedRowCounts: { archived: 0, modifier: 0 },
    currency: currency ?? null,
  };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ImportError('unreadable_file', `The file is not valid JSON (${String(error)})`, {
      cause: error,
    });
  }
}

function hasType(node: JsonNode, typeName: string): boolean {
  return [node['@type']]
    .flat()
    .some((type) => typeof type === 'string' && type.split(/[/:]/).at(-1) === typeName);
}

function listMenuItems(value: unknown, section: string, depth: number): MenuItem[] {
  if (depth > MAX_NESTING_DEPTH) {
    throw new ImportError(
      'unreadable_file',
      `The JSON must be nested at most ${MAX_NESTING_DEPTH} levels deep`,
    );
  }
  if (Array.isArray(value)) return value.flatMap((element) => listMenuItems(element, section, depth + 1));
  if (!isPlainObject(value)) return [];
  if (hasType(value, 'MenuItem')) return [{ node: value, section }];
  const childSection = (hasType(value, 'MenuSection') && readText(value.name)) || section;
  return Object.values(value).flatMap((child) => listMenuItems(child, childSection, depth + 1));
}

/** Any JSON-LD property can hold one value or an array of values. */
function getFirstValue(value: unknown): unknown {
  return Array.isArray(value) ? value[0] : value;
}

function getFirstNode(value: unknown): JsonNode {
  const firstValue = getFirstValue(value);
  return isPlainObject(firstValue) ? firstValue : {};
}

function getOffer(item: JsonNode): JsonNode {
  const offer = getFirstNode(item.offers);
  return { ...getFirstNode(offer.priceSpecification), ...offer };
}

/** Joins every value in the language of the first one, since any of them can name an allergen. */
function readDescription(value: unknown): string {
  const language = getFirstNode(value)['@language'];
  return [value]
    .flat()
    .filter((element) => getFirstNode(element)['@language'] === language)
    .map(readText)
    .join('\n');
}

function readText(value: unknown): string {
  const literal = getFirstNode(value)['@value'] ?? getFirstValue(value);
  return typeof literal === 'string' || typeof literal === 'number' ? cleanText(String(literal)) : '';
}
