import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from '../../../../core';
import type { PickedFile } from '../../../../platform';
import { useShowError } from '../../../../shared';
import {
  buildLatestImportQuery,
  uploadFeed,
} from '../../repositories/gtfs.repository';
import { ROUTES_KEY } from '../../repositories/route.repository';

export function useGtfsImportViewModel() {
  const services = useServices();
  const { adapters, queryClient } = services;
  const showError = useShowError();
  const [uploadFraction, setUploadFraction] = useState(0);
  const importQuery = buildLatestImportQuery(services);
  const query = useQuery(importQuery);
  const upload = useMutation({
    mutationFn: (file: PickedFile) =>
      uploadFeed(services, file, setUploadFraction),
    onMutate: () => setUploadFraction(0),
    onSuccess: gtfsImport =>
      queryClient.setQueryData(importQuery.queryKey, gtfsImport),
    // The import may have started although its response was lost, or be another dispatcher's.
    onError: () => query.refetch(),
  });

  const status = query.data?.status;
  useEffect(() => {
    if (status === 'succeeded') {
      queryClient.invalidateQueries({ queryKey: ROUTES_KEY });
    }
  }, [queryClient, status]);

  return {
    query,
    isBusy: upload.isPending || status === 'running',
    uploadError: upload.error,
    uploadingFile: upload.isPending ? upload.variables : undefined,
    uploadFraction,
    chooseFile: () =>
      adapters.filePicker
        .pickZipFile()
        .then(file => file && upload.mutate(file))
        .catch(showError),
  };
}
