import { isOcrLanguage, ocrResponseSchema, type OcrLine } from '@menu/contract';
import type { LanguageCode } from '@menu/food';
import { PAPER_MENU_LIMITS, suggestLanguage } from '@menu/paper-menu';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useState } from 'react';
import { useApiClient } from '../../api/use-api-client';
import { useServices } from '../../services/services-context';
import { useIsOnline } from '../../services/use-is-online';
import { useStaffLanguage } from '../waiter/use-staff-language';
import type { MenuPhoto } from './services';

/** Covers a slow upload, the server's queue and the reading. */
const OCR_TIMEOUT_MS = 90_000;
const MAX_CONCURRENT_UPLOADS = 2;

interface IdentifiedPhoto extends MenuPhoto {
  id: string;
}

export interface PhotoPage {
  photo: IdentifiedPhoto;
  linesQuery: UseQueryResult<OcrLine[]>;
}

interface PhotoPages {
  pages: PhotoPage[];
  /** Undefined until the diner selects one, unless a recent menu or waiter card suggests it. */
  language: LanguageCode | undefined;
  selectLanguage(language: LanguageCode): void;
  addPhotos(photos: MenuPhoto[]): void;
  removePhoto(photoId: string): void;
}

/** Reads each photo as soon as it is added, and again when the language changes. Removal cancels its request. */
export function usePhotoPages(): PhotoPages {
  const apiClient = useApiClient();
  const { createUuid } = useServices();
  const isOnline = useIsOnline();
  const [lastLanguage = ''] = useStaffLanguage(undefined);
  const [photos, setPhotos] = useState<IdentifiedPhoto[]>([]);
  /** Selected by the diner, or else suggested by the first page that was read. */
  const [knownLanguage, setKnownLanguage] = useState<LanguageCode>();
  const [limitUploads] = useState(() => pLimit(MAX_CONCURRENT_UPLOADS));
  const language = knownLanguage ?? (isOcrLanguage(lastLanguage) ? lastLanguage : undefined);

  async function requestLines({ jpeg }: MenuPhoto, signal: AbortSignal): Promise<OcrLine[]> {
    const { lines } = await apiClient.requestJson({
      method: 'POST',
      path: `/ocr?language=${language}`,
      headers: { 'Content-Type': 'image/jpeg' },
      binaryBody: jpeg,
      schema: ocrResponseSchema,
      timeoutMs: OCR_TIMEOUT_MS,
      signal,
    });
    if (knownLanguage === undefined) {
      const suggestedLanguage = suggestLanguage(lines.map(({ text }) => text).join('\n'));
      setKnownLanguage((current) => current ?? suggestedLanguage);
    }
    return lines;
  }

  const linesQueries = useQueries({
    queries: photos.map((photo) => ({
      queryKey: ['photo-lines', photo.id, language],
      queryFn: ({ signal }: { signal: AbortSignal }) => limitUploads(() => requestLines(photo, signal)),
      enabled: isOnline && language !== undefined && isOcrLanguage(language),
      // The camera puts the app in the background, and returning must not upload a rejected photo again.
      refetchOnWindowFocus: false,
      staleTime: Infinity,
      gcTime: 0,
    })),
  });

  return {
    pages: photos.flatMap((photo, index) => {
      const linesQuery = linesQueries[index];
      return linesQuery ? [{ photo, linesQuery }] : [];
    }),
    language,
    selectLanguage: setKnownLanguage,
    addPhotos(addedPhotos) {
      const identifiedPhotos = addedPhotos.map((photo) => ({ ...photo, id: createUuid() }));
      setPhotos((current) => [...current, ...identifiedPhotos].slice(0, PAPER_MENU_LIMITS.pageCount));
    },
    removePhoto: (photoId) => setPhotos((current) => current.filter(({ id }) => id !== photoId)),
  };
}
