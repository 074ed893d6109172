import { z } from 'zod';

export const translationSchema = z.object({
  text: z.string(),
  /** `text` is the source text: its language is unsupported, or most of its words are unknown. */
  isOriginal: z.literal(true).optional(),
  /** `[start, end]` in `text` of each word that stays as written. */
  unknownRanges: z.array(z.tuple([z.number(), z.number()])).optional(),
  /** `[sourceStart, sourceEnd, start, end]` of each food and menu word. */
  alignments: z.array(z.tuple([z.number(), z.number(), z.number(), z.number()])).optional(),
  /** What each dish without a name in the target language usually is. */
  glosses: z.array(z.object({ name: z.string(), description: z.string() })).optional(),
  /** With `isOriginal`, the names of the foods that were recognised. */
  recognisedFoods: z.array(z.string()).optional(),
});

export type Translation = z.infer<typeof translationSchema>;
