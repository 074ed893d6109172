/** Leading apostrophes are part of the pattern, so that text which looks escaped survives a round trip. */
const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠]/;

/** Prefixes an apostrophe to text that a spreadsheet would evaluate as a formula. */
export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
