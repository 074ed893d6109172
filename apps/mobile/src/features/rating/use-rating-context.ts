import { useMemo } from 'react';
import { useCurrentTime } from '../../services/use-current-time';
import { useMenuCompletion } from '../analysis/use-menu-completion';
import { getSourceLanguage, isMenuStale, isPaperMenuId, type CachedMenu } from '../menu-cache/cached-menu';
import type { DiningParty } from '../profile/dining-party';
import { useDiningParty } from '../profile/use-dining-party';
import { useStaffAnswersQuery } from '../staff-question/staff-answer-queries';
import type { RatingContext } from './rate-dish';

export type PartyRatingContext = RatingContext & DiningParty;

/** Returns undefined while no verdict may be shown: the profile is unreadable, or staff answers are loading. */
export function useRatingContext(menu: CachedMenu): PartyRatingContext | undefined {
  const party = useDiningParty();
  const allStaffAnswers = useStaffAnswersQuery(menu.id).data;
  const { analysisStatus } = useMenuCompletion(menu);
  const isStale = isMenuStale(menu, useCurrentTime());
  const isPaperMenu = isPaperMenuId(menu.id);
  const sourceLanguage = getSourceLanguage(menu);

  return useMemo(() => {
    if (!party || !allStaffAnswers) return undefined;
    const staffAnswers = allStaffAnswers.filter(({ menuVersion }) => menuVersion === menu.version);
    return { ...party, sourceLanguage, isStale, isPaperMenu, analysisStatus, staffAnswers };
  }, [allStaffAnswers, analysisStatus, isPaperMenu, isStale, menu.version, party, sourceLanguage]);
}
