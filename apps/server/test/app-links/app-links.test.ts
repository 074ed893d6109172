import { expect, test } from 'vitest';
import { sendRequest } from '../../../../dev/server/send-request';
import { createRestaurant } from '../menus/menu-requests';
import { registerSuiteServer } from '../suite-server';

const FINGERPRINT = Array(32).fill('AB').join(':');
const server = registerSuiteServer({
  environment: {
    APP_STORE_URL: 'https://store.example.test/ios',
    IOS_APP_ID: 'ABCDE12345.test.example.menu',
    ANDROID_PACKAGE: 'test.example.menu',
    ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT,
  },
});

async function requestPage(overrides = {}, headers = {}) {
  const { menuCode } = await createRestaurant(server, {}, overrides);
  return (await sendRequest(server, 'GET', `/m/${menuCode}`, { headers })).body;
}

test('the page shows the menu code', async () => {
  expect(await requestPage({ menuCode: 'PAGE' })).toContain('<code>PAGE</code>');
});

test('the page escapes the restaurant name', async () => {
  expect(await requestPage({ name: '<b>Fish & Chips' })).toContain('&lt;b&gt;Fish &amp; Chips');
});

test('the page links only to the configured stores', async () => {
  expect((await requestPage()).match(/href="[^"]*"/g)).toEqual(['href="https://store.example.test/ios"']);
});

test('the page uses the first supported language of Accept-Language', async () => {
  expect(await requestPage({}, { 'accept-language': 'xx, ar-EG;q=0.9, en;q=0.5' })).toContain(
    'lang="ar" dir="rtl"',
  );
});

test('an unknown code gives a page with status 404', async () => {
  const response = await sendRequest(server, 'GET', '/m/UNKNOWN');
  expect(response).toMatchObject({ status: 404, body: expect.stringContaining('Menu not found') });
});

test('the iOS association file assigns menu links to the app', async () => {
  const { body } = await sendRequest(server, 'GET', '/.well-known/apple-app-site-association');
  expect(body.applinks.details).toEqual([
    { appIDs: ['ABCDE12345.test.example.menu'], components: [{ '/': '/m/*' }] },
  ]);
});

test('the Android association file names the package and its certificate', async () => {
  const { body } = await sendRequest(server, 'GET', '/.well-known/assetlinks.json');
  expect(body).toMatchObject([
    { target: { package_name: 'test.example.menu', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});
