import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  IconButton,
  NoResults,
  PagedList,
  Screen,
  SearchField,
  useAppNavigation,
} from '../../../../shared';
import { RouteRow } from '../../components/route-row.component';
import { useRouteSearch } from '../../hooks/route-search.hook';

export function RoutesScreen(): ReactElement {
  const { t } = useTranslation('route');
  const navigation = useAppNavigation();
  const { query, searchText, setSearchText } = useRouteSearch();
  const hasNoRoutes =
    !searchText &&
    !query.isPlaceholderData &&
    query.data?.pages[0]?.items.length === 0;
  const importAction = {
    label: t('gtfs.title'),
    icon: 'cloud-upload-outline',
    onPress: () => navigation.navigate('GtfsImport'),
  } as const;
  return (
    <Screen
      title={t('list.title')}
      actions={!hasNoRoutes && <IconButton {...importAction} />}
      footer={
        <Button
          icon="add"
          label={t('list.add')}
          onPress={() => navigation.navigate('RouteEditor')}
        />
      }
    >
      <PagedList
        query={query}
        getKey={route => route.id}
        header={
          !hasNoRoutes && (
            <SearchField
              placeholder={t('list.searchPlaceholder')}
              onSearch={setSearchText}
            />
          )
        }
        renderRow={route => (
          <RouteRow
            route={route}
            onPress={() =>
              navigation.navigate('RouteEditor', { routeId: route.id })
            }
          />
        )}
        empty={
          hasNoRoutes ? (
            <EmptyState
              icon="git-branch-outline"
              title={t('list.emptyTitle')}
              message={t('list.emptyMessage')}
              action={importAction}
            />
          ) : (
            <NoResults />
          )
        }
      />
    </Screen>
  );
}
