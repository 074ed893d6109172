import { menuParamsSchema } from '@menu/contract';
import type englishTexts from '../../locales/en/menu-page.json';
import type { ServerContext } from '../context';
import type { AppInstance } from '../http/app-instance';
import { loadTranslations } from '../i18n/load-translations';
import { createMenuLookup } from '../menus/menu-lookup';
import { html } from '../pages/html';
import { negotiateLanguage } from '../pages/negotiate-language';
import { sendPage } from '../pages/send-page';

const translatePageText = loadTranslations<typeof englishTexts>('menu-page');

/** The page that a menu's QR code opens on a phone without the app. */
export function registerMenuPageRoute(app: AppInstance, context: ServerContext): void {
  const { APP_STORE_URL, PLAY_STORE_URL } = context.settings;
  const findMenu = createMenuLookup(context);

  app.get(
    '/m/:qrCode',
    { config: { access: 'public' }, schema: { hide: true, params: menuParamsSchema } },
    async (request, reply) => {
      const language = negotiateLanguage(request);
      const menu = await findMenu(request, request.params.qrCode);
      reply.headers({ 'cache-control': 'no-cache', vary: 'accept-language' });
      if (!menu) {
        return sendPage(reply.status(404), {
          language,
          title: translatePageText(language, 'notFoundTitle'),
          body: html`<p>${translatePageText(language, 'notFoundBody')}</p>`,
        });
      }
      return sendPage(reply, {
        language,
        title: menu.name,
        body: html`<p>${translatePageText(language, 'introduction')}</p>
          ${APP_STORE_URL && html`<a class="button" href="${APP_STORE_URL}">App Store</a>`}
          ${PLAY_STORE_URL && html`<a class="button" href="${PLAY_STORE_URL}">Google Play</a>`}
          <p>${translatePageText(language, 'codeInstruction')}</p>
          <p><code>${menu.menuCode}</code></p>`,
      });
    },
  );
}
