import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BORDER_RADIUS, Column, DotLeader, Icon, Row, SPACING, Text, useTheme } from '../../ui';
import type { CachedDish } from '../menu-cache/cached-menu';
import { useProfileWording } from '../profile/use-profile-wording';
import { listPersonRatings, listRelevantReasons } from '../rating/party-ratings';
import { getReasonSeverity, type DishRating } from '../rating/rate-dish';
import { STATUS_APPEARANCES, StatusBadge } from '../rating/status-badge';
import type { PartyRatingContext } from '../rating/use-rating-context';
import { useReasonWording } from '../rating/use-reason-wording';

export interface RatedDishProps {
  dish: CachedDish;
  rating: DishRating;
  context: PartyRatingContext;
}

export function VerdictPanel({ dish, rating: { status, reasons }, context }: RatedDishProps): ReactElement {
  const { t } = useTranslation('menu');
  const { tones } = useTheme();
  const { getPersonName } = useProfileWording();
  const { describeReason } = useReasonWording(dish, context);
  const { tone, icon } = STATUS_APPEARANCES[status];
  const distinctReasons = listRelevantReasons(reasons, context.items)
    .map((reason) => ({ text: describeReason(reason), ...STATUS_APPEARANCES[getReasonSeverity(reason)] }))
    .filter(({ text }, index, all) => all.findIndex((other) => other.text === text) === index);

  return (
    <Column>
      <Column gap="sm" style={[styles.panel, { backgroundColor: tones[tone].background }]}>
        <Row>
          <Icon icon={icon} color={tone} size={28} />
          <Text role="heading" variant="title" color={tone}>
            {t(`status.${status}`)}
          </Text>
        </Row>
        {status === 'green' && <Text>{t('detail.noMatch')}</Text>}
        {status !== 'pending' &&
          distinctReasons.map((reason) => (
            <Row key={reason.text} style={styles.reason}>
              <Icon icon={reason.icon} color={reason.tone} size={22} />
              <Text>{reason.text}</Text>
            </Row>
          ))}
      </Column>
      {context.allPeople.length > 1 &&
        listPersonRatings(reasons, context).map((personRating) => (
          <Row key={personRating.person.id} accessible>
            <Text variant="label">{getPersonName(personRating.person)}</Text>
            <DotLeader />
            <StatusBadge status={personRating.status} />
          </Row>
        ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACING.lg, borderRadius: BORDER_RADIUS },
  reason: { alignItems: 'flex-start', gap: SPACING.md, paddingHorizontal: 3 },
});
