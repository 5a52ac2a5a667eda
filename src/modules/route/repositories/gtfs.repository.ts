import { queryOptions } from '@tanstack/react-query';

import { ApiError, type AppServices, type Schemas } from '../../../core';
import type { PickedFile } from '../../../platform';

export type GtfsImport = Schemas['GtfsImportResponse'];

export const MAX_FEED_MB = 100;

const UPLOAD_TIMEOUT_MS = 10 * 60_000;
const PROGRESS_INTERVAL_MS = 1000;

export function buildLatestImportQuery({ api }: AppServices) {
  return queryOptions({
    queryKey: ['gtfs-import'],
    queryFn: async (): Promise<GtfsImport | null> =>
      (await api.get('/gtfs-imports', { query: { limit: 1 } })).items[0] ??
      null,
    refetchInterval: ({ state }) =>
      state.data?.status === 'running' && PROGRESS_INTERVAL_MS,
  });
}

/** Resolves when the server has the file. The import continues there. */
export async function uploadFeed(
  { api }: AppServices,
  file: PickedFile,
  onUploadProgress: (fraction: number) => void,
): Promise<GtfsImport> {
  // The phone reads the server's refusal only after it has sent the whole file.
  if ((file.sizeBytes ?? 0) > MAX_FEED_MB * 1e6) {
    throw new ApiError(413, {
      code: 'gtfs_too_large',
      message: `sizeBytes=${file.sizeBytes} exceeds ${MAX_FEED_MB} MB`,
      details: { limitMb: MAX_FEED_MB },
    });
  }
  const body = new FormData();
  file.appendTo(body, 'file');
  return api.post('/gtfs-imports', {
    body,
    timeoutMs: UPLOAD_TIMEOUT_MS,
    onUploadProgress,
  });
}
