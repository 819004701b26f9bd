import type { ReactElement } from 'react';

import { Divider } from '@/components/ui/Divider';
import { Notice } from '@/components/ui/Notice';
import { RichText } from '@/components/ui/RichText';
import { getSelfCareExceptions } from '@/content/selfCareExceptions';
import { useTickTracks } from '@/hooks/useTickTracks';
import type { Scan } from '@/types/scan';

import { STATUS_APPEARANCE } from './statusAppearance';

export function SelfCareExceptions({ scan }: { scan: Scan }): ReactElement {
  const { tickWarning, urgentSteps } = getSelfCareExceptions(scan, useTickTracks());
  return (
    <>
      {tickWarning && <Notice {...STATUS_APPEARANCE.see_doctor_soon} {...tickWarning} />}
      {urgentSteps.map((step) => (
        <RichText key={step}>{step}</RichText>
      ))}
      {urgentSteps.length > 0 && <Divider color="selfCareBorder" />}
    </>
  );
}
