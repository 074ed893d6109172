import type { MenuDish } from '@menu/contract';
import {
  computeVerdict,
  createAllergyItem,
  parseDishFacts,
  type AllergenCode,
  type LanguageCode,
} from '@menu/food';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles, LanguageView, Row, Section, SPACING, Text, Touchable } from '../../../ui';
import { StatusBadge } from '../../rating/status-badge';
import { TranslationNotes } from '../../menu/translation-notes';
import { DishTitle } from '../dish-title';
import { useDraft } from '../draft/draft-provider';

interface PreviewDishRowProps {
  dish: MenuDish;
  language: LanguageCode;
  allergenCode: AllergenCode;
  startsSection: boolean;
  onPress: () => void;
}

export function PreviewDishRow({
  dish,
  language,
  allergenCode,
  startsSection,
  onPress,
}: PreviewDishRowProps): ReactElement {
  const { t } = useTranslation('menu');
  const styles = useStyles();
  const { formatPrice } = useDraft();
  const getText = (field: 'section' | 'name' | 'description'): string =>
    dish.translation?.[field].text ?? dish[field];
  const facts = parseDishFacts(dish.facts);
  const status = facts ? computeVerdict(facts, [createAllergyItem(allergenCode)]).status : 'failed';

  return (
    <LanguageView language={language}>
      {startsSection && dish.section !== '' && <Section title={getText('section')} />}
      <Touchable
        aria-label={`${getText('name')}, ${t(`status.${status}`)}`}
        onPress={onPress}
        style={styles.row}
      >
        <DishTitle name={getText('name')} priceText={formatPrice(dish.price)} />
        {dish.description !== '' && (
          <Text variant="caption" color="muted">
            {getText('description')}
          </Text>
        )}
        {dish.translation && <TranslationNotes translation={dish.translation.name} />}
        <Row>
          <StatusBadge status={status} />
        </Row>
      </Touchable>
    </LanguageView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { gap: SPACING.xs, paddingVertical: SPACING.md, borderBottomWidth: 1, borderColor: colors.rule },
}));
