import type { LanguageCode } from '../../languages';
import { getGrammar } from '../../lexicon/load-dictionary';
import type { Word } from '../word';
import { isContentWord } from '../word-predicates';
import { disambiguatePrepositions } from './disambiguate-prepositions';
import { groupAdjectives } from './group-adjectives';
import { insertImpliedMarkers } from './insert-implied-markers';
import { mergeNumberRanges } from './merge-number-ranges';
import { mergeRepetitions } from './merge-repetitions';
import { normaliseMarkers } from './normalise-markers';
import { postposeMeans } from './postpose-means';

/** In a language written without spaces, the analyser reads a space as a separator. */
function isSpace({ role, text }: Word): boolean {
  return role === 'punctuation' && /^[^\S\n]*$/.test(text);
}

/** Rewrites the constructions of every language into the few that the parser reads. */
export function rewriteWords(sourceWords: Word[], language: LanguageCode): Word[] {
  if (sourceWords.length === 1 && isContentWord(sourceWords[0])) return sourceWords;
  const grammar = getGrammar(language);
  let words = mergeRepetitions(sourceWords);
  words = mergeNumberRanges(words);
  words = disambiguatePrepositions(words, language);
  words = normaliseMarkers(words, language).filter((word) => !isSpace(word));
  words = groupAdjectives(words, grammar);
  words = insertImpliedMarkers(words, language);
  const isHeadFinal = grammar.adjectivePosition === 'before' && grammar.modifierPosition === 'before';
  return isHeadFinal ? postposeMeans(words) : words;
}
