import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../core';
import {
  AppText,
  Button,
  IconCircle,
  ListGroup,
  ListRow,
  showToast,
  useFormatters,
  useShowError,
} from '../../../shared';
import type { Due } from '../dues.interface';
import { useDuesMutation } from '../hooks/dues-mutation.hook';
import { sumDues } from '../utils/due-total.util';

interface RemindFormProps {
  accountKey: string;
  dues: Due[];
  onDone(): void;
}

/** One row for each bus on which the account owes. */
export function RemindForm({
  accountKey,
  dues,
  onDone,
}: RemindFormProps): ReactElement {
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
        onDone();
      },
      onError: useShowError(),
    },
  );
  return (
    <>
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
    </>
  );
}
