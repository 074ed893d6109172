import type { AllergenCode } from '@menu/food';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AllergenIcon, Banner, Button, Column, Divider, Row, Screen, Text } from '../../ui';
import { OnboardingSignInButton } from '../accounts/entry-points';
import { StatusBadge } from '../rating/status-badge';
import { OwnerEntryRow } from '../owner/entry-points';
import { DisplayLanguageRow } from '../settings/display-language-row';
import { useCompleteOnboarding } from './use-complete-onboarding';

const DECORATIVE_ALLERGENS: AllergenCode[] = ['gluten', 'peanuts', 'fish', 'eggs', 'molluscs'];

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const completion = useMutation({ mutationFn: useCompleteOnboarding() });

  return (
    <Screen
      hasHeader={false}
      footer={
        <>
          {completion.isError && <Banner tone="red" message={t('common:errors.saveFailed')} />}
          <Button label={t('onboarding.continueAsGuest')} onPress={completion.mutate} />
          <OnboardingSignInButton />
        </>
      }
    >
      <Column gap="lg" style={styles.introduction}>
        <Row gap="lg" style={styles.centered}>
          {DECORATIVE_ALLERGENS.map((code) => (
            <AllergenIcon key={code} code={code} size={32} />
          ))}
        </Row>
        <Divider isDouble />
        <Text role="heading" variant="display" color="primary" isCentered>
          {t('onboarding.title')}
        </Text>
        <Text isCentered>{t('onboarding.summary')}</Text>
        <Row isWrapping style={styles.centered}>
          <StatusBadge status="green" />
          <StatusBadge status="yellow" />
          <StatusBadge status="red" />
        </Row>
        <Text variant="caption" color="muted" isCentered>
          {t('onboarding.privacy')}
        </Text>
      </Column>
      <View>
        <DisplayLanguageRow />
        <OwnerEntryRow />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: 'center' },
  centered: { justifyContent: 'center' },
});
