import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PickerSheet } from '../../../shared';
import { useRouteSearch } from '../hooks/route-search.hook';
import type { RouteSummary } from '../repositories/route.repository';
import { RouteRow } from './route-row.component';

interface RoutePickerSheetProps {
  isOpen: boolean;
  /** Also called after `onSelect`. */
  onClose(): void;
  onSelect(route: RouteSummary): void;
  selectedRouteId?: string | null;
  excludedRouteId?: string;
  title?: string;
}

export function RoutePickerSheet({
  onSelect,
  selectedRouteId,
  excludedRouteId,
  title,
  ...sheetProps
}: RoutePickerSheetProps): ReactElement {
  const { t } = useTranslation('route');
  const { query, searchText, setSearchText } = useRouteSearch();
  return (
    <PickerSheet
      {...sheetProps}
      title={title ?? t('picker.title')}
      query={query}
      searchText={searchText}
      onSearchTextChange={setSearchText}
      renderRow={route =>
        route.id !== excludedRouteId && (
          <RouteRow
            key={route.id}
            route={route}
            isSelected={route.id === selectedRouteId}
            onPress={() => {
              onSelect(route);
              sheetProps.onClose();
            }}
          />
        )
      }
      empty={
        <EmptyState
          icon="git-branch-outline"
          title={t('list.emptyTitle')}
          message={t('picker.emptyMessage')}
        />
      }
    />
  );
}
