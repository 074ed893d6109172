import { translationSchema } from '@menu/food';
import { z } from 'zod';
import { MAX_STAMP_DELTA, MIN_STAMP_DELTA, STAMP_EVENT_TYPES } from './stamp-arithmetic';

export const DUPLICATE_STAMP_WINDOW_MS = 2 * 60_000;
export const UNDO_WINDOW_MS = 30 * 60_000;

export const loyaltyTokenSchema = z.object({
  token: z.string(),
  shortCode: z.string(),
  expiresAt: z.iso.datetime(),
});

const cardBalanceSchema = z.object({
  stamps: z.int(),
  stampsForReward: z.int(),
  rewardsReady: z.int(),
});

export const stampEventSchema = z.object({
  id: z.string(),
  type: z.enum(STAMP_EVENT_TYPES),
  /** Stamps added. Negative for the undo of an add; 0 for a redeem and its undo. */
  delta: z.int(),
  createdAt: z.iso.datetime(),
  reversedEventId: z.string().nullable(),
});

export const stampCardSchema = cardBalanceSchema.extend({
  id: z.string(),
  restaurantId: z.string(),
  restaurantName: z.string(),
  rewardText: z.string(),
  /** In the requested language. Absent if that is the original's, or if a word is not understood. */
  rewardTranslation: translationSchema.optional(),
  lastVisitAt: z.iso.datetime().nullable(),
  /** Increases with every event, so that a client can tell that the card has changed. */
  eventCount: z.int(),
});

export const stampCardsSchema = z.array(stampCardSchema);

export const stampEventsQuerySchema = z.object({
  cursor: z.coerce.number().pipe(z.int32().positive()).optional(),
});

/** Newest first. */
export const stampEventPageSchema = z.object({
  events: z.array(stampEventSchema),
  nextCursor: z.int().nullable(),
});

/** `token` is the scanned token or the typed short code. */
export const stampLookupRequestSchema = z.object({ token: z.string().min(1).max(200) });

/** Everything that staff learn about a diner. */
export const stampLookupSchema = cardBalanceSchema.extend({
  displayName: z.string(),
  rewardText: z.string(),
  lastVisitAt: z.iso.datetime().nullable(),
  /** The most recent events at this restaurant, newest first. */
  visits: z.array(stampEventSchema),
  undoableEventId: z.string().nullable(),
});

export const addStampsRequestSchema = stampLookupRequestSchema.extend({
  delta: z.int().min(MIN_STAMP_DELTA).max(MAX_STAMP_DELTA),
  confirmDuplicate: z.boolean().optional(),
});

export const undoStampEventRequestSchema = z.object({ eventId: z.uuid() });

export const idempotencyHeadersSchema = z.looseObject({
  'idempotency-key': z.string().min(1).max(200).optional(),
});

export const stampResultSchema = cardBalanceSchema.extend({ cardId: z.string(), eventId: z.string() });

export type LoyaltyToken = z.infer<typeof loyaltyTokenSchema>;
export type StampEvent = z.infer<typeof stampEventSchema>;
export type StampEventPage = z.infer<typeof stampEventPageSchema>;
export type StampCard = z.infer<typeof stampCardSchema>;
export type StampLookup = z.infer<typeof stampLookupSchema>;
export type AddStampsRequest = z.infer<typeof addStampsRequestSchema>;
export type StampResult = z.infer<typeof stampResultSchema>;
