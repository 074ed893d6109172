import { MAX_STAMP_DELTA, MIN_STAMP_DELTA } from '@menu/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BORDER_RADIUS, createStyles, Row, Text, Touchable } from '../../ui';

const AMOUNTS = Array.from(
  { length: MAX_STAMP_DELTA - MIN_STAMP_DELTA + 1 },
  (_, index) => MIN_STAMP_DELTA + index,
);

interface StampAmountPickerProps {
  value: number;
  onChange: (amount: number) => void;
}

export function StampAmountPicker({ value, onChange }: StampAmountPickerProps): ReactElement {
  const { t } = useTranslation('loyalty');
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={t('entry.amount')}>
      {AMOUNTS.map((amount) => (
        <Touchable
          key={amount}
          role="radio"
          aria-label={String(amount)}
          aria-checked={amount === value}
          onPress={() => onChange(amount)}
          style={[styles.option, amount === value && styles.selectedOption]}
        >
          <Text variant="label" color={amount === value ? 'primary' : 'muted'} style={styles.amount}>
            +{amount}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  option: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: BORDER_RADIUS,
    borderColor: colors.outline,
  },
  selectedOption: { borderWidth: 2.5, borderColor: colors.primary, backgroundColor: tones.info.background },
  amount: { fontSize: 20, lineHeight: 26, writingDirection: 'ltr' },
}));
