import { useCallback, type ReactElement } from 'react';
import { StyleSheet, type ListRenderItem } from 'react-native';
import Animated from 'react-native-reanimated';

import {
  GroupedRow,
  ROW_TRANSITION,
  SPACING,
  useRefreshControl,
} from '../../../../shared';
import { RouteRow } from '../../components/route-row.component';
import { VehicleRow } from '../../components/vehicle-row.component';
import type { BoardItem } from './board.view-model';

interface BoardListProps {
  items: BoardItem[];
  header?: ReactElement;
  empty: ReactElement;
  onRefresh(): Promise<unknown>;
}

function getItemKey(item: BoardItem): string {
  return 'shiftId' in item ? item.shiftId : item.route.id;
}

/** Unlike `ItemList`, it keeps `renderItem` stable, so only a changed item's cell renders again. */
export function BoardList({
  items,
  header,
  empty,
  onRefresh,
}: BoardListProps): ReactElement {
  const lastIndex = items.length - 1;
  const renderItem = useCallback<ListRenderItem<BoardItem>>(
    ({ item, index }) => (
      <GroupedRow isFirst={index === 0} isLast={index === lastIndex}>
        {'shiftId' in item ? (
          <VehicleRow entry={item} />
        ) : (
          <RouteRow group={item} />
        )}
      </GroupedRow>
    ),
    [lastIndex],
  );
  return (
    <Animated.FlatList
      itemLayoutAnimation={ROW_TRANSITION}
      strictMode
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      windowSize={5}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={empty}
      refreshControl={useRefreshControl(onRefresh)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.gutter },
  header: { marginBottom: SPACING.sm },
});
