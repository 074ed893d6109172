import { z } from 'zod';
import { stampCardSchema, stampEventSchema } from '../loyalty';
import { profileSchema } from '../profile';
import { userSchema } from './account-api';

export const accountExportSchema = z.object({
  exportedAt: z.iso.datetime(),
  user: userSchema,
  dietProfile: z
    .object({ consentedAt: z.iso.datetime(), updatedAt: z.iso.datetime(), profile: profileSchema })
    .nullable(),
  cards: z.array(stampCardSchema.extend({ events: z.array(stampEventSchema) })),
  sessions: z.array(z.object({ createdAt: z.iso.datetime(), expiresAt: z.iso.datetime() })),
});

export type AccountExport = z.infer<typeof accountExportSchema>;
