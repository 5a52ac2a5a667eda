import { useTranslation } from 'react-i18next';

import { useCurrentUser, useNowMs, useServices } from '../../../../core';
import {
  openTab,
  useAppNavigation,
  useAwaitWrite,
  useConfirm,
  useFormatters,
  usePermission,
  type QueryState,
} from '../../../../shared';
import {
  endShift,
  startShift,
  useSchedule,
  type Schedule,
  type Shift,
  type ShiftHeader,
} from '../../../shift';

interface TodayViewModel {
  greeting: string;
  date: string;
  query: QueryState<Schedule>;
  handleStart(shift: Shift): Promise<void>;
  handleEnd(shift: Shift): Promise<void>;
  openDetail(shiftId: string): void;
  openClosedShift(shift: ShiftHeader): void;
  openTrip(shiftId: string, tripId: string): void;
  openMessages(): void;
  openNewReport(): void;
}

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour >= 4 && hour < 12) {
    return 'morning';
  }
  return hour >= 12 && hour < 17 ? 'afternoon' : 'evening';
}

export function useTodayViewModel(): TodayViewModel {
  const { t } = useTranslation('today');
  const services = useServices();
  const format = useFormatters();
  const navigation = useAppNavigation();
  const awaitWrite = useAwaitWrite();
  const requestConfirmation = useConfirm();
  const notificationPermission = usePermission('notifications');
  const nowMs = useNowMs();
  const [name = ''] = useCurrentUser().name.split(' ');

  const openDetail = (shiftId: string): void =>
    navigation.navigate('ShiftDetail', { shiftId });
  const openSummary = (shiftId: string): void =>
    navigation.navigate('ShiftSummary', { shiftId });

  async function handleStart(shift: Shift): Promise<void> {
    // Asked first, because an active shift opens the location disclosure. It never blocks a start.
    if (notificationPermission.status === 'undetermined') {
      await notificationPermission.requestPermission().catch(() => undefined);
    }
    if (await awaitWrite(startShift(services, shift.id))) {
      services.adapters.haptics.trigger('success');
    }
  }

  async function confirmEnd({ trips }: Shift): Promise<boolean> {
    const count = trips.filter(trip => trip.status === 'scheduled').length;
    const consequences = [
      trips.some(trip => trip.status === 'running') && t('end.runningTrip'),
      count > 0 && t('end.remainingTrips', { count }),
    ].filter(Boolean);
    return (
      consequences.length === 0 ||
      requestConfirmation({
        title: t('end.title'),
        message: [...consequences, t('end.warning')].join(' '),
        confirmLabel: t('end.confirm'),
        cancelLabel: t('end.cancel'),
        isDestructive: true,
      })
    );
  }

  async function handleEnd(shift: Shift): Promise<void> {
    if (
      (await confirmEnd(shift)) &&
      (await awaitWrite(endShift(services, shift.id)))
    ) {
      openSummary(shift.id);
    }
  }

  return {
    greeting: t(`greeting.${getDayPeriod(format.toAgencyTime(nowMs).hour())}`, {
      name,
    }),
    date: format.formatDate(nowMs),
    query: useSchedule(),
    handleStart,
    handleEnd,
    openDetail,
    openClosedShift: shift =>
      shift.actualStart ? openSummary(shift.id) : openDetail(shift.id),
    openTrip: (shiftId, tripId) =>
      navigation.navigate('Trip', { tripId, shiftId }),
    openMessages: () => openTab(navigation, 'Messages'),
    openNewReport: () => navigation.navigate('NewReport'),
  };
}
