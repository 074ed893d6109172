import { analyseDish, type DishFacts, type DishInput, LEXICON_VERSION } from '@menu/food';
import { predictAllergens } from './classifier/predict-allergens';
import { detectLanguage, type NgramDetector } from './detect-language';

export interface Models {
  /** Covers the lexicon, the analyser, the translator and the classifier. */
  version: string;
  /** Analyses with the lexicon, then with the classifier for the words that the lexicon does not know. */
  analyseDish(dish: DishInput, languages: readonly string[]): DishFacts;
  /** Returns `fallbackLanguage` when unsure. */
  detectLanguage(text: string, fallbackLanguage?: string): string | undefined;
}

export async function loadModels(): Promise<Models> {
  const { eld } = await import('eld/small');
  const detectByNgrams: NgramDetector = (text) => {
    const result = eld.detect(text);
    return result.isReliable() ? result.language : undefined;
  };
  return {
    version: LEXICON_VERSION,
    analyseDish: (dish, languages) => analyseDish(dish, languages, predictAllergens),
    detectLanguage: (text, fallbackLanguage) => detectLanguage(text, detectByNgrams, fallbackLanguage),
  };
}
