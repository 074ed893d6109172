import { menuResponseSchema, type MenuResponse } from '@menu/contract';
import type { LanguageCode } from '@menu/food';
import type { UseQueryResult } from '@tanstack/react-query';
import { useOwnerQuery } from '../owner-queries';

/** The response that a diner would get in `language` if the draft were published. */
export function usePreviewQuery(language: LanguageCode): UseQueryResult<MenuResponse> {
  return useOwnerQuery(`/owner/menu/preview?language=${language}`, menuResponseSchema);
}
