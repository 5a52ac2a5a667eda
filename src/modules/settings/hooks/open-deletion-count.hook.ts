import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../../core';
import { buildDeletionSummaryQuery } from '../repositories/deletion.repository';

export function useOpenDeletionCount(): number {
  return (
    useQuery(buildDeletionSummaryQuery(useServices())).data?.openCount ?? 0
  );
}
