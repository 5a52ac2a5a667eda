import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../../core';
import { PagedList, Screen } from '../../../../shared';
import { NoHistory } from '../../components/no-history.component';
import { PastShiftRow } from '../../components/past-shift-row.component';
import { buildPastShiftsQuery } from '../../repositories/profile.repository';

const PAGE_SIZE = 20;

export function ShiftHistoryScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const query = useInfiniteQuery(
    buildPastShiftsQuery(useServices(), PAGE_SIZE),
  );
  return (
    <Screen title={t('history.title')}>
      <PagedList
        query={query}
        getKey={shift => shift.id}
        renderRow={shift => <PastShiftRow shift={shift} />}
        empty={<NoHistory list="history" />}
      />
    </Screen>
  );
}
