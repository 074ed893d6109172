import { buildEmergencyCard } from '@menu/food';
import { useMutation } from '@tanstack/react-query';
import Languages from 'lucide-react-native/icons/languages';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguageOptions } from '../../i18n/language-options';
import { useLanguage } from '../../i18n/language-provider';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/services-context';
import { usePresentationMode } from '../../services/use-presentation-mode';
import {
  BORDER_RADIUS,
  Button,
  createStyles,
  ErrorBanner,
  Icon,
  LanguageView,
  Screen,
  SelectRow,
  SPACING,
  Text,
  type Option,
} from '../../ui';
import { useSettings, useUpdateSettings } from '../settings/use-settings';
import { isLocationHintCurrent } from '../waiter/location-hint';
import { ReadAloudButton } from '../waiter/read-aloud-button';
import { useStaffLanguage } from '../waiter/use-staff-language';
import {
  COUNTRY_CODES,
  findDefaultCountry,
  getAmbulanceNumber,
  getMainLanguage,
  listCountriesByLanguage,
  type CountryCode,
} from './ambulance-numbers';

/** Sorted by name, with the countries that read `cardLanguage` first. */
function useCountryOptions(cardLanguage: string): Option<CountryCode>[] {
  const { t } = useTranslation('names');
  const collator = new Intl.Collator(useLanguage());
  const likelyCountries = listCountriesByLanguage(cardLanguage);
  const options = COUNTRY_CODES.map((value) => ({
    value,
    label: t(`countries.${value}`),
    description: getAmbulanceNumber(value),
  })).sort((left, right) => collator.compare(left.label, right.label));
  return [
    ...options.filter(({ value }) => likelyCountries.includes(value)),
    ...options.filter(({ value }) => !likelyCountries.includes(value)),
  ];
}

export function EmergencyCardScreen({ route }: ScreenProps<'EmergencyCard'>): ReactElement {
  const { t } = useTranslation(['waiter', 'common']);
  const styles = useStyles();
  const { clock, system } = useServices();
  const displayLanguage = useLanguage();
  const { emergencyCountry, emergencyCountryChangedAt = 0 } = useSettings();
  const updateSettings = useUpdateSettings();
  const [staffLanguage, selectStaffLanguage] = useStaffLanguage(route.params?.language);
  const [selectedCountry, setSelectedCountry] = useState<CountryCode>();
  const card = buildEmergencyCard(staffLanguage ?? displayLanguage);
  const countryOptions = useCountryOptions(card.language);
  const languageOptions = useLanguageOptions();
  const dialling = useMutation({ mutationFn: (phoneNumber: string) => system.openDialer(phoneNumber) });
  usePresentationMode();

  const storedCountry = isLocationHintCurrent(emergencyCountryChangedAt, clock.now())
    ? emergencyCountry
    : undefined;
  // The display language says where the diner is from, not where they are, so it selects no country.
  const country = selectedCountry ?? findDefaultCountry(staffLanguage ?? '', storedCountry);
  const number = country && getAmbulanceNumber(country);

  /** Showing the card to a reader of another language must not change the number. */
  function selectCardLanguage(language: string): void {
    setSelectedCountry(country);
    selectStaffLanguage(language);
  }

  function selectCountry(countryCode: CountryCode): void {
    setSelectedCountry(countryCode);
    selectStaffLanguage(
      listCountriesByLanguage(card.language).includes(countryCode)
        ? card.language
        : getMainLanguage(countryCode),
    );
    updateSettings({ emergencyCountry: countryCode, emergencyCountryChangedAt: clock.now() }).catch(
      console.warn,
    );
  }

  return (
    <Screen
      footer={
        <>
          {dialling.isError && <ErrorBanner error={dialling.error} />}
          <SelectRow
            label={t(country ? 'emergency.country' : 'emergency.chooseCountry')}
            icon={MapPin}
            options={countryOptions}
            value={country}
            onChange={selectCountry}
          />
          {number && (
            <Button
              icon={Phone}
              label={t('emergency.call', { number })}
              onPress={() => dialling.mutate(number)}
            />
          )}
        </>
      }
    >
      <LanguageView
        language={card.language}
        accessible
        accessibilityLanguage={card.language}
        style={styles.card}
      >
        <Icon icon={Siren} color="red" size={40} />
        <Text color="red" style={styles.request}>
          {card.request}
        </Text>
        {number && (
          <View>
            <Text variant="label">{card.numberLabel}</Text>
            <Text style={styles.number}>{number}</Text>
          </View>
        )}
      </LanguageView>
      {card.language !== displayLanguage && (
        <Text color="muted">{buildEmergencyCard(displayLanguage).request}</Text>
      )}
      <ReadAloudButton text={card.request} language={card.language} />
      <SelectRow
        label={t('common:language')}
        icon={Languages}
        options={languageOptions}
        value={card.language}
        onChange={selectCardLanguage}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ tones }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: BORDER_RADIUS,
    backgroundColor: tones.red.background,
  },
  request: { fontSize: 26, lineHeight: 36, fontWeight: '700' },
  number: { fontSize: 56, lineHeight: 66, fontWeight: '700' },
}));
