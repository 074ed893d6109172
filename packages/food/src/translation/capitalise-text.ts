import type { LanguageCode } from '../languages';

/** Upper-cases the first character and keeps the length, so that offsets into the text stay valid. */
export function capitaliseText(text: string, language: LanguageCode): string {
  const firstCharacter = text.charAt(0);
  const upperCharacter = language === 'tr' && firstCharacter === 'i' ? 'İ' : firstCharacter.toUpperCase();
  return upperCharacter.length === 1 ? upperCharacter + text.slice(1) : text;
}
