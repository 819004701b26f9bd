import type { ReactElement, ReactNode } from 'react';

import { formatWarningDate } from '@/content/scanText';
import { getChainStatus, getLatestScan, getOpenWarnings } from '@/domain/scanChain';
import { useNow } from '@/hooks/useNow';
import type { Scan, ScanChain } from '@/types/scan';
import type { ReasonCode } from '@/types/triage';

import { SelfCareExceptions } from './SelfCareExceptions';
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
  const status = getChainStatus(chain);
  const warnings = getOpenWarnings(chain);

  function getReasonCaption(reason: ReasonCode): string | undefined {
    const warning = warnings.find((candidate) => candidate.reason === reason);
    if (!warning || warning.occurredAt === currentScan?.createdAt) return undefined;
    return formatWarningDate(warning, now);
  }

  return (
    <TriageBanner
      status={status}
      reasons={warnings.map(({ reason }) => reason)}
      getReasonCaption={getReasonCaption}
    >
      {children}
      {status === 'self_care' && <SelfCareExceptions scan={currentScan ?? getLatestScan(chain)} />}
    </TriageBanner>
  );
}
