import { MENU_LIMITS } from '@menu/contract';
import { LINE_ROLES, type PaperLine } from '@menu/paper-menu';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, RadioChips, Sheet, TextField } from '../../ui';

interface LineSheetProps {
  line: PaperLine;
  /** Receives undefined when the line is removed or emptied. */
  onFinish: (line: PaperLine | undefined) => void;
}

export function LineSheet({ line, onFinish }: LineSheetProps): ReactElement {
  const { t } = useTranslation(['paper', 'common']);
  const [text, setText] = useState(line.text);
  const [role, setRole] = useState(line.role);

  function confirmLine(): void {
    onFinish(text.trim() === '' ? undefined : { text: text.trim(), role, isUnreadable: false });
  }

  /** Closing keeps what was typed. An unreadable line whose text is untouched stays marked. */
  function handleClose(): void {
    if (line.isUnreadable && text === line.text) onFinish({ ...line, role });
    else confirmLine();
  }

  return (
    <Sheet
      isVisible
      title={t('common:actions.edit')}
      onClose={handleClose}
      footer={
        <Column gap="sm">
          <Button label={t('common:actions.done')} onPress={confirmLine} />
          <Button variant="danger" label={t('common:actions.remove')} onPress={() => onFinish(undefined)} />
        </Column>
      }
    >
      <Column>
        <TextField
          label={t('review.lineText')}
          multiline
          submitBehavior="blurAndSubmit"
          autoCorrect={false}
          maxLength={Math.max(MENU_LIMITS.descriptionLength, line.text.length)}
          value={text}
          onChangeText={setText}
        />
        <RadioChips
          label={t('review.lineRole')}
          options={LINE_ROLES.map((value) => ({ value, label: t(`review.roles.${value}`) }))}
          value={role}
          onChange={setRole}
        />
      </Column>
    </Sheet>
  );
}
