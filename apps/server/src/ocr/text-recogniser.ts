import path from 'node:path';
import type { OcrLanguage } from '@menu/contract';
import { LRUCache } from 'lru-cache';
import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';

const MAX_LOADED_MODEL_COUNT = 2;

/** A language without a model of its own uses the installed one with the closest alphabet. */
// prettier-ignore
const MODEL_NAMES: Record<OcrLanguage, string> = {
  en: 'eng', fr: 'fra', de: 'deu', es: 'spa', it: 'ita', ja: 'jpn', zh: 'chi_sim', 'zh-Hant': 'chi_tra',
  id: 'eng', nl: 'fra', ro: 'fra', tr: 'fra', pt: 'spa', cs: 'spa', pl: 'spa', hr: 'spa', hu: 'spa',
  sv: 'deu', fi: 'deu', da: 'deu', nb: 'deu',
};

const CJK_CHARACTER = '[\\u3000-\\u30ff\\u3400-\\u9fff\\uff00-\\uffef]';
/** Tesseract separates the characters of scripts that are written without spaces. */
const CJK_SPACE_PATTERN = new RegExp(`(?<=${CJK_CHARACTER}) (?=${CJK_CHARACTER})`, 'g');

async function loadModel(modelName: string): Promise<Worker> {
  const engine = await createWorker(modelName, OEM.LSTM_ONLY, {
    // Without langPath, tesseract.js downloads its data from a CDN.
    langPath: path.join(require.resolve(`@tesseract.js-data/${modelName}`), '../4.0.0_best_int'),
    cacheMethod: 'none',
  });
  await engine.setParameters({ tessedit_pageseg_mode: PSM.SINGLE_LINE, user_defined_dpi: '300' });
  return engine;
}

const engines = new LRUCache<string, Worker>({
  max: MAX_LOADED_MODEL_COUNT,
  fetchMethod: loadModel,
  dispose: (engine) => void engine.terminate(),
});

/** Reads the PNG of one line of text. Confidence is from 0 to 100. */
export async function recogniseText(
  png: Buffer,
  language: OcrLanguage,
): Promise<{ text: string; confidence: number }> {
  const engine = await engines.forceFetch(MODEL_NAMES[language]);
  const { data } = await engine.recognize(png);
  const text = data.text.replace(/\s+/g, ' ').replace(CJK_SPACE_PATTERN, '').trim();
  return { text, confidence: text === '' ? 0 : data.confidence };
}
