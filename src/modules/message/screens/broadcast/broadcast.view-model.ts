import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices, type Schemas, type User } from '../../../../core';
import {
  useAppNavigation,
  useDiscardGuard,
  useFormatters,
  useScreenParams,
} from '../../../../shared';
import { useDraft } from '../../hooks/draft.hook';
import type { MessageAddress } from '../../message.interface';
import {
  buildAudienceQuery,
  buildBroadcastsQuery,
} from '../../repositories/broadcast.repository';
import { sendDispatchMessage } from '../../services/message-actions.service';

export interface BroadcastOptions {
  target: 'driver' | 'route' | 'all';
  driver?: User;
  route?: Schemas['RouteLabel'];
  isInstruction: boolean;
}

/** Null until the driver or route has been chosen, because an empty address means all drivers. */
function buildAddress({
  target,
  driver,
  route,
}: BroadcastOptions): MessageAddress | null {
  switch (target) {
    case 'driver':
      return driver ? { toDriverId: driver.id } : null;
    case 'route':
      return route ? { toRouteId: route.id } : null;
    case 'all':
      return {};
  }
}

export function useBroadcastViewModel() {
  const services = useServices();
  const navigation = useAppNavigation();
  const format = useFormatters();
  const initialDriver = useScreenParams<'Broadcast'>()?.driver;
  const [options, setOptions] = useState<BroadcastOptions>({
    target: initialDriver ? 'driver' : 'route',
    driver: initialDriver,
    isInstruction: true,
  });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const address = buildAddress(options);
  const audience = useQuery(buildAudienceQuery(services, address));
  const broadcasts = useInfiniteQuery(buildBroadcastsQuery(services));

  const draft = useDraft(async content => {
    const kind = options.isInstruction ? 'instruction' : 'chat';
    const message = await sendDispatchMessage(services, {
      ...content,
      ...address,
      kind,
    });
    setIsSubmitted(false);
    navigation.navigate('BroadcastReceipts', { messageId: message.id });
  });
  useDiscardGuard(!draft.isBlank);

  return {
    options,
    draft,
    audience,
    isBodyMissing: isSubmitted && draft.isBlank,
    sentToday: (broadcasts.data?.pages[0]?.items ?? []).filter(({ message }) =>
      format.toAgencyTime().isSame(message.sentAt, 'day'),
    ),
    updateOptions(changes: Partial<BroadcastOptions>): void {
      setOptions({ ...options, ...changes });
      // This is a different message now, which a lost answer to the last must not stand for.
      draft.setText(draft.text);
    },
    sendBroadcast(): void {
      setIsSubmitted(true);
      if (address && !draft.isBlank) {
        draft.sendText();
      }
    },
  };
}
