import { isRightToLeft } from '@menu/food';
import type { FastifyReply } from 'fastify';
import { html, type Html } from './html';

export interface Page {
  language: string;
  /** Both the document title and the heading. */
  title: string;
  body: Html;
}

// prettier-ignore
const STYLE = html`<style>
  :root { color-scheme: light dark; font: 1.0625rem/1.5 system-ui, sans-serif;
    background: #fbf7ee; color: #261a2c; --primary: #47265c; --on-primary: #fff9f0;
    --surface: #fffdf8; --outline: #8a7c8c; --error: #a3160f; --error-fill: #fce0da; }
  @media (prefers-color-scheme: dark) {
    :root { background: #19131d; color: #f4ecdf; --primary: #d5bbea; --on-primary: #24122f;
      --surface: #241c2a; --outline: #85778c; --error: #ffa99c; --error-fill: #4a1813; }
  }
  main { max-width: 26rem; margin: 3rem auto; padding: 0 1rem; overflow-wrap: anywhere; }
  h1 { font: 2rem/1.25 Georgia, serif; padding-bottom: 0.75rem; border-bottom: 4px double var(--primary); }
  label { display: block; font-weight: 600; }
  input, button, .button { display: block; box-sizing: border-box; width: 100%; min-height: 3rem;
    margin: 0.5rem 0 1rem; padding: 0.7rem 1rem; border: 1px solid var(--outline); border-radius: 0.375rem;
    font: inherit; color: inherit; background: var(--surface); }
  button, .button { border: 0; background: var(--primary); color: var(--on-primary);
    font-weight: 600; text-align: center; text-decoration: none; }
  code { font-size: 2rem; font-weight: 700; letter-spacing: 0.15em; }
  [role='alert'] { padding: 0.75rem 1rem; border-radius: 0.375rem; color: var(--error); background: var(--error-fill); }
</style>`;

export function sendPage(reply: FastifyReply, { language, title, body }: Page): FastifyReply {
  const document = html`<!doctype html>
    <html lang="${language}" dir="${isRightToLeft(language) ? 'rtl' : 'ltr'}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        <main>
          <h1><bdi>${title}</bdi></h1>
          ${body}
        </main>
      </body>
    </html>`;
  return reply.type('text/html; charset=utf-8').send(document.markup);
}
