import { getOwnValue } from '../data/get-own-value';
import { getIdentityIds } from '../graph/food-graph';
import type { LanguageCode } from '../languages';
import { getFoodName } from '../lexicon/food-names';
import { type AllergenCode, isAllergenCode, SEVERITIES, type Severity } from '../restrictions';
import { capitaliseText } from '../translation/capitalise-text';
import { type DietItem, listExcludedFoodIds } from '../verdict/diet-item';
import { type CardWording, fillSentence, findItemText, getCardWording } from './card-wording';

export interface CardPerson {
  /** Absent for the first person ("I have a food allergy"). */
  name?: string;
  items: readonly DietItem[];
}

export interface WaiterCardEntry {
  itemId: string;
  text: string;
  allergenCode?: AllergenCode;
  /** `text` is the diner's own label, as typed. */
  isUntranslated: boolean;
  note?: string;
}

export interface WaiterCardSection {
  kind: Severity | 'diet';
  personName?: string;
  heading: string;
  entries: WaiterCardEntry[];
}

export interface WaiterCard {
  language: LanguageCode;
  title: string;
  sections: WaiterCardSection[];
  closingSentences: string[];
}

const SECTION_KINDS = [...SEVERITIES, 'diet'] as const;

function getSectionKind(item: DietItem): WaiterCardSection['kind'] {
  if (item.kind === 'diet') return 'diet';
  return SEVERITIES.find((severity) => severity === item.severity) ?? 'allergy';
}

/** `cuisine` chooses the foods and `wording` names them, so the diner's own copy says what the staff's does. */
function describeHiddenSources(
  item: DietItem,
  wording: CardWording,
  cuisine: CardWording,
): string | undefined {
  const sourceIds = listExcludedFoodIds(item).flatMap(
    (id) => getOwnValue(cuisine.sentences.hiddenSources, id) ?? [],
  );
  const names = new Set(sourceIds.flatMap((id) => getFoodName(id, wording.language) ?? []));
  if (names.size === 0) return undefined;
  const { hiddenSourcesNote, listSeparator } = wording.sentences;
  return fillSentence(hiddenSourcesNote, { foods: [...names].join(listSeparator) });
}

function buildEntry(item: DietItem, wording: CardWording, cuisine: CardWording): WaiterCardEntry {
  const text = findItemText(item, wording);
  if (text === undefined) {
    return {
      itemId: item.id,
      text: item.label,
      isUntranslated: true,
      note: wording.sentences.untranslatedNote,
    };
  }
  const allergenCode = listExcludedFoodIds(item).flatMap(getIdentityIds).find(isAllergenCode);
  const note = describeHiddenSources(item, wording, cuisine);
  return {
    itemId: item.id,
    text: capitaliseText(text, wording.language),
    allergenCode,
    isUntranslated: false,
    note,
  };
}

function buildSections(
  { name, items }: CardPerson,
  wording: CardWording,
  cuisine: CardWording,
): WaiterCardSection[] {
  const headings = name ? wording.sentences.namedPersonHeadings : wording.sentences.firstPersonHeadings;
  return SECTION_KINDS.map((kind) => ({
    kind,
    personName: name,
    heading: fillSentence(headings[kind], { name: name ?? '' }),
    entries: items
      .filter((item) => getSectionKind(item) === kind)
      .map((item) => buildEntry(item, wording, cuisine)),
  })).filter(({ entries }) => entries.length > 0);
}

export interface WaiterCardOptions {
  people: readonly CardPerson[];
  language: string;
  /** The language whose cuisine supplies the hidden sources. Defaults to `language`. */
  cuisineLanguage?: string;
}

/** Builds the card from fixed, bundled sentences. */
export function buildWaiterCard({
  people,
  language,
  cuisineLanguage = language,
}: WaiterCardOptions): WaiterCard {
  const wording = getCardWording(language);
  const cuisine = getCardWording(cuisineLanguage);
  return {
    language: wording.language,
    title: wording.sentences.title,
    sections: people.flatMap((person) => buildSections(person, wording, cuisine)),
    closingSentences: wording.sentences.closingSentences,
  };
}

export interface EmergencyCard {
  language: LanguageCode;
  request: string;
  numberLabel: string;
}

export function buildEmergencyCard(languageTag: string): EmergencyCard {
  const { language, sentences } = getCardWording(languageTag);
  return { language, ...sentences.emergency };
}
