import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../services/services-context';
import { Banner, Chip, ChipGroup, Text } from '../../ui';
import { useUpdateSettings } from '../settings/use-settings';
import { useDiningParty } from './use-dining-party';
import { useProfileWording } from './use-profile-wording';

/** "Who is eating". It renders nothing for a profile of one person. */
export function PartyChips(): ReactElement | null {
  const { t } = useTranslation(['profile', 'common']);
  const { clock } = useServices();
  const party = useDiningParty();
  const { getPersonName } = useProfileWording();
  const saving = useMutation({ mutationFn: useUpdateSettings() });
  if (!party || party.allPeople.length < 2) return null;

  const excludedIds = party.allPeople.filter((person) => !party.people.includes(person)).map(({ id }) => id);

  function togglePerson(personId: string): void {
    const personIds = excludedIds.includes(personId)
      ? excludedIds.filter((id) => id !== personId)
      : [...excludedIds, personId];
    saving.mutate({ excludedPeople: { personIds, changedAt: clock.now() } });
  }

  return (
    <View>
      <Text variant="captionStrong" color="muted">
        {t('whoIsEating')}
      </Text>
      <ChipGroup>
        {party.allPeople.map((person) => (
          <Chip
            key={person.id}
            role="checkbox"
            label={getPersonName(person)}
            isChecked={!excludedIds.includes(person.id)}
            onPress={() => togglePerson(person.id)}
          />
        ))}
      </ChipGroup>
      {saving.isError && <Banner tone="red" message={t('common:errors.saveFailed')} />}
    </View>
  );
}
