import type { TextTranslator } from '@menu/contract';
import { translateText, type Translation } from '@menu/food';
import type { TranslationCorrection } from './menu-content';

/** Translates each distinct text of a menu once. The owner's corrections take precedence. */
export function createMenuTranslator(
  sourceLanguage: string,
  targetLanguage: string,
  corrections: readonly TranslationCorrection[] = [],
): TextTranslator {
  const translations = new Map<string, Translation>(
    corrections
      .filter(({ language }) => language === targetLanguage)
      .map(({ sourceText, text }) => [sourceText, { text }]),
  );
  return (text) => {
    const translation = translations.get(text) ?? translateText(text, sourceLanguage, targetLanguage);
    translations.set(text, translation);
    return translation;
  };
}
