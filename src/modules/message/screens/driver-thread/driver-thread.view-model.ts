import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../../../core';
import {
  useAppNavigation,
  useDiscardGuard,
  useScreenParams,
} from '../../../../shared';
import { useDraft } from '../../hooks/draft.hook';
import { useThread } from '../../hooks/thread.hook';
import {
  buildOpenShiftQuery,
  buildThreadQuery,
} from '../../repositories/message.repository';
import { sendDispatchMessage } from '../../services/message-actions.service';

export function useDriverThreadViewModel() {
  const services = useServices();
  const navigation = useAppNavigation();
  const { driverId } = useScreenParams<'DriverThread'>();
  const driver = useQuery(buildThreadQuery(services, driverId)).data?.driver;
  const shift = useQuery(buildOpenShiftQuery(services, driver)).data;
  const draft = useDraft(message =>
    sendDispatchMessage(services, { ...message, toDriverId: driverId }),
  );
  useDiscardGuard(!draft.isBlank);

  return {
    driver,
    draft,
    thread: useThread(driverId),
    openShift:
      shift &&
      (() => navigation.navigate('PlannedShift', { shiftId: shift.id })),
    composeInstruction: () => navigation.navigate('Broadcast', { driver }),
  };
}
