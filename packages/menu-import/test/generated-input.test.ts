import { parsedMenuSchema } from '@menu/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { ImportError, parseMenuFile } from '../src';

// prettier-ignore
const FRAGMENTS = [
  'Name', 'Price', 'Allergens', 'Milk', 'Category', 'Variant', 'Ingredients', 'constructor', '__proto__',
  ',', ',', ';', '\t', '\n', '\n', '"', '1', '.', '€', 'x', '<p>', '&#0;', '&#xD800;', '卵', ' ',
];

async function expectMenuOrImportError(bytes) {
  const result = await parseMenuFile(Buffer.from(bytes), { language: 'en' }).catch((error) => error);
  expect(result instanceof ImportError || parsedMenuSchema.safeParse(result).success, String(result)).toBe(
    true,
  );
}

const assertForFiles = (arbitrary) =>
  fc.assert(fc.asyncProperty(arbitrary, expectMenuOrImportError), { seed: 8, numRuns: 200 });

it('parses or rejects arbitrary bytes', () => assertForFiles(fc.uint8Array({ maxLength: 200 })));

it('parses or rejects arbitrary tables', () =>
  assertForFiles(fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 60, size: 'max' })));

it('parses or rejects arbitrary JSON-LD items', () => {
  const offers = fc.oneof(
    fc.jsonValue(),
    fc.record({ price: fc.jsonValue(), priceCurrency: fc.jsonValue() }),
  );
  const item = fc.record({
    '@type': fc.constant('MenuItem'),
    name: fc.jsonValue(),
    ingredients: fc.jsonValue(),
    offers,
  });
  return assertForFiles(item.map((value) => JSON.stringify(value)));
});

it('parses or rejects a workbook with a corrupt byte', async () => {
  const workbook = await writeExcelFile([
    ['Name', 'Price'],
    ['Soup', 5],
  ]).toBuffer();
  await assertForFiles(
    fc.tuple(fc.nat(workbook.length - 1), fc.nat(255)).map(([index, byte]) => workbook.with(index, byte)),
  );
});
