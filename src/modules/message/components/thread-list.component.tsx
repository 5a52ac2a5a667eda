import { useInfiniteQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  isolateText,
  useCurrentUser,
  useServices,
  type Schemas,
} from '../../../core';
import {
  AppText,
  Avatar,
  Button,
  Column,
  CountBadge,
  EmptyState,
  ListRow,
  PagedList,
  SPACING,
  useAppNavigation,
  useFormatters,
} from '../../../shared';
import { DriverPickerSheet } from '../../fleet';
import { buildThreadsQuery } from '../repositories/message.repository';
import { formatTimeOrDay } from '../utils/thread.util';

function ThreadRow({
  thread: { driver, lastMessage, unreadCount },
}: {
  thread: Schemas['ThreadResponse'];
}): ReactElement {
  const { t } = useTranslation('message');
  const format = useFormatters();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const body = isolateText(lastMessage?.body || t('erased'));
  const sender = lastMessage?.sender ?? driver;
  const name = sender.id === user.id ? t('threads.you') : sender.name;
  return (
    <ListRow
      leading={<Avatar user={driver} />}
      title={driver.name}
      subtitle={
        sender.id === driver.id ? body : t('threads.preview', { name, body })
      }
      trailing={
        <Column align="flex-end" gap={SPACING.xs}>
          <AppText variant="metadata" color="secondary">
            {lastMessage && formatTimeOrDay(format, lastMessage.sentAt)}
          </AppText>
          <CountBadge count={unreadCount} />
        </Column>
      }
      onPress={() =>
        navigation.navigate('DriverThread', { driverId: driver.id })
      }
    />
  );
}

/** Dispatch's conversations with single drivers, the most recent first. */
export function ThreadList(): ReactElement {
  const { t } = useTranslation('message');
  const navigation = useAppNavigation();
  const query = useInfiniteQuery(buildThreadsQuery(useServices()));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <PagedList
        query={query}
        getKey={thread => thread.driver.id}
        renderRow={thread => <ThreadRow thread={thread} />}
        header={
          <Button
            variant="tinted"
            icon="create-outline"
            label={t('threads.newMessage')}
            onPress={() => setIsPickerOpen(true)}
          />
        }
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title={t('threads.emptyTitle')}
            message={t('threads.emptyMessage')}
          />
        }
      />
      <DriverPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={driver =>
          navigation.navigate('DriverThread', { driverId: driver.id })
        }
      />
    </>
  );
}
