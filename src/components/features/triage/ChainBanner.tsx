import type { ReactElement, ReactNode } from 'react';

import { formatDate } from '@/content/dateText';
import { getChainStatus, getOpenWarnings } from '@/domain/scanChain';
import { useNow } from '@/hooks/useNow';
import type { Scan, ScanChain } from '@/types/scan';
import type { ReasonCode } from '@/types/triage';

import { TriageBanner } from './TriageBanner';

interface ChainBannerProps {
  chain: ScanChain;
  /** The scan on screen, whose own reasons need no date. */
  currentScan?: Scan;
  children?: ReactNode;
}

/** The highest open warning of a whole chain, so that a follow-up never hides an earlier one. */
export function ChainBanner({ chain, currentScan, children }: ChainBannerProps): ReactElement {
  const now = useNow();
  const warnings = getOpenWarnings(chain);

  function getReasonCaption(reason: ReasonCode): string | undefined {
    const source = warnings.find((warning) => warning.reason === reason)?.scan;
    if (!source || source.id === currentScan?.id) return undefined;
    return `For the scan of ${formatDate(source.createdAt, now)}`;
  }

  return (
    <TriageBanner
      status={getChainStatus(chain)}
      reasons={warnings.map(({ reason }) => reason)}
      getReasonCaption={getReasonCaption}
    >
      {children}
    </TriageBanner>
  );
}
