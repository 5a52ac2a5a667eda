import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Banner,
  createStyles,
  SPACING,
  SyncBanner,
  useAppNavigation,
  useToastOffset,
} from '../../../shared';
import { AddFareSheet } from '../../fare';
import { LocationOffBanner } from '../../guidance';
import { InstructionCard } from '../../message';
import type {
  CameraMode,
  TripActions,
  TripDetails,
} from '../driving.interface';
import { useKeepAwake } from '../hooks/keep-awake.hook';
import { useIsInstructionPrioritized } from '../hooks/layout.hook';
import { useMapAvailability } from '../hooks/map-availability.hook';
import { useTripLifecycle } from '../hooks/trip-lifecycle.hook';
import { CountdownCard } from './countdown-card.component';
import { LiveMap } from './map/live-map.component';
import { MapControls, MIN_CONTROLS_HEIGHT } from './map/map-controls.component';
import { TrafficChip } from './map/traffic-chip.component';
import { DeparturePanel } from './panel/departure-panel.component';
import { RunningPanel } from './panel/running-panel.component';
import { StatusCard } from './status-card.component';
import { StopListSheet } from './stops/stop-list-sheet.component';

/** The followed bus sits below the middle of the uncovered map, to show more road ahead. */
const FOLLOW_OFFSET_FRACTION = 0.4;
/** Keeps the whole route clear of the map's buttons, where the map is tall enough. */
const CONTROLS_MARGIN_PT = 88;

/** The full-screen view of a scheduled or running trip. Only its children re-render on a fix. */
export function LiveTrip({ details }: { details: TripDetails }): ReactElement {
  const { shift, trip, route } = details;
  const { t } = useTranslation('driving');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const isRunning = trip.status === 'running';
  const isShiftActive = shift.status === 'active';
  const { isMapUnavailable, markTilesLoaded } = useMapAvailability();
  const [openSheet, setOpenSheet] = useState<'fare' | 'stops' | null>(null);
  const [selectedMode, setSelectedMode] = useState<CameraMode | null>(null);
  const [heights, setHeights] = useState({
    screen: windowHeight,
    header: 0,
    panel: 0,
  });
  const lifecycle = useTripLifecycle(details);
  const isInstructionPrioritized = useIsInstructionPrioritized();
  useKeepAwake(isShiftActive);
  useToastOffset(heights.header + SPACING.sm);

  const cameraMode = selectedMode ?? (isRunning ? 'follow' : 'overview');
  const mapHeight = Math.max(
    0,
    heights.screen - heights.header - heights.panel,
  );
  const followOffset =
    cameraMode === 'overview' ? 0 : mapHeight * FOLLOW_OFFSET_FRACTION;
  const closeSheet = (): void => setOpenSheet(null);
  const measureHeight =
    (name: keyof typeof heights) =>
    ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
      setHeights(previous => ({ ...previous, [name]: layout.height }));
  const actions: TripActions = {
    endTrip: lifecycle.endTrip,
    startTrip() {
      setSelectedMode(null);
      lifecycle.startTrip();
    },
    addFare: () => setOpenSheet('fare'),
    openFares() {
      closeSheet();
      navigation.navigate('Fares', { shiftId: shift.id, tripId: trip.id });
    },
    openStopList: () => setOpenSheet('stops'),
  };

  return (
    <View style={styles.screen} onLayout={measureHeight('screen')}>
      <LiveMap
        details={details}
        cameraMode={cameraMode}
        padding={{
          top: Math.round(heights.header + followOffset),
          bottom: Math.round(heights.panel),
        }}
        overviewMarginPt={Math.min(
          CONTROLS_MARGIN_PT,
          Math.round(mapHeight / 5),
        )}
        onTilesLoaded={markTilesLoaded}
        onUserPan={() => setSelectedMode('free')}
      />
      <View
        style={[
          styles.header,
          isInstructionPrioritized && styles.tallHeader,
          { paddingTop: insets.top + SPACING.sm },
        ]}
        onLayout={measureHeight('header')}
      >
        <View style={styles.card}>
          {isRunning ? (
            <StatusCard route={route} />
          ) : (
            <CountdownCard plannedStart={trip.plannedStart} />
          )}
        </View>
        <InstructionCard style={styles.instruction} />
        {!isInstructionPrioritized && (
          <ScrollView
            style={styles.notices}
            contentContainerStyle={styles.noticeList}
          >
            <SyncBanner />
            {isShiftActive && !isRunning && <LocationOffBanner />}
            {isMapUnavailable && (
              <Banner
                icon="map-outline"
                tone="neutral"
                text={t('map.unavailable')}
              />
            )}
          </ScrollView>
        )}
      </View>
      <View style={styles.mapArea}>
        <MapControls
          height={mapHeight}
          cameraMode={cameraMode}
          onCameraModeChange={setSelectedMode}
          chip={
            isRunning && (
              <TrafficChip
                tripId={trip.id}
                isMapUnavailable={isMapUnavailable}
              />
            )
          }
        />
      </View>
      <View style={styles.panel} onLayout={measureHeight('panel')}>
        {isRunning ? (
          <RunningPanel details={details} actions={actions} />
        ) : (
          <DeparturePanel details={details} actions={actions} />
        )}
      </View>
      <StopListSheet
        details={details}
        isOpen={openSheet === 'stops'}
        onOpenFares={actions.openFares}
        onClose={closeSheet}
      />
      <AddFareSheet
        tripId={trip.id}
        isOpen={openSheet === 'fare'}
        onClose={closeSheet}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { maxHeight: '45%', pointerEvents: 'box-none' },
  tallHeader: { maxHeight: '54%' },
  card: { paddingHorizontal: SPACING.gap },
  instruction: { marginHorizontal: SPACING.gap, marginTop: SPACING.sm },
  notices: { flexGrow: 0 },
  noticeList: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gap,
    paddingTop: SPACING.sm,
  },
  mapArea: {
    flex: 1,
    minHeight: MIN_CONTROLS_HEIGHT,
    pointerEvents: 'box-none',
  },
  panel: { flexShrink: 1 },
}));
