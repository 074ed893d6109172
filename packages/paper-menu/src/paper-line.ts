import { z } from 'zod';

export const PAPER_MENU_LIMITS = { textLength: 50_000, lineCount: 2000, pageCount: 12 } as const;

/** A `description` line belongs to the dish above it. */
export const LINE_ROLES = ['heading', 'dish', 'description'] as const;

export const paperLineSchema = z.object({
  text: z.string(),
  role: z.enum(LINE_ROLES),
  isUnreadable: z.boolean(),
});

export type LineRole = (typeof LINE_ROLES)[number];
export type PaperLine = z.infer<typeof paperLineSchema>;

/** A line of pasted or recognised text, with what its layout reveals. */
export interface SourceLine {
  text: string;
  startsParagraph: boolean;
  isIndented?: boolean;
  isLarge?: boolean;
  isUnreadable?: boolean;
}

/** What a saved paper menu keeps in order to be corrected, and rated again by a newer lexicon. */
export const paperSourceSchema = z.object({ lines: z.array(paperLineSchema), lexiconVersion: z.string() });
