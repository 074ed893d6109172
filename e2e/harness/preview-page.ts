import type { LanguageCode } from '@menu/food';
import type { Locator, Page } from 'playwright-core';
import { createI18n } from '../../apps/mobile/src/i18n/create-i18n';
import type { Preview } from './run-with-preview';

export interface PageOptions {
  language: LanguageCode;
  theme: 'light' | 'dark';
  width: number;
  isCameraDenied?: boolean;
}

type Role = Parameters<Page['getByRole']>[0];

/** A fresh install of the app in its own browser context. A string `name` must match exactly. */
export interface PreviewPage {
  page: Page;
  /** The app's translations in the page's language. */
  i18n: ReturnType<typeof createI18n>;
  pressControl(role: Role, name: string | RegExp): Promise<void>;
  pressButton(name: string | RegExp): Promise<void>;
  /** Presses the button whose name contains `title`, such as a list row with a subtitle. */
  pressRow(title: string): Promise<void>;
  fillField(label: string, text: string): Promise<void>;
  waitForText(text: string | RegExp): Promise<void>;
  /** Reloads the app at `path`. Stored data remains. */
  restartApp(path?: string): Promise<void>;
}

const SMALL_PHONE = { width: 320, height: 640 };
const PHONE_HEIGHT = 844;

function findVisible(locator: Locator): Locator {
  return locator.filter({ visible: true }).last();
}

export async function openPreviewPage(preview: Preview, options: PageOptions): Promise<PreviewPage> {
  const { language, theme, width, isCameraDenied } = options;
  const page = await preview.browser.newPage({
    baseURL: preview.url,
    locale: language,
    colorScheme: theme,
    viewport: { width, height: width <= SMALL_PHONE.width ? SMALL_PHONE.height : PHONE_HEIGHT },
    deviceScaleFactor: 2,
    permissions: isCameraDenied ? [] : ['camera'],
    storageState: {
      cookies: [],
      origins: [{ origin: preview.url, localStorage: [{ name: 'apiUrl', value: preview.server.url }] }],
    },
  });
  await page.route(
    ({ origin }) => origin !== preview.url && origin !== preview.server.url,
    (route) => route.abort(),
  );
  page.on('pageerror', (error) => console.error(error));
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.setFontFamilies', { fontFamilies: { serif: 'Noto Serif' } }); // Android's serif.
  await page.goto('/');

  const pressControl: PreviewPage['pressControl'] = (role, name) =>
    findVisible(page.getByRole(role, { name, exact: true })).click();

  return {
    page,
    i18n: createI18n(language),
    pressControl,
    pressButton: (name) => pressControl('button', name),
    pressRow: (name) => findVisible(page.getByRole('button', { name })).click(),
    fillField: (label, text) =>
      findVisible(page.getByLabel(label, { exact: true }).and(page.locator('input, textarea'))).fill(text),
    waitForText: (text) => findVisible(page.getByText(text)).waitFor(),
    restartApp: async (path = '/') => void (await page.goto(path)),
  };
}
