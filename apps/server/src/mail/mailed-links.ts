import { and, eq, gt, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { QueryExecutor, Transaction } from '../database/database';
import { getOnlyRow } from '../database/rows';
import { hashToken } from '../tokens/random-token';
import { mailedLinks } from './schema';

export type MailedLink = typeof mailedLinks.$inferSelect;

export interface MailedLinkKind {
  purpose: MailedLink['purpose'];
  /** The link is `<PUBLIC_URL><path>?token=<token>`. */
  path: string;
  /** Counted from when the mail is sent. */
  lifetimeMs: number;
  composeMail(link: MailedLink, url: string): { subject: string; text: string };
}

type NewMailedLink = Omit<typeof mailedLinks.$inferInsert, 'id' | 'purpose' | 'tokenHash' | 'expiresAt'>;

/** Queues a mail with a single-use link. Deleting the returned row cancels the mail and the link. */
export async function queueMailedLink(
  { database, clock, jobQueue }: ServerContext,
  { purpose, lifetimeMs }: MailedLinkKind,
  fields: NewMailedLink,
): Promise<MailedLink> {
  const expiresAt = new Date(clock.getCurrentTime().getTime() + lifetimeMs);
  const link = getOnlyRow(
    await database
      .insert(mailedLinks)
      .values({ ...fields, purpose, expiresAt })
      .returning(),
  );
  await jobQueue.enqueueJob('mailed-link', link.id);
  return link;
}

function matchValidLink({ purpose }: MailedLinkKind, token: string, now: Date): SQL | undefined {
  return and(
    eq(mailedLinks.tokenHash, hashToken(token)),
    eq(mailedLinks.purpose, purpose),
    gt(mailedLinks.expiresAt, now),
  );
}

/** For GET requests, which must not use the link up: mail scanners open links. */
export async function findMailedLink(
  database: QueryExecutor,
  kind: MailedLinkKind,
  token: string,
  now: Date,
): Promise<MailedLink | undefined> {
  const [link] = await database
    .select()
    .from(mailedLinks)
    .where(matchValidLink(kind, token, now));
  return link;
}

/** Deletes and returns the link. Of concurrent callers, exactly one receives it. */
export async function consumeMailedLink(
  transaction: Transaction,
  kind: MailedLinkKind,
  token: string,
  now: Date,
): Promise<MailedLink | undefined> {
  const [link] = await transaction
    .delete(mailedLinks)
    .where(matchValidLink(kind, token, now))
    .returning();
  return link;
}
