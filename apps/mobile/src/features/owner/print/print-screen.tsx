import { resolveLanguage } from '@menu/food';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useLanguageOptions } from '../../../i18n/language-options';
import { useAppNavigation } from '../../../navigation/routes';
import { Banner, Column, Screen, SelectRow, Text } from '../../../ui';
import { useDraft } from '../draft/draft-provider';
import { useReviewQuery } from '../owner-queries';
import { PrintSection } from './print-section';

export function PrintScreen(): ReactElement {
  const { t } = useTranslation(['owner', 'common']);
  const { navigate } = useAppNavigation();
  const { restaurant } = useDraft();
  const review = useReviewQuery().data;
  const languageOptions = useLanguageOptions();
  const [language, setLanguage] = useState(resolveLanguage(restaurant.menuLanguage) ?? 'en');
  const needsPublishing =
    review && (review.publishedVersion === null || review.unpublishedChanges.length > 0);

  return (
    <Screen>
      {needsPublishing && (
        <Banner
          tone="yellow"
          message={t('print.publishFirst')}
          action={{ label: t('publish.review'), onPress: () => navigate('PublishMenu') }}
        />
      )}
      <Column
        accessible
        aria-label={t('restaurant.code', { code: restaurant.menuCode })}
        gap="sm"
        style={styles.code}
      >
        <QRCode value={restaurant.menuUrl} size={168} quietZone={24} />
        <Text variant="title" color="primary" selectable style={styles.codeText}>
          {restaurant.menuCode}
        </Text>
      </Column>
      <SelectRow
        icon={Languages}
        label={t('common:language')}
        options={languageOptions}
        value={language}
        onChange={setLanguage}
      />
      <PrintSection
        kind="table-cards"
        language={language}
        title={t('print.cards')}
        description={t('print.cardsHint')}
      />
      <PrintSection
        kind="allergen-matrix"
        language={language}
        title={t('print.matrix')}
        description={t('print.matrixHint')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ code: { alignItems: 'center' }, codeText: { letterSpacing: 3 } });
