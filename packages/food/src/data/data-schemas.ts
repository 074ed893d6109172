import { z } from 'zod';
import { ALLERGEN_CODES, DIET_CODES, SEVERITIES } from '../restrictions';

const textSchema = z.string().min(1);
const textListSchema = z.array(textSchema);
const flagSchema = z.literal(true).optional();

/** How a word behaves in translation. An entry has the traits of its kinds and of its `translateAs` entry too. */
const traitSchema = z.enum([
  /** A way of cooking, which can take a food as its means: "honey glazed". */
  'method',
  /** An adjective that describes an ingredient rather than the dish that it is in: "smoked salmon salad". */
  'ingredient_quality',
  /** An adjective that describes a whole dish, even after its ingredient: "tarta de queso casera". */
  'dish_quality',
  /** A participle that is incomplete without the complement after it: "wrapped in ham". */
  'takes_complement',
  'adverb',
  'numeral',
  /** Qualifies the number after it. */
  'approximator',
  'unit',
  /** Says how a food is made, and is no ingredient: "al estilo de Segovia". */
  'manner',
  /** Holds a list of foods: "selection of meats and cheeses". */
  'assortment',
  'dishware',
  /** Assembled from prepared ingredients, and not itself grilled or smoked. */
  'assembled',
  /** Made of any number of listed foods: "ensalada de tomate, cebolla y atún". */
  'mixture',
  /** Served beside a main food, and not made of it: "poulet frites". */
  'side_dish',
  /** Flavoured with a food rather than made of it: "glace à la vanille". */
  'flavoured',
  /** Precedes its own name in every language: "pizza Napoli", "spaghetti carbonara". */
  'precedes_name',
  /** A plant, fungus or sea animal. Another food in its name is a comparison: "beef tomato". */
  'species',
  /** Flavours another food, and is not itself what is grilled or steamed. */
  'seasoning',
  /** A general word that the noun before it completes: "miso sauce". Kinds do not inherit this. */
  'generic',
  /** Alone it is a heading, which is plural even where the source does not mark number. Kinds do not inherit this. */
  'heading',
]);

/** A node of the food graph: a food, or a menu word when `wordClass` is set. */
const foodEntrySchema = z.strictObject({
  wordClass: z.enum(['adjective', 'part', 'noun', 'phrase']).optional(),
  is: textListSchema.optional(),
  always: textListSchema.optional(),
  often: textListSchema.optional(),
  /** Tracked food ids, or `all`. An entry that sets this inherits no `often` or `unverified` ids. */
  unverified: textListSchema.optional(),
  /** A single ingredient. It inherits no `often` or `unverified` ids. */
  isSimple: flagSchema,
  /** Cooked in a fryer, so a shared fryer's allergens apply. */
  isFried: flagSchema,
  /** An additive that a cook uses or prints on a menu, so it is no sign of a manufacturer's label. */
  isCulinary: flagSchema,
  /** Consists only of what is mixed, so a list of two foods is its breakdown. */
  isMixture: flagSchema,
  /** As a heading it groups unlike dishes, whereas every dish under "Wraps" is a wrap. */
  isCourse: flagSchema,
  /** An adjective that never stands for a food, so alone it is harmless: "onion, diced". */
  isPhysicalState: flagSchema,
  /** An adjective of place. */
  isOrigin: flagSchema,
  isUsuallyPlural: flagSchema,
  /** Classes of food that replace this entry's recipe when one modifies it ("rice flour"). */
  sources: textListSchema.optional(),
  /** Sources that Annex II of EU 1169/2011 exempts, so that naming one makes its allergen only possible. */
  exemptSources: textListSchema.optional(),
  /** Plants that turn this food into an imitation when one modifies it ("soy quark"). */
  imitatedWith: textListSchema.optional(),
  /** Constituents that processing can remove from a simple food (lactose from milk). */
  removable: textListSchema.optional(),
  /** Foods of which a breakdown must list one before it may omit this allergen. */
  substitutes: textListSchema.optional(),
  /** Foods that a diner who avoids this general word also means, although they are not kinds of it. */
  covers: textListSchema.optional(),
  freeFrom: textListSchema.optional(),
  /** The claim turns the food that it modifies into an imitation ("vegan cheese"). */
  isImitation: flagSchema,
  /** Latin-script names that match on a menu in any language. The first is the romanisation. */
  internationalNames: textListSchema.optional(),
  /** A descriptive English name, used for output only. */
  englishName: textSchema.optional(),
  /** The id whose names translate this entry. */
  translateAs: textSchema.optional(),
  traits: z.array(traitSchema).optional(),
  ruling: textSchema.optional(),
});

export const foodEntriesSchema = z.record(z.string().regex(/^[a-z][a-z0-9_]*$/), foodEntrySchema);

const positionSchema = z.enum(['before', 'after']);

const nameEntrySchema = z.strictObject({
  name: textSchema,
  gender: z.enum(['m', 'f', 'n', 'c']).optional(),
  plural: textSchema.optional(),
  /** `name` is grammatically plural. */
  isPlural: flagSchema,
  /** The form that modifies another noun: a compound stem or an attributive form. */
  modifier: textSchema.optional(),
  /** The relational adjective, which agrees with the noun that it modifies. */
  adjective: textSchema.optional(),
  /** Irregular forms, by the form keys of the grammar. */
  forms: z.record(z.string(), textSchema).optional(),
  /** The end of `name` that does not inflect. */
  invariantSuffix: textSchema.optional(),
  isInvariant: flagSchema,
  /** Overrides the grammar's `adjectivePosition`. */
  position: positionSchema.optional(),
  /** Takes the `portion_of` template ("slice of bread"). */
  isPortion: flagSchema,
  /** `name` is generated but not matched, because it is also the name of another food. */
  isOutputOnly: flagSchema,
  /** Other names with the same meaning, so `name` translates them without loss. */
  synonyms: textListSchema.optional(),
  /** Names of more specific kinds (a cultivar, species, cut or brand) with the same allergens. Translation keeps them. */
  varieties: textListSchema.optional(),
  /** Words that mean this food only as a restriction: "noix" is walnut on a menu, but any nut in an allergy. */
  restrictionSynonyms: textListSchema.optional(),
});

export const nameEntriesSchema = z.record(z.string(), nameEntrySchema);

/** Function words. A `_suffix` marker follows its object; every other marker precedes it. */
// prettier-ignore
const markerIdSchema = z.enum([
  'and', 'or', 'article', 'not', 'et_cetera',
  'of', 'of_suffix', 'flavoured', 'with', 'with_suffix', 'in', 'in_suffix', 'on', 'for',
  'served_with', 'stuffed_with', 'topped_with',
  'without', 'without_suffix', 'contains', 'contains_suffix', 'may_contain', 'may_contain_suffix',
  'suggestion', 'suggestion_suffix', 'suitable_for', 'suitable_for_suffix',
]);

/** By form key, `[pattern, replacement]` pairs of which the first match applies. */
const formRulesSchema = z.record(z.string(), z.array(z.tuple([z.string(), z.string()])));

const inflectionRuleSchema = z.strictObject({
  lemmaEnding: z.string(),
  endings: z.array(z.string()),
  isPlural: flagSchema,
  /** The ending makes the word a modifier of another noun. */
  isModifier: flagSchema,
  /** The ending has the meaning of this marker. */
  marker: markerIdSchema.optional(),
});

export const grammarSchema = z.strictObject({
  // prettier-ignore
  script: z.enum(['Latin', 'Cyrillic', 'Greek', 'Japanese', 'Han', 'Hangul', 'Thai', 'Arabic', 'Hebrew', 'Devanagari']),
  wordSeparation: z.enum(['spaces', 'compounds', 'none']),
  /** Lower-case spelling variants, replaced in names and in menu text alike. */
  foldings: z.record(textSchema, z.string()).optional(),
  inflections: z.array(inflectionRuleSchema),
  /** Clitics written as part of the next word. */
  prefixes: z.record(textSchema, markerIdSchema).optional(),
  linkers: textListSchema.optional(),
  /** Words under the minimum length that may still be part of a compound. */
  shortCompoundParts: textListSchema.optional(),
  /** The first two `not` markers must be the plain negations. Translation keeps any other as written. */
  markers: z.partialRecord(markerIdSchema, textListSchema),
  /** The meaning of menu numbers: `eu` for Annex II of EU 1169/2011, or food ids by number. */
  allergenNumbers: z.union([z.literal('eu'), z.record(z.string(), textSchema)]).optional(),
  modifierPosition: positionSchema,
  adjectivePosition: positionSchema,
  marksPlural: z.boolean(),
  joinsCompounds: flagSchema,
  /** A compound is hyphenated if this matches it with a hyphen between its parts: "vanille-ijs". */
  hyphenationPattern: textSchema.optional(),
  /** Every word of a multi-word noun inflects, not only the last. */
  inflectsEveryWord: flagSchema,
  templates: z.record(z.string(), textSchema),
  nounForms: formRulesSchema.optional(),
  adjectiveForms: formRulesSchema.optional(),
  /** Replacements in a template's own text, conditional on patterns of the adjacent text (NFD, lower case). */
  contractions: z
    .array(
      z.strictObject({
        text: textSchema,
        replacement: z.string(),
        previousPattern: textSchema.optional(),
        nextPattern: textSchema.optional(),
      }),
    )
    .optional(),
});

const headingsSchema = z.record(z.enum([...SEVERITIES, 'diet']), textSchema);

export const cardSentencesSchema = z.strictObject({
  title: textSchema,
  firstPersonHeadings: headingsSchema,
  namedPersonHeadings: headingsSchema,
  diets: z.record(z.enum(DIET_CODES), textSchema),
  /** Labels that tell kitchen staff what each allergen covers. */
  allergens: z.record(z.enum(ALLERGEN_CODES), textSchema),
  hiddenSourcesNote: textSchema,
  listSeparator: textSchema,
  /** By allergen or food id, the ids of this cuisine's foods that commonly contain it. */
  hiddenSources: z.record(z.string(), textListSchema),
  untranslatedNote: textSchema,
  closingSentences: textListSchema,
  questions: z.record(z.enum(['dish', 'ingredient', 'crossContact', 'diet']), textSchema),
  answers: z.record(z.enum(['yes', 'no', 'notSure']), textSchema),
  emergency: z.record(z.enum(['request', 'numberLabel']), textSchema),
});

export const stopWordsSchema = textListSchema;

/** Plainer wordings in the same language, by lower-case source wording. The analyser never reads them. */
export const paraphrasesSchema = z.strictObject({
  /** Replaced only where they are the entire text, as a heading is. */
  wholeTexts: z.record(z.string(), textSchema),
  /** Replaced where they start and end at term boundaries. An empty value removes the phrase. */
  phrases: z.record(z.string(), z.string()),
});

export type Paraphrases = z.infer<typeof paraphrasesSchema>;
export type FoodEntry = z.infer<typeof foodEntrySchema>;
export type FoodEntries = z.infer<typeof foodEntriesSchema>;
export type NameEntry = z.infer<typeof nameEntrySchema>;
export type NameEntries = z.infer<typeof nameEntriesSchema>;
export type MarkerId = z.infer<typeof markerIdSchema>;
export type InflectionRule = z.infer<typeof inflectionRuleSchema>;
export type FormRules = z.infer<typeof formRulesSchema>;
export type Grammar = z.infer<typeof grammarSchema>;
export type CardSentences = z.infer<typeof cardSentencesSchema>;
export type Trait = z.infer<typeof traitSchema>;
