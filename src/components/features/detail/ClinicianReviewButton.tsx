import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmedAction } from '@/components/ui/ConfirmedAction';
import { TextButton } from '@/components/ui/TextButton';
import { getOpenReasons } from '@/domain/scanChain';
import { useAction } from '@/hooks/useAction';
import { setChainReviewed } from '@/stores/actions/clinicianReview';
import type { ScanChain } from '@/types/scan';

/** Marks the chain's open warnings as seen by a clinician, or reopens them. */
export function ClinicianReviewButton({ chain }: { chain: ScanChain }): ReactElement | null {
  const reopenWarnings = useAction(() => setChainReviewed(chain, false));

  if (getOpenReasons(chain).length > 0) {
    return (
      <ConfirmedAction
        title="Has a clinician seen it?"
        message="Confirm only if a doctor or nurse has looked at this. The warning stays in the timeline, and any new warning will still show."
        confirmLabel="Yes, it was seen"
        onConfirm={() => setChainReviewed(chain, true)}
      >
        {(requestConfirmation) => (
          <Button
            label="Mark as seen by a clinician"
            icon={UserCheck}
            variant="secondary"
            onPress={requestConfirmation}
          />
        )}
      </ConfirmedAction>
    );
  }
  if (chain.some((scan) => scan.reviewedReasons.length > 0)) {
    return (
      <TextButton label="Show the earlier warning" icon={RotateCcw} onPress={reopenWarnings.run} />
    );
  }
  return null;
}
