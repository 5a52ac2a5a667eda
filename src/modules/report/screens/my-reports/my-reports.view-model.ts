import { useInfiniteQuery } from '@tanstack/react-query';

import {
  createWritesSelector,
  useAppSelector,
  useServices,
} from '../../../../core';
import { useAppNavigation, type PagedQuery } from '../../../../shared';
import type { ReportItem } from '../../report.interface';
import { buildOwnReportsQuery } from '../../repositories/report.repository';
import { mergeOwnReports } from '../../utils/report.util';

const selectReportWrites = createWritesSelector('report.create');

export function useMyReportsViewModel() {
  const navigation = useAppNavigation();
  const query = useInfiniteQuery(buildOwnReportsQuery(useServices()));
  const items = mergeOwnReports(
    query.data?.pages.flatMap(page => page.items) ?? [],
    useAppSelector(selectReportWrites),
  );
  // Queued reports are listed even when the server's have never been loaded.
  const data =
    query.data || items.length > 0 ? { pages: [{ items }] } : undefined;
  return {
    reports: { ...query, data } as PagedQuery<ReportItem>,
    openNewReport: () => navigation.navigate('NewReport'),
  };
}
