import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, Section, SPACING, Text } from '../../ui';
import type { CachedDish } from '../menu-cache/cached-menu';
import { TranslationNotes } from '../menu/translation-notes';
import type { DishReason } from '../rating/rate-dish';
import { DishFieldText } from './dish-field-text';

interface IngredientListProps {
  dish: CachedDish;
  reasons: readonly DishReason[];
  sourceLanguage: string;
}

export function IngredientList({ dish, reasons, sourceLanguage }: IngredientListProps): ReactElement {
  const { t } = useTranslation('menu');
  const styles = useStyles();
  return (
    <Section title={t('detail.ingredients')}>
      {dish.ingredients.length === 0 && <Text color="muted">{t('detail.noIngredients')}</Text>}
      {dish.ingredients.map((_, index) => {
        const fieldProps = { dish, reasons, field: 'ingredients', index } as const;
        const translation = dish.translation?.ingredients[index];
        return (
          <View key={index} style={styles.row}>
            <View style={styles.cell}>
              <DishFieldText {...fieldProps} />
              {translation && <TranslationNotes translation={translation} />}
            </View>
            {translation && (
              <DishFieldText
                {...fieldProps}
                isOriginal
                color="muted"
                accessibilityLanguage={sourceLanguage}
                style={styles.cell}
              />
            )}
          </View>
        );
      })}
    </Section>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  // On a narrow screen the original wraps below its translation.
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
}));
