import type { AccountExport, User } from '@menu/contract';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { listCardEvents, listStampCards } from '../loyalty/card-queries';
import { findDietProfile } from '../profile/queries';
import { sessions } from './schema';

export async function exportAccount({ database, clock }: ServerContext, user: User): Promise<AccountExport> {
  const dietProfile = await findDietProfile(database, user.id);
  const sessionRows = await database.select().from(sessions).where(eq(sessions.userId, user.id));
  const cards: AccountExport['cards'] = [];
  for (const card of await listStampCards(database, user.id)) {
    const { events } = await listCardEvents(database, card.id, { limit: card.eventCount });
    cards.push({ ...card, events });
  }
  return {
    exportedAt: clock.getCurrentTime().toISOString(),
    user,
    dietProfile: dietProfile
      ? {
          consentedAt: dietProfile.consentedAt.toISOString(),
          updatedAt: dietProfile.updatedAt.toISOString(),
          profile: dietProfile.profile,
        }
      : null,
    cards,
    sessions: sessionRows.map(({ createdAt, expiresAt }) => ({
      createdAt: createdAt.toISOString(),
      expiresAt: expiresAt.toISOString(),
    })),
  };
}
