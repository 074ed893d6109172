import { eq } from 'drizzle-orm';
import { getSignedInUser } from '../accounts/access-control';
import { users } from '../accounts/schema';
import type { ServerContext } from '../context';
import type { AppInstance } from '../http/app-instance';
import { linkPageOptions, linkQuerySchema, sendInvalidLinkPage } from '../mail/link-page';
import {
  consumeMailedLink,
  findMailedLink,
  queueMailedLink,
  type MailedLink,
  type MailedLinkKind,
} from '../mail/mailed-links';
import { html } from '../pages/html';
import { sendPage } from '../pages/send-page';
import { enforceRateLimit, type RateLimit } from '../rate-limits/rate-limit';
import { translateOwnerText } from './texts';

const CONFIRMATION_LIMIT_PER_EMAIL: RateLimit = {
  name: 'email-confirmation',
  maxAttempts: 5,
  windowMs: 3_600_000,
};

export const EMAIL_CONFIRMATION_LINK: MailedLinkKind = {
  purpose: 'email_confirmation',
  path: '/confirm-email',
  lifetimeMs: 24 * 3_600_000,
  composeMail: ({ language }, url) => ({
    subject: translateOwnerText(language, 'confirmationTitle'),
    text: translateOwnerText(language, 'confirmationMailBody', { url }),
  }),
};

function confirmEmail({ database, clock }: ServerContext, token: string): Promise<MailedLink | undefined> {
  return database.transaction(async (transaction) => {
    const link = await consumeMailedLink(transaction, EMAIL_CONFIRMATION_LINK, token, clock.getCurrentTime());
    if (!link?.userId) return undefined;
    await transaction.update(users).set({ isEmailConfirmed: true }).where(eq(users.id, link.userId));
    return link;
  });
}

export function registerEmailConfirmationRoutes(app: AppInstance, context: ServerContext): void {
  const pageOptions = { ...linkPageOptions, schema: { querystring: linkQuerySchema } };

  app.post('/me/email-confirmation', async (request, reply) => {
    const { id: userId, email, uiLanguage: language } = getSignedInUser(request);
    await enforceRateLimit(context, CONFIRMATION_LIMIT_PER_EMAIL, email);
    await queueMailedLink(context, EMAIL_CONFIRMATION_LINK, { userId, email, language });
    return reply.status(204).send();
  });

  app.get(EMAIL_CONFIRMATION_LINK.path, pageOptions, async ({ query }, reply) => {
    const link = await findMailedLink(
      context.database,
      EMAIL_CONFIRMATION_LINK,
      query.token,
      context.clock.getCurrentTime(),
    );
    if (!link) return sendInvalidLinkPage(reply);
    const { language, email } = link;
    return sendPage(reply, {
      language,
      title: translateOwnerText(language, 'confirmationTitle'),
      body: html`<form method="post">
        <p><bdi>${email}</bdi></p>
        <button>${translateOwnerText(language, 'confirmationButton')}</button>
      </form>`,
    });
  });

  app.post(EMAIL_CONFIRMATION_LINK.path, pageOptions, async ({ query }, reply) => {
    const link = await confirmEmail(context, query.token);
    if (!link) return sendInvalidLinkPage(reply);
    return sendPage(reply, {
      language: link.language,
      title: translateOwnerText(link.language, 'confirmationDoneTitle'),
      body: html`<p>${translateOwnerText(link.language, 'confirmationDoneBody')}</p>`,
    });
  });
}
