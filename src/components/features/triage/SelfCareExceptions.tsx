import type { ReactElement } from 'react';

import { Divider } from '@/components/ui/Divider';
import { Notice } from '@/components/ui/Notice';
import { RichText } from '@/components/ui/RichText';
import { ARTICLES } from '@/content/articles';
import { REASON_TEXT } from '@/content/triageText';
import { getLikelyCulprit } from '@/domain/ranking';
import { getPersonReportReasons } from '@/domain/tickTriage';
import { useTickTracks } from '@/hooks/useTickTracks';
import type { Scan } from '@/types/scan';

import { STATUS_APPEARANCE } from './statusAppearance';

/** What still needs care although this scan is green: it goes inside the banner, not below it. */
export function SelfCareExceptions({ scan }: { scan: Scan }): ReactElement {
  const trackReasons = getPersonReportReasons(useTickTracks(), scan.personLabel);
  const culprit = getLikelyCulprit(scan.culprits);
  const urgentSteps = culprit && ARTICLES[culprit.culpritCode].urgentDos;

  return (
    <>
      {trackReasons.length > 0 && (
        <Notice
          {...STATUS_APPEARANCE.see_doctor_soon}
          title="A tick warning is still open"
          detail={trackReasons.map((reason) => REASON_TEXT[reason]).join(' ')}
        />
      )}
      {urgentSteps?.map((step) => (
        <RichText key={step}>{step}</RichText>
      ))}
      {urgentSteps && <Divider color="selfCareBorder" />}
    </>
  );
}
