import { describe, expect, it } from 'vitest';
import { parseMenuText } from '../src';

const parseDishes = (text, language?) => parseMenuText(text, { language }).dishes;

describe('a notice for the whole menu', () => {
  it.each([
    ['below', 'Dish,Price\nSoup,4\n,\nAll our dishes may contain traces of sesame,', 'en'],
    ['above', 'Tutti i piatti possono contenere tracce di sesamo\nPiatto;Prezzo\nZuppa;4', 'it'],
  ])('applies to every dish from %s the table', (_, csv, language) => {
    expect(parseDishes(csv, language)).toMatchObject([{ price: 4, mayContain: ['sesame'] }]);
  });

  it('is not a last dish that has its own warning', () => {
    expect(parseDishes('Dish,Price\nSoup,4\nChips (may contain gluten),')).toMatchObject([
      { mayContain: [] },
      { name: 'Chips (may contain gluten)' },
    ]);
  });

  it('is not a title that names a food', () => {
    expect(parseDishes('The Fish Bar\nDish,Price\nSoup,4')).toMatchObject([{ contains: [] }]);
  });
});

describe('columns', () => {
  it('imports notes that name an allergen', () => {
    expect(parseDishes('Dish,Notes\nSalad,contains walnuts')[0].note).toBe('contains walnuts');
  });

  it('omits notes that name no allergen', () => {
    expect(parseDishes('Dish,Notes\nSalad,low margin')[0].note).toBeUndefined();
  });

  it('joins details that name an allergen to the description', () => {
    const [dish] = parseDishes('Dish,Description,Details\nSatay,Grilled chicken,with peanut sauce');
    expect(dish.description).toBe('Grilled chicken\nwith peanut sauce');
  });

  it('imports the buckwheat column of a Japanese chart', () => {
    const dishes = parseDishes('商品名,小麦,卵,乳,そば\n定食,●,,,●\n丼,,●,,', 'ja');
    expect(dishes.map(({ note }) => note)).toEqual(['そば', undefined]);
  });

  it("prefers the menu's language in a bilingual sheet", () => {
    expect(
      parseDishes('Name,Nome,Description,Descrizione\nChicken,Pollo,Grilled,Con arachidi', 'it'),
    ).toMatchObject([{ name: 'Pollo', description: 'Con arachidi' }]);
  });

  it('does not take allergen numbers for the price of cells without a header', () => {
    expect(parseDishes('1\tMargherita\t7,50\t1,7\n2\tDiavola\t8,50\t1,7')[0].price).toBe(7.5);
  });
});

describe('cells', () => {
  it.each([
    ['Wheat', ['gluten'], []],
    ['Y (wheat, rye)', ['gluten'], []],
    ['may contain barley', [], ['gluten']],
  ])('reads %j in the gluten column of a matrix', (cell, contains, mayContain) => {
    expect(parseDishes(`Dish\tGluten\tMilk\tEggs\nPie\t${cell}`)).toMatchObject([{ contains, mayContain }]);
  });

  it.each(['gluten free', 'no wheat', 'almonds'])('refuses %j in the gluten column of a matrix', (cell) => {
    expect(parseMenuText(`Dish\tGluten\tMilk\tEggs\nPie\t${cell}`).problems).toMatchObject([
      { code: 'unknown_mark' },
    ]);
  });

  it.each([
    ['None known', []],
    ['keine Allergene', []],
    ['Milk - Eggs', ['milk', 'eggs']],
    ['1 - 3 - 7', ['gluten', 'milk', 'eggs']],
  ])('reads the allergen list %j', (cell, contains) => {
    expect(parseDishes(`Dish\tAllergens\nPie\t${cell}`)).toMatchObject([{ contains }]);
  });

  it.each([
    ['£2 each', 2],
    ['1,200円(税込)', 1200],
    ['45k', 45_000],
  ])('reads the price %j', (cell, price) => {
    expect(parseDishes(`Dish\tPrice\nPie\t${cell}`)).toMatchObject([{ price }]);
  });

  it('reads "1-7" as two allergens when another row has a hyphenated list', () => {
    expect(parseDishes('Dish,Allergens\nPizza,1-7\nPasta,1-3-7')[0].contains).toEqual(['gluten', 'milk']);
  });

  it('refuses "1-7" when it could be a range', () => {
    expect(parseMenuText('Dish,Allergens\nPizza,1-7').problems).toHaveLength(1);
  });

  it('keeps text in angle brackets beside an HTML entity', () => {
    const [dish] = parseDishes('Dish,Description\nCod,Fish &amp; chips <contains peanuts>');
    expect(dish.description).toBe('Fish & chips <contains peanuts>');
  });

  it('reads a pasted cell that starts with a quoted word', () => {
    expect(parseDishes('Dish\tPrice\n"Big" burger\t8')).toMatchObject([{ name: '"Big" burger' }]);
  });
});

it('reads rows in capitals as the sections of a matrix', () => {
  expect(parseDishes('Dish,Gluten,Milk,Eggs\nSTARTERS,,,\nSoup,x,,\nMAINS,,,\nSteak,,,')).toMatchObject([
    { section: 'STARTERS', name: 'Soup' },
    { section: 'MAINS', name: 'Steak' },
  ]);
});

describe('JSON-LD', () => {
  const json = JSON.stringify({
    '@type': 'MenuItem',
    name: 'Cake',
    description: ['Chocolate', 'Contains nuts'],
  });

  it('keeps every value of a description', () => {
    expect(parseDishes(json)[0].description).toBe('Chocolate\nContains nuts');
  });

  it('is read inside a script element', () => {
    expect(parseDishes(`<script type="application/ld+json">\n${json}\n</script>\n`)).toMatchObject([
      { name: 'Cake' },
    ]);
  });
});
