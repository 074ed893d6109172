import { useMemo } from 'react';
import { useCurrentTime } from '../../services/use-current-time';
import { useSettings } from '../settings/use-settings';
import { createDiningParty, type DiningParty } from './dining-party';
import { useProfileState } from './profile-store';

/** An exclusion lasts for one meal, so that a child who was left out tonight is checked tomorrow. */
const EXCLUSION_LIFETIME_MS = 6 * 60 * 60 * 1000;

/** Returns undefined when the profile is unreadable. */
export function useDiningParty(): DiningParty | undefined {
  const profileState = useProfileState();
  const { excludedPeople } = useSettings();
  const exclusionAgeMs = Math.abs(useCurrentTime() - (excludedPeople?.changedAt ?? 0));
  const excludedPersonIds = exclusionAgeMs < EXCLUSION_LIFETIME_MS ? excludedPeople?.personIds : undefined;
  return useMemo(
    () =>
      profileState.status === 'ready'
        ? createDiningParty(profileState.value.people, excludedPersonIds)
        : undefined,
    [excludedPersonIds, profileState],
  );
}
