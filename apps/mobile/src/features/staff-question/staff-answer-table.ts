import { z } from 'zod';
import type { SqlConnection } from '../../storage/sql-connection';

export const ANSWERS = ['yes', 'no', 'notSure'] as const;

const staffAnswerSchema = z.object({
  dishId: z.string(),
  questionId: z.string(),
  itemKey: z.string(),
  menuVersion: z.number(),
  answer: z.enum(ANSWERS),
  answeredAt: z.number(),
});

export type StaffAnswer = z.infer<typeof staffAnswerSchema>;

/** Corrupt rows are omitted, which leaves their dishes yellow. */
export async function selectStaffAnswers(connection: SqlConnection, menuId: string): Promise<StaffAnswer[]> {
  const rows = await connection.executeStatement(
    `SELECT dish_id AS dishId, question_id AS questionId, item_key AS itemKey,
       menu_version AS menuVersion, answer, answered_at AS answeredAt
     FROM staff_answers WHERE menu_id = ?`,
    [menuId],
  );
  return rows.flatMap((row) => staffAnswerSchema.safeParse(row).data ?? []);
}

export async function upsertStaffAnswer(
  connection: SqlConnection,
  menuId: string,
  { dishId, questionId, itemKey, menuVersion, answer, answeredAt }: StaffAnswer,
): Promise<void> {
  await connection.executeStatement(
    `INSERT OR REPLACE INTO staff_answers
       (menu_id, dish_id, question_id, item_key, menu_version, answer, answered_at)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [menuId, dishId, questionId, itemKey, menuVersion, answer, answeredAt],
  );
}
