import { queryOptions } from '@tanstack/react-query';

import { fetchAllPages, type AppServices } from '../../../core';

export function buildShiftFaresQuery({ api }: AppServices, shiftId: string) {
  return queryOptions({
    queryKey: ['fares', shiftId],
    queryFn: () =>
      fetchAllPages(query =>
        api.get('/shifts/{shift_id}/fares', {
          path: { shift_id: shiftId },
          query,
        }),
      ),
    meta: {
      events: ['dues:updated'],
      writeKinds: ['fare.create', 'fare.void'],
      isPersisted: true,
    },
  });
}
