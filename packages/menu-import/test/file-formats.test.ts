import { readFileSync } from 'node:fs';
import path from 'node:path';
import { IMPORT_LIMITS } from '@menu/contract';
import { strToU8, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { parseMenuFile, parseMenuText } from '../src';

const readFixture = (name) => readFileSync(path.join(__dirname, 'fixtures', name));
const CLEAN_CSV = readFixture('clean.csv').toString();
const CLEAN_ROWS = Papa.parse(CLEAN_CSV.trim()).data;
const formatRows = (rows, delimiter) => Papa.unparse(rows, { delimiter });

it('parses every field of a clean file', () => {
  expect(parseMenuText(CLEAN_CSV).dishes[0]).toEqual({
    section: 'Entrées',
    name: "Soupe à l'oignon",
    description: 'Gratinée, très chaude',
    ingredients: ['oignon', 'gruyère', 'pain'],
    price: 8.5,
    contains: ['gluten', 'milk'],
    mayContain: ['celery'],
  });
});

describe('gives the same dishes as the clean file', () => {
  const [headers, ...dishRows] = CLEAN_ROWS;
  const euroRows = dishRows.map((row) => row.with(4, `${row[4].replace('.', ',')} €`));

  it.each([
    ['tabs', () => formatRows(CLEAN_ROWS, '\t')],
    ['semicolons, decimal commas and currency signs', () => formatRows([headers, ...euroRows], ';')],
    ['a delimiter hint', () => `sep=;\r\n${formatRows(CLEAN_ROWS, ';')}`],
    [
      'title rows and empty rows',
      () => formatRows([['Allergens'], ['Spring, 2027'], [''], headers, ['', ''], ...dishRows], ';'),
    ],
    ['a total row', () => `${CLEAN_CSV}Total,,,,21.75,,`],
    ['a repeated header', () => formatRows(CLEAN_ROWS.toSpliced(2, 0, headers), ',')],
    ['merged section cells', () => formatRows(CLEAN_ROWS.with(2, CLEAN_ROWS[2].with(0, '')), ',')],
    [
      'French headers',
      () =>
        formatRows(
          [
            ['CATEGORIE', 'Plat', 'Descriptif', 'Ingrédients', 'Prix TTC', 'Allergènes', 'Traces'],
            ...dishRows,
          ],
          ',',
        ),
    ],
    [
      'Japanese headers',
      () =>
        formatRows(
          [['分類', '料理名', '説明', '原材料', '価格（税込）', 'アレルゲン', '含む可能性'], ...dishRows],
          ',',
        ),
    ],
    ['a byte order mark', () => `\uFEFF${CLEAN_CSV}`],
    ['Windows-1252', () => iconv.encode(CLEAN_CSV, 'windows-1252')],
    ['UTF-16', () => iconv.encode(formatRows(CLEAN_ROWS, '\t'), 'utf-16')],
    [
      'a workbook with the menu on its second sheet',
      () =>
        writeExcelFile([
          {
            sheet: 'Notes',
            data: [
              ['Name', 'Chez Nous'],
              ['Updated', 'May'],
            ],
          },
          { sheet: 'Carte', data: [headers, ...dishRows.map((row) => row.with(4, Number(row[4])))] },
        ]).toBuffer(),
    ],
  ])('with %s', async (_, createFile) => {
    const menu = await parseMenuFile(Buffer.from(await createFile()), { language: 'fr' });
    expect(menu.dishes).toEqual(parseMenuText(CLEAN_CSV).dishes);
  });
});

it.each([
  ['ja', 'shift_jis', '海老の天ぷら'],
  ['pl', 'windows-1250', 'Żurek z jajkiem i kiełbasą'],
  ['ru', 'windows-1251', 'Борщ'],
])('decodes the legacy code page of language %s', async (language, encoding, name) => {
  const menu = await parseMenuFile(iconv.encode(`Name,Price\n${name},900`, encoding), { language });
  expect(menu.dishes[0].name).toBe(name);
});

describe('exports of other systems', () => {
  it('takes one category, the main price and the variant names from Square', async () => {
    expect((await parseMenuFile(readFixture('square.csv'))).dishes).toMatchObject([
      { section: 'Soups', name: 'Lentil soup', description: 'With cumin', price: 6.5 },
      { section: 'Sides', name: 'Dip (Tahini)', price: 1 },
      { section: 'Sides', name: 'Dip (Yoghurt)', price: 1.5 },
    ]);
  });

  it('skips and counts the archived rows and modifiers from Toast', async () => {
    expect(await parseMenuFile(readFixture('toast.csv'))).toMatchObject({
      dishes: [{ name: 'Club sandwich', price: 12 }],
      skippedRowCounts: { archived: 1, modifier: 2 },
    });
  });

  it('converts the HTML, store price and variant rows from Loyverse', async () => {
    expect((await parseMenuFile(readFixture('loyverse.csv'))).dishes).toMatchObject([
      { name: 'Galette', description: 'crème fraîche\nnoix', price: 9.9 },
      { section: 'BOISSONS', name: 'Cidre (25 cl)', price: 4 },
      { section: 'BOISSONS', name: 'Cidre (75 cl)', price: undefined },
    ]);
  });

  it('reads the sections and offers of schema.org JSON-LD', async () => {
    expect(await parseMenuFile(readFixture('menu.jsonld'))).toMatchObject({
      currency: 'GBP',
      dishes: [
        { section: 'Fish & chips', name: 'Cod', description: 'In batter', price: 9.5 },
        { section: 'Fish & chips', name: 'Haddock', price: 11, isSoldOut: true },
      ],
    });
  });
});

describe('layout', () => {
  it('reads rows that hold only a name as section headings', () => {
    expect(parseMenuText('Dish,Price\nSTARTERS,\nSoup,5\nMAINS,\nSteak,20').dishes).toMatchObject([
      { section: 'STARTERS', name: 'Soup' },
      { section: 'MAINS', name: 'Steak' },
    ]);
  });

  it('keeps a dish without a price as a dish', () => {
    expect(parseMenuText('Dish,Price\nSoup,5\nLobster,\nSteak,20').dishes).toHaveLength(3);
  });

  it('infers the columns of pasted cells without a header', () => {
    expect(parseMenuText('Soup\tHot, spicy\t5,50\nSteak\tRare\t20').dishes[0]).toMatchObject({
      name: 'Soup',
      description: 'Hot, spicy',
      price: 5.5,
    });
  });

  it('applies reassigned columns', () => {
    const layout = { hasHeader: true, columnRoles: ['ingredients', 'name'] };
    expect(parseMenuText('A\tB\negg, salt\tOmelette', { layout }).dishes).toMatchObject([
      { name: 'Omelette', ingredients: ['egg', 'salt'] },
    ]);
  });
});

describe('rejected files', () => {
  it.each([
    ['more than 10 MB', () => Buffer.alloc(IMPORT_LIMITS.fileBytes + 1, 'a'), 'file_too_large'],
    [
      'more than 100 MB once unzipped',
      () => zipSync({ 'xl/a.xml': new Uint8Array(IMPORT_LIMITS.unzippedBytes + 1) }, { level: 1 }),
      'file_too_large',
    ],
    [
      'a sparse sheet with a huge grid',
      () => zipSync({ 'xl/worksheets/sheet1.xml': strToU8('<c r="XFD1048576"/>') }),
      'file_too_large',
    ],
    ['5,001 dishes', () => `Name,Price\n${'Soup,5\n'.repeat(5001)}`, 'too_many_dishes'],
    ['an archive that is not a workbook', () => zipSync({ 'notes.txt': strToU8('menu') }), 'unreadable_file'],
    ['a PDF', () => '%PDF-1.7 menu', 'unreadable_file'],
    ['truncated JSON', () => '{"@type": "Menu"', 'unreadable_file'],
    ['deeply nested JSON', () => `${'{"a":'.repeat(100)}1${'}'.repeat(100)}`, 'unreadable_file'],
    ['an empty file', () => '', 'no_dishes'],
  ])('%s', async (_, createFile, code) => {
    await expect(parseMenuFile(Buffer.from(createFile()))).rejects.toMatchObject({ code });
  });
});
