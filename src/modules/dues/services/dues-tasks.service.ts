import { observeQuery, type SessionTask } from '../../../core';
import { startAlerts, type AlertMode } from '../../notification';
import { subscribeToCurrentShift, type Shift } from '../../shift';
import {
  buildDriverDuesQuery,
  buildRecentAccountsQuery,
} from '../repositories/driver-dues.repository';

function getAlertMode(shift: Shift | null): AlertMode {
  if (shift?.status !== 'active') {
    return 'silent';
  }
  const isDriving = shift.trips.some(trip => trip.status === 'running');
  return isDriving ? 'held' : 'audible';
}

/** Keeps the offline copy of the dues current, whichever screen is open. */
const startDuesCaching: SessionTask = services => {
  const { queryClient } = services;
  const stopDues = observeQuery(queryClient, buildDriverDuesQuery(services));
  const stopAccounts = observeQuery(
    queryClient,
    buildRecentAccountsQuery(services),
  );
  return () => {
    stopDues();
    stopAccounts();
  };
};

const startDriverAlerts: SessionTask = (services, user) =>
  startAlerts(services, user, setMode =>
    subscribeToCurrentShift(services, shift => setMode(getAlertMode(shift))),
  );

const startDispatcherAlerts: SessionTask = (services, user) =>
  startAlerts(services, user, setMode => {
    setMode('audible');
    return () => {};
  });

export const DUES_TASKS = {
  driver: [startDuesCaching, startDriverAlerts],
  dispatcher: [startDispatcherAlerts],
};
