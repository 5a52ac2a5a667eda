import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  QueryView,
  Screen,
  ScrollContent,
} from '../../../../shared';
import { DuesBanner } from '../../../dues';
import { LocationOffBanner } from '../../../guidance';
import {
  NotificationBell,
  NotificationsOffBanner,
} from '../../../notification';
import { ActiveShiftStatistics } from '../../components/active-shift-statistics.component';
import { ClosedShiftRow } from '../../components/closed-shift-row.component';
import { ContactRows } from '../../components/contact-rows.component';
import { ShiftCard } from '../../components/shift-card.component';
import { UpcomingShifts } from '../../components/upcoming-shifts.component';
import { useTodayViewModel } from './today.view-model';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation('today');
  const viewModel = useTodayViewModel();
  const { query, openDetail } = viewModel;
  return (
    <Screen
      isLarge
      title={viewModel.greeting}
      subtitle={viewModel.date}
      actions={<NotificationBell />}
    >
      <QueryView query={query} skeletonCardHeight={270}>
        {({ currentShift: shift, closedShift, upcomingShifts }) => (
          <ScrollContent onRefresh={query.refetch}>
            <NotificationsOffBanner />
            {shift?.status === 'active' && <LocationOffBanner />}
            {closedShift && shift?.status !== 'active' && (
              <ClosedShiftRow
                shift={closedShift}
                onPress={() => viewModel.openClosedShift(closedShift)}
              />
            )}
            {shift ? (
              <ShiftCard
                shift={shift}
                onOpenDetail={() => openDetail(shift.id)}
                onOpenTrip={tripId => viewModel.openTrip(shift.id, tripId)}
                onStart={() => viewModel.handleStart(shift)}
                onEnd={() => viewModel.handleEnd(shift)}
              />
            ) : (
              <EmptyState
                icon="cafe-outline"
                title={t(
                  closedShift?.actualStart
                    ? 'empty.titleAfterShift'
                    : 'empty.title',
                )}
                message={t('empty.message')}
                action={{
                  label: t('empty.action'),
                  icon: 'chatbubbles-outline',
                  onPress: viewModel.openMessages,
                }}
              />
            )}
            <DuesBanner />
            {shift?.status === 'active' && (
              <ActiveShiftStatistics shift={shift} />
            )}
            <ContactRows
              hasShift={shift !== null}
              onOpenMessages={viewModel.openMessages}
              onReport={viewModel.openNewReport}
            />
            {upcomingShifts.length > 0 && (
              <UpcomingShifts shifts={upcomingShifts} onPress={openDetail} />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
