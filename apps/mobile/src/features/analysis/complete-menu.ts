import { ANALYSIS_LIMITS } from '@menu/contract';
import { ALLERGEN_CODES, parseDishFacts, resolveLanguage } from '@menu/food';
import pLimit from 'p-limit';
import { ApiError, hasHttpStatus } from '../../api/api-error';
import {
  getSourceLanguage,
  isPaperMenuId,
  type CachedDish,
  type CachedMenu,
} from '../menu-cache/cached-menu';
import { hasUsableFacts } from '../rating/dish-data';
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

function listDishTasks(menu: CachedMenu): CompletionTask[] {
  const from = resolveLanguage(getSourceLanguage(menu));
  const to = resolveLanguage(menu.translationLanguage ?? '');

  const analysisTasks = menu.dishes
    .filter((dish) => !hasUsableFacts(dish))
    .map(({ id, section, name, description, ingredients }): CompletionTask => async (analysis, signal) => {
      const dish = { section, name, description, ingredients };
      const { facts } = await analysis.analyseDish(
        { dish, language: from ?? 'en', items: ALL_ALLERGEN_ITEMS },
        signal,
      );
      if (!parseDishFacts(facts))
        throw new ApiError('malformed_response', 'The response has no usable facts');
      return createDishTransform(id, { textFacts: facts });
    });
  if (!from || !to || from === to) return analysisTasks;

  const translationTasks = menu.dishes
    .filter((dish) => !dish.translation)
    .map(({ id, section, name, description, ingredients }): CompletionTask => async (analysis, signal) => {
      const { translation } = await analysis.translate(
        { section, name, description, ingredients, from, to },
        signal,
      );
      if (!translation) throw new ApiError('malformed_response', 'The response has no usable translation');
      return createDishTransform(id, { translation });
    });
  return [...analysisTasks, ...translationTasks];
}

/** The requests for what `menu` lacks. Detection comes alone, because the other requests need its result. */
export function listCompletionTasks(menu: CachedMenu): CompletionTask[] {
  if (isPaperMenuId(menu.id) || menu.dishes.length === 0) return [];
  return menu.sourceLanguage ? listDishTasks(menu) : [createDetectionTask(menu)];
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
