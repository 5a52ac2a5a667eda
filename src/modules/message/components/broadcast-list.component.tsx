import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../core';
import { EmptyState, PagedList, useAppNavigation } from '../../../shared';
import { buildBroadcastsQuery } from '../repositories/broadcast.repository';
import { BroadcastRow } from './broadcast-summary.component';

export function BroadcastList(): ReactElement {
  const { t } = useTranslation('message');
  const navigation = useAppNavigation();
  return (
    <PagedList
      query={useInfiniteQuery(buildBroadcastsQuery(useServices()))}
      getKey={broadcast => broadcast.message.id}
      renderRow={broadcast => <BroadcastRow broadcast={broadcast} />}
      empty={
        <EmptyState
          icon="megaphone-outline"
          title={t('broadcast.emptyTitle')}
          message={t('broadcast.emptyMessage')}
          action={{
            label: t('broadcast.create'),
            onPress: () => navigation.navigate('Broadcast'),
          }}
        />
      }
    />
  );
}
