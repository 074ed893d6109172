import { translateText } from '@menu/food';
import { z } from 'zod';
import { transformJsonLines } from './transform-json-lines';

const textLineSchema = z.object({
  id: z.union([z.string(), z.number()]),
  from: z.string(),
  to: z.string(),
  text: z.string(),
});

transformJsonLines(textLineSchema, ({ id, from, to, text }) => ({ id, ...translateText(text, from, to) }));
