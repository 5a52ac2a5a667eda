import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../shared';

interface RouteFigures {
  stopCount: number;
  lengthM?: number;
  runTimeSec?: number;
}

/** Returns a function that words a route as "4 stops · 5.2 km · 18 min". */
export function useFormatRouteFigures(): (figures: RouteFigures) => string {
  const { t } = useTranslation('route');
  const format = useFormatters();
  return ({ stopCount, lengthM, runTimeSec }) =>
    format.joinParts(
      t('stopCount', { count: stopCount }),
      lengthM !== undefined && format.formatDistance(lengthM),
      runTimeSec !== undefined && format.formatDuration(runTimeSec),
    );
}
