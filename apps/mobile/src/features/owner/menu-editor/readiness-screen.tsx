import { findComponent, type MenuFix } from '@menu/contract';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../../navigation/routes';
import { Column, Divider, EmptyState, ListRow, Screen, Text } from '../../../ui';
import { useDraft } from '../draft/draft-provider';
import { ComponentSheet } from '../kitchen/component-sheet';
import { useReviewQuery } from '../owner-queries';
import { QueryBoundary } from '../query-boundary';

const MAX_NAMED_DISH_COUNT = 2;

export function ReadinessScreen(): ReactElement {
  const { t } = useTranslation('owner');
  const navigation = useAppNavigation();
  const { menu } = useDraft();
  const reviewQuery = useReviewQuery();
  const [componentName, setComponentName] = useState<string>();

  function openFix({ quote, dishIds }: MenuFix): void {
    if (quote !== undefined) setComponentName(quote);
    else if (dishIds.length === 1) navigation.push('DishEditor', { dishId: dishIds[0] });
    else navigation.push('MenuEditor', { dishIds });
  }

  function getFixTitle({ code, quote }: MenuFix): string {
    return code === 'contradiction' || code === 'no_ingredients'
      ? t(`status.${code}`)
      : t('dish.question', { name: quote });
  }

  function describeFix({ quote, dishIds }: MenuFix): string {
    if (quote && findComponent(menu.components, quote)) return t('dish.incompleteAnswer');
    if (dishIds.length > MAX_NAMED_DISH_COUNT) return t('menu.dishCount', { number: dishIds.length });
    return menu.dishes
      .filter(({ id }) => dishIds.includes(id))
      .map(({ name }) => name)
      .join(', ');
  }

  return (
    <QueryBoundary query={reviewQuery}>
      {({ readiness }) => (
        <Screen>
          <Column gap="xs">
            <Text variant="captionStrong" color="muted">
              {t('readiness.canBeGreen')}
            </Text>
            <Text
              variant="display"
              color="primary"
            >{`${readiness.greenEligibleCount}/${readiness.dishCount}`}</Text>
            <Divider isDouble />
          </Column>
          <Text color="muted">{t('readiness.explanation')}</Text>
          <View>
            {readiness.fixes.map((fix) => (
              <ListRow
                key={fix.quote ?? fix.code}
                title={getFixTitle(fix)}
                subtitle={describeFix(fix)}
                isDestructive={fix.code === 'contradiction'}
                onPress={() => openFix(fix)}
              />
            ))}
          </View>
          {readiness.fixes.length === 0 && <EmptyState icon={ListChecks} title={t('readiness.done')} />}
          {componentName !== undefined && (
            <ComponentSheet name={componentName} onClose={() => setComponentName(undefined)} />
          )}
        </Screen>
      )}
    </QueryBoundary>
  );
}
