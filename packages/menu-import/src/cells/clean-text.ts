import { compile } from 'html-to-text';

const MAX_HTML_LENGTH = 20_000;
const HTML_PATTERN =
  /<\/?(p|br|div|span|b|i|u|em|strong|ul|ol|li|h\d|a|font)(\s[^<>]*)?\/?>|&(#x?[\da-f]+|[a-z]+);/i;

/** An angle bracket that starts no known tag, as in "<contains peanuts>", is text. */
const LITERAL_BRACKET_PATTERN =
  /<(?!!--|\/?(p|br|hr|div|span|b|i|u|s|em|strong|small|su[bp]|ul|ol|li|h\d|a|font|img|table|tbody|t[rdh]|style|script|meta)[\s/>])/gi;

const convertHtmlToText = compile({
  wordwrap: false,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'ul', 'ol', 'li'].map((selector) => ({
      selector,
      format: 'block',
    })),
  ],
});

/** Converts the HTML of a point-of-sale export to plain text, and collapses spaces and empty lines. */
export function cleanText(text: string): string {
  const isHtml = text.length <= MAX_HTML_LENGTH && HTML_PATTERN.test(text);
  return (isHtml ? convertHtmlToText(text.replace(LITERAL_BRACKET_PATTERN, '&lt;')) : text)
    .normalize('NFC')
    .replace(/\s+/g, (whitespace) => (whitespace.includes('\n') ? '\n' : ' '))
    .trim();
}

/** Square lists every category of an item, as "Parent > Child (24-CHARACTER ID), Other". */
export function getFirstCategory(categories: string): string {
  const [firstPath = ''] = categories.split(',');
  return firstPath
    .slice(firstPath.lastIndexOf('>') + 1)
    .replace(/\([A-Z0-9]{24}\)/, '')
    .trim();
}
