import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PHOTO_LIMITS } from '@menu/contract';
import { assembleMenu, classifyLines, suggestLanguage } from '@menu/paper-menu';
import sharp from 'sharp';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { SOLE } from '../../../../dev/demo/restaurants/sole';
import { startTestReplica } from '../../../../dev/server/test-server';
import { OCR_RATE_LIMIT } from '../../src/ocr/routes';
import { exhaustRateLimits } from '../exhaust-rate-limits';
import { registerSuiteServer } from '../suite-server';

const POLL_OPTIONS = { interval: 5, timeout: 30_000 };

const server = registerSuiteServer({ environment: { OCR_PROCESS_COUNT: '1', OCR_QUEUE_LENGTH: '1' } });

function readPhoto(name) {
  return readFileSync(path.join(__dirname, `../../../../dev/demo/photos/${name}.jpg`));
}

function createBlankImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'ivory' } })
    .png()
    .toBuffer();
}

async function postPhoto(body, { language = 'it', mediaType = 'image/jpeg', target = server } = {}) {
  const response = await target.app.inject({
    method: 'POST',
    url: `/ocr?language=${language}`,
    headers: { 'content-type': mediaType },
    body,
  });
  return { status: response.statusCode, ...response.json() };
}

async function readDishes(name, language) {
  const { lines } = await postPhoto(readPhoto(name), { language });
  return assembleMenu(classifyLines(lines, language), language).dishes;
}

async function getPhotoCount(state) {
  const { values } = await server.context.metrics.getSingleMetric('ocr_photos').get();
  return values.find(({ labels }) => labels.state === state).value;
}

describe('a tilted Italian menu in two columns with dot leaders', () => {
  const printedDishes = SOLE.content.dishes.filter(({ section }) => ['Primi', 'Secondi'].includes(section));
  let dishes;
  beforeAll(async () => {
    dishes = await readDishes('italian', 'it');
  });

  test('has its dishes in reading order', () => {
    const getFirstWord = ({ name }) => name.split(' ')[0];
    expect(dishes.map(getFirstWord)).toEqual(printedDishes.map(getFirstWord));
  });

  test('has each dish in its section', () => {
    expect(dishes.map(({ section }) => section)).toEqual(
      printedDishes.map(({ section }) => section.toUpperCase()),
    );
  });

  test('has the description and price with their dish', () => {
    expect(dishes[0]).toMatchObject({
      name: 'Pesto alla genovese',
      description: 'Trofie al pesto',
      price: 4,
    });
  });
});

test('Japanese words are read without spaces', async () => {
  expect((await readDishes('japanese', 'ja')).map(({ name }) => name)).toContain('いんげんのピーナッツ和え');
});

test('light Chinese text on a dark page is read', async () => {
  expect((await readDishes('chinese', 'zh')).map(({ name }) => name)).toContain('番茄炒鸡蛋');
});

describe.each([
  ['arabic', 'ar', 'شوربة عدس', null],
  ['greek', 'el', 'Γιαούρτι με μέλι', 4],
  ['hebrew', 'he', 'חומוס פטריות', null],
  ['hindi', 'hi', 'पनीर बटर मसाला', null],
  ['polish', 'pl', 'Łosoś z masłem', 4],
  ['thai', 'th', 'แกงเขียวหวานไก่', null],
  ['vietnamese', 'vi', 'Chả giò hải sản', 40_000],
])('the %s photo', (photoName, language, expectedName, expectedPrice) => {
  let dish;
  beforeAll(async () => {
    // The last three rows are the dishes. The title above them is in Latin script.
    dish = (await readDishes(photoName, language)).at(-3);
  });

  test('has the exact name of its first dish', () => {
    expect(dish.name).toBe(expectedName);
  });

  test(`has the price ${expectedPrice}`, () => {
    expect(dish.price).toBe(expectedPrice);
  });
});

test('a smudged line is returned as unreadable', async () => {
  const photo = readPhoto('italian');
  const region = { left: 150, top: 700, width: 700, height: 200 };
  const smudge = await sharp(photo).extract(region).blur(4).toBuffer();
  const { lines } = await postPhoto(
    await sharp(photo)
      .composite([{ input: smudge, ...region }])
      .toBuffer(),
  );
  expect(lines.some(({ isUnreadable }) => isUnreadable)).toBe(true);
});

test.each([
  ['a blurred photo', () => readPhoto('blurred'), 422, 'photo_unreadable'],
  ['a photo in another script', () => readPhoto('chinese'), 422, 'photo_unreadable'],
  ['a photo without text', () => createBlankImage(800, 600), 422, 'photo_without_text'],
  ['an image of one pixel', () => createBlankImage(1, 1), 422, 'photo_without_text'],
  ['an image of one row', () => createBlankImage(9000, 1), 422, 'photo_without_text'],
  ['a truncated photo', () => readPhoto('italian').subarray(0, 2000), 422, 'invalid_photo'],
  [
    'an SVG document',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    422,
    'invalid_photo',
  ],
  ['an image past the pixel limit', () => createBlankImage(6000, 6000), 413, 'payload_too_large'],
  ['a body past the size limit', () => Buffer.alloc(PHOTO_LIMITS.byteCount + 1), 413, 'payload_too_large'],
])('%s is rejected with its cause', async (_title, createBody, status, code) => {
  expect(await postPhoto(await createBody())).toMatchObject({ status, code });
});

test.each(['ar', 'el', 'he', 'hi', 'th'])(
  'an Italian menu that is read as %s suggests Italian',
  async (language) => {
    const { lines } = await postPhoto(readPhoto('italian'), { language });
    expect(suggestLanguage(lines.map(({ text }) => text).join('\n'))).toBe('it');
  },
);

test('another media type answers 415', async () => {
  expect((await postPhoto('{}', { mediaType: 'application/json' })).status).toBe(415);
});

test('a language without OCR answers 400', async () => {
  expect((await postPhoto(readPhoto('italian'), { language: 'ru' })).status).toBe(400);
});

test('a photo beyond the queue answers 503', async () => {
  const image = await createBlankImage(800, 600);
  const responses = await Promise.all(Array.from({ length: 6 }, () => postPhoto(image)));
  expect(responses).toContainEqual(expect.objectContaining({ status: 503, code: 'ocr_unavailable' }));
});

test('a photo that is cancelled in the queue is not read', async () => {
  const activeRequest = postPhoto(readPhoto('italian'));
  await expect.poll(() => getPhotoCount('active'), POLL_OPTIONS).toBe(1);
  const controller = new AbortController();
  const init = {
    method: 'POST',
    headers: { 'content-type': 'image/jpeg' },
    body: readPhoto('italian'),
    signal: controller.signal,
  };
  const cancelledRequest = fetch(`${server.url}/ocr?language=it`, init);
  await expect.poll(() => getPhotoCount('queued'), POLL_OPTIONS).toBe(1);
  controller.abort();
  await Promise.allSettled([activeRequest, cancelledRequest]);
  expect([await getPhotoCount('active'), await getPhotoCount('queued')]).toEqual([0, 0]);
});

test('a crash of the OCR process answers 503', async () => {
  const ocrWorkerScript = { ...server.context.ocrWorkerScript, nodeArguments: ['--eval', 'process.exit(1)'] };
  const replica = await startTestReplica(server.databaseUrl, { overrides: { ocrWorkerScript } });
  onTestFinished(() => replica.close());
  expect(await postPhoto(readPhoto('italian'), { target: replica })).toMatchObject({
    status: 503,
    code: 'ocr_unavailable',
  });
});

test('a photo past the rate limit answers 429', async () => {
  await postPhoto(Buffer.from('text'));
  await exhaustRateLimits(server, OCR_RATE_LIMIT);
  expect((await postPhoto(Buffer.from('text'))).status).toBe(429);
});
