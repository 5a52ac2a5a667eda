import type { ReactElement } from 'react';

import { useAppSelector } from '../../../../core';
import { selectCurrentStopIndex, selectNextStopIndex } from '../../../guidance';
import type { TripActions, TripDetails } from '../../driving.interface';
import { CountingPanel } from './counting-panel.component';
import { NextStopPanel } from './next-stop-panel.component';

export function RunningPanel(props: {
  details: TripDetails;
  actions: TripActions;
}): ReactElement | null {
  const { geometry, stops } = props.details.route;
  const currentStopIndex = useAppSelector(state =>
    selectCurrentStopIndex(state, geometry),
  );
  const nextStopIndex = useAppSelector(state =>
    selectNextStopIndex(state, geometry),
  );
  const stopIndex = currentStopIndex ?? nextStopIndex;
  const stop = stops[stopIndex];
  const StopPanel = currentStopIndex === null ? NextStopPanel : CountingPanel;
  return stop ? (
    <StopPanel key={stopIndex} {...props} stop={stop} stopIndex={stopIndex} />
  ) : null;
}
