import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Column,
  EmptyState,
  FilterChips,
  NoResults,
  QueryView,
  Screen,
  ScrollContent,
  SPACING,
} from '../../../../shared';
import { NotificationBell } from '../../../notification';
import { FleetMap } from '../../components/map/fleet-map.component';
import { SetupGuide } from '../../components/setup-guide.component';
import { SummaryCard } from '../../components/summary-card.component';
import type { Board } from '../../hooks/board.hook';
import { BoardList } from './board-list.component';
import { useBoardViewModel } from './board.view-model';

export function BoardScreen(): ReactElement {
  const { t } = useTranslation('board');
  const model = useBoardViewModel();
  const { query, search } = model;

  function renderHeader({ entries, flaggedShiftCount }: Board): ReactElement {
    return (
      <Column gap={SPACING.sm}>
        <Column>
          <SummaryCard {...model.summary} />
          {flaggedShiftCount > 0 && (
            <Banner
              icon="flag-outline"
              text={t('flagged', { count: flaggedShiftCount })}
              onPress={model.openFlaggedShifts}
            />
          )}
          <FleetMap
            entries={model.mapEntries}
            onExpand={model.openMap}
            onBusPress={model.openVehicle}
          />
        </Column>
        {entries.length > 0 && (
          <FilterChips
            options={model.filterOptions}
            value={model.filter}
            onChange={model.setFilter}
          />
        )}
      </Column>
    );
  }

  function renderEmptyState({ entries }: Board): ReactElement {
    if (search.isOpen) {
      return <NoResults />;
    }
    return entries.length > 0 ? (
      <EmptyState
        icon="checkmark-circle-outline"
        tone="success"
        title={t('allClear.title')}
        message={t('allClear.message')}
      />
    ) : (
      <EmptyState
        icon="bus-outline"
        title={t('noBuses.title')}
        message={t('noBuses.message')}
        action={{
          label: t('setup.hasShift.action'),
          icon: 'add',
          onPress: model.openPlanner,
        }}
      />
    );
  }

  const canSearch = search.isOpen || Boolean(query.data?.entries.length);
  return (
    <Screen
      title={t('title')}
      subtitle={model.subtitle}
      isLive={!query.error}
      search={canSearch ? search : undefined}
      searchPlaceholder={t('searchHint')}
      actions={<NotificationBell variant="plain" />}
    >
      <QueryView query={query} skeletonCardHeight={280}>
        {board =>
          board.setup.hasShift ? (
            <BoardList
              items={model.items}
              header={search.isOpen ? undefined : renderHeader(board)}
              empty={renderEmptyState(board)}
              onRefresh={query.refetch}
            />
          ) : (
            <ScrollContent onRefresh={query.refetch}>
              <SetupGuide setup={board.setup} />
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}
