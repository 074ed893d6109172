import { UNREADABLE_TEXT, type PaperLine } from '@menu/paper-menu';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Column, createStyles, Icon, SPACING, Text, Touchable } from '../../ui';

const TEXT_PROPS_BY_ROLE = {
  heading: { variant: 'heading', color: 'primary' },
  dish: { variant: 'label', color: 'text' },
  description: { variant: 'caption', color: 'muted' },
} as const;

export function LineRow({ line, onPress }: { line: PaperLine; onPress: () => void }): ReactElement {
  const { t } = useTranslation('paper');
  const styles = useStyles();
  const labelParts = [
    line.text,
    t(`review.roles.${line.role}`),
    line.isUnreadable && t('review.unreadableLine'),
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, line.role === 'description' ? styles.descriptionRow : styles.dividedRow]}
    >
      <Column gap="xs" style={styles.content}>
        <Text {...TEXT_PROPS_BY_ROLE[line.role]}>{line.text || UNREADABLE_TEXT}</Text>
        {line.isUnreadable && <Badge tone="yellow" icon={TriangleAlert} label={t('review.unreadableLine')} />}
      </Column>
      <Icon icon={Pencil} color="muted" size={16} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.rule },
  descriptionRow: { paddingStart: SPACING.lg },
  content: { flex: 1, alignItems: 'flex-start' },
}));
