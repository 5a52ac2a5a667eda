import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../components/confirm.context';
import { useAppNavigation } from './navigation.hook';

/** Asks before leaving a screen with unsaved input. Call the result before leaving after a save. */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const mayLeave =
      isLeavingAllowed.current ||
      (await requestConfirmation({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      }));
    if (mayLeave) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isLeavingAllowed.current = true;
  };
}
