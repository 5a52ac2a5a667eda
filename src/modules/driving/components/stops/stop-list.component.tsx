import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAppSelector } from '../../../../core';
import { selectNextStopIndex, type TripStop } from '../../../guidance';
import { getStopCounts } from '../../../trip';
import type { TripDetails } from '../../driving.interface';
import { useStopEstimator } from '../../hooks/estimate.hook';
import { StopRow, type StopStatus } from './stop-row.component';

interface StopListProps {
  details: TripDetails;
  /** Makes the rows expandable, one at a time. */
  renderExpansion?(stop: TripStop, status: StopStatus): ReactNode;
}

export function StopList({
  details,
  renderExpansion,
}: StopListProps): ReactElement {
  const { trip, route } = details;
  const [expandedStopId, setExpandedStopId] = useState<string | null>(null);
  const estimateStop = useStopEstimator(details);
  const nextStopIndex = useAppSelector(state =>
    state.guidance.trackedTrip?.tripId === trip.id
      ? selectNextStopIndex(state, route.geometry)
      : null,
  );

  function getStatus(stop: TripStop, index: number): StopStatus {
    if (stop.arrivedAtMs !== null) {
      return 'arrived';
    }
    if (trip.status === 'completed' || index < (nextStopIndex ?? 0)) {
      return 'skipped';
    }
    return index === nextStopIndex ? 'next' : 'ahead';
  }

  return (
    <View>
      {route.stops.map((stop, index) => {
        const status = getStatus(stop, index);
        const isExpanded = stop.id === expandedStopId;
        return (
          <StopRow
            key={stop.id}
            stop={stop}
            status={status}
            counts={getStopCounts(trip, stop.id)}
            estimate={nextStopIndex === null ? null : estimateStop(index)}
            isFirst={index === 0}
            isLast={index === route.stops.length - 1}
            onPress={
              renderExpansion &&
              (() => setExpandedStopId(isExpanded ? null : stop.id))
            }
          >
            {isExpanded && renderExpansion?.(stop, status)}
          </StopRow>
        );
      })}
    </View>
  );
}
