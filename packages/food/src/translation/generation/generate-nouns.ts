import { getGrammar } from '../../lexicon/load-dictionary';
import { capitaliseNoun } from '../capitalise-text';
import { hasTrait } from '../food-traits';
import { compilePattern, inflectNoun } from '../grammar/inflect-name';
import { findHeadNoun, type NounPhrase } from '../syntax-tree';
import { createWord, type Word } from '../word';
import { type Fragment, joinWithSpaces } from './fragments';
import { type GenerationContext, getFeatures } from './generation-context';

/** A longer compound of three or more nouns is hyphenated. */
const MAX_CLOSED_COMPOUND_LENGTH = 20;

function generateNoun(
  word: Word,
  grammaticalCase: string | undefined,
  { grammar }: GenerationContext,
): Fragment {
  return { text: inflectNoun(word.entry, getFeatures(word, grammaticalCase), grammar), word };
}

/** Follows the general name of each variety with its own: "blue cheese (cabrales)". */
export function appendVarietyNames(fragments: Fragment[], { languages }: GenerationContext): Fragment[] {
  const notes: Fragment[] = [];
  for (const { word } of fragments) {
    if (!word?.varietyName) continue;
    const text = word.role === 'noun' ? capitaliseNoun(word.varietyName, languages.to) : word.varietyName;
    notes.push(
      { text: notes.length === 0 ? ' (' : ', ' },
      { text, word: createWord('unknown', text, word.start, word.end) },
    );
  }
  return notes.length > 0 ? [...fragments, ...notes, { text: ')' }] : fragments;
}

/** A compound is hyphenated where a loan word, another hyphen or its length would obscure its parts. */
function joinCompound(parts: readonly Fragment[], { languages, grammar }: GenerationContext): Fragment[] {
  const compound = parts.map(({ text }) => text).join('');
  const hyphenatedCompound = parts.map(({ text }) => text).join('-');
  const isHyphenated =
    (grammar.hyphenationPattern && compilePattern(grammar.hyphenationPattern).test(hyphenatedCompound)) ||
    compound.includes('-') ||
    parts.some(({ word }) => word?.entry.isInvariant && (word.nameOrigin === 'source' || word.isSynonym)) ||
    (parts.length > 2 && compound.length > MAX_CLOSED_COMPOUND_LENGTH);
  return parts.flatMap(({ text, word }, index): Fragment[] => {
    if (!isHyphenated)
      return [{ text: index > 0 ? text.charAt(0).toLowerCase() + text.slice(1) : text, word }];
    const part = {
      text: word?.isProperName ? capitaliseNoun(text, languages.to) : text.replace(/-$/, ''),
      word,
    };
    return index > 0 ? [{ text: '-' }, part] : [part];
  });
}

/** An untranslated name takes the side on which the target language puts a modifier: "arroz bomba", "bomba rice". */
function orderNouns(nouns: readonly Word[], { languages, grammar }: GenerationContext): readonly Word[] {
  const names = nouns.filter(({ foodId }) => !foodId);
  const foods = nouns.filter(({ foodId }) => foodId);
  const hasSameOrder = getGrammar(languages.from).modifierPosition === grammar.modifierPosition;
  if (
    names.length !== 1 ||
    hasTrait(nouns[0], 'precedes_name') ||
    (hasSameOrder && !names.some(({ isProperName }) => isProperName))
  )
    return nouns;
  return grammar.modifierPosition === 'before' ? [...names, ...foods] : [...foods, ...names];
}

/** Generates the head noun with its compound parts, and the nouns in apposition to it. */
export function generateNouns(
  nounPhrase: NounPhrase,
  compoundParts: readonly Word[],
  grammaticalCase: string | undefined,
  context: GenerationContext,
): Fragment[] {
  const head = findHeadNoun(nounPhrase);
  const nouns = nounPhrase.nouns.length > 1 ? orderNouns(nounPhrase.nouns, context) : nounPhrase.nouns;
  const [firstNoun] = nouns;
  if (head && nouns.length + compoundParts.length === 1)
    return appendVarietyNames([generateNoun(head, grammaticalCase, context)], context);
  const joinsName =
    context.grammar.joinsCompounds &&
    firstNoun?.isProperName &&
    nouns[1] === head &&
    !`${firstNoun.text}${head?.entry.name}`.includes(' ');
  const stems = joinsName ? [firstNoun, ...compoundParts] : compoundParts;

  const groups = nouns.slice(joinsName ? 1 : 0).map((word) => {
    const noun = generateNoun(word, word === head ? grammaticalCase : undefined, context);
    if (word === head && stems.length > 0)
      return joinCompound([...stems.map((stem) => generateNoun(stem, 'modifier', context)), noun], context);
    return context.separatesNouns && word !== head && word.foodId
      ? [{ text: '(' }, noun, { text: ')' }]
      : [noun];
  });
  // Two foods in apposition need a space even in a language that writes none.
  const spacing = nouns.every(({ foodId }) => foodId)
    ? ({ wordSeparation: 'spaces' } as const)
    : context.grammar;
  return appendVarietyNames(joinWithSpaces(groups, spacing), context);
}
