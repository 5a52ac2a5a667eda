import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../core';
import {
  AppText,
  Button,
  IconCircle,
  ListGroup,
  ListRow,
  Sheet,
  showToast,
  useFormatters,
  useShowError,
} from '../../../shared';
import type { Due, SheetState } from '../dues.interface';
import { useDuesMutation } from '../hooks/dues-mutation.hook';
import { sumDues } from '../utils/due-total.util';

interface RemindSheetProps extends SheetState {
  accountKey: string;
  dues: Due[];
}

/** One row for each bus on which the account owes. */
export function RemindSheet({
  accountKey,
  dues,
  isOpen,
  onClose,
}: RemindSheetProps): ReactElement {
  const { t } = useTranslation(['dues', 'notification', 'common']);
  const { api } = useServices();
  const format = useFormatters();
  const fleetNos = new Map(dues.map(due => [due.vehicleId, due.fleetNo]));
  const { isPending, mutate, variables } = useDuesMutation(
    (vehicleId: string, localId) =>
      api.post('/dues/reminders', { body: { localId, vehicleId, accountKey } }),
    {
      onSuccess({ driverName }) {
        showToast('success', t('remind.success', { name: driverName }));
        onClose();
      },
      onError: useShowError(),
    },
  );
  return (
    <Sheet isOpen={isOpen} title={t('remind.title')} onClose={onClose}>
      <AppText color="secondary">{t('remind.message')}</AppText>
      <ListGroup>
        {[...fleetNos].map(([vehicleId, fleetNo]) => {
          const busDues = dues.filter(due => due.vehicleId === vehicleId);
          return (
            <ListRow
              key={vehicleId}
              title={t('common:busName', { fleetNo })}
              subtitle={format.joinParts(
                t('notification:fareCount', { count: busDues.length }),
                format.formatMoney(sumDues(busDues)),
              )}
              leading={<IconCircle icon="bus-outline" />}
              trailing={
                <Button
                  variant="link"
                  label={t('remind.submit')}
                  isBusy={isPending && variables === vehicleId}
                  onPress={() => mutate(vehicleId)}
                />
              }
            />
          );
        })}
      </ListGroup>
    </Sheet>
  );
}
