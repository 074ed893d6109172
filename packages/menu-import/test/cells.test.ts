import { EU_ALLERGEN_ORDER } from '@menu/food';
import { describe, expect, it } from 'vitest';
import { parseMenuText } from '../src';

const parseCells = (header, cells, options) =>
  parseMenuText([`Name\t${header}`, ...cells.map((cell) => `Soup\t${cell}`)].join('\n'), options);

describe('prices', () => {
  it.each([
    ['12,50', 12.5],
    ['€ 12.50', 12.5],
    ['12€50', 12.5],
    ['US$7', 7],
    ['1.234,50 EUR', 1234.5],
    ['1,234.50', 1234.5],
    ['1 234,50 zł', 1234.5],
    ["CHF 1'200.–", 1200],
    ['１，２００円', 1200],
    ['0', 0],
    ['market price', undefined],
    ['', undefined],
  ])('parses %j', (cell, expected) => {
    expect(parseCells('Price', [cell]).dishes[0].price).toBe(expected);
  });

  it.each([
    ['a currency without decimals', ['1.200'], { currency: 'VND' }, 1200],
    ['a decimal comma in another row', ['1.200', '9,50'], {}, 1200],
    ['a decimal point in another row', ['1.200', '9.50'], {}, 1.2],
    ['a currency with three decimals', ['1.200'], { currency: 'KWD' }, 1.2],
  ])('resolves "1.200" by %s', (_, cells, options, expected) => {
    expect(parseCells('Price', cells, options).dishes[0].price).toBe(expected);
  });
});

describe('allergen lists', () => {
  it.each([
    ['sulphur, soya, mollusc', ['soy', 'molluscs', 'sulphites'], []],
    ['2, 5, 14', ['peanuts', 'crustaceans', 'molluscs'], []],
    ['1-3-7', ['gluten', 'milk', 'eggs'], []],
    ['latte e uova', ['milk', 'eggs'], []],
    ['小麦・乳・えび', ['gluten', 'milk', 'crustaceans'], []],
    ['1a, 7', ['gluten', 'milk'], []],
    ['almonds', ['tree_nuts'], []],
    ['nuts', ['tree_nuts'], ['peanuts']],
    ['milk; may contain sesame, soy', ['milk'], ['soy', 'sesame']],
    ['milk (traces: sesame), eggs', ['milk', 'eggs'], ['sesame']],
    ['none', [], []],
  ])('parses %j', (cell, contains, mayContain) => {
    expect(parseCells('Allergens', [cell]).dishes[0]).toMatchObject({ contains, mayContain });
  });
});

describe('allergen matrices', () => {
  it.each([
    ['names', 'Gluten\tMilk\tEggs', 'x\t\tmay contain'],
    ['EU numbers', '1\t7\t3', '✓\tno\t△'],
    ['numbered names', '1. Glutine\t7. Latte\t3. Uova', 'sì\t-\ttracce'],
    ['questions', 'Contains gluten\tContains milk\tMay contain eggs', 'TRUE\tFALSE\tTRUE'],
  ])('parses columns headed by %s', (_, header, cells) => {
    expect(parseCells(header, [cells]).dishes[0]).toMatchObject({
      contains: ['gluten'],
      mayContain: ['eggs'],
    });
  });

  it.each([
    'Cereals containing gluten*|Crustaceans|Eggs|Fish|Peanuts|Soya|Milk (including lactose)|Nuts|Celery|Mustard|Sesame seeds|Sulphur dioxide and sulphites|Lupin|Molluscs',
    'Céréales contenant du gluten|Crustacés|Oeufs|Poissons|Arachides|Soja|Lait|Fruits à coque|Céleri|Moutarde|Graines de sésame|Anhydride sulfureux et sulfites|Lupin|Mollusques',
    'Glutenhaltiges Getreide|Krebstiere|Eier|Fische|Erdnüsse|Sojabohnen|Milch/Laktose|Schalenfrüchte|Sellerie|Senf|Sesamsamen|Schwefeldioxid und Sulfite|Lupinen|Weichtiere',
    'Cereales con gluten|Crustáceos|Huevos|Pescado|Cacahuetes|Soja|Lácteos|Frutos de cáscara|Apio|Mostaza|Granos de sésamo|Dióxido de azufre y sulfitos|Altramuces|Moluscos',
    'Cereali contenenti glutine|Crostacei|Uova|Pesce|Arachidi|Soia|Latte e derivati|Frutta a guscio|Sedano|Senape|Semi di sesamo|Anidride solforosa e solfiti|Lupini|Molluschi',
  ])('recognises all 14 headers of %s', (headers) => {
    const { columns } = parseCells(headers.replaceAll('|', '\t'), ['x']).table;
    expect(columns.map(({ role }) => role)).toEqual(['name', ...EU_ALLERGEN_ORDER]);
  });

  it('does not read a "Gluten free" column as gluten', () => {
    expect(parseCells('Gluten free', ['yes']).dishes[0].contains).toEqual([]);
  });

  it('does not read an "Allergen free" column as a declaration', () => {
    expect(parseCells('Allergen free', ['milk']).dishes[0].contains).toEqual([]);
  });

  it('parses a matrix with a header of two rows', () => {
    expect(parseMenuText('Dish,Price,Allergens,,\n,,Gluten,Milk,Eggs\nSoup,5,x,,x').dishes).toMatchObject([
      { name: 'Soup', contains: ['gluten', 'eggs'] },
    ]);
  });

  it('parses a matrix whose name column has no header', () => {
    expect(parseMenuText(',Gluten,Milk,Eggs\nSoup,,x,').dishes).toMatchObject([
      { name: 'Soup', contains: ['milk'] },
    ]);
  });
});

describe('bad rows', () => {
  it.each([
    ['Price', 'cheap', 'invalid_price'],
    ['Price', '-5', 'invalid_price'],
    ['Price', '8 / 12', 'invalid_price'],
    ['Price', '1.200', 'ambiguous_price'],
    ['Allergens', 'milk, xyzzy', 'unknown_allergen'],
    ['Allergens', '15', 'unknown_allergen'],
    ['Allergens', 'N', 'unknown_allergen'],
    ['Allergens', '🥜', 'unknown_allergen'],
    ['Allergens', '7.1', 'ambiguous_allergen'],
    ['Milk\tEggs', '✓\tx', 'ambiguous_allergen'],
    ['Milk', 'sometimes', 'unknown_mark'],
    ['Description', 'a'.repeat(2001), 'invalid_text'],
    ['Allergens', 'milk\teggs', 'extra_cells'],
    ['Description', '"unclosed', 'malformed_quotes'],
  ])('reports case %# under header %j', (header, cell, code) => {
    expect(parseCells(header, [cell]).problems).toMatchObject([{ rowNumber: 2, code }]);
  });

  it('numbers rows as the spreadsheet does', () => {
    expect(parseMenuText('Menu\n\nName,Price\nSoup,5\n\n,7').problems).toMatchObject([
      { rowNumber: 6, code: 'missing_name' },
    ]);
  });

  it('returns no dishes when any row is bad', () => {
    expect(parseCells('Price', ['5', 'cheap']).dishes).toEqual([]);
  });
});
