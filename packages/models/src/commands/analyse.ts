import { parseArgs } from 'node:util';
import { analyseDish, summariseAllergens } from '@menu/food';
import { z } from 'zod';
import { predictAllergens } from '../classifier/predict-allergens';
import { transformJsonLines } from './transform-json-lines';

const optionalTextSchema = z
  .string()
  .nullish()
  .transform((text) => text ?? '');

const dishLineSchema = z.object({
  id: z.union([z.string(), z.number()]),
  lang: z.string(),
  section: optionalTextSchema,
  name: optionalTextSchema,
  description: optionalTextSchema,
  ingredients: z
    .array(z.string())
    .nullish()
    .transform((ingredients) => ingredients ?? []),
});

const { values: options } = parseArgs({ options: { 'lexicon-only': { type: 'boolean' } } });
const predictor = options['lexicon-only'] ? undefined : predictAllergens;

transformJsonLines(dishLineSchema, ({ id, lang, ...dish }) => ({
  id,
  ...summariseAllergens(analyseDish(dish, [lang], predictor)),
}));
