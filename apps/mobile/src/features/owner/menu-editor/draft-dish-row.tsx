import { normaliseDeclaration, reviewDish, type DishReview, type DraftDish } from '@menu/contract';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, createStyles, Row, SPACING, Text, Touchable } from '../../../ui';
import { useDraft } from '../draft/draft-provider';
import { useAllergenNames } from '../use-allergen-names';
import { AvailabilitySwitch } from './availability-switch';

const BADGES = {
  contradiction: { tone: 'red', icon: TriangleAlert },
  no_ingredients: { tone: 'yellow', icon: TriangleAlert },
  unanswered: { tone: 'yellow', icon: TriangleAlert },
  confirmed: { tone: 'neutral', icon: Check },
} as const;

function selectBadge(dish: DraftDish, review: DishReview): keyof typeof BADGES | undefined {
  if (review.contradicted.length > 0) return 'contradiction';
  if (dish.ingredients.length === 0) return 'no_ingredients';
  if (review.openQuestions.length > 0) return 'unanswered';
  return dish.isConfirmed ? 'confirmed' : undefined;
}

interface DraftDishRowProps {
  dish: DraftDish;
  isSelected: boolean;
  onPress: () => void;
  onToggleSoldOut: () => void;
}

export function DraftDishRow({
  dish,
  isSelected,
  onPress,
  onToggleSoldOut,
}: DraftDishRowProps): ReactElement {
  const { t } = useTranslation('owner');
  const styles = useStyles();
  const listAllergenNames = useAllergenNames();
  const {
    menu: { components, kitchenRisks },
    sourceLanguages,
    formatPrice,
  } = useDraft();
  const review = useMemo(
    () => reviewDish(dish, { components, kitchenRisks }, sourceLanguages),
    [dish, components, kitchenRisks, sourceLanguages],
  );
  const { contains } = normaliseDeclaration([...review.found, ...dish.contains], []);
  const details = [formatPrice(dish.price), listAllergenNames(contains)].filter(Boolean).join(' · ');
  const badge = selectBadge(dish, review);

  return (
    <Row style={[styles.row, isSelected && styles.selectedRow]}>
      <Touchable
        aria-label={[dish.name, details, badge && t(`status.${badge}`)].filter(Boolean).join(', ')}
        aria-selected={isSelected}
        onPress={onPress}
        style={styles.content}
      >
        <Text variant="heading" color={dish.isSoldOut ? 'muted' : 'text'}>
          {dish.name}
        </Text>
        {details !== '' && (
          <Text variant="caption" color="muted">
            {details}
          </Text>
        )}
        {badge && <Badge label={t(`status.${badge}`)} {...BADGES[badge]} />}
      </Touchable>
      <AvailabilitySwitch dish={dish} onToggle={onToggleSoldOut} />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { borderBottomWidth: 1, borderColor: colors.rule },
  selectedRow: { paddingStart: SPACING.md, borderStartWidth: 3, borderStartColor: colors.primary },
  content: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs, paddingVertical: SPACING.md },
}));
