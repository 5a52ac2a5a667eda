import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  AppText,
  Button,
  FormField,
  Sheet,
  showToast,
  useConfirmDiscard,
  useShowFormError,
  type TextFieldProps,
} from '../../../shared';
import type { SheetState } from '../dues.interface';
import { useDuesMutation } from '../hooks/dues-mutation.hook';

interface TextActionSheetProps extends SheetState {
  title: string;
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
}

/** A sheet that asks for one required text and then sends a write. */
export function TextActionSheet({
  title,
  message,
  field,
  missingText,
  submitLabel,
  successText,
  isDestructive,
  children,
  sendRequest,
  isOpen,
  onClose,
}: TextActionSheetProps): ReactElement {
  const confirmDiscard = useConfirmDiscard();
  const form = useForm({
    defaultValues: { [field.name]: '' },
    resolver: zodResolver(
      z.object({ [field.name]: z.string().trim().min(1, missingText) }),
    ),
  });
  const { isPending, mutate } = useDuesMutation(sendRequest, {
    onSuccess() {
      showToast('success', successText);
      onClose();
    },
    onError: useShowFormError(form),
  });
  const submitForm = form.handleSubmit(values =>
    mutate(values[field.name] ?? ''),
  );

  async function requestClose(): Promise<void> {
    if (!form.getValues(field.name) || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet isPersistent isOpen={isOpen} title={title} onClose={requestClose}>
      <AppText color="secondary">{message}</AppText>
      {children}
      <FormField control={form.control} returnKeyType="done" {...field} />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={submitLabel}
        isBusy={isPending}
        onPress={submitForm}
      />
    </Sheet>
  );
}
