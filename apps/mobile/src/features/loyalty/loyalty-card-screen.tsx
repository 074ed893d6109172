import type { StampCard } from '@menu/contract';
import { FlashList } from '@shopify/flash-list';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Stamp from 'lucide-react-native/icons/stamp';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services/services-context';
import { Column, EmptyState, ErrorBanner, Icon, LoadingState, Screen, SPACING, Touchable } from '../../ui';
import { RequireUser } from '../session/require-user';
import { LoyaltyCode } from './loyalty-code';
import { describeBalance, StampCardView } from './stamp-card-view';
import { useStampCards } from './use-stamp-cards';

function countEvents(cards: readonly StampCard[] = []): number {
  return cards.reduce((eventCount, card) => eventCount + card.eventCount, 0);
}

/** Signals a change to the diner, whose screen is facing the till when it happens. */
function useCardChangeFeedback(cards: readonly StampCard[] | undefined): void {
  const { t } = useTranslation('loyalty');
  const { playHaptic } = useServices();
  const previousCards = useRef(cards);

  useEffect(() => {
    const knownCards = previousCards.current;
    previousCards.current = cards;
    const changedCard = cards?.find(
      (card) => knownCards && card.eventCount !== knownCards.find(({ id }) => id === card.id)?.eventCount,
    );
    if (!changedCard) return;
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility(describeBalance(changedCard, t));
  }, [cards, playHaptic, t]);
}

function StampCardButton({ card }: { card: StampCard }): ReactElement {
  const { t } = useTranslation('loyalty');
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={[
        card.restaurantName,
        describeBalance(card, t),
        card.rewardTranslation?.text ?? card.rewardText,
      ].join(', ')}
      onPress={() => navigation.navigate('StampCard', { cardId: card.id })}
      style={styles.card}
    >
      <StampCardView
        title={card.restaurantName}
        card={card}
        trailing={<Icon icon={ChevronRight} color="muted" size={20} isDirectional />}
      />
    </Touchable>
  );
}

function LoyaltyCards({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation('loyalty');
  const { cards, error, refetchCards } = useStampCards(userId);
  useCardChangeFeedback(cards);

  return (
    <Screen isScrollable={false}>
      <FlashList
        data={cards}
        keyExtractor={(card) => card.id}
        renderItem={({ item }) => <StampCardButton card={item} />}
        // A stamped card moves to the top, where it must stay in view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Column>
            <LoyaltyCode userId={userId} eventCount={countEvents(cards)}>
              {error && <ErrorBanner error={error} onRetry={refetchCards} />}
              {!cards && !error && <LoadingState />}
            </LoyaltyCode>
            {cards?.length === 0 && <EmptyState icon={Stamp} title={t('card.none')} />}
          </Column>
        }
      />
    </Screen>
  );
}

export function LoyaltyCardScreen(): ReactElement {
  const { t } = useTranslation('loyalty');
  return (
    <RequireUser prompt={t('signInPrompt')} icon={Stamp}>
      {(user) => <LoyaltyCards userId={user.id} />}
    </RequireUser>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.page, paddingVertical: SPACING.lg },
  card: { marginTop: SPACING.lg },
});
