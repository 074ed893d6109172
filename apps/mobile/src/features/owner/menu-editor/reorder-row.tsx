import type { MenuEdit } from '@menu/contract';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, Row, Section } from '../../../ui';
import type { MenuRow } from './menu-rows';

function createMoveEdit(row: MenuRow, index: number): MenuEdit {
  if (row.type === 'section') return { type: 'move_section', name: row.name, index };
  return { type: 'move_dish', dishId: row.dish.id, indexInSection: index };
}

export function ReorderRow({
  row,
  onEdit,
}: {
  row: MenuRow;
  onEdit: (edit: MenuEdit) => void;
}): ReactElement {
  const { t } = useTranslation('owner');
  const title = row.type === 'dish' ? row.dish.name : row.name || t('menu.noSection');
  const buttons = (
    <Row gap="xs">
      <IconButton
        icon={ArrowUp}
        label={`${t('menu.moveUp')}: ${title}`}
        isDisabled={row.index === 0}
        onPress={() => onEdit(createMoveEdit(row, row.index - 1))}
      />
      <IconButton
        icon={ArrowDown}
        label={`${t('menu.moveDown')}: ${title}`}
        isDisabled={row.isLast}
        onPress={() => onEdit(createMoveEdit(row, row.index + 1))}
      />
    </Row>
  );
  return row.type === 'dish' ? (
    <ListRow title={title} trailing={buttons} />
  ) : (
    <Section title={title} action={buttons} />
  );
}
