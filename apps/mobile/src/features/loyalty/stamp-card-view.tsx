import type { CardBalance, StampCard } from '@menu/contract';
import type { TFunction } from 'i18next';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BORDER_RADIUS, createStyles, Divider, Icon, Row, SPACING, Text } from '../../ui';
import { StampGrid } from './stamp-grid';

function describeProgress({ stamps, stampsForReward }: CardBalance, t: TFunction<'loyalty'>): string {
  return t('card.progress', { stamps, target: stampsForReward, remaining: stampsForReward - stamps });
}

/** The progress, followed by the rewards that are ready, if any. */
export function describeBalance(balance: CardBalance, t: TFunction<'loyalty'>): string {
  const progress = describeProgress(balance, t);
  return balance.rewardsReady > 0
    ? `${progress} · ${t('card.rewardsReady', { count: balance.rewardsReady })}`
    : progress;
}

interface StampCardViewProps {
  title: string;
  subtitle?: string;
  card: CardBalance & Pick<StampCard, 'rewardText' | 'rewardTranslation'>;
  pendingStamps?: number;
  /** Also shows a translated reward in the restaurant's own words, for staff to read. */
  hasOriginalText?: boolean;
  /** Shown after the title. */
  trailing?: ReactNode;
}

export function StampCardView({
  title,
  subtitle,
  card,
  pendingStamps,
  hasOriginalText,
  trailing,
}: StampCardViewProps): ReactElement {
  const { t } = useTranslation('loyalty');
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.content}>
        <Row>
          <View style={styles.titles}>
            <Text variant="title" color="primary">
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="muted">
                {subtitle}
              </Text>
            ) : null}
          </View>
          {trailing}
        </Row>
        <Divider isDouble />
        <StampGrid
          stamps={card.stamps}
          stampsForReward={card.stampsForReward}
          pendingStamps={pendingStamps}
        />
        <Row isWrapping style={styles.summary}>
          <Text variant="label">{describeProgress(card, t)}</Text>
          <Text variant="caption" color="muted">
            {card.rewardTranslation?.text ?? card.rewardText}
          </Text>
        </Row>
        {hasOriginalText && card.rewardTranslation && (
          <Text variant="caption" color="muted" style={styles.originalText}>
            {card.rewardText}
          </Text>
        )}
      </View>
      {card.rewardsReady > 0 && (
        <Row style={styles.rewards}>
          <Icon icon={Gift} />
          <Text variant="label" color="primary">
            {t('card.rewardsReady', { count: card.rewardsReady })}
          </Text>
        </Row>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  card: { overflow: 'hidden', borderWidth: 1, borderRadius: BORDER_RADIUS, borderColor: colors.primary },
  content: { gap: SPACING.md, padding: SPACING.lg },
  titles: { flex: 1 },
  summary: { justifyContent: 'space-between' },
  originalText: { alignSelf: 'flex-end', marginTop: -SPACING.md },
  rewards: { justifyContent: 'center', padding: SPACING.md, backgroundColor: tones.info.background },
}));
