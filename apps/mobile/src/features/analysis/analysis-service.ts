import type {
  AnalyseRequest,
  AnalyseResponse,
  DetectLanguageRequest,
  DetectLanguageResponse,
  TranslateRequest,
  TranslateResponse,
} from '@menu/contract';

/** The app's only access to the server's models. It is called for what a menu lacks. */
export interface AnalysisService {
  analyseDish(request: AnalyseRequest, signal?: AbortSignal): Promise<AnalyseResponse>;
  detectLanguage(request: DetectLanguageRequest, signal?: AbortSignal): Promise<DetectLanguageResponse>;
  translate(request: TranslateRequest, signal?: AbortSignal): Promise<TranslateResponse>;
}
