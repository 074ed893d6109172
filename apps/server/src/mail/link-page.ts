import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { translateAccountText } from '../accounts/texts';
import { html } from '../pages/html';
import { negotiateLanguage } from '../pages/negotiate-language';
import { sendPage } from '../pages/send-page';

/** A missing or malformed token leads to the invalid-link page instead of a JSON error. */
export const linkQuerySchema = z.object({ token: z.string().max(200).catch('') });

async function disableCaching(_request: FastifyRequest, reply: FastifyReply): Promise<void> {
  reply.header('cache-control', 'no-store');
}

/** Route options for the GET and POST of a page that a mailed link opens. */
export const linkPageOptions = {
  config: { access: 'public', rateLimit: { name: 'link-page', maxAttempts: 100, windowMs: 10 * 60_000 } },
  onRequest: disableCaching,
} as const;

export function sendInvalidLinkPage(reply: FastifyReply): FastifyReply {
  const language = negotiateLanguage(reply.request);
  return sendPage(reply.status(410), {
    language,
    title: translateAccountText(language, 'invalidLinkTitle'),
    body: html`<p>${translateAccountText(language, 'invalidLinkBody')}</p>`,
  });
}
