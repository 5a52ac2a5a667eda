import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  AppText,
  Button,
  FormField,
  showToast,
  useShowFormError,
  type TextFieldProps,
} from '../../../shared';
import { useDuesMutation } from '../hooks/dues-mutation.hook';

interface TextActionFormProps {
  message: string;
  /** `name` is the request's field, so that the server's error appears beside it. */
  field: TextFieldProps & { name: string };
  missingText: string;
  submitLabel: string;
  successText: string;
  isDestructive?: boolean;
  /** Further inputs, above the field. */
  children?: ReactNode;
  sendRequest(text: string, localId: string): Promise<unknown>;
  onDone(): void;
}

/** The content of a sheet that asks for one required text and then sends a write. */
export function TextActionForm({
  message,
  field,
  missingText,
  submitLabel,
  successText,
  isDestructive,
  children,
  sendRequest,
  onDone,
}: TextActionFormProps): ReactElement {
  const form = useForm({
    defaultValues: { [field.name]: '' },
    resolver: zodResolver(
      z.object({ [field.name]: z.string().trim().min(1, missingText) }),
    ),
  });
  const { isPending, mutate } = useDuesMutation(sendRequest, {
    onSuccess() {
      showToast('success', successText);
      onDone();
    },
    onError: useShowFormError(form),
  });
  const submitForm = form.handleSubmit(values =>
    mutate(values[field.name] ?? ''),
  );
  return (
    <>
      <AppText color="secondary">{message}</AppText>
      {children}
      <FormField control={form.control} returnKeyType="done" {...field} />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={submitLabel}
        isBusy={isPending}
        onPress={submitForm}
      />
    </>
  );
}
