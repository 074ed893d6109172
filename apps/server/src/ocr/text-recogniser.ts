import path from 'node:path';
import type { OcrLanguage } from '@menu/contract';
import { LRUCache } from 'lru-cache';
import { createScheduler, createWorker, OEM, PSM, type Scheduler, type Worker } from 'tesseract.js';

const MAX_LOADED_MODEL_COUNT = 2;
const THREADS_PER_MODEL = 2;

/** A language without a model of its own uses the installed one with the closest alphabet. */
// prettier-ignore
const MODEL_NAMES: Record<OcrLanguage, string> = {
  en: 'eng', fr: 'fra', de: 'deu', es: 'spa', it: 'ita', cs: 'ces', uk: 'ukr',
  ja: 'jpn', zh: 'chi_sim', 'zh-Hant': 'chi_tra', ko: 'kor',
  id: 'eng', nl: 'fra', ro: 'fra', tr: 'fra', pt: 'spa', hu: 'spa', pl: 'ces', hr: 'ces',
  sv: 'deu', fi: 'deu', da: 'deu', nb: 'deu',
};

const CJK_CHARACTER = '[\\u3000-\\u30ff\\u3400-\\u9fff\\uff00-\\uffef]';
/** Tesseract separates the characters of scripts that are written without spaces. */
const CJK_SPACE_PATTERN = new RegExp(`(?<=${CJK_CHARACTER}) (?=${CJK_CHARACTER})`, 'g');
/** The Japanese model emits a backslash for the yen sign, and the Chinese models a similar character. */
const MISREAD_YEN_PATTERN = /\\|^[Y半羊](?= ?[\d.,]+\s*$)/g;

export async function createEngine(language: OcrLanguage): Promise<Worker> {
  const modelName = MODEL_NAMES[language];
  const engine = await createWorker(
    modelName,
    OEM.LSTM_ONLY,
    {
      // Without langPath, tesseract.js downloads its data from a CDN.
      langPath: path.join(require.resolve(`@tesseract.js-data/${modelName}`), '../4.0.0_best_int'),
      cacheMethod: 'none',
    },
    // The Italian model's configuration names a word list that its package lacks.
    'user_words_suffix \n',
  );
  await engine.setParameters({
    tessedit_pageseg_mode: PSM.SINGLE_LINE,
    user_defined_dpi: '300',
    tessedit_do_invert: '0',
    // Without this, Korean has a space after every syllable.
    preserve_interword_spaces: '1',
  });
  return engine;
}

async function loadModel(language: OcrLanguage): Promise<Scheduler> {
  const scheduler = createScheduler();
  const engines = await Promise.all(Array.from({ length: THREADS_PER_MODEL }, () => createEngine(language)));
  engines.forEach((engine) => scheduler.addWorker(engine));
  return scheduler;
}

const schedulers = new LRUCache<OcrLanguage, Scheduler>({
  max: MAX_LOADED_MODEL_COUNT,
  fetchMethod: loadModel,
  dispose: (scheduler) => void scheduler.terminate(),
});

export function cleanRecognisedLine(text: string): string {
  return text.replace(/\s+/g, ' ').replace(CJK_SPACE_PATTERN, '').replace(MISREAD_YEN_PATTERN, '¥').trim();
}

/** Reads the PNG of one line of text. Confidence is from 0 to 100. */
export async function recogniseText(
  png: Buffer,
  language: OcrLanguage,
): Promise<{ text: string; confidence: number }> {
  const scheduler = await schedulers.forceFetch(language);
  const { data } = await scheduler.addJob('recognize', png);
  const text = cleanRecognisedLine(data.text);
  return { text, confidence: text === '' ? 0 : data.confidence };
}
