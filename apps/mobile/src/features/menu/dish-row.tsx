import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { Badge, createStyles, DotLeader, Row, SPACING, Text, Touchable } from '../../ui';
import { STATUS_APPEARANCES, StatusBadge } from '../rating/status-badge';
import type { PartyRatingContext } from '../rating/use-rating-context';
import { listUntranslatedMarks, MarkedText } from './marked-text';
import type { DishRowData } from './menu-rows';
import { TranslationNotes } from './translation-notes';
import { useRatingSummary } from './use-rating-summary';

interface DishRowProps {
  row: DishRowData;
  context: PartyRatingContext | undefined;
  isOriginalShown: boolean;
  onPress: (dishId: string) => void;
}

export const DishRow = memo(function DishRow({
  row,
  context,
  isOriginalShown,
  onPress,
}: DishRowProps): ReactElement {
  const { t } = useTranslation('menu');
  const styles = useStyles();
  const { formatPrice } = useFormatters();
  const { dish, rating } = row;
  const { affectedPeople, reasonText, reasonColor } = useRatingSummary(row, context);
  const translation = isOriginalShown ? undefined : dish.translation;
  const name = translation?.name ?? { text: dish.name };
  const description = translation?.description ?? { text: dish.description };
  const price = dish.price === null ? undefined : formatPrice(dish.price, dish.currency);
  const labelParts = [
    name.text,
    rating && t(`status.${rating.status}`),
    ...affectedPeople.map(({ name: personName, status }) => `${personName}: ${t(`status.${status}`)}`),
    reasonText,
    dish.isSoldOut && t('soldOut'),
    price,
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress(dish.id)}
      style={styles.row}
    >
      <View style={styles.titleLine}>
        <MarkedText
          variant="heading"
          color={dish.isSoldOut ? 'muted' : 'text'}
          text={name.text}
          marks={listUntranslatedMarks(name.unknownRanges)}
        />
        {price && (
          <>
            <DotLeader />
            <Text style={styles.price}>{price}</Text>
          </>
        )}
      </View>
      {description.text !== '' && (
        <MarkedText
          variant="caption"
          color="muted"
          numberOfLines={2}
          text={description.text}
          marks={listUntranslatedMarks(description.unknownRanges)}
        />
      )}
      <TranslationNotes translation={name} />
      <Row isWrapping gap="xs" style={styles.badges}>
        {rating && <StatusBadge status={rating.status} />}
        {affectedPeople.map(({ id, name: personName, status }) => (
          <Badge key={id} label={personName} {...STATUS_APPEARANCES[status]} />
        ))}
        {dish.isSoldOut && <Badge label={t('soldOut')} />}
      </Row>
      {reasonText && (
        <Text variant="caption" color={reasonColor}>
          {reasonText}
        </Text>
      )}
    </Touchable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: {
    gap: 2,
    marginHorizontal: SPACING.page,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  titleLine: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  price: { flexShrink: 0 },
  badges: { paddingTop: SPACING.xs, paddingBottom: 2 },
}));
