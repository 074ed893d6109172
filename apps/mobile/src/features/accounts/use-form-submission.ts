import type { ErrorCode } from '@menu/contract';
import { useMutation } from '@tanstack/react-query';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { getErrorCode } from '../../api/get-error-code';

type FieldError<Values extends FieldValues> = { name: FieldPath<Values>; message: string };

interface FormSubmission {
  submitForm: () => void;
  isPending: boolean;
  isSuccess: boolean;
  /** A failure that belongs to no field. */
  formError: Error | null;
}

/** Validates and sends a form, and shows each of the server's refusals beside its field. */
export function useFormSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  sendValues: (values: Output) => Promise<unknown>,
  fieldErrorByCode: Partial<Record<ErrorCode, FieldError<Values>>> = {},
): FormSubmission {
  function findFieldError(error: unknown): FieldError<Values> | undefined {
    return Object.entries(fieldErrorByCode).find(([code]) => code === getErrorCode(error))?.[1];
  }

  const { mutate, error, isPending, isSuccess } = useMutation({
    mutationFn: sendValues,
    onError(failure) {
      const fieldError = findFieldError(failure);
      if (!fieldError) return;
      form.setError(fieldError.name, { type: 'server', message: fieldError.message }, { shouldFocus: true });
    },
  });

  function submitForm(): void {
    if (!isPending) void form.handleSubmit((values) => mutate(values))();
  }

  return { submitForm, isPending, isSuccess, formError: findFieldError(error) ? null : error };
}
