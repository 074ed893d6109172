import { MAX_PEOPLE_PER_PROFILE, type Person } from '@menu/contract';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { Button, DotLeader, ListRow, Row, Screen, Section, Text } from '../../ui';
import { AccountSection } from '../accounts/entry-points';
import { OwnerEntryRow } from '../owner/entry-points';
import { DisplayLanguageRow } from '../settings/display-language-row';
import { getSeverity } from './diet-items';
import { ItemIcon } from './item-icon';
import { ProfileBanner } from './profile-banner';
import { useProfileState } from './profile-store';
import { useProfileWording } from './use-profile-wording';

function PersonSection({ person, onEdit }: { person: Person; onEdit: () => void }): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { getPersonName, getItemName } = useProfileWording();
  const name = getPersonName(person);
  const editLabel = t('common:actions.edit');
  return (
    <Section
      title={name}
      gap="md"
      action={
        <Button
          variant="plain"
          label={editLabel}
          accessibilityLabel={`${editLabel}: ${name}`}
          onPress={onEdit}
        />
      }
    >
      {person.items.length === 0 && <Text color="muted">{t('noItems')}</Text>}
      {person.items.map((item) => (
        <Row key={item.id} accessible>
          <ItemIcon allergenCode={item.allergenCode} isDiet={item.kind === 'diet'} />
          <Text>{getItemName(item)}</Text>
          <DotLeader />
          <Text variant="caption" color="muted">
            {item.kind === 'diet' ? t('diet') : t(`severities.${getSeverity(item)}`)}
          </Text>
        </Row>
      ))}
    </Section>
  );
}

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation('profile');
  const profileState = useProfileState();
  const people = profileState.status === 'ready' ? profileState.value.people : undefined;
  return (
    <Screen>
      {!people && <ProfileBanner />}
      {people?.map((person) => (
        <PersonSection
          key={person.id}
          person={person}
          onEdit={() => navigation.navigate('ProfileEditor', { personId: person.id })}
        />
      ))}
      <View>
        {people && people.length < MAX_PEOPLE_PER_PROFILE && (
          <ListRow
            title={t('addPerson')}
            icon={UserPlus}
            onPress={() => navigation.navigate('ProfileEditor', {})}
          />
        )}
        <DisplayLanguageRow />
      </View>
      <AccountSection />
      <OwnerEntryRow />
    </Screen>
  );
}
