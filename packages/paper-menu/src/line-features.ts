import { matchTerms, type LanguageCode } from '@menu/food';
import type { SourceLine } from './paper-line';
import { parseLine } from './parse-line';

const MAX_HEADING_LENGTH = 45;
const MAX_CONNECTIVE_LENGTH = 40;

/** Lexicon entries that, alone or joined by "and", head a section. */
// prettier-ignore
const HEADING_FOOD_IDS = [
  'menu', 'starters', 'first_courses', 'second_courses', 'main_courses', 'side_dishes', 'small_plates', 'snacks',
  'extras', 'specials', 'speciality', 'classics', 'kids_menu', 'wine_list', 'breakfast', 'brunch', 'lunch',
  'dinner', 'dessert', 'drink', 'a_la_carte',
];
/** Entries that head a section only in the plural. */
const PLURAL_HEADING_FOOD_IDS = [
  'sweet',
  'dish',
  'portion',
  'pizza',
  'salad',
  'soup',
  'burger',
  'sandwich',
  'meat',
  'wine',
  'beer',
];
/** Markers that need words on both sides, so that at the edge of a line they show that the text wraps. */
const CONNECTIVE_MARKERS = [
  'and',
  'or',
  'of',
  'flavoured',
  'with',
  'in',
  'on',
  'served_with',
  'stuffed_with',
  'topped_with',
  'without',
  'contains',
  'may_contain',
];

export interface LineFeatures extends SourceLine {
  hasPrice: boolean;
  /** False for a line with only a price, allergen codes or decoration. */
  hasWords: boolean;
  isShort: boolean;
  isUpperCase: boolean;
  startsInLowerCase: boolean;
  startsWithConnective: boolean;
  endsMidPhrase: boolean;
  /** Several comma-separated parts, or a full sentence. */
  isProse: boolean;
  hasHeadingMarkup: boolean;
  isHeadingWord: boolean;
}

export function endsMidPhrase(text: string, language: LanguageCode): boolean {
  const lastTerm = matchTerms(text.slice(-MAX_CONNECTIVE_LENGTH), language).pop();
  return /[,、，&(（/-]$/.test(text) || CONNECTIVE_MARKERS.includes(lastTerm?.marker ?? '');
}

export function extractLineFeatures(line: SourceLine, language: LanguageCode): LineFeatures {
  const { text, price } = parseLine(line.text, language);
  const terms = matchTerms(text, language);
  const contentTerms = terms.filter(
    ({ marker, type }) => marker === undefined && (type === 'known' || type === 'unknown'),
  );
  const startsWithAllergenLabel = terms[0]?.foods.some(({ foodId }) => foodId === 'allergen') ?? false;
  return {
    ...line,
    hasPrice: price !== undefined,
    hasWords: /\p{L}\p{L}|\p{Lo}/u.test(text),
    isShort: text.length <= MAX_HEADING_LENGTH,
    isUpperCase: text === text.toUpperCase() && text !== text.toLowerCase(),
    startsInLowerCase: /^\p{Ll}/u.test(text),
    startsWithConnective:
      /^[(（&]/.test(text) || startsWithAllergenLabel || CONNECTIVE_MARKERS.includes(terms[0]?.marker ?? ''),
    endsMidPhrase: endsMidPhrase(text, language),
    isProse:
      text.replace(/[(（][^(（)）]*[)）]/g, '').split(/[,、，](?! ?\d)/).length >= 3 ||
      /。$|^(\S+ ){4}.*\.$/.test(text),
    hasHeadingMarkup: /^(?:#|【|[=~–—]|--|[■□◆◇★☆].*[■□◆◇★☆]$)|[:：]$/.test(line.text),
    isHeadingWord:
      contentTerms.length > 0 &&
      contentTerms.every(({ foods }) =>
        foods.some(
          ({ foodId, isPlural }) =>
            HEADING_FOOD_IDS.includes(foodId) || (isPlural && PLURAL_HEADING_FOOD_IDS.includes(foodId)),
        ),
      ),
  };
}
