import {
  EU_ALLERGEN_ORDER,
  getFoodName,
  summariseAllergens,
  type AllergenCode,
  type AllergenSummary,
  type DishFacts,
  type LanguageCode,
} from '@menu/food';
import { html, type Html } from '../pages/html';
import { PRINT_TEXTS, renderPrintDocument } from './print-document';

// The dot is drawn with a border, because the glyph is tiny in some fonts and printers may omit backgrounds.
const MARKS = {
  contains: html`<i class="dot">●</i>`,
  mayContain: '△',
  unconfirmed: '?',
  notListed: '–',
} as const;
const LEGEND_ORDER = ['contains', 'mayContain', 'unconfirmed', 'notListed'] as const;

interface MatrixDish {
  section: string;
  name: string;
  facts: DishFacts;
}

interface AllergenMatrix {
  restaurantName: string;
  language: LanguageCode;
  menuVersion: number;
  /** The local calendar date of the restaurant, as YYYY-MM-DD. */
  date: string;
  dishes: MatrixDish[];
}

// prettier-ignore
const STYLE = html`<style>
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr { break-inside: avoid; }
  th, td { padding: 1mm; border: 0.2mm solid #777; }
  th { text-align: start; font-weight: 400; }
  td { text-align: center; }
  h1 { font-size: 15pt; }
  .heading { padding: 0 0 3mm; border: 0; text-align: start; }
  .legend { display: flex; flex-wrap: wrap; gap: 0 5mm; margin: 1mm 0; }
  .columns th { vertical-align: bottom; font-size: 9pt; font-weight: 600; }
  .columns .allergen { padding: 1mm 0; text-align: center; }
  .allergen span { display: inline-block; writing-mode: vertical-rl; white-space: nowrap; }
  .allergen span::first-letter { text-transform: uppercase; }
  .dot { display: inline-block; width: 0; height: 0; border: 1.5mm solid; border-radius: 50%; overflow: hidden; }
  .section { break-after: avoid; }
  .section th { padding-top: 2.5mm; border-bottom: 0.5mm solid #000; font-weight: 700; }
</style>`;

function selectMark({ contains, possible, clear }: AllergenSummary, code: AllergenCode): Html | string {
  if (contains.includes(code)) return MARKS.contains;
  if (possible.includes(code)) return MARKS.mayContain;
  return clear.includes(code) ? MARKS.notListed : MARKS.unconfirmed;
}

function renderDishRows(dish: MatrixDish, previousDish: MatrixDish | undefined): Html {
  const summary = summariseAllergens(dish.facts);
  const startsSection = dish.section !== (previousDish?.section ?? '');
  // prettier-ignore
  return html`
    ${startsSection && html`<tr class="section"><th colspan="${EU_ALLERGEN_ORDER.length + 1}"><bdi>${dish.section}</bdi></th></tr>`}
    <tr><th scope="row"><bdi>${dish.name}</bdi></th>${EU_ALLERGEN_ORDER.map((code) => html`<td>${selectMark(summary, code)}</td>`)}</tr>`;
}

/** The title, date and legend are in the table header, which print engines can repeat on each page. */
export function renderAllergenMatrix({
  restaurantName,
  language,
  menuVersion,
  date,
  dishes,
}: AllergenMatrix): string {
  const texts = PRINT_TEXTS[language];
  const formattedDate = new Date(date).toLocaleDateString(language, { dateStyle: 'long', timeZone: 'UTC' });
  const body = html`<table>
    <colgroup>
      <col style="width: 37%" />
      <col span="${EU_ALLERGEN_ORDER.length}" />
    </colgroup>
    <thead>
      <tr>
        <td class="heading" colspan="${EU_ALLERGEN_ORDER.length + 1}">
          <h1><bdi>${restaurantName}</bdi> · ${texts.allergens}</h1>
          <p><time datetime="${date}">${formattedDate}</time> · <bdi>v${menuVersion}</bdi></p>
          <p class="legend">
            ${LEGEND_ORDER.map((key) => html`<span><b>${MARKS[key]}</b> ${texts[key]}</span>`)}
          </p>
          <p><b>${texts.notice}</b></p>
        </td>
      </tr>
      <tr class="columns">
        <th scope="col">${texts.dish}</th>
        ${EU_ALLERGEN_ORDER.map(
          (code, index) =>
            html`<th scope="col" class="allergen">
              <span>${getFoodName(code, language)}</span><br />${index + 1}
            </th>`,
        )}
      </tr>
    </thead>
    <tbody>
      ${dishes.map((dish, index) => renderDishRows(dish, dishes[index - 1]))}
    </tbody>
  </table>`;
  return renderPrintDocument({
    language,
    title: `${restaurantName} · ${texts.allergens}`,
    style: STYLE,
    body,
  });
}
