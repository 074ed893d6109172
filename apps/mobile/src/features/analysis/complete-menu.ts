import { ANALYSIS_LIMITS } from '@menu/contract';
import {
  ALLERGEN_CODES,
  parseDishFacts,
  resolveLanguage,
  type DishFacts,
  type LanguageCode,
} from '@menu/food';
import { addServerEvidence } from '@menu/paper-menu';
import pLimit from 'p-limit';
import { ApiError, hasHttpStatus } from '../../api/api-error';
import { isPaperMenuId, type CachedDish, type CachedMenu } from '../menu-cache/cached-menu';
import { getMenuFacts, hasUsableFacts, hasWordsToClassify } from '../rating/dish-data';
import type { AnalysisService } from './analysis-service';
import { MAX_CONCURRENT_REQUESTS } from './http-analysis-service';

/** The same items for every diner, so that a request reveals nothing about a profile. */
const ALL_ALLERGEN_ITEMS = ALLERGEN_CODES.map((code) => ({
  id: code,
  kind: 'allergen',
  allergenCode: code,
  label: code,
  severity: 'allergy' as const,
}));
const DETECTION_SAMPLE_SIZE = 20;
/** After this many failures an attempt sends no further requests, and the caller backs off. */
const MAX_FAILURES_PER_ATTEMPT = 3;

type MenuTransform = (menu: CachedMenu) => CachedMenu;
type CompletionTask = (analysis: AnalysisService, signal: AbortSignal) => Promise<MenuTransform>;

function createDishTransform(dishId: string, changes: Partial<CachedDish>): MenuTransform {
  return (menu) => ({
    ...menu,
    dishes: menu.dishes.map((dish) => (dish.id === dishId ? { ...dish, ...changes } : dish)),
  });
}

function createDetectionTask({ dishes }: CachedMenu): CompletionTask {
  const sampleLines = dishes
    .slice(0, DETECTION_SAMPLE_SIZE)
    .map(({ name, description }) => `${name} ${description}`);
  const text = sampleLines.join('\n').slice(0, ANALYSIS_LIMITS.detectionTextLength);
  return async (analysis, signal) => {
    const { language } = await analysis.detectLanguage({ text }, signal);
    return (menu) => ({ ...menu, sourceLanguage: language });
  };
}

function createAnalysisTask(
  { id, section, name, description, ingredients }: CachedDish,
  language: LanguageCode,
  getChanges: (serverFacts: DishFacts) => Partial<CachedDish> = () => ({}),
): CompletionTask {
  const request = { dish: { section, name, description, ingredients }, language, items: ALL_ALLERGEN_ITEMS };
  return async (analysis, signal) => {
    const textFacts = parseDishFacts((await analysis.analyseDish(request, signal)).facts);
    if (!textFacts) throw new ApiError('malformed_response', 'The response has no usable facts');
    return createDishTransform(id, { textFacts, ...getChanges(textFacts) });
  };
}

function createTranslationTask(
  { id, section, name, description, ingredients }: CachedDish,
  from: LanguageCode,
  to: LanguageCode,
): CompletionTask {
  return async (analysis, signal) => {
    const { translation } = await analysis.translate(
      { section, name, description, ingredients, from, to },
      signal,
    );
    if (!translation) throw new ApiError('malformed_response', 'The response has no usable translation');
    return createDishTransform(id, { translation });
  };
}

/** A paper menu is analysed on the device, which lacks only the server's classifier for unknown words. */
function listPredictionTasks({ dishes }: CachedMenu, language: LanguageCode): CompletionTask[] {
  return dishes.flatMap((dish) => {
    const localFacts = getMenuFacts(dish);
    if (!localFacts || dish.textFacts || !hasWordsToClassify(dish, language)) return [];
    return createAnalysisTask(dish, language, (serverFacts) => ({
      facts: addServerEvidence(localFacts, serverFacts),
    }));
  });
}

/** The requests for what `menu` lacks. Detection comes alone, because the other requests need its result. */
export function listCompletionTasks(menu: CachedMenu): CompletionTask[] {
  if (!menu.sourceLanguage) return menu.dishes.length > 0 ? [createDetectionTask(menu)] : [];
  const from = resolveLanguage(menu.sourceLanguage);
  const to = resolveLanguage(menu.translationLanguage ?? '');
  if (isPaperMenuId(menu.id)) return from ? listPredictionTasks(menu, from) : [];

  const analysisTasks = menu.dishes
    .filter((dish) => !hasUsableFacts(dish))
    .map((dish) => createAnalysisTask(dish, from ?? 'en'));
  if (!from || !to || from === to) return analysisTasks;
  const untranslatedDishes = menu.dishes.filter((dish) => !dish.translation);
  return [...analysisTasks, ...untranslatedDishes.map((dish) => createTranslationTask(dish, from, to))];
}

interface CompletionOptions {
  analysis: AnalysisService;
  signal: AbortSignal;
  onResult: (transformMenu: MenuTransform) => void;
}

/** Runs every completion task of `menu`, and rejects with the first error if any fails. */
export async function completeMenu(
  menu: CachedMenu,
  { analysis, signal, onResult }: CompletionOptions,
): Promise<void> {
  const errors: unknown[] = [];
  await pLimit(MAX_CONCURRENT_REQUESTS).map(listCompletionTasks(menu), async (runTask) => {
    if (errors.length >= MAX_FAILURES_PER_ATTEMPT || errors.some((error) => hasHttpStatus(error, 429)))
      return;
    try {
      onResult(await runTask(analysis, signal));
    } catch (error) {
      errors.push(error);
    }
  });
  if (errors.length > 0) throw errors[0];
}
