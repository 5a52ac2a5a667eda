import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FilterChips,
  PagedList,
  Screen,
  SearchField,
  type PagedQuery,
} from '../../../shared';
import type { FleetFilter } from '../fleet.interface';
import { FleetEmptyState } from './fleet-empty-state.component';

type ListScope = 'active' | 'inactive' | 'dispatchers';

interface FleetListScreenProps<Item, Scope> {
  kind: 'driver' | 'vehicle';
  scopes: readonly Scope[];
  viewModel: {
    query: PagedQuery<Item>;
    filter: FleetFilter;
    scope: Scope;
    setScope: (scope: NoInfer<Scope>) => void;
    setSearch(text: string): void;
    openEditor(): void;
  };
  renderRow(item: Item): ReactNode;
}

export function FleetListScreen<
  Item extends { id: string },
  Scope extends ListScope,
>({
  kind,
  scopes,
  viewModel,
  renderRow,
}: FleetListScreenProps<Item, Scope>): ReactElement {
  const { t } = useTranslation('fleet');
  const { query, filter, scope } = viewModel;
  const getScopeLabel = (value: ListScope): string => t(`filters.${value}`);
  // The empty state has its own Add button.
  const isListEmpty =
    filter.active && !filter.search && query.data?.pages[0]?.items.length === 0;
  return (
    <Screen
      title={t(`${kind}.listTitle`)}
      footer={
        !isListEmpty && (
          <Button
            icon="add"
            label={t(`${kind}.add`)}
            onPress={viewModel.openEditor}
          />
        )
      }
    >
      <PagedList
        query={query}
        getKey={item => item.id}
        renderRow={renderRow}
        header={
          <>
            <SearchField
              placeholder={t(`${kind}.search`)}
              onSearch={viewModel.setSearch}
            />
            <FilterChips
              options={scopes.map(value => ({
                value,
                label: getScopeLabel(value),
              }))}
              value={scope}
              onChange={viewModel.setScope}
            />
          </>
        }
        empty={<FleetEmptyState kind={kind} filter={filter} />}
      />
    </Screen>
  );
}
