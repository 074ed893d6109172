import { analyseDish, LANGUAGE_CODES } from '@menu/food';
import decodeQrCode from 'jsqr';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { renderAllergenMatrix } from '../apps/server/src/print/render-allergen-matrix';
import { renderTableCards } from '../apps/server/src/print/render-table-cards';
import { launchChromium } from './harness/launch-chromium';

const A4_PRINTABLE_AREA = { width: 718, height: 1047 };
const CARD = {
  restaurantName: 'Żółć 寿司 '.repeat(10).trim(),
  language: 'en',
  menuCode: 'K7M2QXP',
  menuUrl: 'https://menu.example.test/m/K7M2QXP',
} as const;

let browser;
let page;
beforeAll(async () => {
  browser = await launchChromium();
  page = await browser.newPage({ viewport: A4_PRINTABLE_AREA });
});
afterAll(() => browser.close());

async function countOverflowingElements(html, selector) {
  await page.setContent(html);
  return page.$$eval(
    selector,
    (elements) =>
      elements.filter(
        (element) =>
          element.scrollHeight > element.clientHeight + 1 || element.scrollWidth > element.clientWidth + 1,
      ).length,
  );
}

it("draws a QR code that decodes to the menu's URL", async () => {
  await page.setContent(renderTableCards(CARD));
  const image = await page.locator('article').first().screenshot();
  const { data, info } = await sharp(image).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  expect(decodeQrCode(new Uint8ClampedArray(data), info.width, info.height)?.data).toBe(CARD.menuUrl);
});

it.each(['A4', 'Letter'])('fits the table cards on one %s page', async (format) => {
  await page.setContent(renderTableCards(CARD));
  expect((await page.pdf({ format })).toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});

it.each(LANGUAGE_CODES)('fits a long name on a table card in %s', async (language) => {
  expect(await countOverflowingElements(renderTableCards({ ...CARD, language }), 'article')).toBe(0);
});

it.each(LANGUAGE_CODES)('fits the allergen names in their columns in %s', async (language) => {
  const dishes = [
    { section: '', name: 'Egg', facts: analyseDish({ name: 'Egg', ingredients: ['egg'] }, ['en']) },
  ];
  const html = renderAllergenMatrix({ ...CARD, language, menuVersion: 1, date: '2027-01-08', dishes });
  expect(await countOverflowingElements(html, 'th')).toBe(0);
});
