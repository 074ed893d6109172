import { analyseResponseSchema, detectLanguageResponseSchema, translateResponseSchema } from '@menu/contract';
import pLimit from 'p-limit';
import type { ApiClient, JsonRequest } from '../../api/api-client';
import type { AnalysisService } from './analysis-service';

export const MAX_CONCURRENT_REQUESTS = 3;
const ANALYSIS_TIMEOUT_MS = 15_000;

export function createHttpAnalysisService(apiClient: ApiClient): AnalysisService {
  const enqueueRequest = pLimit(MAX_CONCURRENT_REQUESTS);

  function postRequest<Body>(request: JsonRequest<Body>): Promise<Body> {
    return enqueueRequest(() =>
      apiClient.requestJson({ ...request, method: 'POST', timeoutMs: ANALYSIS_TIMEOUT_MS }),
    );
  }

  return {
    analyseDish: (body, signal) =>
      postRequest({ path: '/analyse', body, signal, schema: analyseResponseSchema }),
    detectLanguage: (body, signal) =>
      postRequest({ path: '/detect-language', body, signal, schema: detectLanguageResponseSchema }),
    translate: (body, signal) =>
      postRequest({ path: '/translate', body, signal, schema: translateResponseSchema }),
  };
}
