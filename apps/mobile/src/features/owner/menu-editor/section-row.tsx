import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Row, Section } from '../../../ui';

interface SectionRowProps {
  name: string;
  onEdit: () => void;
  onAddDish: () => void;
}

export function SectionRow({ name, onEdit, onAddDish }: SectionRowProps): ReactElement {
  const { t } = useTranslation(['owner', 'common']);
  const title = name || t('menu.noSection');
  const actions = (
    <Row gap="xs">
      <IconButton icon={Pencil} label={`${t('common:actions.edit')}: ${title}`} onPress={onEdit} />
      <IconButton icon={Plus} label={`${t('menu.addDish')}: ${title}`} onPress={onAddDish} />
    </Row>
  );
  return <Section title={title} action={actions} />;
}
