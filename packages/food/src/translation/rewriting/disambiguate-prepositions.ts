import type { LanguageCode } from '../../languages';
import { foldText } from '../../lexicon/fold-text';
import { findNameEntry } from '../../lexicon/food-names';
import { getGrammar } from '../../lexicon/load-dictionary';
import { memoiseByKey } from '../../memoise';
import { parseTemplate } from '../grammar/parse-template';
import type { Word } from '../word';

/** A preposition that means "with" before one case and "of" before another. */
interface SharedPreposition {
  text: string;
  /** The endings of the case that makes it mean "with". */
  withEndings: string[];
}

const findSharedPreposition = memoiseByKey((language: LanguageCode): SharedPreposition | null => {
  const { templates, nounForms = {}, adjectiveForms = {} } = getGrammar(language);
  const ofTemplate = parseTemplate(templates.of ?? '');
  const { literalText, cases } = parseTemplate(templates.with ?? '');
  if (literalText !== ofTemplate.literalText || cases.object === ofTemplate.cases.object) return null;
  const withEndings = [...Object.entries(nounForms), ...Object.entries(adjectiveForms)]
    .filter(([formKey]) => formKey.split('.')[0] === cases.object)
    .flatMap(([, rules]) => rules.map(([, replacement]) => replacement.replace(/.*\$\d/, '')));
  return { text: literalText.trim(), withEndings: withEndings.filter(Boolean) };
});

function isGenitive(
  word: Word | undefined,
  { withEndings }: SharedPreposition,
  language: LanguageCode,
): boolean {
  if (!word?.foodId) return false;
  const text = foldText(word.text);
  const { name = '', synonyms = [], varieties = [] } = findNameEntry(word.foodId, language) ?? {};
  const isUninflected =
    !name || [name, ...synonyms, ...varieties].some((spelling) => foldText(spelling) === text);
  return (
    !isUninflected && !text.split(' ').some((token) => withEndings.some((ending) => token.endsWith(ending)))
  );
}

function isOfPreposition(word: Word, object: Word | undefined, language: LanguageCode): boolean {
  const preposition = findSharedPreposition(language);
  // A euphonic variant has one more letter: "ze", "із".
  if (!preposition || !word.text.includes(preposition.text) || word.text.length > preposition.text.length + 1)
    return false;
  return isGenitive(object, preposition, language);
}

/** Whether the word is the clitic with which the language itself generates a flavour: the "بال" of "أرز بالزعفران". */
function isFlavourClitic(word: Word, object: Word | undefined, language: LanguageCode): boolean {
  const clitic = parseTemplate(getGrammar(language).templates.flavoured ?? '').literalText.trim();
  return clitic !== '' && word.text.startsWith(clitic) && word.followsSpace && object?.followsSpace === false;
}

/** Narrows a "with" that also has another meaning: that of "pierś z kaczki" is "of", by the case of its object. */
export function disambiguatePrepositions(words: readonly Word[], language: LanguageCode): Word[] {
  return words.map((word, index) => {
    if (word.marker !== 'with') return word;
    if (isOfPreposition(word, words[index + 1], language)) return { ...word, marker: 'of' };
    const isFlavour = words[index - 1]?.role === 'noun' && isFlavourClitic(word, words[index + 1], language);
    return isFlavour ? { ...word, marker: 'flavoured' } : word;
  });
}
