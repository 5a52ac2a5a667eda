import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../shared';
import type { BoardEntry, BoardRoute } from '../board.interface';

interface EntryText {
  getBusName(bus: { fleetNo: string }): string;
  getTitle(entry: BoardEntry): string;
  getDestination(route: BoardRoute): string;
  getStatusLabel(entry: BoardEntry): string;
  getReportText(entry: BoardEntry): string | null;
  /** What the bus is doing, or why it needs attention. */
  getSituation(entry: BoardEntry): string;
}

export function useEntryText(): EntryText {
  const { t } = useTranslation(['board', 'common', 'trip']);
  const format = useFormatters();

  const text: EntryText = {
    getBusName: ({ fleetNo }) => t('common:busName', { fleetNo }),
    getTitle: entry =>
      format.joinParts(text.getBusName(entry), entry.driverName.split(' ')[0]),
    getDestination: route =>
      t('trip:destination', {
        name: format.formatName({
          name: route.destinationName,
          nameAr: route.destinationNameAr,
        }),
      }),
    getStatusLabel: ({ status, delaySec }) =>
      status === 'late' || status === 'early' || status === 'onTime'
        ? t(`trip:delay.${status}`, {
            duration: format.formatDuration(Math.abs(delaySec)),
          })
        : t(`status.${status}`),
    getReportText: ({ reportCategory, reportedAt }) =>
      reportCategory &&
      reportedAt &&
      t(`reported.${reportCategory}`, { time: format.formatTime(reportedAt) }),
    getSituation(entry) {
      const time = format.formatTime(entry.tripPlannedStart);
      const { load, capacity } = entry;
      switch (entry.status) {
        case 'noSignal':
          return t(
            entry.recordedAt ? 'situation.lastSeen' : 'situation.neverSeen',
            {
              age: format.formatAge((entry.silentMinutes ?? 0) * 60_000),
            },
          );
        case 'notStarted':
          return t(
            entry.startedAt ? 'situation.tripDue' : 'situation.shiftDue',
            { time },
          );
        case 'waiting':
          return t(
            entry.startedAt ? 'situation.nextTrip' : 'situation.shiftStarts',
            { time },
          );
        case 'finished':
          return t('situation.finished');
        case 'overCapacity':
          return t('situation.overCapacity', { load, capacity });
        default:
          return format.joinParts(
            t('situation.load', { load }),
            text.getDestination(entry.route),
          );
      }
    },
  };
  return text;
}
