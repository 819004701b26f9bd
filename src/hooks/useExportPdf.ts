import { exportReport } from '@/services/report/exportReport';
import { settingsStore } from '@/stores/settingsStore';
import { tickTrackStore } from '@/stores/tickTrackStore';
import type { ScanChain } from '@/types/scan';

import { type Action, useAction } from './useAction';
import { useServices } from './useServices';

export function useExportPdf(chain: ScanChain): Action<void> {
  const services = useServices();
  return useAction(
    () =>
      exportReport(services, {
        chain,
        tracks: tickTrackStore.getItems(),
        settings: settingsStore.getValue(),
        now: new Date(),
      }),
    'The PDF couldn’t be made. Please try again.',
  );
}
