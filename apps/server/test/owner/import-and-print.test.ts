import { readFileSync } from 'node:fs';
import path from 'node:path';
import { IMPORT_LIMITS } from '@menu/contract';
import { getFoodName } from '@menu/food';
import { beforeEach, describe, expect, it } from 'vitest';
import { registerSuiteServer } from '../suite-server';
import { createOwnerClient, listPublishedStatuses } from './owner-requests';

const CSV = 'Name,Ingredients,Allergens,May contain\nBoiled egg,"egg, salt",7,sesame\n<b>Special,,,';

const server = registerSuiteServer();
let owner;

beforeEach(async () => {
  owner = await createOwnerClient(server, { name: 'Fish & <Chips>' });
});

const previewFile = (content) =>
  owner.sendRequest('POST', '/owner/menu/import/preview', {
    source: { fileBase64: Buffer.from(content).toString('base64') },
  });

const createLargeCsv = (dishCount) =>
  `Name,Description\n${'Rice,Steamed and served with a wedge of lime\n'.repeat(dishCount)}`;

async function importAndPublish(content) {
  const { dishes } = (await previewFile(content)).body;
  await owner.sendRequest('POST', '/owner/menu/import', { dishes });
  await owner.publishDraft();
}

describe('import', () => {
  it('leaves the draft unchanged during a preview', async () => {
    expect((await previewFile(CSV)).body.summary.addedCount).toBe(2);
    expect((await owner.getJson('/owner/menu')).menu.dishes).toEqual([]);
  });

  it('publishes a declared allergen as red and an empty cell as yellow', async () => {
    await importAndPublish(CSV);
    expect(await listPublishedStatuses(owner, 'milk')).toEqual(['red', 'yellow']);
  });

  it('publishes an allergen from a notes column as red', async () => {
    await importAndPublish('Name,Ingredients,Notes\nRice,"rice, salt",topped with peanuts');
    expect(await listPublishedStatuses(owner, 'peanuts')).toEqual(['red']);
  });

  it('imports a menu that is large enough for the worker process', async () => {
    const { dishes } = (await previewFile(createLargeCsv(3000))).body;
    expect((await owner.sendRequest('POST', '/owner/menu/import', { dishes })).body.addedCount).toBe(3000);
  });

  it('previews a workbook', async () => {
    const workbook = readFileSync(path.join(__dirname, 'menu.xlsx'));
    expect((await previewFile(workbook)).body.dishes).toMatchObject([{ name: 'Soup', price: 4.5 }]);
  });

  it('reports an import error from the worker process by its code', async () => {
    expect(await previewFile(createLargeCsv(5001))).toMatchObject({
      status: 413,
      body: { code: 'too_many_dishes' },
    });
  });

  it('reads its own export as unchanged', async () => {
    await importAndPublish(CSV);
    const { csv } = await owner.getJson('/owner/menu/export');
    expect((await previewFile(csv)).body.summary).toMatchObject({
      addedCount: 0,
      updatedCount: 0,
      unchangedCount: 2,
    });
  });

  it('accepts 5,000 dishes and refuses one more', async () => {
    await importAndPublish(`Name,Price\n${'Soup,5\n'.repeat(5000)}`);
    expect((await owner.saveDish({ id: 'extra', name: 'Extra' })).body.code).toBe('draft_limit_exceeded');
  });

  it.each([
    [413, 'file_too_large', () => 'a'.repeat(IMPORT_LIMITS.fileBytes + 1)],
    [413, 'too_many_dishes', () => `Name,Price\n${'Soup,5\n'.repeat(5001)}`],
    [422, 'unreadable_file', () => '%PDF-1.7'],
  ])('answers %i %s', async (status, code, createFile) => {
    expect(await previewFile(createFile())).toMatchObject({ status, body: { code } });
  });
});

describe('table cards', () => {
  it('show the typeable code', async () => {
    expect((await owner.getJson('/owner/print/table-cards')).html).toContain(
      `>${owner.restaurant.menuCode}</code`,
    );
  });

  it('are right-to-left in Arabic', async () => {
    expect((await owner.getJson('/owner/print/table-cards?language=ar')).html).toContain(
      'lang="ar" dir="rtl"',
    );
  });
});

describe('the allergen matrix', () => {
  const getMatrixHtml = async (query = '') =>
    (await owner.getJson(`/owner/print/allergen-matrix${query}`)).html;
  const listMarks = (html) => [...html.matchAll(/<td>(?:<i[^>]*>)?(.)/g)].map(([, mark]) => mark).join('');

  it('requires a published menu', async () => {
    expect((await owner.getJson('/owner/print/allergen-matrix')).code).toBe('menu_not_published');
  });

  describe('of a published menu', () => {
    beforeEach(() => importAndPublish(CSV));

    it('marks found and declared allergens in Annex II order', async () => {
      expect(listMarks(await getMatrixHtml()).slice(0, 14)).toBe('––●–––●–––△–––');
    });

    it('marks a dish without ingredients as unconfirmed throughout', async () => {
      expect(listMarks(await getMatrixHtml()).slice(14)).toBe('?'.repeat(14));
    });

    it('omits an unpublished dish', async () => {
      await owner.saveDish({ id: 'stew', name: 'Stew' });
      expect(await getMatrixHtml()).not.toContain('Stew');
    });

    it("is dated in the device's time zone", async () => {
      const getDate = async (offset) =>
        Date.parse((await getMatrixHtml(`?utcOffsetMinutes=${offset}`)).match(/datetime="(.+?)"/)[1]);
      expect((await getDate(720)) - (await getDate(-720))).toBe(24 * 3_600_000);
    });

    it('names the allergens in the requested language', async () => {
      expect(await getMatrixHtml('?language=ja')).toContain(getFoodName('eggs', 'ja'));
    });
  });
});

it.each(['table-cards', 'allergen-matrix'])("escapes the owner's text in %s", async (kind) => {
  await importAndPublish(CSV);
  const { html } = await owner.getJson(`/owner/print/${kind}`);
  expect(html).toContain('Fish &amp; &lt;Chips&gt;');
  expect(html).not.toMatch(/<Chips>|<b>Special/);
});
