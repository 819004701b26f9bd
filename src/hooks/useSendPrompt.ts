import { useNetworkState } from 'expo-network';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { excludeItems } from '@/domain/collections';
import { scanStore } from '@/stores/scanStore';
import type { Scan } from '@/types/scan';

interface SendPrompt {
  /** Scans that were saved offline and can be sent now. Empty while there is no connection. */
  scans: Scan[];
  /** Stops asking about these scans until the next launch or their next offline attempt. */
  dismissScans: (scans: Scan[]) => void;
}

export function useSendPrompt(): SendPrompt {
  const { isConnected } = useNetworkState();
  const [dismissedScans, setDismissedScans] = useState<Scan[]>([]);
  const offlineScans = useStore(
    scanStore.state,
    useShallow((scansById) =>
      [...scansById.values()].filter((scan) => scan.failure?.reason === 'offline'),
    ),
  );
  return {
    scans: isConnected ? excludeItems(offlineScans, dismissedScans) : [],
    dismissScans: (scans) => setDismissedScans([...dismissedScans, ...scans]),
  };
}
