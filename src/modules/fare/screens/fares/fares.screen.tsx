import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Banner,
  Button,
  EmptyState,
  FilterChips,
  ItemList,
  QueryView,
  RouteBadge,
  Screen,
  SPACING,
  useFormatters,
} from '../../../../shared';
import { DuesBanner } from '../../../dues';
import { AddFareSheet } from '../../components/add-fare/add-fare-sheet.component';
import { FareRow } from '../../components/fare-row.component';
import { FareSummaryCard } from '../../components/fare-summary-card.component';
import { VoidFareSheet } from '../../components/void-fare-sheet.component';
import { useFaresViewModel, type FareFilter } from './fares.view-model';

const FILTERS: FareFilter[] = ['all', 'paid', 'pending'];

export function FaresScreen(): ReactElement {
  const { t } = useTranslation('fare');
  const format = useFormatters();
  const viewModel = useFaresViewModel();
  const { filter, hasFares, routeVersion, summary, trip, voiding } = viewModel;
  const lastStop = routeVersion?.stops.at(-1);
  const fares = viewModel.getFares(filter);

  const header = hasFares && (
    <>
      <FareSummaryCard
        caption={t('tripFareCount', { count: summary.count })}
        summary={summary}
      />
      {summary.pendingCount === 0 ? (
        <DuesBanner />
      ) : (
        <Banner
          icon="wallet"
          text={t('pendingBanner', { count: summary.pendingCount })}
          onPress={
            filter === 'pending'
              ? undefined
              : () => viewModel.setFilter('pending')
          }
        />
      )}
      <FilterChips
        value={filter}
        onChange={viewModel.setFilter}
        options={FILTERS.map(value => ({
          value,
          label: t(`filters.${value}`),
          count: viewModel.getFares(value).length,
        }))}
      />
    </>
  );

  return (
    <Screen
      title={t('title')}
      subtitle={
        trip &&
        lastStop &&
        t('subtitle', {
          seq: trip.seq,
          destination: format.formatName(lastStop),
        })
      }
      actions={routeVersion && <RouteBadge route={routeVersion.route} />}
      footer={
        viewModel.canAddFare && (
          <Button
            icon="add"
            label={t('addFare')}
            onPress={() => viewModel.setIsAdding(true)}
          />
        )
      }
    >
      <QueryView query={viewModel.query} skeletonCardHeight={160}>
        {() => (
          <ItemList
            header={header}
            items={fares}
            getKey={fare => fare.localId}
            onRefresh={viewModel.query.refetch}
            renderRow={fare => (
              <FareRow
                fare={fare}
                onPress={
                  viewModel.canVoidFare(fare)
                    ? () => viewModel.openVoidSheet(fare)
                    : undefined
                }
              />
            )}
            footer={
              fares.some(viewModel.canVoidFare) ? (
                <AppText
                  variant="metadata"
                  color="muted"
                  align="center"
                  style={styles.hint}
                >
                  {t('void.hint')}
                </AppText>
              ) : null
            }
            empty={
              <EmptyState
                icon="receipt-outline"
                title={t(hasFares ? 'empty.filteredTitle' : 'empty.title')}
                message={t(
                  hasFares ? 'empty.filteredMessage' : 'empty.message',
                )}
              />
            }
          />
        )}
      </QueryView>
      <AddFareSheet
        isOpen={viewModel.isAdding}
        tripId={viewModel.tripId}
        onClose={() => viewModel.setIsAdding(false)}
      />
      {voiding && (
        <VoidFareSheet
          key={voiding.fare.localId}
          {...voiding}
          onClose={viewModel.closeVoidSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { marginTop: SPACING.gap } });
