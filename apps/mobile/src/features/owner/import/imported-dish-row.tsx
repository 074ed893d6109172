import type { ImportedDish } from '@menu/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, createStyles, SPACING, Text } from '../../../ui';
import { DishTitle } from '../dish-title';
import { useDraft } from '../draft/draft-provider';
import { useAllergenNames } from '../use-allergen-names';

export function ImportedDishRow({ dish }: { dish: ImportedDish }): ReactElement {
  const { t } = useTranslation('owner');
  const styles = useStyles();
  const { formatPrice } = useDraft();
  const listAllergenNames = useAllergenNames();
  const fields = [
    [t('fields.section'), dish.section],
    [t('fields.description'), [dish.description, dish.note].filter(Boolean).join(' · ')],
    [t('fields.ingredients'), dish.ingredients?.join(', ')],
    [t('fields.contains'), listAllergenNames(dish.contains)],
    [t('fields.mayContain'), listAllergenNames(dish.mayContain)],
  ].filter(([, value]) => value);

  return (
    <Column gap="xs" style={styles.row}>
      <DishTitle name={dish.name} priceText={formatPrice(dish.price)} />
      {fields.map(([label, value]) => (
        <Text key={label} variant="caption" color="muted" numberOfLines={3}>{`${label}: ${value}`}</Text>
      ))}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { paddingVertical: SPACING.md, borderBottomWidth: 1, borderColor: colors.rule },
}));
