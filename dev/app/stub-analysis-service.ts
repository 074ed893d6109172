import { translateDish, type AnalyseResponse } from '@menu/contract';
import { analyseDish, computeVerdict, rankLanguages, translateText } from '@menu/food';
import type { AnalysisService } from '../../apps/mobile/src/features/analysis/analysis-service';

/** Answers without a server: from `responsesByDishName`, and otherwise from the lexicon alone. */
export function createStubAnalysisService(
  responsesByDishName: ReadonlyMap<string, AnalyseResponse> = new Map(),
): AnalysisService {
  return {
    async analyseDish({ dish, language, items }) {
      const facts = analyseDish({ ingredients: [], ...dish }, [language]);
      const { status, reasons, matchedItemIds } = computeVerdict(
        facts,
        items.map((item) => ({ ...item, kind: item.kind ?? 'custom' })),
      );
      const response = { status, reasons: reasons.map(({ code }) => code), matched: matchedItemIds, facts };
      return responsesByDishName.get(dish.name) ?? response;
    },
    async detectLanguage({ text, fallbackLanguage = 'en' }) {
      return { language: rankLanguages(text)[0]?.language ?? fallbackLanguage };
    },
    async translate({ from, to, ...dish }) {
      const translation = translateDish({ ingredients: [], ...dish }, (text) =>
        translateText(text, from, to),
      );
      return { name: translation.name.text, description: translation.description.text, translation };
    },
  };
}
