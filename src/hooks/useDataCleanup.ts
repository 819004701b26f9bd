import { useMutation } from '@tanstack/react-query';
import { useNetworkState } from 'expo-network';
import { useEffect } from 'react';

import { deleteOrphanedPhotos } from '@/stores/actions/deleteOrphanedPhotos';
import { flushRemoteDeletions } from '@/stores/remoteDeletionStore';

import { useServices } from './useServices';

/** Deletes unused files left by the previous run, and retries queued server deletions. */
export function useDataCleanup(): void {
  const { fileStorage, scanApi } = useServices();
  const { isConnected } = useNetworkState();
  const { mutate: deleteUnusedFiles } = useMutation({
    mutationFn: () =>
      Promise.all([fileStorage.deleteTemporaryFiles(), deleteOrphanedPhotos(fileStorage)]),
  });

  useEffect(() => deleteUnusedFiles(), [deleteUnusedFiles]);
  useEffect(() => {
    if (isConnected) void flushRemoteDeletions(scanApi);
  }, [isConnected, scanApi]);
}
