import { getFoodName, LANGUAGE_CODES } from '@menu/food';
import { LABELLED_FOOD_IDS_BY_COUNTRY } from '../../src/features/profile/labelled-foods';
import { CATALOG_LOADERS } from '../../src/i18n/catalog-loaders';
import { createI18n } from '../../src/i18n/create-i18n';
import { createFormatters } from '../../src/i18n/use-formatters';

const OWNER_LANGUAGES = ['en', 'fr', 'de', 'es', 'it', 'ja'];

function flattenCatalog(catalog, prefix = '') {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenCatalog(value, `${prefix}${key}.`),
  );
}

/** The English entries that `language` must have, with one entry for each of its plural categories. */
function listExpectedEntries(language: string) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return flattenCatalog(CATALOG_LOADERS.en())
    .filter(
      ([key]) => !key.endsWith('_one') && (!key.startsWith('owner.') || OWNER_LANGUAGES.includes(language)),
    )
    .flatMap(([key, text]) =>
      key.endsWith('_other')
        ? pluralCategories.map((category) => [key.replace(/other$/, category), text])
        : [[key, text]],
    );
}

/** A plural form for one exact number may spell that number out. */
function listPlaceholders(key: string, text = '') {
  const placeholders = new Set(text.match(/\{\{.*?\}\}/g));
  if (/_(zero|one|two)$/.test(key)) placeholders.delete('{{count}}');
  return [...placeholders].sort().join();
}

describe.each(LANGUAGE_CODES)('the %s catalog', (language) => {
  const texts = Object.fromEntries(flattenCatalog(CATALOG_LOADERS[language]()));
  const expectedEntries = listExpectedEntries(language);

  test('has every key and plural form, and no others', () => {
    expect(Object.keys(texts).sort()).toEqual(expectedEntries.map(([key]) => key).sort());
  });

  test('has the placeholders of the English texts', () => {
    expect(
      expectedEntries.filter(
        ([key, text]) => listPlaceholders(key, texts[key]) !== listPlaceholders(key, text),
      ),
    ).toEqual([]);
  });
});

test('only the catalogs of the display language and English are evaluated', () => {
  const loaderSpies = LANGUAGE_CODES.map((language) => jest.spyOn(CATALOG_LOADERS, language));

  createI18n('ja');

  expect(LANGUAGE_CODES.filter((_, index) => loaderSpies[index].mock.calls.length > 0)).toEqual(['en', 'ja']);
});

test('English fallback text is isolated as left-to-right in Arabic', () => {
  const [key, englishText] = flattenCatalog(CATALOG_LOADERS.en().owner)[0];

  expect(createI18n('ar').t(key, { ns: 'owner' })).toBe(`\u2066${englishText}\u2069`);
});

test('Arabic text is not isolated', () => {
  expect(createI18n('ar').t('actions.save')).toBe(CATALOG_LOADERS.ar().common.actions.save);
});

test('Traditional Chinese uses its own catalog', () => {
  expect(createI18n('zh-Hant').t('names:countries.DE')).toBe('德國');
});

test.each([
  ['de', 12.5, 'EUR', '12,50\u00a0€'],
  ['en', 1200, 'JPY', '¥1,200'],
  ['de', 1200, '', '1.200'],
])('in %s, %d "%s" is formatted as %s', (locale, amount, currency, expectedText) => {
  expect(createFormatters(locale).formatPrice(amount, currency)).toBe(expectedText);
});

test("the lexicon has every food of the countries' labelling lists", () => {
  const foodIds = Object.values(LABELLED_FOOD_IDS_BY_COUNTRY).flat();

  expect(foodIds.filter((foodId) => !getFoodName(foodId, 'en'))).toEqual([]);
});
