import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { generateToken, hashToken } from '../tokens/random-token';
import type { MailedLinkKind } from './mailed-links';
import { mailedLinks } from './schema';

/** Generates the token only now, so that its plain value is never stored and a late mail still works. */
export async function deliverMailedLink(
  { database, clock, mailer, settings }: ServerContext,
  kinds: readonly MailedLinkKind[],
  linkId: string,
): Promise<void> {
  const [link] = await database.select().from(mailedLinks).where(eq(mailedLinks.id, linkId));
  if (!link) return;
  const kind = kinds.find(({ purpose }) => purpose === link.purpose);
  if (!kind) throw new Error(`kinds has no entry with purpose ${link.purpose}`);

  const token = generateToken();
  const expiresAt = new Date(clock.getCurrentTime().getTime() + kind.lifetimeMs);
  await database
    .update(mailedLinks)
    .set({ tokenHash: hashToken(token), expiresAt })
    .where(eq(mailedLinks.id, linkId));

  const mail = kind.composeMail(link, `${settings.PUBLIC_URL}${kind.path}?token=${token}`);
  await mailer
    .sendMail({ ...mail, to: link.email })
    .catch((error: { code?: string; responseCode?: number }) => {
      // The SMTP server's reply may quote the recipient, so the logged error has only the codes.
      throw new Error(`SMTP delivery failed: code ${error.code}, responseCode ${error.responseCode}`);
    });
}
