import { htmlEscape } from 'escape-goat';

/** Markup in which every interpolated value has been escaped. Only the `html` tag creates it. */
class Html {
  constructor(readonly markup: string) {}
}

export type { Html };
type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) return value.markup;
  if (value === false || value === null || value === undefined) return '';
  return typeof value === 'object' ? value.map(renderValue).join('') : htmlEscape(String(value));
}

/** Template tag that escapes text, nests other `html` results and arrays, and omits false and nullish values. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(String.raw({ raw: strings }, ...values.map(renderValue)));
}
