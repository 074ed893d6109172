export { analyseDish } from './analysis/analyse-dish';
export type { WordPrediction, WordPredictor } from './analysis/predicted-evidence';
export { listUsedComponents } from './analysis/components';
export type { AllergenDeclaration, Component, DishInput, DishText, KitchenRisk } from './analysis/dish-input';
export { buildStaffQuestion, type StaffQuestion } from './card/build-staff-question';
export {
  buildEmergencyCard,
  buildWaiterCard,
  type CardPerson,
  type EmergencyCard,
  type WaiterCard,
  type WaiterCardEntry,
  type WaiterCardSection,
} from './card/build-waiter-card';
export { type LanguageScore, rankLanguages } from './detection/rank-languages';
export {
  type DishFacts,
  type Evidence,
  FACTS_FORMAT_VERSION,
  parseDishFacts,
  type TextSpan,
} from './facts/dish-facts';
export * from './languages';
export { LEXICON_VERSION } from './lexicon-version';
export { foldPhrase, removeAccents } from './lexicon/fold-text';
export { getFoodName } from './lexicon/food-names';
export { matchTerms, type Term } from './lexicon/match-terms';
export { findFoodIds, type FoodSuggestion, searchFoods } from './lexicon/search-foods';
export * from './restrictions';
export { capitaliseText } from './translation/capitalise-text';
export { translateText } from './translation/translate-text';
export { type Translation, translationSchema } from './translation/translation';
export { computeVerdict, type VerdictOptions } from './verdict/compute-verdict';
export { type DietItem, dietItemSchema } from './verdict/diet-item';
export * from './verdict/reason';
export * from './verdict/summarise-facts';
