import { useInfiniteQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices, type Schemas } from '../../../../core';
import {
  EmptyState,
  FilterChips,
  PagedList,
  Screen,
  useAppNavigation,
} from '../../../../shared';
import { DeletionRequestRow } from '../../components/deletion-request-row.component';
import { buildDeletionListQuery } from '../../repositories/deletion.repository';

type Status = Schemas['DeletionStatus'];

const STATUSES: Status[] = ['received', 'done'];

export function DeletionRequestsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const [status, setStatus] = useState<Status>('received');
  const query = useInfiniteQuery(buildDeletionListQuery(useServices(), status));
  return (
    <Screen title={t('deletion.listTitle')}>
      <PagedList
        query={query}
        header={
          <FilterChips<Status>
            options={STATUSES.map(value => ({
              value,
              label: t(`deletionStatus.${value}`),
            }))}
            value={status}
            onChange={setStatus}
          />
        }
        getKey={request => request.id}
        renderRow={request => (
          <DeletionRequestRow
            request={request}
            onPress={() =>
              navigation.navigate('DeletionRequest', { requestId: request.id })
            }
          />
        )}
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            title={t(`deletion.${status}EmptyTitle`)}
            message={t(`deletion.${status}EmptyMessage`)}
          />
        }
      />
    </Screen>
  );
}
