import { LANGUAGE_CODES } from '@menu/food';
import { z } from 'zod';
import { emailSchema } from '../accounts/account-api';

export const RESTAURANT_LIMITS = {
  nameLength: 80,
  rewardTextLength: 120,
  minStampsForReward: 3,
  maxStampsForReward: 20,
  /** Members and pending invitations together. */
  staffCount: 100,
} as const;

const singleLineSchema = z
  .string()
  .trim()
  .min(1)
  .regex(/^[^\p{Cc}\p{Cs}]*$/u, 'text must not contain control characters');

export const restaurantSettingsSchema = z.object({
  name: singleLineSchema.max(RESTAURANT_LIMITS.nameLength),
  menuLanguage: z.enum(LANGUAGE_CODES),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'currency must be an ISO 4217 code'),
  stampsForReward: z
    .int()
    .min(RESTAURANT_LIMITS.minStampsForReward)
    .max(RESTAURANT_LIMITS.maxStampsForReward),
  rewardText: singleLineSchema.max(RESTAURANT_LIMITS.rewardTextLength),
});

export const ownedRestaurantSchema = restaurantSettingsSchema.extend({
  id: z.string(),
  menuLanguage: z.string(),
  menuCode: z.string(),
  menuUrl: z.string(),
});

export const restaurantSignUpStatusSchema = z.object({ isOpen: z.boolean(), isEmailConfirmed: z.boolean() });

export const staffInvitationRequestSchema = z.object({
  email: emailSchema,
  canManageRestaurant: z.boolean().default(false),
});

const staffInvitationSchema = z.object({
  id: z.string(),
  email: z.string(),
  canManageRestaurant: z.boolean(),
});

export const staffListSchema = z.object({
  members: z.array(staffInvitationSchema.extend({ displayName: z.string() })),
  invitations: z.array(staffInvitationSchema),
});

export const printDocumentSchema = z.object({ html: z.string() });

export type RestaurantSettings = z.infer<typeof restaurantSettingsSchema>;
export type OwnedRestaurant = z.infer<typeof ownedRestaurantSchema>;
export type RestaurantSignUpStatus = z.infer<typeof restaurantSignUpStatusSchema>;
export type StaffInvitationRequest = z.infer<typeof staffInvitationRequestSchema>;
export type StaffList = z.infer<typeof staffListSchema>;
export type PrintDocumentKind = 'table-cards' | 'allergen-matrix';
