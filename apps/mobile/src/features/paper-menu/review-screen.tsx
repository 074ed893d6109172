import { MENU_LIMITS } from '@menu/contract';
import type { PaperLine } from '@menu/paper-menu';
import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { Button, Column, Screen, SPACING, Text, TextField } from '../../ui';
import { hasDishes, type PaperMenuDraft } from './build-paper-menu';
import { LineRow } from './line-row';
import { LineSheet } from './line-sheet';
import { MenuLanguageRow } from './menu-language-row';
import { ShowMenuFooter } from './show-menu-footer';
import { UnreadableLinesBanner } from './unreadable-lines-banner';
import { useSaveDraft } from './use-save-draft';

const NEW_LINE: PaperLine = { text: '', role: 'dish', isUnreadable: false };

export function ReviewScreen({ route: { params } }: ScreenProps<'PaperMenuReview'>): ReactElement {
  const { t } = useTranslation('paper');
  const [draft, setDraft] = useState(params.draft);
  /** The index after the last line adds a line. */
  const [editedIndex, setEditedIndex] = useState<number>();
  const [invalidMessage, setInvalidMessage] = useState<string>();
  const saver = useSaveDraft(draft !== params.draft, params.menuId);

  function updateDraft(changes: Partial<PaperMenuDraft>): void {
    setDraft({ ...draft, ...changes });
    setInvalidMessage(undefined);
  }

  function replaceLine(index: number, line: PaperLine | undefined): void {
    updateDraft({
      lines: [...draft.lines.slice(0, index), ...(line ? [line] : []), ...draft.lines.slice(index + 1)],
    });
    setEditedIndex(undefined);
  }

  function handleSubmit(): void {
    // Saving starts a new version, which would discard the staff's answers for no reason.
    if (params.menuId && draft === params.draft) saver.openMenu();
    else if (hasDishes(draft)) saver.saveDraft(draft);
    else setInvalidMessage(t('text.empty'));
  }

  const header = (
    <Column style={styles.header}>
      <TextField
        label={t('review.restaurantName')}
        maxLength={MENU_LIMITS.nameLength}
        value={draft.restaurantName}
        onChangeText={(restaurantName) => updateDraft({ restaurantName })}
      />
      {/* While the photos exist, the language is chosen beside them, where a change reads them again. */}
      {params.menuId !== undefined && (
        <MenuLanguageRow value={draft.language} onChange={(language) => updateDraft({ language })} />
      )}
      <UnreadableLinesBanner lines={draft.lines} />
      <Text color="muted">{t('review.instruction')}</Text>
    </Column>
  );

  return (
    <Screen
      isScrollable={false}
      footer={<ShowMenuFooter saver={saver} invalidMessage={invalidMessage} onSubmit={handleSubmit} />}
    >
      <FlashList
        data={draft.lines}
        getItemType={({ role }) => role}
        renderItem={({ item, index }) => <LineRow line={item} onPress={() => setEditedIndex(index)} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        ListFooterComponent={
          <Button
            variant="plain"
            icon={Plus}
            label={t('review.addLine')}
            onPress={() => setEditedIndex(draft.lines.length)}
          />
        }
      />
      {editedIndex !== undefined && (
        <LineSheet
          line={draft.lines[editedIndex] ?? NEW_LINE}
          onFinish={(line) => replaceLine(editedIndex, line)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.page },
  header: { paddingVertical: SPACING.lg },
});
