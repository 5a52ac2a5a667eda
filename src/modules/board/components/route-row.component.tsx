import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Column,
  ListRow,
  RouteBadge,
  SPACING,
  StatusChip,
  Touchable,
  useAppNavigation,
  useFormatters,
} from '../../../shared';
import { useEntryText } from '../hooks/entry-text.hook';
import type { RouteGroup } from '../utils/route-spacing.util';
import { RouteStrip } from './route-strip.component';

export function RouteRow({ group }: { group: RouteGroup }): ReactElement {
  const { t } = useTranslation('board');
  const navigation = useAppNavigation();
  const { route, entries, isBunched } = group;
  const attentionCount = entries.filter(entry => entry.needsAttention).length;
  return (
    <Touchable
      onPress={() => navigation.navigate('BoardRoute', { routeId: route.id })}
    >
      <ListRow
        hasChevron={!isBunched}
        leading={<RouteBadge route={route} />}
        title={useEntryText().getDestination(route)}
        subtitle={useFormatters().joinParts(
          t('busCount', { count: entries.length }),
          attentionCount > 0 && t('route.attention', { count: attentionCount }),
        )}
        trailing={
          isBunched && <StatusChip label={t('route.bunching')} tone="warning" />
        }
      />
      <Column style={styles.strip}>
        <RouteStrip group={group} />
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap },
});
