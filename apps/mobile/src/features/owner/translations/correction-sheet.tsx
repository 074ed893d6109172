import {
  allergenDifferenceSchema,
  DRAFT_LIMITS,
  findCorrection,
  type TranslationCorrection,
} from '@menu/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ApiError } from '../../../api/api-error';
import { useLanguageName } from '../../../i18n/language-options';
import { Banner, Button, Text, TextField } from '../../../ui';
import { useDraft } from '../draft/draft-provider';
import { EditSheet } from '../draft/edit-sheet';
import { useMenuEdit } from '../draft/use-menu-edit';
import { useAllergenNames } from '../use-allergen-names';

const refusalSchema = z.object({ details: allergenDifferenceSchema });

interface CorrectionSheetProps {
  /** The translation that diners would get now. */
  translation: TranslationCorrection;
  onClose: () => void;
}

export function CorrectionSheet({ translation, onClose }: CorrectionSheetProps): ReactElement {
  const { language, sourceText } = translation;
  const { t } = useTranslation('owner');
  const { menu } = useDraft();
  const getLanguageName = useLanguageName();
  const listAllergenNames = useAllergenNames();
  const { mutate, isPending, error } = useMenuEdit();
  const currentText = findCorrection(menu.corrections, language, sourceText)?.text ?? null;
  const [initialText] = useState(currentText ?? translation.text);
  const [text, setText] = useState(initialText);
  const difference =
    error instanceof ApiError ? refusalSchema.safeParse(error.body).data?.details : undefined;
  const hasConcurrentChange =
    currentText !== null && currentText !== initialText && currentText !== text.trim();

  function saveCorrection(newText: string | null): void {
    mutate(
      { type: 'set_correction', language, sourceText, baseText: currentText, text: newText },
      { onSuccess: onClose },
    );
  }

  return (
    <EditSheet
      title={t('preview.translation')}
      isDirty={text !== initialText}
      isValid={text.trim() !== ''}
      isSaving={isPending}
      error={difference ? null : error}
      onSave={() => saveCorrection(text)}
      onClose={onClose}
    >
      <Text color="muted">{sourceText}</Text>
      {hasConcurrentChange && <Banner tone="yellow" title={t('dish.conflict')} message={currentText} />}
      <TextField
        label={getLanguageName(language)}
        error={
          difference &&
          t('preview.refused', { allergens: listAllergenNames([...difference.added, ...difference.dropped]) })
        }
        value={text}
        onChangeText={setText}
        maxLength={DRAFT_LIMITS.descriptionLength}
        autoCorrect={false}
        multiline
      />
      {currentText !== null && (
        <Button
          variant="plain"
          label={t('preview.reset')}
          isDisabled={isPending}
          onPress={() => saveCorrection(null)}
        />
      )}
    </EditSheet>
  );
}
