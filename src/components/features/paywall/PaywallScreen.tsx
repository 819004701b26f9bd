import { useIsFocused } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Footnote } from '@/components/ui/IconText';
import { Column, Row } from '@/components/ui/Layout';
import { RichText } from '@/components/ui/RichText';
import { Screen } from '@/components/ui/Screen';
import { REASON_TEXT } from '@/content/triageText';
import { getOpenReasons } from '@/domain/scanChain';
import { useScanAccess } from '@/hooks/useEntitlement';
import { useGoBack } from '@/hooks/useGoBack';
import { usePaywall } from '@/hooks/usePaywall';
import { useRouteScan } from '@/hooks/useScans';
import { showToast } from '@/services/toast';
import type { PlanId } from '@/types/entitlement';

import { PaywallBenefits } from './PaywallBenefits';
import { PaywallFooter } from './PaywallFooter';
import { PlanOptions } from './PlanOptions';
import { WarningNotice } from '../triage/WarningNotice';

export function PaywallScreen(): ReactElement {
  const goBack = useGoBack();
  const paywall = usePaywall();
  const isFocused = useIsFocused();
  const isSubscribed = useScanAccess() === 'unlimited';
  const waitingScan = useRouteScan();
  const reasons = getOpenReasons(waitingScan?.chain ?? []);
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>('annual');
  const selectedPlan = paywall.plans.find(({ id }) => id === selectedPlanId) ?? paywall.plans[0];

  // The previous screen sends the waiting scan as soon as it regains focus.
  const canResumeScan = isFocused && isSubscribed && waitingScan !== null;
  const resumeScan = useEffectEvent(() => {
    showToast('Scans are now unlimited.');
    goBack();
  });
  useEffect(() => {
    if (canResumeScan) resumeScan();
  }, [canResumeScan]);

  const header = (
    <Row>
      <Column isFlexible>
        <WarningNotice reasons={reasons} />
      </Column>
      <IconButton icon={X} label="Close" surface="screen" onPress={goBack} />
    </Row>
  );

  if (isSubscribed && !waitingScan) {
    return (
      <Screen header={header} footer={<Button label="Done" onPress={goBack} />}>
        <EmptyState
          title={'You’re all set.\n**Scans are unlimited.**'}
          message="Manage or cancel your plan any time from Settings."
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<PaywallFooter paywall={paywall} plan={selectedPlan} />}>
      {reasons.map((reason) => (
        <RichText key={reason}>{REASON_TEXT[reason]}</RichText>
      ))}
      <PaywallBenefits hasMascot={reasons.length === 0 && paywall.outcome === null} />
      <PlanOptions paywall={paywall} selectedPlan={selectedPlan} onSelect={setSelectedPlanId} />
      <Footnote icon={ShieldCheck}>Emergency help and guides are always free.</Footnote>
    </Screen>
  );
}
