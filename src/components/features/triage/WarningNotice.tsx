import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { STATUS_TEXT } from '@/content/triageText';
import { getUrgency } from '@/domain/triage';
import type { ReasonCode } from '@/types/triage';

import { STATUS_APPEARANCE } from './statusAppearance';
import { EmergencyLink } from '../emergency/EmergencyLink';

/** The one-line form of `WarningBanner`, for pinning where it cannot scroll out of view. */
export function WarningNotice({ reasons }: { reasons: ReasonCode[] }): ReactElement | null {
  const urgency = getUrgency(reasons);
  if (urgency === 'self_care') return null;

  const { title } = STATUS_TEXT[urgency];
  if (urgency === 'emergency') return <EmergencyLink label={title} reasons={reasons} />;
  return <Notice title={title} {...STATUS_APPEARANCE[urgency]} />;
}
