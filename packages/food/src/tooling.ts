// What the linter and the classifier's training need beyond the package's main entry point. The app imports none of it.
export { STOP_WORD_LOADERS } from './data/data-loaders';
export { getCertainAllergens } from './graph/composition';
export { getCoreEntries, isKindOf, isMenuWord } from './graph/food-graph';
export { getNameEntries } from './lexicon/food-names';
export { getGrammar } from './lexicon/load-dictionary';
export { lintCoreGraph } from './lint/lint-graph';
export { lintLanguage } from './lint/lint-language';
export { listMatchedNames } from './lint/lint-names';
export { memoiseByKey } from './memoise';
