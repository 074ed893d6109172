import { isLanguageCode, LANGUAGE_CODES } from '@menu/food';
import { lintCoreGraph, lintLanguage } from '@menu/food/src/tooling';

function listProblems(languageTags: readonly string[]): string[] {
  const graphProblems = lintCoreGraph();
  if (graphProblems.length > 0) return graphProblems;
  return languageTags.flatMap((tag) => {
    const problems = isLanguageCode(tag) ? lintLanguage(tag) : ['not a supported language code'];
    return problems.map((problem) => `${tag}: ${problem}`);
  });
}

const languageArguments = process.argv.slice(2);
const problems = listProblems(languageArguments.length > 0 ? languageArguments : LANGUAGE_CODES);
for (const problem of problems) console.error(problem);
console.log(`Lexicon problems: ${problems.length}`);
process.exitCode = problems.length > 0 ? 1 : 0;
