import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Banner,
  Card,
  Column,
  createStyles,
  IconButton,
  ListGroup,
  QueryView,
  RADIUS,
  Row,
  Screen,
  ScrollContent,
  SectionHeader,
  SIZE,
  SPACING,
  Touchable,
  useFormatters,
} from '../../../../shared';
import { LadderRow } from '../../components/ladder-row.component';
import { RouteStrip } from '../../components/route-strip.component';
import { VehicleRow } from '../../components/vehicle-row.component';
import { VehicleStatusChip } from '../../components/vehicle-status-chip.component';
import { useEntryText } from '../../hooks/entry-text.hook';
import type { BusOnRoute } from '../../utils/route-spacing.util';
import { useBoardRouteViewModel } from './board-route.view-model';

interface BusCardProps {
  bus: BusOnRoute;
  onPress(shiftId: string): void;
}

function BusCard({
  bus: { entry, gapSec, isBunched },
  onPress,
}: BusCardProps): ReactElement {
  const { t } = useTranslation('board');
  const styles = useStyles();
  const format = useFormatters();
  const text = useEntryText();
  const gapText =
    gapSec !== null &&
    (isBunched
      ? t('route.bunched')
      : t('route.gap', { duration: format.formatDuration(gapSec) }));
  return (
    <Touchable
      onPress={() => onPress(entry.shiftId)}
      style={[styles.bus, isBunched && styles.bunched]}
    >
      <Column flex={1} gap={0}>
        <AppText variant="title">{text.getTitle(entry)}</AppText>
        <AppText variant="metadata" color={isBunched ? 'warning' : 'secondary'}>
          {gapText ||
            (entry.status === 'noSignal'
              ? text.getSituation(entry)
              : t('situation.load', { load: entry.load }))}
        </AppText>
      </Column>
      <VehicleStatusChip entry={entry} />
    </Touchable>
  );
}

export function BoardRouteScreen(): ReactElement {
  const { t } = useTranslation('board');
  const styles = useStyles();
  const format = useFormatters();
  const {
    query,
    group,
    ladderItems,
    otherEntries,
    openMap,
    openRoute,
    openVehicle,
  } = useBoardRouteViewModel();
  const returnRouteId = query.data?.returnRouteId;
  return (
    <Screen
      title={t('route.title', { code: query.data?.code ?? '' })}
      subtitle={query.data && format.formatName(query.data)}
      actions={
        <>
          {returnRouteId && (
            <IconButton
              icon="swap-vertical-outline"
              label={t('route.otherDirection')}
              onPress={() => openRoute(returnRouteId)}
            />
          )}
          {group && (
            <IconButton
              icon="map-outline"
              label={t('map.expand')}
              onPress={openMap}
            />
          )}
        </>
      }
    >
      <QueryView query={query}>
        {({ stops, color }) => (
          <ScrollContent onRefresh={query.refetch}>
            {group ? (
              <Card>
                <Row justify="space-between">
                  <AppText variant="title">{t('route.spacing')}</AppText>
                  <AppText variant="metadata" color="secondary">
                    {t('busCount', { count: group.buses.length })}
                  </AppText>
                </Row>
                <RouteStrip group={group} stops={stops} />
              </Card>
            ) : (
              <Banner
                icon="bus-outline"
                tone="primary"
                text={t('route.empty')}
              />
            )}
            {group?.isBunched && (
              <Banner
                icon="alert-circle-outline"
                text={t('route.bunchingAdvice')}
              />
            )}
            <Card style={styles.ladder}>
              {ladderItems.map(item =>
                'entry' in item ? (
                  <LadderRow
                    key={item.entry.shiftId}
                    color={color}
                    busStatus={item.entry.status}
                  >
                    <BusCard bus={item} onPress={openVehicle} />
                  </LadderRow>
                ) : (
                  <LadderRow
                    key={item.id}
                    color={color}
                    isFirst={item === stops[0]}
                    isLast={item === stops.at(-1)}
                  >
                    <AppText color="secondary">
                      {format.formatName(item)}
                    </AppText>
                  </LadderRow>
                ),
              )}
            </Card>
            {otherEntries.length > 0 && (
              <>
                <SectionHeader title={t('route.otherBuses')} />
                <ListGroup>
                  {otherEntries.map(entry => (
                    <VehicleRow key={entry.shiftId} entry={entry} />
                  ))}
                </ListGroup>
              </>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ladder: { gap: 0, paddingHorizontal: 0, paddingVertical: SPACING.sm },
  bus: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.touch,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.gap,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  bunched: {
    borderColor: colors.bannerBorder,
    backgroundColor: colors.bannerSurface,
  },
}));
