import type { z } from 'zod';

/** Returns undefined when `text` is not JSON or does not match `schema`. */
export function parseJson<Value>(text: unknown, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.safeParse(JSON.parse(String(text))).data;
  } catch {
    return undefined;
  }
}
