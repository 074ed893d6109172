import { parseArgs } from 'node:util';
import {
  ALLERGEN_CODES,
  analyseDish,
  computeVerdict,
  createAllergyItem,
  type LanguageCode,
  matchTerms,
  resolveLanguage,
  summariseAllergens,
  type Term,
} from '@menu/food';
import { predictAllergens } from '../classifier/predict-allergens';

const USAGE =
  'usage: npm run -s explain -- LANGUAGE [--name TEXT] [--description TEXT] [--section TEXT] [INGREDIENT...]';

function describeTerm({ type, foods, marker, possibleFoods }: Term): string {
  const senses = [
    ...foods.map(({ foodId }) => foodId),
    ...(marker ? [`<${marker}>`] : []),
    ...possibleFoods.map(({ foodId }) => `${foodId}?`),
  ];
  if (type === 'unknown') senses.unshift('UNKNOWN');
  return senses.join('|') || 'stop word';
}

function describeText(text: string, language: LanguageCode): string {
  return matchTerms(text, language)
    .map((term) => {
      const quote = text.slice(term.start, term.end);
      return term.type === 'known' || term.type === 'unknown' ? `[${quote} = ${describeTerm(term)}]` : quote;
    })
    .join(' ');
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    name: { type: 'string', default: '' },
    description: { type: 'string' },
    section: { type: 'string' },
  },
});
const [languageTag = '', ...ingredients] = positionals;
const language = resolveLanguage(languageTag);
if (!language) {
  console.error(`LANGUAGE must be a supported language code, received "${languageTag}"\n${USAGE}`);
  process.exit(2);
}

for (const text of [values.section, values.name, values.description, ...ingredients]) {
  if (text) console.log(describeText(text, language));
}
const facts = analyseDish({ ...values, ingredients }, [language], predictAllergens);
for (const { status, code, itemIds, quote } of computeVerdict(facts, ALLERGEN_CODES.map(createAllergyItem))
  .reasons) {
  console.log(`${status}: ${itemIds.join(', ')} (${code}${quote ? ` "${quote}"` : ''})`);
}
console.log(`green: ${summariseAllergens(facts).clear.join(', ') || 'none'}`);
