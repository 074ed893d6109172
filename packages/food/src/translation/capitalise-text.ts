import type { LanguageCode } from '../languages';
import { findNameEntry } from '../lexicon/food-names';

/** Upper-cases the first character and keeps the length, so that offsets into the text stay valid. */
export function capitaliseText(text: string, language: LanguageCode): string {
  const firstCharacter = text.charAt(0);
  const upperCharacter = language === 'tr' && firstCharacter === 'i' ? 'İ' : firstCharacter.toUpperCase();
  return upperCharacter.length === 1 ? upperCharacter + text.slice(1) : text;
}

export function capitalisesNouns(language: LanguageCode): boolean {
  return /^[A-Z]/.test(findNameEntry('dish', language)?.name ?? '');
}

/** Capitalises a Latin-script loan word in a language that capitalises its common nouns. */
export function capitaliseNoun(noun: string, language: LanguageCode): string {
  return capitalisesNouns(language) && /^[a-z\u00e0-\u024f]/.test(noun)
    ? capitaliseText(noun, language)
    : noun;
}

/** Removes the capital that a name has only because it starts its text. */
export function removeInitialCapital(name: string): string {
  return /^[A-ZÀ-Þ]\P{Lu}+$/u.test(name) ? name.toLowerCase() : name;
}
