import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../../core';
import { EmptyState, PagedList, Screen } from '../../../../shared';
import { ShiftRow } from '../../components/shift-row.component';
import { buildFlaggedShiftsQuery } from '../../repositories/planner.repository';

export function FlaggedShiftsScreen(): ReactElement {
  const { t } = useTranslation('planner');
  const query = useInfiniteQuery(buildFlaggedShiftsQuery(useServices()));
  return (
    <Screen title={t('flagged.title')} subtitle={t('flagged.subtitle')}>
      <PagedList
        query={query}
        getKey={shift => shift.id}
        renderRow={shift => <ShiftRow shift={shift} />}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            tone="success"
            title={t('flagged.emptyTitle')}
            message={t('flagged.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
