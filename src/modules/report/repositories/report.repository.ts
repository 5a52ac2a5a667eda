import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { CURSOR_PAGING, type AppServices, type Schemas } from '../../../core';
import type { Report } from '../report.interface';

const reportKeys = {
  all: ['reports'] as const,
  own: ['reports', 'own'] as const,
  summary: ['reports', 'summary'] as const,
  inbox: (status: string) => ['reports', 'inbox', status] as const,
  detail: (reportId: string) => ['reports', 'detail', reportId] as const,
};

export function buildOwnReportsQuery({ api }: AppServices) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: reportKeys.own,
    queryFn: ({ pageParam: cursor }) =>
      api.get('/reports', { query: { cursor } }),
    // No screen observes this list for long, and offline it cannot be fetched again.
    gcTime: Infinity,
    meta: {
      events: ['report:updated'],
      writeKinds: ['report.create'],
      isPersisted: true,
    },
  });
}

export function buildInboxReportsQuery(
  { api }: AppServices,
  status: Schemas['ReportStatus'],
) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: reportKeys.inbox(status),
    queryFn: ({ pageParam: cursor }) =>
      api.get('/reports', { query: { cursor, status } }),
    meta: { events: ['report:updated'] },
  });
}

export function buildReportSummaryQuery({ api }: AppServices) {
  return queryOptions({
    queryKey: reportKeys.summary,
    queryFn: () => api.get('/reports/summary'),
    meta: { events: ['report:updated'] },
  });
}

export function buildReportQuery({ api }: AppServices, reportId: string) {
  return queryOptions({
    queryKey: reportKeys.detail(reportId),
    queryFn: () =>
      api.get('/reports/{report_id}', { path: { report_id: reportId } }),
    meta: { events: ['report:updated'] },
  });
}

function cacheReport({ queryClient }: AppServices, report: Report): void {
  queryClient.setQueryData(reportKeys.detail(report.id), report);
  queryClient.invalidateQueries({ queryKey: reportKeys.all });
}

export async function replyToReport(
  services: AppServices,
  reportId: string,
  body: Schemas['ReportReplyCreate'],
): Promise<void> {
  const report = await services.api.post('/reports/{report_id}/replies', {
    path: { report_id: reportId },
    body,
  });
  cacheReport(services, report);
}

export async function resolveReport(
  services: AppServices,
  reportId: string,
): Promise<void> {
  const report = await services.api.post('/reports/{report_id}/resolve', {
    path: { report_id: reportId },
  });
  cacheReport(services, report);
}
