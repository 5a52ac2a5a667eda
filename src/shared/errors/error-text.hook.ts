import { useCallback } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApiError, useServices } from '../../core';
import { showToast } from '../components/toast.component';

interface CodedError {
  code: string;
  details?: Record<string, unknown>;
}

/**
 * Returns a function that words an error for the user. It looks up `errors.<code>` in every
 * translation namespace and interpolates the error's `details`.
 */
export function useErrorText(): (error: unknown) => string {
  const { i18n } = useServices();
  const { t } = useTranslation();
  return useCallback(
    error => {
      const { code, details } = (error ?? {}) as Partial<CodedError>;
      return i18n.t(`errors.${code}`, {
        ns: i18n.options.ns as 'common',
        replace: details,
        defaultValue: t('errors.unknown'),
      });
    },
    [i18n, t],
  );
}

/** Returns a function that shows an error as a toast. */
export function useShowError(): (error: unknown) => void {
  const getErrorText = useErrorText();
  return useCallback(
    error => showToast('danger', getErrorText(error)),
    [getErrorText],
  );
}

/** Returns a function that puts a 422's errors beside the fields of `form` and toasts the rest. */
export function useShowFormError<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
): (error: unknown) => void {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const showError = useShowError();
  return error => {
    const { fields = [], details } =
      error instanceof ApiError ? error : ({} as Partial<ApiError>);
    const formFields = fields.filter(
      ({ field }) => form.getValues(field as Path<Values>) !== undefined,
    );
    for (const { field, code } of formFields) {
      const text = getErrorText({ code, details });
      const message =
        text === t('errors.unknown') ? t('errors.invalid_value') : text;
      form.setError(field as Path<Values>, { message }, { shouldFocus: true });
    }
    if (formFields.length === 0) {
      showError(error);
    }
  };
}
