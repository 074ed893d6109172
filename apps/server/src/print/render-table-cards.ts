import type { LanguageCode } from '@menu/food';
import { create as createQrCode } from 'qrcode';
import { html, type Html } from '../pages/html';
import { PRINT_TEXTS, renderPrintDocument } from './print-document';

const CARDS_PER_PAGE = 4;
const QUIET_ZONE_MODULES = 4;

interface TableCard {
  restaurantName: string;
  language: LanguageCode;
  menuCode: string;
  menuUrl: string;
}

// Two rows of two cards fit both A4 and US Letter.
// prettier-ignore
const STYLE = html`<style>
  main { display: grid; grid-template-columns: 50% 50%; }
  article { display: flex; flex-direction: column; align-items: center; justify-content: space-between;
    height: 112mm; padding: 6mm; border: 0.2mm dashed #888; text-align: center; break-inside: avoid; }
  h1 { font-size: 17pt; line-height: 1.2; }
  h1.long { font-size: 11pt; }
  svg { flex: none; width: 48mm; height: 48mm; }
  .prompt { font-size: 11pt; font-weight: 600; }
  code { display: block; font: 700 19pt/1.2 ui-monospace, monospace; letter-spacing: 0.12em; }
</style>`;

/** Inline SVG is drawn with the document, whereas an image may not have loaded when printing starts. */
function renderQrCode(text: string): Html {
  const { size, data } = createQrCode(text, { errorCorrectionLevel: 'Q' }).modules;
  const path = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  );
  const viewSize = size + 2 * QUIET_ZONE_MODULES;
  const viewBox = [-QUIET_ZONE_MODULES, -QUIET_ZONE_MODULES, viewSize, viewSize].join(' ');
  return html`<svg role="img" aria-label="${text}" viewBox="${viewBox}" shape-rendering="crispEdges">
    <path d="${path.join('')}" />
  </svg>`;
}

export function renderTableCards({ restaurantName, language, menuCode, menuUrl }: TableCard): string {
  const texts = PRINT_TEXTS[language];
  const card = html`<article>
    <h1 dir="auto" class="${restaurantName.length > 24 && 'long'}">${restaurantName}</h1>
    <div>
      <p class="prompt">${texts.scanPrompt}</p>
      ${language !== 'en' && html`<p lang="en" dir="ltr">${PRINT_TEXTS.en.scanPrompt}</p>`}
    </div>
    ${renderQrCode(menuUrl)}
    <p>${texts.menuCode} <code dir="ltr">${menuCode}</code></p>
  </article>`;
  const body = html`<main>${Array.from({ length: CARDS_PER_PAGE }, () => card)}</main>`;
  return renderPrintDocument({ language, title: restaurantName, style: STYLE, body });
}
