import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createLocalId, useServices } from '../../../core';
import {
  AppText,
  Button,
  FieldError,
  ListGroup,
  OptionTiles,
  Sheet,
  showToast,
  useAwaitWrite,
} from '../../../shared';
import type { FareView } from '../fare.interface';
import { FareRow } from './fare-row.component';

const REASON_ROWS = [
  ['wrongAmount', 'wrongMethod'],
  ['enteredTwice', 'didNotRide'],
] as const;

type VoidReason = (typeof REASON_ROWS)[number][number];

interface VoidFareSheetProps {
  isOpen: boolean;
  fare: FareView;
  onClose(): void;
}

export function VoidFareSheet({
  isOpen,
  fare,
  onClose,
}: VoidFareSheetProps): ReactElement {
  const { t } = useTranslation('fare');
  const { queue } = useServices();
  const awaitWrite = useAwaitWrite();
  const [localId] = useState(createLocalId);
  const [reason, setReason] = useState<VoidReason | null>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  async function voidFare(): Promise<void> {
    setWasSubmitted(true);
    if (reason === null) {
      return;
    }
    const body = {
      localId,
      fareLocalId: fare.localId,
      reason: t(`void.reasons.${reason}`),
    };
    if (await awaitWrite(queue.enqueueWrite({ kind: 'fare.void', body }))) {
      showToast('success', t('void.done'));
      onClose();
    }
  }

  return (
    <Sheet isOpen={isOpen} title={t('void.title')} onClose={onClose}>
      <ListGroup>
        <FareRow fare={fare} />
      </ListGroup>
      <AppText color="secondary">{t('void.message')}</AppText>
      {REASON_ROWS.map(reasons => (
        <OptionTiles<VoidReason>
          key={reasons[0]}
          value={reason}
          onChange={setReason}
          options={reasons.map(value => ({
            value,
            label: t(`void.reasons.${value}`),
          }))}
        />
      ))}
      {wasSubmitted && reason === null && (
        <FieldError text={t('void.reasonMissing')} />
      )}
      <Button variant="danger" label={t('void.confirm')} onPress={voidFare} />
    </Sheet>
  );
}
