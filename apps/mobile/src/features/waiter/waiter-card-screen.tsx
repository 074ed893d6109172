import { buildWaiterCard, type WaiterCard } from '@menu/food';
import { useMutation } from '@tanstack/react-query';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import Languages from 'lucide-react-native/icons/languages';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import Siren from 'lucide-react-native/icons/siren';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../i18n/language-provider';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/services-context';
import { usePresentationMode } from '../../services/use-presentation-mode';
import { Banner, Chip, ChipGroup, EmptyState, ErrorBanner, ListRow, Screen } from '../../ui';
import { PartyChips } from '../profile/party-chips';
import { ProfileBanner } from '../profile/profile-banner';
import { useDiningParty } from '../profile/use-dining-party';
import { useProfileWording } from '../profile/use-profile-wording';
import { formatCardHtml, formatCardText } from './format-waiter-card';
import { ReadAloudButton } from './read-aloud-button';
import { StaffLanguageChip } from './staff-language-chip';
import { useStaffLanguage } from './use-staff-language';
import { WaiterCardView } from './waiter-card-view';

function UntranslatedWordsBanner({ card }: { card: WaiterCard }): ReactElement | null {
  const { t } = useTranslation('waiter');
  const { joinNames } = useProfileWording();
  const entries = card.sections.flatMap((section) => section.entries).filter((entry) => entry.isUntranslated);
  if (entries.length === 0) return null;
  return (
    <Banner
      tone="yellow"
      message={t('untranslatedWords', { words: joinNames(entries.map(({ text }) => text)) })}
    />
  );
}

function ExportRows({ card }: { card: WaiterCard }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const exporting = useMutation({
    mutationFn: (target: 'share' | 'print') =>
      target === 'share' ? sharing.shareText(formatCardText(card)) : sharing.printHtml(formatCardHtml(card)),
  });
  return (
    <>
      {exporting.isError && <ErrorBanner error={exporting.error} />}
      <ListRow icon={Share} title={t('actions.share')} onPress={() => exporting.mutate('share')} />
      <ListRow icon={Printer} title={t('actions.print')} onPress={() => exporting.mutate('print')} />
    </>
  );
}

export function WaiterCardScreen({ route, navigation }: ScreenProps<'WaiterCard'>): ReactElement {
  const { t } = useTranslation('waiter');
  const displayLanguage = useLanguage();
  const [knownStaffLanguage, selectStaffLanguage] = useStaffLanguage(route.params?.language);
  const staffLanguage = knownStaffLanguage ?? displayLanguage;
  const [isOwnLanguageShown, setIsOwnLanguageShown] = useState(false);
  const people = useDiningParty()?.people ?? [];
  usePresentationMode();

  const staffCard = buildWaiterCard({ people, language: staffLanguage });
  const card = isOwnLanguageShown
    ? buildWaiterCard({ people, language: displayLanguage, cuisineLanguage: staffLanguage })
    : staffCard;
  const hasEntries = card.sections.length > 0;

  function handleLanguageChange(language: string): void {
    selectStaffLanguage(language);
    setIsOwnLanguageShown(false);
  }

  return (
    <Screen
      footer={
        <ChipGroup>
          <StaffLanguageChip language={staffCard.language} onChange={handleLanguageChange} />
          {staffCard.language !== displayLanguage && (
            <Chip
              role="checkbox"
              icon={Languages}
              label={t('myLanguage')}
              isChecked={isOwnLanguageShown}
              onPress={() => setIsOwnLanguageShown(!isOwnLanguageShown)}
            />
          )}
        </ChipGroup>
      }
    >
      <ProfileBanner />
      <UntranslatedWordsBanner card={staffCard} />
      {hasEntries ? <WaiterCardView card={card} /> : <EmptyState icon={ConciergeBell} title={t('empty')} />}
      {hasEntries && <ReadAloudButton text={formatCardText(card)} language={card.language} />}
      <PartyChips />
      <View>
        {hasEntries && <ExportRows card={card} />}
        <ListRow
          icon={Siren}
          title={t('emergency.title')}
          isDestructive
          onPress={() => navigation.navigate('EmergencyCard', { language: knownStaffLanguage })}
        />
      </View>
    </Screen>
  );
}
