import { rankLanguages, type LanguageCode } from '@menu/food';

/** The language that the script and vocabulary of `text` suggest, if any. */
export function suggestLanguage(text: string): LanguageCode | undefined {
  const [best] = rankLanguages(text);
  return best && best.score > 0 ? best.language : undefined;
}
