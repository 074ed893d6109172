import { MAX_DISPLAY_NAME_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@menu/contract';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, IconButton } from '../../ui';

interface AccountFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | undefined>;
  returnKeyType: 'next' | 'go' | 'done';
  onSubmitEditing: () => void;
}

// `textContentType` is the autofill hint on iOS and `autoComplete` the one on Android.

export function EmailField<Values extends FieldValues, Output>(
  props: AccountFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation('accounts');
  return (
    <FormField
      {...props}
      label={t('fields.email')}
      invalidMessage={t('errors.invalidEmail')}
      keyboardType="email-address"
      textContentType="username"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
    />
  );
}

export function DisplayNameField<Values extends FieldValues, Output>(
  props: AccountFieldProps<Values, Output> & { hint?: string },
): ReactElement {
  const { t } = useTranslation('accounts');
  return (
    <FormField
      {...props}
      label={t('fields.name')}
      invalidMessage={t('errors.missingName')}
      maxLength={MAX_DISPLAY_NAME_LENGTH}
      textContentType="givenName"
      autoComplete="given-name"
      autoCapitalize="words"
      submitBehavior={props.returnKeyType === 'next' ? 'submit' : 'blurAndSubmit'}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew = false,
  ...props
}: AccountFieldProps<Values, Output> & { label: string; isNew?: boolean }): ReactElement {
  const { t } = useTranslation('accounts');
  const [isVisible, setIsVisible] = useState(false);
  const lengthRule = t('errors.shortPassword', { min: MIN_PASSWORD_LENGTH });
  return (
    <FormField
      {...props}
      hint={isNew ? lengthRule : undefined}
      invalidMessage={isNew ? lengthRule : t('errors.missingPassword')}
      secureTextEntry={!isVisible}
      maxLength={MAX_PASSWORD_LENGTH}
      textContentType={isNew ? 'newPassword' : 'password'}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
      trailing={
        <IconButton
          label={isVisible ? t('fields.hidePassword') : t('fields.showPassword')}
          icon={isVisible ? EyeOff : Eye}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
