import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button.component';
import { ListGroup } from './card.component';
import type { PagedQuery } from './paged-list.component';
import { SearchField } from './search-field.component';
import { Sheet, type SheetProps } from './sheet.component';
import { Skeleton } from './skeleton.component';
import { ErrorState, NoResults } from './state-view.component';

interface PickerSheetProps<Item>
  extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  query: PagedQuery<Item>;
  searchText: string;
  onSearchTextChange(text: string): void;
  /** Shown under the search field. */
  filters?: ReactNode;
  /** A keyed `ListRow`. */
  renderRow(item: Item): ReactNode;
  /** Shown when there is nothing to pick and no search. */
  empty: ReactElement;
}

/** A searchable list of server records to choose from. */
export function PickerSheet<Item>({
  query,
  searchText,
  onSearchTextChange,
  filters,
  renderRow,
  empty,
  ...sheetProps
}: PickerSheetProps<Item>): ReactElement {
  const { t } = useTranslation();
  const items = query.data?.pages.flatMap(page => page.items);

  function renderItems(): ReactElement {
    if (items === undefined) {
      return query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <Skeleton />
      );
    }
    if (items.length === 0) {
      return searchText ? <NoResults /> : empty;
    }
    return <ListGroup>{items.map(renderRow)}</ListGroup>;
  }

  return (
    <Sheet isTall {...sheetProps}>
      <SearchField onSearch={onSearchTextChange} />
      {filters}
      {renderItems()}
      {query.hasNextPage && (
        <Button
          variant="tinted"
          label={t('actions.showMore')}
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Sheet>
  );
}
