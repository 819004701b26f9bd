import { useRouter } from 'expo-router';

import { startEditDraft, startFollowUpDraft, startTrackDraft } from '@/stores/actions/draft';
import { resetDraft } from '@/stores/draftStore';
import type { Scan, ScanChain } from '@/types/scan';
import type { TickTrack } from '@/types/tickTrack';

import { useServices } from './useServices';

interface ScanNavigation {
  startScan: () => void;
  startFollowUp: (chain: ScanChain) => void;
  startTrackScan: (track: TickTrack) => void;
  editScan: (scan: Scan, step: 'capture' | 'questions', method: 'navigate' | 'replace') => void;
  /** Opens the result, or the retry state of a scan that has none. */
  openScan: (scan: Scan) => void;
  openChain: (chain: ScanChain) => void;
}

export function useScanNavigation(): ScanNavigation {
  const router = useRouter();
  const { fileStorage } = useServices();

  function openScan(scan: Scan): void {
    router.navigate(`/scan/${scan.id}/${scan.status === 'done' ? 'result' : 'analyzing'}`);
  }

  return {
    startScan() {
      resetDraft();
      router.navigate('/scan/new/capture');
    },
    startFollowUp(chain) {
      startFollowUpDraft(chain);
      router.navigate('/scan/new/capture');
    },
    startTrackScan(track) {
      startTrackDraft(track);
      router.navigate('/scan/new/capture');
    },
    editScan(scan, step, method) {
      startEditDraft(fileStorage, scan);
      router[method](`/scan/new/${step}`);
    },
    openScan,
    openChain(chain) {
      const [firstScan] = chain;
      if (chain.length === 1 && firstScan.status !== 'done') openScan(firstScan);
      else router.navigate(`/scan/${firstScan.id}`);
    },
  };
}
