import { setTimeout as delay } from 'node:timers/promises';
import { resetPasswordRequestSchema } from '@menu/contract';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../context';
import type { AppInstance } from '../http/app-instance';
import { linkPageOptions, linkQuerySchema, sendInvalidLinkPage } from '../mail/link-page';
import {
  consumeMailedLink,
  findMailedLink,
  queueMailedLink,
  type MailedLinkKind,
} from '../mail/mailed-links';
import { sendPage } from '../pages/send-page';
import { enforceRateLimit, getClientNetwork } from '../rate-limits/rate-limit';
import { buildResetDonePage, buildResetFormPage } from './password-reset-page';
import { describePasswordProblem, replacePassword } from './passwords';
import { clearPasswordAttempts, RESET_LIMIT_PER_EMAIL, RESET_LIMIT_PER_NETWORK } from './rate-limits';
import { users } from './schema';
import { translateAccountText } from './texts';
import { findUserByEmail } from './users';

/** Longer than queueing a mail takes, so that timing does not reveal whether an account exists. */
const MIN_RESET_RESPONSE_TIME_MS = 200;

export const PASSWORD_RESET_LINK: MailedLinkKind = {
  purpose: 'password_reset',
  path: '/reset-password',
  lifetimeMs: 3_600_000,
  composeMail: ({ language }, url) => ({
    subject: translateAccountText(language, 'resetMailSubject'),
    text: translateAccountText(language, 'resetMailBody', { url }),
  }),
};

async function queueResetMail(
  context: ServerContext,
  email: string,
  language: string | undefined,
): Promise<void> {
  const user = await findUserByEmail(context.database, email);
  if (!user) return;
  await queueMailedLink(context, PASSWORD_RESET_LINK, {
    email,
    language: language ?? user.uiLanguage,
    userId: user.id,
  });
}

/** Returns false if a concurrent request has used `token`. */
function resetPassword(
  { database, clock }: ServerContext,
  token: string,
  password: string,
): Promise<boolean> {
  return database.transaction(async (transaction) => {
    const link = await consumeMailedLink(transaction, PASSWORD_RESET_LINK, token, clock.getCurrentTime());
    if (!link?.userId) return false;
    await replacePassword(transaction, { id: link.userId, email: link.email }, password);
    await transaction.update(users).set({ isEmailConfirmed: true }).where(eq(users.id, link.userId));
    return true;
  });
}

export function registerPasswordResetRoutes(app: AppInstance, context: ServerContext): void {
  const { database, clock } = context;

  app.post(
    '/auth/reset',
    {
      config: { access: 'public', rateLimit: RESET_LIMIT_PER_NETWORK },
      schema: { body: resetPasswordRequestSchema },
    },
    async ({ body }, reply) => {
      await enforceRateLimit(context, RESET_LIMIT_PER_EMAIL, body.email);
      await Promise.all([
        queueResetMail(context, body.email, body.uiLanguage),
        delay(MIN_RESET_RESPONSE_TIME_MS),
      ]);
      return reply.status(204).send();
    },
  );

  app.get(
    PASSWORD_RESET_LINK.path,
    { ...linkPageOptions, schema: { querystring: linkQuerySchema } },
    async ({ query }, reply) => {
      const link = await findMailedLink(database, PASSWORD_RESET_LINK, query.token, clock.getCurrentTime());
      return link ? sendPage(reply, buildResetFormPage(link)) : sendInvalidLinkPage(reply);
    },
  );

  app.post(
    PASSWORD_RESET_LINK.path,
    {
      ...linkPageOptions,
      schema: { querystring: linkQuerySchema, body: z.object({ password: z.string().max(10_000) }) },
    },
    async (request, reply) => {
      const { token } = request.query;
      const { password } = request.body;
      const link = await findMailedLink(database, PASSWORD_RESET_LINK, token, clock.getCurrentTime());
      if (!link) return sendInvalidLinkPage(reply);
      const errorText = describePasswordProblem(password, link.email, link.language);
      if (errorText) return sendPage(reply.status(400), buildResetFormPage(link, errorText));

      if (!(await resetPassword(context, token, password))) return sendInvalidLinkPage(reply);
      await clearPasswordAttempts(context, link.email, getClientNetwork(request));
      return sendPage(reply, buildResetDonePage(link));
    },
  );
}
