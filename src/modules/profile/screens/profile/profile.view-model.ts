import { useFocusEffect } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import { useServices } from '../../../../core';
import { useAppNavigation } from '../../../../shared';
import {
  buildMetricsQuery,
  buildPastShiftsQuery,
} from '../../repositories/profile.repository';

const RECENT_SHIFT_COUNT = 3;

export function useProfileViewModel() {
  const services = useServices();
  const navigation = useAppNavigation();
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  const metricsQuery = useQuery(buildMetricsQuery(services));
  const shiftsQuery = useInfiniteQuery(
    buildPastShiftsQuery(services, RECENT_SHIFT_COUNT),
  );

  // The tab stays mounted, and no event announces a new rating or arrival.
  const { refetch: refetchMetrics } = metricsQuery;
  useFocusEffect(
    useCallback(() => {
      refetchMetrics({ cancelRefetch: false });
    }, [refetchMetrics]),
  );

  return {
    metrics: metricsQuery.data,
    recentShifts: shiftsQuery.data?.pages[0]?.items,
    error: metricsQuery.error ?? shiftsQuery.error,
    isExplanationOpen,
    refetchProfile: () =>
      Promise.all([refetchMetrics(), shiftsQuery.refetch()]),
    openExplanation: () => setIsExplanationOpen(true),
    closeExplanation: () => setIsExplanationOpen(false),
    openHistory: () => navigation.navigate('ShiftHistory'),
    openSettings: () => navigation.navigate('Settings'),
    openRatings() {
      setIsExplanationOpen(false);
      navigation.navigate('Ratings');
    },
  };
}
