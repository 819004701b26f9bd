import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import type { ScanInChain } from '@/hooks/useScans';
import { useSendScan } from '@/hooks/useSendScan';
import { useUploadStage } from '@/hooks/useUploadStage';

import { UnsentScanState } from './UnsentScanState';
import { UploadProgressState } from './UploadProgressState';

export function AnalyzingScreen({ scan, chain }: ScanInChain): ReactElement {
  const stage = useUploadStage(scan.id);
  const sendScan = useSendScan();

  if (scan.status !== 'done' && stage === null) {
    return <UnsentScanState scan={scan} chain={chain} onSend={() => sendScan(scan.id)} />;
  }
  return (
    <>
      <UploadProgressState scan={scan} stage={stage ?? 'done'} />
      {stage === null && <Redirect href={`/scan/${scan.id}/result`} />}
    </>
  );
}
