import { isRightToLeft, type LanguageCode } from '@menu/food';
import { html, type Html } from '../pages/html';
import printTexts from './print-texts.json';

export const PRINT_TEXTS: Record<LanguageCode, typeof printTexts.en> = printTexts;

interface PrintDocument {
  language: LanguageCode;
  title: string;
  style: Html;
  body: Html;
}

/**
 * Renders a self-contained document for the phone's print engine. It embeds no font: the system's fonts
 * cover every script, and `lang` selects between the Chinese, Japanese and Korean forms of a character.
 */
export function renderPrintDocument({ language, title, style, body }: PrintDocument): string {
  return html`<!doctype html>
    <html lang="${language}" dir="${isRightToLeft(language) ? 'rtl' : 'ltr'}">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'" />
        <title>${title}</title>
        <style>
          @page {
            margin: 10mm;
          }
          * {
            box-sizing: border-box;
            margin: 0;
          }
          body {
            color: #000;
            background: #fff;
            font:
              10pt/1.35 system-ui,
              sans-serif;
            overflow-wrap: anywhere;
          }
        </style>
        ${style}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}
