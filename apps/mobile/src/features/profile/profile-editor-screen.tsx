import {
  createEmptyProfile,
  MAX_ITEMS_PER_PERSON,
  MAX_PERSON_NAME_LENGTH,
  PRIMARY_PERSON_ID,
} from '@menu/contract';
import { DIET_CODES, type DietItem } from '@menu/food';
import { useEffect, useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language-provider';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/services-context';
import {
  Banner,
  Button,
  FormField,
  Screen,
  Section,
  Text,
  useConfirmation,
  useUnsavedChangesGuard,
} from '../../ui';
import { AllergenSection } from './allergen-section';
import { addItems, assignItemIds, createDietItem } from './diet-items';
import { parseTypedItems } from './parse-typed-items';
import { ItemChips } from './item-chips';
import { OtherFoodsSection } from './other-foods-section';
import { useProfileState } from './profile-store';
import { usePersonMutation } from './use-person-mutation';

const DIET_CHOICES = DIET_CODES.map(createDietItem);
const SUGGESTIONS_HEIGHT = 110;

interface PersonFormValues {
  name: string;
  items: DietItem[];
  /** The food field's text. Saving adds it, so that a typed allergy is never dropped. */
  typedText: string;
}

export function ProfileEditorScreen({ route, navigation }: ScreenProps<'ProfileEditor'>): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { createUuid } = useServices();
  const language = useLanguage();
  const requestConfirmation = useConfirmation();
  const profileState = useProfileState();
  const [profile] = useState(() =>
    profileState.status === 'ready' ? profileState.value : createEmptyProfile(),
  );
  const person = profile.people.find(({ id }) => id === route.params.personId);
  const isPrimaryPerson = person?.id === PRIMARY_PERSON_ID;
  const mutation = usePersonMutation(profile);

  const { control, handleSubmit, formState, setError } = useForm<PersonFormValues>({
    defaultValues: { name: person?.name ?? '', items: person?.items ?? [], typedText: '' },
  });
  const itemsField = useController({ control, name: 'items' }).field;
  const typedTextField = useController({ control, name: 'typedText' }).field;
  const itemList = { items: itemsField.value, onChange: itemsField.onChange };

  useUnsavedChangesGuard(formState.isDirty && !mutation.isSuccess);
  useEffect(() => {
    if (mutation.isSuccess) navigation.goBack();
  }, [mutation.isSuccess, navigation]);

  function savePerson(values: PersonFormValues): void {
    const name = values.name.trim() || undefined;
    const items = assignItemIds(
      addItems(values.items, parseTypedItems(values.typedText, language)),
      createUuid,
    );
    if (!name && !isPrimaryPerson) return setError('name', { type: 'required' }, { shouldFocus: true });
    if (items.length > MAX_ITEMS_PER_PERSON) return setError('root', { type: 'maxLength' });
    mutation.mutate({ type: 'save', person: { ...person, id: person?.id ?? createUuid(), name, items } });
  }

  async function deletePerson(personId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('editor.removePerson'),
      message: person?.name,
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate({ type: 'delete', personId });
  }

  return (
    <Screen
      keyboardClearance={SUGGESTIONS_HEIGHT}
      footer={
        <>
          {mutation.isError && <Banner tone="red" message={t('common:errors.saveFailed')} />}
          {formState.errors.root && (
            <Banner tone="red" message={t('editor.tooManyItems', { limit: MAX_ITEMS_PER_PERSON })} />
          )}
          <Button
            label={t('common:actions.save')}
            isLoading={mutation.isPending}
            onPress={handleSubmit(savePerson)}
          />
        </>
      }
    >
      {isPrimaryPerson && profile.people.length === 1 && !person.name ? (
        <Text color="muted">{t('editor.instruction')}</Text>
      ) : (
        <FormField
          control={control}
          name="name"
          label={t('editor.name')}
          placeholder={isPrimaryPerson ? t('me') : undefined}
          invalidMessage={t('editor.nameRequired')}
          autoCapitalize="words"
          maxLength={MAX_PERSON_NAME_LENGTH}
        />
      )}
      <AllergenSection {...itemList} />
      <OtherFoodsSection
        {...itemList}
        typedText={typedTextField.value}
        onChangeTypedText={typedTextField.onChange}
      />
      <Section title={t('editor.diets')}>
        <ItemChips {...itemList} choices={DIET_CHOICES} />
        <Text variant="caption" color="muted">
          {t('editor.dietHint')}
        </Text>
      </Section>
      {person && !isPrimaryPerson && (
        <Button variant="danger" label={t('editor.removePerson')} onPress={() => deletePerson(person.id)} />
      )}
    </Screen>
  );
}
