import type { Schemas } from '../../core';

export type Report = Schemas['ReportResponse'];
export type ReportCategory = Schemas['ReportCategory'];
export type ReportStatus = Schemas['ReportStatus'] | 'queued';
export type DisplayedStatus = ReportStatus | 'urgent';
export type InboxSection = 'reports' | 'threads' | 'broadcasts';

/** A row of a list. `id` is null until the server lists the report. */
export interface ReportItem
  extends Pick<
    Report,
    'localId' | 'category' | 'text' | 'createdAt' | 'replies'
  > {
  id: string | null;
  status: ReportStatus;
}
