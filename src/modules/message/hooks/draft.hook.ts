import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { createLocalId } from '../../../core';
import { useShowError } from '../../../shared';

const EMPTY_DRAFT = { localId: '', text: '' };

export interface Draft {
  text: string;
  isBlank: boolean;
  isSending: boolean;
  setText(text: string): void;
  sendText(): void;
}

/** Typed text that is kept when `deliver` rejects or resolves to false. */
export function useDraft(
  deliver: (message: { localId: string; body: string }) => Promise<unknown>,
): Draft {
  const showError = useShowError();
  // The id changes only with the text, so a double tap or a retry sends one message.
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const setText = (text: string): void =>
    setDraft({ localId: createLocalId(), text });
  const delivery = useMutation({
    mutationFn: (message: Parameters<typeof deliver>[0]) => deliver(message),
    onError: showError,
    onSuccess: (result, { localId }) =>
      setDraft(current =>
        result !== false && current.localId === localId ? EMPTY_DRAFT : current,
      ),
  });
  const body = draft.text.trim();
  return {
    text: draft.text,
    isBlank: body === '',
    isSending: delivery.isPending,
    setText,
    sendText: () => delivery.mutate({ localId: draft.localId, body }),
  };
}
