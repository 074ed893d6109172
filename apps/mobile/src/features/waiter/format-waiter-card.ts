import { isRightToLeft, type WaiterCard, type WaiterCardEntry, type WaiterCardSection } from '@menu/food';
import { htmlEscape as escapeHtml } from 'escape-goat';
import { getAllergenIconPath } from '../../ui';

const PRINT_STYLES = `
  @page { margin: 18mm; }
  body { font: 15pt/1.4 sans-serif; color: #000; }
  h1 { font: 22pt serif; border-bottom: 4pt double; padding-bottom: 6pt; }
  h2 { font-size: 16pt; break-after: avoid; }
  ul { padding: 0; list-style: none; }
  li { margin-bottom: 8pt; break-inside: avoid; }
  strong { font-size: 20pt; }
  svg { width: 22pt; margin-inline-end: 8pt; fill: none; stroke: #000; stroke-width: 1.75; stroke-linecap: round; }`;

/** The card as plain text, for sharing and for speech. */
export function formatCardText({ title, sections, closingSentences }: WaiterCard): string {
  const sectionTexts = sections.map(({ heading, entries }) =>
    [heading, ...entries.map(({ text, note }) => (note ? `${text} (${note})` : text))].join('\n'),
  );
  return [title, ...sectionTexts, closingSentences.join('\n')].join('\n\n');
}

function formatEntryHtml({ text, note = '', allergenCode }: WaiterCardEntry): string {
  const icon = allergenCode
    ? `<svg viewBox="0 0 24 24"><path d="${getAllergenIconPath(allergenCode)}"/></svg>`
    : '';
  return `<li>${icon}<strong>${escapeHtml(text)}</strong><div>${escapeHtml(note)}</div></li>`;
}

function formatSectionHtml({ heading, entries }: WaiterCardSection): string {
  return `<h2>${escapeHtml(heading)}</h2><ul>${entries.map(formatEntryHtml).join('')}</ul>`;
}

export function formatCardHtml({ language, title, sections, closingSentences }: WaiterCard): string {
  return `<!doctype html>
<html lang="${language}" dir="${isRightToLeft(language) ? 'rtl' : 'ltr'}">
<head><meta charset="utf-8"><title>${escapeHtml(title)}</title><style>${PRINT_STYLES}</style></head>
<body>
<h1>${escapeHtml(title)}</h1>
${sections.map(formatSectionHtml).join('\n')}
${closingSentences.map((sentence) => `<p>${escapeHtml(sentence)}</p>`).join('\n')}
</body>
</html>`;
}
