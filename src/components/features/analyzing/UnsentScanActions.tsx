import Camera from 'lucide-react-native/icons/camera';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { TextButton } from '@/components/ui/TextButton';
import type { RecoveryAction } from '@/content/unsentScanText';
import { hasStaleAnswers } from '@/domain/hours';
import { useNow } from '@/hooks/useNow';
import { useScanNavigation } from '@/hooks/useScanNavigation';
import type { Scan } from '@/types/scan';

interface UnsentScanActionsProps {
  scan: Scan;
  recoveryAction: RecoveryAction;
  onSend: () => void;
}

export function UnsentScanActions({
  scan,
  recoveryAction,
  onSend,
}: UnsentScanActionsProps): ReactElement {
  const now = useNow();
  const { editScan } = useScanNavigation();
  const retakePhoto = (): void => editScan(scan, 'capture', 'replace');
  const reviewAnswers = (): void => editScan(scan, 'questions', 'replace');

  if (recoveryAction === 'retake')
    return <Button label="Retake" icon={Camera} onPress={retakePhoto} />;
  if (recoveryAction === 'review' || hasStaleAnswers(scan, now)) {
    return <Button label="Review and retry" icon={ListChecks} onPress={reviewAnswers} />;
  }
  return (
    <>
      {recoveryAction === 'send' ? (
        <Button label="Send now" icon={Send} onPress={onSend} />
      ) : (
        <Button label="Retry" icon={RefreshCw} onPress={onSend} />
      )}
      <TextButton label="Update answers" onPress={reviewAnswers} />
    </>
  );
}
