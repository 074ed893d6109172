import {
  analyseRequestSchema,
  analyseResponseSchema,
  detectLanguageRequestSchema,
  detectLanguageResponseSchema,
  translateDish,
  translateRequestSchema,
  translateResponseSchema,
} from '@menu/contract';
import { computeVerdict, translateText } from '@menu/food';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import type { AppInstance } from '../http/app-instance';
import type { RateLimit } from '../rate-limits/rate-limit';
import { createAnalysisQueue } from './analysis-queue';
import { describeReason } from './describe-reason';
import { resolveDietItems } from './resolve-diet-items';

/** Shared by the three routes. High, because every client on a restaurant's Wi-Fi has the same address. */
export const ANALYSIS_RATE_LIMIT: RateLimit = { name: 'analysis', maxAttempts: 6000, windowMs: 60_000 };

export function registerAnalysisRoutes(app: AppInstance, { models }: ServerContext): void {
  const config = { access: 'public', rateLimit: ANALYSIS_RATE_LIMIT } as const;
  const enqueueAnalysis = createAnalysisQueue();

  app.post(
    '/analyse',
    {
      config,
      schema: {
        summary: 'Rates one dish against diet items',
        body: analyseRequestSchema,
        response: { 200: analyseResponseSchema },
      },
    },
    ({ body: { dish, language, items } }) =>
      enqueueAnalysis(() => {
        const facts = models.analyseDish(dish, [language]);
        const texts = [dish.section, dish.name, dish.description, ...dish.ingredients];
        const verdict = computeVerdict(facts, resolveDietItems(items, language), { texts });
        return {
          status: verdict.status,
          reasons: [...new Set(verdict.reasons.map((reason) => describeReason(reason, items)))],
          matched: [...new Set(verdict.matchedItemIds)],
          facts,
        };
      }),
  );

  app.post(
    '/detect-language',
    {
      config,
      schema: {
        summary: 'Detects the language of menu text',
        body: detectLanguageRequestSchema,
        response: { 200: detectLanguageResponseSchema },
      },
    },
    ({ body: { text, fallbackLanguage } }) =>
      enqueueAnalysis(() => {
        const language = models.detectLanguage(text, fallbackLanguage);
        if (language === undefined) {
          throw new ApiError(
            422,
            'language_not_detected',
            'text is inconclusive and fallbackLanguage is absent',
          );
        }
        return { language };
      }),
  );

  app.post(
    '/translate',
    {
      config,
      schema: {
        summary: 'Translates the text of one dish',
        body: translateRequestSchema,
        response: { 200: translateResponseSchema },
      },
    },
    ({ body: { from, to, ...dish } }) =>
      enqueueAnalysis(() => {
        const translation = translateDish(dish, (text) => translateText(text, from, to));
        return { name: translation.name.text, description: translation.description.text, translation };
      }),
  );
}
