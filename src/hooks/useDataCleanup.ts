import { useMutation } from '@tanstack/react-query';
import { useNetworkState } from 'expo-network';
import { useEffect } from 'react';

import { flushRemoteDeletions } from '@/stores/remoteDeletionStore';

import { useServices } from './useServices';

/** Deletes temporary files left by the previous run, and retries queued server deletions. */
export function useDataCleanup(): void {
  const { fileStorage, scanApi } = useServices();
  const { isConnected } = useNetworkState();
  const { mutate: deleteTemporaryFiles } = useMutation({
    mutationFn: () => fileStorage.deleteTemporaryFiles(),
  });

  useEffect(() => deleteTemporaryFiles(), [deleteTemporaryFiles]);
  useEffect(() => {
    if (isConnected) void flushRemoteDeletions(scanApi);
  }, [isConnected, scanApi]);
}
