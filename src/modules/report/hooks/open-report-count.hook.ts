import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../../core';
import { buildReportSummaryQuery } from '../repositories/report.repository';

/** For dispatchers. */
export function useOpenReportCount(): number {
  return useQuery(buildReportSummaryQuery(useServices())).data?.openCount ?? 0;
}
