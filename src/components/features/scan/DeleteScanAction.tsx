import type { ReactElement, ReactNode } from 'react';

import { ConfirmedAction } from '@/components/ui/ConfirmedAction';
import { DELETE_ERROR_MESSAGE } from '@/content/errorMessages';
import { formatCount } from '@/content/text';
import type { ScanInChain } from '@/hooks/useScans';
import { useServices } from '@/hooks/useServices';
import { useChainTrack } from '@/hooks/useTickTracks';
import { deleteScan } from '@/stores/actions/deleteScan';

interface DeleteScanActionProps extends ScanInChain {
  /** Lets a screen that shows the scan close before the scan disappears. */
  onBeforeDelete?: () => void;
  children: (requestDeletion: () => void) => ReactNode;
}

export function DeleteScanAction({
  scan,
  chain,
  onBeforeDelete,
  children,
}: DeleteScanActionProps): ReactElement {
  const services = useServices();
  const track = useChainTrack(scan.id);
  const followUpCount = chain.filter(({ parentScanId }) => parentScanId === scan.id).length;
  const sentences = [
    'The photo and its answers are deleted from this phone and from our server.',
    followUpCount > 0 && `This includes ${formatCount(followUpCount, 'follow-up')}.`,
    track && scan.status === 'done' && 'Its tick track and reminders are removed too.',
    'This can’t be undone.',
  ];

  return (
    <ConfirmedAction
      title="Delete this scan?"
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel="Delete scan"
      errorMessage={DELETE_ERROR_MESSAGE}
      onConfirm={() => {
        onBeforeDelete?.();
        return deleteScan(services, scan.id);
      }}
    >
      {children}
    </ConfirmedAction>
  );
}
