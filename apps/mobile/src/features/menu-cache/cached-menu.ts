import { menuDishSchema, menuResponseSchema } from '@menu/contract';
import { paperSourceSchema } from '@menu/paper-menu';
import { z } from 'zod';

const PAPER_MENU_ID_PREFIX = 'paper:';
const MAX_CACHE_AGE_MS = 7 * 24 * 60 * 60 * 1000;
const CLOCK_TOLERANCE_MS = 60 * 60 * 1000;

const cachedDishSchema = menuDishSchema.extend({
  /** Facts from `POST /analyse`, which reads the dish's text but not the kitchen's declarations. */
  textFacts: z.unknown().optional(),
});

/** The fields of a menu response that the app uses. A paper menu supplies the same fields. */
export const menuContentSchema = menuResponseSchema
  .pick({ version: true, translationLanguage: true })
  .extend({
    restaurant: menuResponseSchema.shape.restaurant.pick({ name: true, menuLanguage: true }),
    sourceLanguage: z.string().nullish(),
    dishes: z.array(cachedDishSchema),
  });

export const cachedMenuSchema = menuContentSchema.extend({
  /** A restaurant's menu code, or the result of `createPaperMenuId`. */
  id: z.string(),
  /** Covers the menu version, the analyser version and the language. */
  etag: z.string().optional(),
  /** The server has reported that the menu no longer exists. */
  isWithdrawn: z.boolean().optional(),
  /** The server has sent a replacement that this version of the app cannot parse. */
  isSuperseded: z.boolean().optional(),
  /** The lines from which a paper menu was parsed. */
  paperSource: paperSourceSchema.optional(),
});

export type CachedDish = z.infer<typeof cachedDishSchema>;

export interface CachedMenu extends z.infer<typeof cachedMenuSchema> {
  /** When the server last confirmed this copy, in milliseconds by the device's clock. */
  confirmedAt: number;
}

export function createPaperMenuId(uuid: string): string {
  return PAPER_MENU_ID_PREFIX + uuid;
}

export function isPaperMenuId(menuId: string): boolean {
  return menuId.startsWith(PAPER_MENU_ID_PREFIX);
}

export function getSourceLanguage(menu: CachedMenu): string {
  return menu.sourceLanguage ?? menu.restaurant.menuLanguage;
}

/** A negative age means that the clock was changed, so the true age is unknown. */
export function isMenuStale(menu: CachedMenu, currentTime: number): boolean {
  if (menu.isWithdrawn || menu.isSuperseded) return true;
  const cacheAgeMs = currentTime - menu.confirmedAt;
  return !isPaperMenuId(menu.id) && (cacheAgeMs > MAX_CACHE_AGE_MS || cacheAgeMs < -CLOCK_TOLERANCE_MS);
}
