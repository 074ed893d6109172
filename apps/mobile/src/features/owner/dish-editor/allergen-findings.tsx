import type { DishReview } from '@menu/contract';
import type { AllergenCode } from '@menu/food';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AllergenIcon, Column, Row, Text } from '../../../ui';
import { useAllergenNames } from '../use-allergen-names';

function AllergenGroup({
  title,
  codes,
  color,
}: {
  title: string;
  codes: AllergenCode[];
  color: 'red' | 'yellow';
}): ReactNode {
  const listAllergenNames = useAllergenNames();
  if (codes.length === 0) return null;
  return (
    <Column gap="xs" accessible aria-live="polite" aria-label={`${title}: ${listAllergenNames(codes)}`}>
      <Text variant="captionStrong">{title}</Text>
      <Row gap="md" isWrapping>
        {codes.map((code) => (
          <Row key={code} gap="xs">
            <AllergenIcon code={code} color={color} />
            <Text variant="label" color={color}>
              {listAllergenNames([code])}
            </Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

export function AllergenFindings({ review }: { review: DishReview }): ReactElement {
  const { t } = useTranslation('owner');
  return (
    <>
      <AllergenGroup title={t('dish.found')} codes={review.found} color="red" />
      <AllergenGroup title={t('dish.possible')} codes={review.possible} color="yellow" />
    </>
  );
}
