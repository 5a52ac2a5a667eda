import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../components/confirm.context';
import { useAppNavigation } from './navigation.hook';

/** Returns a function that asks whether typed input may be discarded. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  return () =>
    requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
}

/** Asks before leaving a screen with unsaved input. Call the result before leaving after a save. */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useAppNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isLeavingAllowed.current = true;
  };
}
