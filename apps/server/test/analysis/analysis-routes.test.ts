import { MENU_LIMITS } from '@menu/contract';
import { summariseAllergens } from '@menu/food';
import { describe, expect, test } from 'vitest';
import { sendRequest } from '../../../../dev/server/send-request';
import { ANALYSIS_RATE_LIMIT } from '../../src/analysis/routes';
import { exhaustRateLimits } from '../exhaust-rate-limits';
import { registerSuiteServer } from '../suite-server';

const server = registerSuiteServer();
const SKEWERS = { name: 'Chicken', description: '', ingredients: ['chicken', 'peanut sauce'] };
const RICE = { name: 'Rice', description: '', ingredients: ['rice', 'water'] };

function postJson(path, body) {
  return sendRequest(server, 'POST', path, { body });
}

async function analyseDish(dish, label, severity = 'allergy') {
  return (await postJson('/analyse', { dish, language: 'en', items: [{ id: 'i_1', label, severity }] })).body;
}

describe('POST /analyse', () => {
  test.each(['peanuts', 'Peanut'])('the label "%s" matches peanut sauce', async (label) => {
    expect(await analyseDish(SKEWERS, label)).toMatchObject({ status: 'red', matched: ['i_1'] });
  });

  test.each([
    ['tree_nuts', 'almonds'],
    ['nuts', 'walnuts'],
    ['Peanut allergy', 'peanuts'],
    ['gluten-free', 'wheat flour'],
    ['latte', 'butter'],
    ['Erdnüsse', 'peanuts'],
    ['卵', 'mayonnaise'],
  ])('the label "%s" gives red for %s', async (label, ingredient) => {
    expect((await analyseDish({ ...RICE, ingredients: [ingredient] }, label)).status).toBe('red');
  });

  test('an English label matches a dish in another language', async () => {
    const { body } = await postJson('/analyse', {
      dish: { name: 'Riso', ingredients: ['riso', 'sesamo'] },
      language: 'it',
      items: [{ id: 'i_1', label: 'sesame seeds', severity: 'allergy' }],
    });
    expect(body.status).toBe('red');
  });

  test('a label that only a third language knows does not give green', async () => {
    expect((await analyseDish(RICE, 'Erdnüsse')).status).toBe('yellow');
  });

  test('a diet is accepted as a label', async () => {
    expect((await analyseDish(SKEWERS, 'Vegan')).status).toBe('red');
  });

  test('the reason names the item and quotes the menu', async () => {
    expect((await analyseDish(SKEWERS, 'Peanuts')).reasons[0]).toMatch(/^Peanuts: .*"peanut/);
  });

  test('an avoided item gives yellow', async () => {
    expect((await analyseDish(SKEWERS, 'peanuts', 'avoid')).status).toBe('yellow');
  });

  test('recognised ingredients without a match give green', async () => {
    expect(await analyseDish(RICE, 'peanuts')).toMatchObject({ status: 'green', reasons: [], matched: [] });
  });

  test('a dish without ingredients gives yellow', async () => {
    expect((await analyseDish({ ...RICE, ingredients: [] }, 'peanuts')).status).toBe('yellow');
  });

  test('an unknown label gives yellow', async () => {
    expect((await analyseDish(RICE, 'zqxjk')).status).toBe('yellow');
  });

  test('the facts cover allergens that were not requested', async () => {
    expect(summariseAllergens((await analyseDish(SKEWERS, 'milk')).facts).contains).toContain('peanuts');
  });
});

describe('POST /detect-language', () => {
  test('Italian dishes are detected as Italian', async () => {
    const text =
      'Spaghetti alle vongole con aglio e prezzemolo\nRombo al forno con patate\nTorta della nonna';
    expect((await postJson('/detect-language', { text })).body).toEqual({ language: 'it' });
  });

  test('inconclusive text gives the fallback language', async () => {
    expect((await postJson('/detect-language', { text: '12', fallbackLanguage: 'de' })).body).toEqual({
      language: 'de',
    });
  });

  test('inconclusive text without a fallback language answers 422', async () => {
    expect((await postJson('/detect-language', { text: '12' })).status).toBe(422);
  });
});

test('POST /translate returns the translated name and description', async () => {
  const { body } = await postJson('/translate', {
    name: 'Risotto ai funghi',
    description: 'Con burro',
    from: 'it',
    to: 'en',
  });
  expect(body).toMatchObject({
    name: expect.stringMatching(/mushroom/i),
    description: expect.stringMatching(/butter/),
  });
});

test.each([
  ['empty text', '/detect-language', { text: ' ' }, 'text'],
  ['text past the limit', '/detect-language', { text: 'a'.repeat(20_001) }, '20000'],
  ['an empty name', '/translate', { name: '', from: 'it', to: 'en' }, 'name'],
  ['an unknown language code', '/translate', { name: 'Riso', from: 'xx', to: 'en' }, 'from'],
  [
    'an unknown severity',
    '/analyse',
    { dish: RICE, language: 'en', items: [{ id: 'i', label: 'milk', severity: 'x' }] },
    'severity',
  ],
  [
    'a dish past the total length',
    '/analyse',
    { dish: { ...RICE, ingredients: Array(20).fill('a'.repeat(1500)) }, language: 'en', items: [] },
    String(MENU_LIMITS.dishTextLength),
  ],
])('%s on %s answers 400 with the cause', async (_title, path, body, expectedText) => {
  expect(await postJson(path, body)).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining(expectedText) },
  });
});

test('a request past the rate limit answers 429 with Retry-After', async () => {
  await analyseDish(RICE, 'milk');
  await exhaustRateLimits(server, ANALYSIS_RATE_LIMIT);
  const { status, headers } = await postJson('/detect-language', { text: 'Riso' });
  expect([status, headers.get('retry-after')]).toEqual([429, expect.stringMatching(/^\d+$/)]);
});
