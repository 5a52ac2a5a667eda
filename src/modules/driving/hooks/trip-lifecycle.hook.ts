import { useTranslation } from 'react-i18next';

import { useServices } from '../../../core';
import {
  showToast,
  useAppNavigation,
  useAwaitWrite,
  useConfirm,
} from '../../../shared';
import { selectNextStopIndex, selectProgress } from '../../guidance';
import { endTrip, startTrip } from '../../trip';
import type { TripActions, TripDetails } from '../driving.interface';

export function useTripLifecycle({
  shift,
  trip,
  route,
}: TripDetails): Pick<TripActions, 'startTrip' | 'endTrip'> {
  const { t } = useTranslation('driving');
  const services = useServices();
  const navigation = useAppNavigation();
  const awaitWrite = useAwaitWrite();
  const requestConfirmation = useConfirm();

  async function confirmEnd(): Promise<boolean> {
    const state = services.store.getState();
    const stopCount = route.stops.length;
    return (
      selectProgress(state).arrivedStopIndex === stopCount - 1 ||
      requestConfirmation({
        title: t('end.title'),
        message: t('end.message', {
          count: stopCount - selectNextStopIndex(state, route.geometry),
        }),
        confirmLabel: t('end.action'),
        cancelLabel: t('end.cancel'),
        isDestructive: true,
      })
    );
  }

  return {
    startTrip: () => awaitWrite(startTrip(services, trip)),
    async endTrip() {
      if (
        !(await confirmEnd()) ||
        !(await awaitWrite(endTrip(services, trip)))
      ) {
        return;
      }
      showToast('success', t('end.done', { seq: trip.seq }));
      const nextTrip = shift.trips.find(({ status }) => status === 'scheduled');
      if (nextTrip) {
        navigation.setParams({ shiftId: shift.id, tripId: nextTrip.id });
      }
    },
  };
}
