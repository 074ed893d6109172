import { foldPhrase, foldUnaccentedPhrase, removeAccents } from '../lexicon/fold-text';
import { computeTextHash, EMPTY_TEXT_HASH, extendHash } from '../lexicon/text-hash';
import { memoiseByKey } from '../memoise';
import type { Component } from './dish-input';

/** Finds the few components that a text can name, without testing every name against it. */
interface StemTable {
  names: readonly string[];
  /** Indices of `names`, by the hash of the start of the name's least common stem. */
  indicesByHash: Map<number, number[]>;
}

const MAX_CACHED_NAME_COUNT = 5000;
const MIN_STEM_LENGTH = 4;
const MAX_ENDING_LENGTH = 2;
const MAX_HASHED_LENGTH = 3;
const ANNOTATION_PATTERN = /(?: ?[([（]| \d).*/;

const stemTables = new WeakMap<readonly Component[], StemTable>();

/** Each word of the name without its last letters, so that the name "potatoes" matches the text "potato". */
const listNameStems = memoiseByKey(
  (name: string): string[] =>
    (foldUnaccentedPhrase(name).match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).map((word) =>
      word.slice(0, Math.max(MIN_STEM_LENGTH, word.length - MAX_ENDING_LENGTH)),
    ),
  MAX_CACHED_NAME_COUNT,
);

/** "Rice (steamed)" and "Rice 5kg" become "Rice". */
export function removeAnnotation(name: string): string {
  return name.replace(ANNOTATION_PATTERN, '') || name;
}

/** Joins the folded spellings of the text's umlauts, so that "Möhren" and "Moehren" contain each other's stem. */
export function createSearchText(text: string): string {
  const foldedText = foldPhrase(text);
  const spellings = [foldedText, foldedText.replace(/([aou])e/g, '$1'), foldedText.replace(/[äöüø]/g, '$&e')];
  return removeAccents([...new Set(spellings)].join(' '));
}

export function mayNameComponent(searchText: string, { name }: Component): boolean {
  const stems = listNameStems(removeAnnotation(name));
  return stems.length > 0 && stems.every((stem) => searchText.includes(stem));
}

/** "Roast potatoes" is one term and "roast potato" two, but two matching stems are no coincidence. */
export function isInflectedName(foldedText: string, name: string): boolean {
  const stems = listNameStems(name);
  const words = foldedText.split(' ');
  const isInflectedStem = (word: string): boolean =>
    stems.some((stem) => word.startsWith(stem) && word.length <= stem.length + 2 * MAX_ENDING_LENGTH);
  return stems.length > 1 && words.length === stems.length && words.every(isInflectedStem);
}

function createStemTable(names: readonly string[]): StemTable {
  const indicesByHash = new Map<number, number[]>();
  const countIndices = (hash: number): number => indicesByHash.get(hash)?.length ?? 0;
  names.forEach((name, index) => {
    const [hash] = listNameStems(removeAnnotation(name))
      .map((stem) => computeTextHash(stem.slice(0, MAX_HASHED_LENGTH)))
      .sort((first, second) => countIndices(first) - countIndices(second));
    if (hash !== undefined) indicesByHash.set(hash, [...(indicesByHash.get(hash) ?? []), index]);
  });
  return { names, indicesByHash };
}

/** A cached table is checked against the names, because the caller may have changed its array since. */
export function getStemTable(components: readonly Component[]): StemTable {
  const cachedTable = stemTables.get(components);
  const isCurrent =
    cachedTable?.names.length === components.length &&
    components.every(({ name }, index) => name === cachedTable.names[index]);
  if (isCurrent) return cachedTable;
  const stemTable = createStemTable(components.map(({ name }) => name));
  stemTables.set(components, stemTable);
  return stemTable;
}

/** A superset of the indices of the components for which `mayNameComponent` is true. */
export function listCandidateIndices(searchText: string, { indicesByHash }: StemTable): number[] {
  const matchedLists = new Set<number[]>();
  for (let start = 0; start < searchText.length; start++) {
    const end = Math.min(searchText.length, start + MAX_HASHED_LENGTH);
    let hash = EMPTY_TEXT_HASH;
    for (let offset = start; offset < end; offset++) {
      hash = extendHash(hash, searchText.charCodeAt(offset));
      const indices = indicesByHash.get(hash);
      if (indices) matchedLists.add(indices);
    }
  }
  const candidateIndices: number[] = [];
  matchedLists.forEach((indices) => candidateIndices.push(...indices));
  return candidateIndices;
}
