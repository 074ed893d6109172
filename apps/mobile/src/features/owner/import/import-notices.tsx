import type { ImportPreview, ImportProblem } from '@menu/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Column, DotLeader, Row, Text } from '../../../ui';
import { useDraft } from '../draft/draft-provider';

/** More would push the columns, which are often the cause, out of sight. */
const MAX_VISIBLE_PROBLEM_COUNT = 5;

function CountRow({ label, count }: { label: string; count: number }): ReactNode {
  if (count === 0) return null;
  return (
    <Row accessible aria-label={`${label}: ${count}`}>
      <Text>{label}</Text>
      <DotLeader />
      <Text variant="label">{count}</Text>
    </Row>
  );
}

function ProblemList({ problems }: { problems: ImportProblem[] }): ReactElement {
  const { t } = useTranslation('owner');
  return (
    <>
      <Text>{t('import.problemsHint')}</Text>
      {problems.slice(0, MAX_VISIBLE_PROBLEM_COUNT).map(({ rowNumber, code, dishName, value }) => (
        <Banner
          key={rowNumber}
          tone="red"
          title={[t('import.row', { number: rowNumber }), dishName].filter(Boolean).join(' · ')}
          message={t(`problems.${code}`, { value })}
        />
      ))}
      {problems.length > MAX_VISIBLE_PROBLEM_COUNT && (
        <Text variant="caption" color="red">
          {t('import.moreRows', {
            numbers: problems
              .slice(MAX_VISIBLE_PROBLEM_COUNT)
              .map(({ rowNumber }) => rowNumber)
              .join(', '),
          })}
        </Text>
      )}
    </>
  );
}

export function ImportNotices({ preview }: { preview: ImportPreview }): ReactElement {
  const { t } = useTranslation('owner');
  const { restaurant } = useDraft();
  const { dishes, problems, summary, skippedRowCounts, currency } = preview;
  if (problems.length > 0) return <ProblemList problems={problems} />;
  return (
    <Column gap="sm">
      {dishes.length === 0 && <Banner tone="red" message={t('errors.noDishes')} />}
      <CountRow label={t('import.added')} count={summary.addedCount} />
      <CountRow label={t('import.updated')} count={summary.updatedCount} />
      <CountRow label={t('import.unchanged')} count={summary.unchangedCount} />
      <CountRow label={t('import.archivedSkipped')} count={skippedRowCounts.archived} />
      <CountRow label={t('import.modifiersSkipped')} count={skippedRowCounts.modifier} />
      {summary.retainedDeclarationCount > 0 && (
        <Banner message={t('import.retained', { number: summary.retainedDeclarationCount })} />
      )}
      {currency !== null && currency !== restaurant.currency && (
        <Banner
          tone="yellow"
          message={t('import.otherCurrency', { fileCurrency: currency, menuCurrency: restaurant.currency })}
        />
      )}
    </Column>
  );
}
