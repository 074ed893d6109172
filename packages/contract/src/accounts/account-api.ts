import { LANGUAGE_CODES } from '@menu/food';
import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
export const MAX_DISPLAY_NAME_LENGTH = 60;
export const MAX_EMAIL_LENGTH = 254;

export const USER_ROLES = ['diner', 'staff'] as const;

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

const existingPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

export const displayNameSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_DISPLAY_NAME_LENGTH)
  .regex(/^[^\p{Cc}\p{Cs}]*$/u, 'displayName must not contain control characters');

export const signUpRequestSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: displayNameSchema,
  uiLanguage: z.enum(LANGUAGE_CODES).optional(),
});

export const signInRequestSchema = z.object({ email: emailSchema, password: existingPasswordSchema });

export const refreshTokenRequestSchema = z.object({ refreshToken: z.string().min(1).max(200) });

/** `uiLanguage` is the language of the mail. It defaults to the account's. */
export const resetPasswordRequestSchema = signUpRequestSchema.pick({ email: true, uiLanguage: true });

export const changePasswordRequestSchema = z.object({
  currentPassword: existingPasswordSchema,
  newPassword: newPasswordSchema,
});

export const updateUserRequestSchema = signUpRequestSchema
  .pick({ displayName: true, uiLanguage: true })
  .partial();

export const userSchema = z.object({
  id: z.string(),
  role: z.enum(USER_ROLES),
  displayName: z.string(),
  email: z.string(),
  isEmailConfirmed: z.boolean(),
  uiLanguage: z.string(),
  createdAt: z.iso.datetime(),
  restaurantId: z.string().nullable(),
  restaurantName: z.string().nullable(),
  isRestaurantSuspended: z.boolean(),
  /** True for an owner: a staff user who may manage the restaurant. */
  canManageRestaurant: z.boolean(),
});

export const sessionSchema = z.object({ token: z.string(), refreshToken: z.string(), user: userSchema });

export type UserRole = (typeof USER_ROLES)[number];
export type User = z.infer<typeof userSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type SignUpRequest = z.infer<typeof signUpRequestSchema>;
export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;
export type UpdateUserRequest = z.infer<typeof updateUserRequestSchema>;
