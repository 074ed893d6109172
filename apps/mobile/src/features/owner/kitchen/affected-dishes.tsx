import { listUsedComponents } from '@menu/food';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Text } from '../../../ui';
import { useDraft } from '../draft/draft-provider';

/** Names the dishes that an answer applies to, so that the owner notices one that uses another recipe. */
export function AffectedDishes({ componentName }: { componentName: string }): ReactNode {
  const { t } = useTranslation(['owner', 'common']);
  const { menu } = useDraft();
  const name = useDeferredValue(componentName);
  const dishNames = useMemo(() => {
    const component = { name, ingredients: [] };
    const components = [...menu.components, component];
    return menu.dishes
      .filter((dish) => listUsedComponents(dish, components).includes(component))
      .map((dish) => dish.name);
  }, [menu, name]);

  if (dishNames.length === 0) return null;
  return (
    <Column gap="xs">
      <Text variant="captionStrong">{t('menu.dishCount', { number: dishNames.length })}</Text>
      <Text variant="caption" color="muted" numberOfLines={4}>
        {dishNames.join(t('common:listSeparator'))}
      </Text>
    </Column>
  );
}
