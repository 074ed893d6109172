import type { LanguageCode } from '@menu/food';
import { classifyLines, isTextTooLong, splitText, suggestLanguage } from '@menu/paper-menu';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../i18n/language-provider';
import { useServices } from '../../services/services-context';
import { Button, Screen, TextField } from '../../ui';
import { createDraft, hasDishes } from './build-paper-menu';
import { MenuLanguageRow } from './menu-language-row';
import { ShowMenuFooter } from './show-menu-footer';
import { useSaveDraft } from './use-save-draft';

export function PasteTextScreen(): ReactElement {
  const { t } = useTranslation(['paper', 'common']);
  const { system } = useServices();
  const displayLanguage = useLanguage();
  const [text, setText] = useState('');
  const [selectedLanguage, setSelectedLanguage] = useState<LanguageCode>();
  const [invalidMessage, setInvalidMessage] = useState<string>();
  const deferredText = useDeferredValue(text);
  const suggestedLanguage = useMemo(() => suggestLanguage(deferredText), [deferredText]);
  const saver = useSaveDraft(text.trim() !== '');

  function handleChangeText(changedText: string): void {
    setText(changedText);
    setInvalidMessage(undefined);
  }

  async function appendClipboardText(): Promise<void> {
    handleChangeText([text, await system.readClipboardText()].filter(Boolean).join('\n\n'));
  }

  function handleSubmit(): void {
    if (isTextTooLong(text)) return setInvalidMessage(t('text.tooLong'));
    const language = selectedLanguage ?? suggestLanguage(text) ?? displayLanguage;
    const draft = createDraft(classifyLines(splitText(text), language), language);
    if (!hasDishes(draft)) return setInvalidMessage(t('text.empty'));
    saver.saveDraft(draft);
  }

  return (
    <Screen footer={<ShowMenuFooter saver={saver} invalidMessage={invalidMessage} onSubmit={handleSubmit} />}>
      <TextField
        label={t('text.label')}
        multiline
        autoCorrect={false}
        value={text}
        onChangeText={handleChangeText}
        style={styles.input}
      />
      <Button
        variant="secondary"
        icon={ClipboardPaste}
        label={t('common:actions.paste')}
        onPress={appendClipboardText}
      />
      <MenuLanguageRow value={selectedLanguage ?? suggestedLanguage} onChange={setSelectedLanguage} />
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { height: 260 } });
