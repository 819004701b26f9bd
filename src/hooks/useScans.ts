import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { findScanChain, getChainId, groupScanChains } from '@/domain/scanChain';
import { scanStore } from '@/stores/scanStore';
import type { Scan, ScanChain } from '@/types/scan';

export function useScanChains(): ScanChain[] {
  const scansById = useStore(scanStore.state);
  return useMemo(() => groupScanChains([...scansById.values()]), [scansById]);
}

export function useScanChain(chainId: string | null | undefined): ScanChain | undefined {
  return useStore(
    scanStore.state,
    useShallow((scansById) =>
      chainId ? findScanChain([...scansById.values()], chainId) : undefined,
    ),
  );
}

export interface ScanInChain {
  scan: Scan;
  chain: ScanChain;
}

/** The scan named by the route's `scanId` parameter, or null when there is no such scan. */
export function useRouteScan(): ScanInChain | null {
  const { scanId = '' } = useLocalSearchParams<{ scanId?: string }>();
  const scan = useStore(scanStore.state, (scansById) => scansById.get(scanId));
  const chain = useScanChain(scan && getChainId(scan));
  return scan && chain ? { scan, chain } : null;
}
