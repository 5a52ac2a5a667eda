import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';

import {
  AppText,
  Column,
  EmptyState,
  GroupedRow,
  QueryView,
  Screen,
  SectionHeader,
  useFormatters,
  useRefreshControl,
} from '../../../../shared';
import { NotificationBell } from '../../../notification';
import { DriverDueRow } from '../../components/driver-due-row.component';
import { NotificationFilterBanner } from '../../components/notification-filter-banner.component';
import { OverdueCard } from '../../components/overdue-card.component';
import type { DriverDue } from '../../dues.interface';
import { styles } from './driver-dues.style';
import { useDriverDuesViewModel } from './driver-dues.view-model';

const JUST_NOW_MS = 90_000;

export function DriverDuesScreen(): ReactElement {
  const { t } = useTranslation('dues');
  const format = useFormatters();
  const viewModel = useDriverDuesViewModel();
  const { cacheAgeMs, fleetNo, query } = viewModel;
  const refreshControl = useRefreshControl(query.refetch);

  function renderList(dues: DriverDue[]): ReactElement {
    const sections = [
      { title: t('overdue'), data: dues.filter(due => due.isOverdue) },
      { title: t('driver.recent'), data: dues.filter(due => !due.isOverdue) },
    ];
    return (
      <SectionList
        sections={sections.filter(section => section.data.length > 0)}
        stickySectionHeadersEnabled={false}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <SectionHeader title={section.title} />
          </View>
        )}
        renderItem={({ item, index, section }) => (
          <GroupedRow
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
          >
            <DriverDueRow due={item} />
          </GroupedRow>
        )}
        ListHeaderComponent={
          <Column>
            {viewModel.isFiltered && (
              <NotificationFilterBanner
                onClear={viewModel.clearNotificationFilter}
              />
            )}
            {dues.length > 0 && <OverdueCard dues={dues} />}
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            icon="checkmark-done-outline"
            tone="success"
            title={t('driver.emptyTitle')}
            message={t('driver.emptyMessage')}
          />
        }
        ListFooterComponent={
          cacheAgeMs === undefined ? undefined : (
            <AppText
              variant="metadata"
              color="secondary"
              align="center"
              style={styles.footer}
            >
              {cacheAgeMs < JUST_NOW_MS
                ? t('driver.updatedNow')
                : t('driver.updated', { age: format.formatAge(cacheAgeMs) })}
            </AppText>
          )
        }
      />
    );
  }

  return (
    <Screen
      title={t('title')}
      subtitle={
        fleetNo ? t('driver.busSubtitle', { fleetNo }) : t('driver.ownSubtitle')
      }
      actions={<NotificationBell />}
    >
      <QueryView query={query} skeletonCardHeight={124}>
        {renderList}
      </QueryView>
    </Screen>
  );
}
