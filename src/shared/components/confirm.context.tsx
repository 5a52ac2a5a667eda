import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useCallback,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './app-text.component';
import { Button } from './button.component';
import { Sheet } from './sheet.component';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

interface PendingConfirmation extends Confirmation {
  key: number;
  isOpen: boolean;
  resolve(isConfirmed: boolean): void;
}

const ConfirmContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that asks in a sheet and resolves to the user's answer. */
export function useConfirm(): RequestConfirmation {
  const requestConfirmation = useContext(ConfirmContext);
  if (requestConfirmation === null) {
    throw new Error('useConfirm requires a SheetProvider');
  }
  return requestConfirmation;
}

/** Hosts every sheet of the app, and the confirmation sheet. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    confirmation =>
      new Promise(resolve =>
        setPending(previous => ({
          ...confirmation,
          key: (previous?.key ?? 0) + 1,
          isOpen: true,
          resolve,
        })),
      ),
    [],
  );

  function submitAnswer(isConfirmed: boolean): void {
    pending?.resolve(isConfirmed);
    setPending(pending && { ...pending, isOpen: false });
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      <BottomSheetModalProvider>
        {children}
        {pending && (
          <Sheet
            key={pending.key}
            isOpen={pending.isOpen}
            title={pending.title}
            onClose={() => submitAnswer(false)}
          >
            <AppText color="secondary">{pending.message}</AppText>
            <Button
              variant={pending.isDestructive ? 'danger' : 'primary'}
              label={pending.confirmLabel}
              onPress={() => submitAnswer(true)}
            />
            <Button
              variant="outline"
              label={pending.cancelLabel ?? t('actions.cancel')}
              onPress={() => submitAnswer(false)}
            />
          </Sheet>
        )}
      </BottomSheetModalProvider>
    </ConfirmContext>
  );
}
