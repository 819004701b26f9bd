import { useRouter } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useExportPdf } from '@/hooks/useExportPdf';
import { useGoBack } from '@/hooks/useGoBack';
import type { ScanInChain } from '@/hooks/useScans';

import { DeleteScanAction } from './DeleteScanAction';

interface ScanActionTilesProps extends ScanInChain {
  /** Tiles placed before Export PDF and Delete. */
  children?: ReactNode;
}

export function ScanActionTiles({ scan, chain, children }: ScanActionTilesProps): ReactElement {
  const router = useRouter();
  const goBack = useGoBack();
  const exportPdf = useExportPdf(chain);

  /** Deleting a first scan also invalidates the chain's other screens in the stack. */
  function closeScanScreens(): void {
    if (scan.parentScanId === null && router.canDismiss()) router.dismissAll();
    else goBack();
  }

  return (
    <Row gap={8} align="stretch" canWrap>
      {children}
      <Button
        label="Export PDF"
        icon={FileDown}
        variant="tile"
        isInRow
        isBusy={exportPdf.isRunning}
        onPress={exportPdf.run}
      />
      <DeleteScanAction scan={scan} chain={chain} onBeforeDelete={closeScanScreens}>
        {(requestDeletion) => (
          <Button label="Delete" icon={Trash} variant="tile" isInRow onPress={requestDeletion} />
        )}
      </DeleteScanAction>
    </Row>
  );
}
