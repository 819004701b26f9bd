import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Frame } from '@/components/ui/Frame';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { formatRelativeDate } from '@/content/dateText';
import { formatPersonAndSite } from '@/content/scanText';
import { formatCount, joinDetails } from '@/content/text';
import { useNow } from '@/hooks/useNow';
import { useScanNavigation } from '@/hooks/useScanNavigation';
import { useSendPrompt } from '@/hooks/useSendPrompt';

import { ScanPhoto } from '../scan/ScanPhoto';

/** Asks before sending the scans that were saved without a connection. */
export function SendConfirmationSheet(): ReactElement | null {
  const now = useNow();
  const { editScan } = useScanNavigation();
  const { scans, dismissScans } = useSendPrompt();
  if (scans.length === 0) return null;

  return (
    <Sheet
      title="You’re back online"
      message={`You have ${formatCount(scans.length, 'scan')} waiting. Check that the symptoms are still right, then send.`}
      isDeferrable
      onClose={() => dismissScans(scans)}
    >
      <ListCard>
        {scans.map((scan) => (
          <ListRow
            key={scan.id}
            title="Review and send"
            detail={joinDetails([
              formatPersonAndSite(scan),
              formatRelativeDate(scan.createdAt, now),
            ])}
            leading={
              <Frame size={48}>
                <ScanPhoto scan={scan} />
              </Frame>
            }
            onPress={() => {
              dismissScans([scan]);
              editScan(scan, 'questions', 'navigate');
            }}
          />
        ))}
      </ListCard>
      <Button label="Not now" variant="secondary" onPress={() => dismissScans(scans)} />
    </Sheet>
  );
}
