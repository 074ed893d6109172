import { LANGUAGE_CODES } from '@menu/food';
import { z } from 'zod';

/** Preferences of this device. They are never synced. */
export const settingsSchema = z.object({
  isOnboarded: z.boolean(),
  /** Absent until the user chooses one: the device's language applies. */
  language: z.enum(LANGUAGE_CODES).optional(),
  /** Lists exclusions, so that a person who arrives by sync is included by default. */
  excludedPeople: z.object({ personIds: z.array(z.string()), changedAt: z.number() }).optional(),
  /** The language last chosen for the cards that staff read. */
  staffLanguage: z.object({ language: z.string(), changedAt: z.number() }).optional(),
  /** ISO 3166-1 alpha-2. */
  emergencyCountry: z.string().optional(),
  emergencyCountryChangedAt: z.number().optional(),
  /** The layout direction for which the app last restarted. */
  restartDirection: z.enum(['ltr', 'rtl']).optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = { isOnboarded: false };
