/** Normalises a header or keyword for lookup: case, Latin and Greek accents, camelCase and punctuation. */
export function normaliseLabel(label: string): string {
  return label
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ı/g, 'i')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}

/** Builds a lookup set from labels separated by semicolons. */
export function createLabelSet(labels: string): Set<string> {
  return new Set(labels.split(';').map(normaliseLabel));
}
