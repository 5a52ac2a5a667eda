import type { QueueItem } from '../../../core';
import type { IconName } from '../../../shared';
import type {
  DisplayedStatus,
  Report,
  ReportCategory,
  ReportItem,
} from '../report.interface';

export const CATEGORY_ICONS: Record<ReportCategory, IconName> = {
  breakdown: 'construct-outline',
  accident: 'car-outline',
  delay: 'time-outline',
  passenger_incident: 'people-outline',
  other: 'ellipsis-horizontal',
};

/** The queued reports that the server does not list yet, then the stored ones; newest first. */
export function mergeOwnReports(
  reports: Report[],
  writes: QueueItem<'report.create'>[],
): ReportItem[] {
  const storedLocalIds = new Set(reports.map(report => report.localId));
  const queuedReports = writes
    .filter(({ body }) => !storedLocalIds.has(body.localId))
    .map(
      ({ body, status }): ReportItem => ({
        id: null,
        localId: body.localId,
        category: body.category,
        text: body.text ?? '',
        createdAt: body.recordedAt,
        replies: [],
        status: status === 'waiting' ? 'queued' : 'open',
      }),
    );
  return [...queuedReports.reverse(), ...reports];
}

export function getDisplayedStatus(report: Report): DisplayedStatus {
  return report.isUrgent ? 'urgent' : report.status;
}
