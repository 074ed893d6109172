import path from 'node:path';
import type { OcrLanguage } from '@menu/contract';
import { isRightToLeft } from '@menu/food';
import { LRUCache } from 'lru-cache';
import { createScheduler, createWorker, OEM, PSM, type Scheduler, type Worker } from 'tesseract.js';
import { cleanRecognisedLine } from './clean-recognised-line';

const MAX_LOADED_MODEL_COUNT = 2;
const THREADS_PER_MODEL = 2;

// prettier-ignore
const MODEL_NAMES: Record<OcrLanguage, string> = {
  en: 'eng', fr: 'fra', de: 'deu', es: 'spa', it: 'ita', pt: 'por', nl: 'nld', pl: 'pol', cs: 'ces', sv: 'swe',
  da: 'dan', fi: 'fin', nb: 'nor', el: 'ell', tr: 'tur', uk: 'ukr', ro: 'ron', hu: 'hun', hr: 'hrv', ja: 'jpn',
  zh: 'chi_sim', 'zh-Hant': 'chi_tra', ko: 'kor', th: 'tha', vi: 'vie', id: 'ind', ar: 'ara', he: 'heb', hi: 'hin',
};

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
    // Without this, Korean has a space after every syllable. With it, right-to-left text loses spaces.
    preserve_interword_spaces: isRightToLeft(language) ? '0' : '1',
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
