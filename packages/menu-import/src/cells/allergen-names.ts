import { normaliseDeclaration, type DeclaredAllergens } from '@menu/contract';
import {
  ALLERGEN_CODES,
  analyseDish,
  EU_ALLERGEN_ORDER,
  findFoodIds,
  getFoodName,
  LANGUAGE_CODES,
  summariseAllergens,
  type AllergenCode,
} from '@menu/food';
import { once } from 'es-toolkit';
import { matchHeaderPrefix, MAX_HEADER_LENGTH } from '../table/match-header';
import { createLabelSet, normaliseLabel } from './normalise-label';

/** Returns what a name or an EU number declares, or undefined when it names no allergen. */
export type AllergenNameResolver = (
  name: string,
  options?: { isHeader: boolean },
) => DeclaredAllergens | undefined;

/** Wordings of allergen charts that are not the lexicon's display name of the allergen. */
const CHART_LABELS: Record<AllergenCode, string> = {
  gluten:
    'cereals; cereals containing gluten; glutenhaltiges getreide; cereali; cereales; cereali contenenti glutine; cereales con gluten; céréales contenant du gluten',
  peanuts: 'peanut',
  tree_nuts: 'tree nut; treenuts; schalenfrüchte; frutos de cáscara',
  milk: 'dairy; lactose; 乳; 乳成分',
  eggs: 'egg',
  crustaceans: 'crustacean; crustacea',
  fish: 'finfish',
  soy: 'soy; soya; soybeans',
  sesame: 'sesame seeds; granos de sésamo',
  celery: 'celeriac',
  mustard: 'mustard seeds',
  lupin: 'lupine; lupins',
  molluscs: 'mollusc; mollusk; mollusks',
  sulphites:
    'sulphur; sulfur; sulphite; sulfites; sulphur dioxide; so2; anhydride sulfureux; schwefeldioxid; dióxido de azufre; anidride solforosa',
};

/** A kitchen that writes "nuts" may be including peanuts, and "shellfish" covers two allergens. */
const GENERAL_LABELS: [string, DeclaredAllergens][] = [
  ['nuts', { contains: ['tree_nuts'], mayContain: ['peanuts'] }],
  ['nut', { contains: ['tree_nuts'], mayContain: ['peanuts'] }],
  ['shellfish', { contains: ['crustaceans', 'molluscs'], mayContain: [] }],
  ['seafood', { contains: ['crustaceans', 'fish', 'molluscs'], mayContain: [] }],
];

const getDeclarationsByLabel = once(() => {
  const declarations = new Map<string, DeclaredAllergens>();
  for (const code of ALLERGEN_CODES) {
    const displayNames = LANGUAGE_CODES.flatMap((language) => getFoodName(code, language) ?? []);
    for (const label of createLabelSet([code, CHART_LABELS[code], ...displayNames].join(';'))) {
      declarations.set(label, { contains: [code], mayContain: [] });
    }
  }
  return new Map([...declarations, ...GENERAL_LABELS]);
});

export function findAllergenLabel(label: string): DeclaredAllergens | undefined {
  return getDeclarationsByLabel().get(normaliseLabel(label));
}

/** Resolves a food such as "almonds" or "えび" to the allergens that it always contains. */
function resolveFoodName(name: string, languages: readonly string[]): DeclaredAllergens | undefined {
  const language = languages.find((candidate) => findFoodIds(name, candidate).length > 0);
  if (language === undefined) return undefined;
  const { contains } = summariseAllergens(analyseDish({ name: '', ingredients: [name] }, [language]));
  return contains.length > 0 ? normaliseDeclaration(contains, []) : undefined;
}

function resolveName(name: string, languages: readonly string[]): DeclaredAllergens | undefined {
  // A letter after 1 or 8 is the kind of cereal or nut.
  if (/^(\d+|[18][a-h])$/.test(name)) {
    const code = EU_ALLERGEN_ORDER[Number.parseInt(name, 10) - 1];
    return code && { contains: [code], mayContain: [] };
  }
  return findAllergenLabel(name) ?? resolveFoodName(name, languages);
}

/** Extracts "Milk" from a header such as "7. Milk (including lactose)", "Milk and derivatives" or "Contains Milk". */
function getHeaderName(header: string): string {
  const prefixMatch = matchHeaderPrefix(header);
  const name =
    prefixMatch && ['contains', 'may_contain'].includes(prefixMatch.role) && /\p{L}/u.test(prefixMatch.suffix)
      ? prefixMatch.suffix
      : header;
  return name
    .replace(/^\d+[\s.):-]+(?=\p{L})/u, '')
    .replace(/([(（/]|\s(&|and|et|und|y|e)\s).*/is, '')
    .trim();
}

/** The languages in which one of `headers` is the name of an allergen. */
function listHeaderLanguages(headers: string[]): string[] {
  const labels = new Set(
    headers.map((header) => normaliseLabel(getHeaderName(header.slice(0, MAX_HEADER_LENGTH)))),
  );
  const isHeader = (code: AllergenCode, language: string): boolean =>
    labels.has(normaliseLabel(getFoodName(code, language) ?? code));
  return LANGUAGE_CODES.filter((language) =>
    ALLERGEN_CODES.some((code) => isHeader(code, language) && !isHeader(code, 'en')),
  );
}

export function createAllergenNameResolver(headers: string[], language = 'en'): AllergenNameResolver {
  const headerLanguages = [language, ...listHeaderLanguages(headers)];
  const declarationsByCellName = new Map<string, DeclaredAllergens | undefined>();
  return (name, options) => {
    // Most unknown headers are not foods, so they do not justify loading the lexicon of every language.
    if (options?.isHeader) return resolveName(getHeaderName(name), headerLanguages);
    if (!declarationsByCellName.has(name)) {
      declarationsByCellName.set(name, resolveName(name, [language, ...LANGUAGE_CODES]));
    }
    return declarationsByCellName.get(name);
  };
}
