import { useRouter } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { BILLING_OUTCOME_TEXT, formatPlanPrice } from '@/content/planText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Paywall } from '@/hooks/usePaywall';
import type { Plan } from '@/types/entitlement';

interface PaywallFooterProps {
  paywall: Paywall;
  /** Undefined until the prices have loaded. */
  plan: Plan | undefined;
}

export function PaywallFooter({ paywall, plan }: PaywallFooterProps): ReactElement {
  const router = useRouter();
  const { isPurchasing, isRestoring } = paywall;
  const outcomeText = paywall.outcome && BILLING_OUTCOME_TEXT[paywall.outcome];
  useAnnouncement(outcomeText?.title);

  return (
    <>
      {outcomeText && <Notice icon={Info} {...outcomeText} />}
      {paywall.plansStatus === 'error' ? (
        <Button label="Retry" icon={RefreshCw} onPress={paywall.reloadPlans} />
      ) : (
        <Button
          label={plan ? `Subscribe for ${formatPlanPrice(plan)}` : 'Subscribe'}
          isDisabled={!plan || isRestoring}
          isBusy={isPurchasing}
          onPress={() => plan && paywall.purchasePlan(plan.id)}
        />
      )}
      <View>
        <Text variant="caption" color="textTertiary" isCentered>
          Renews automatically. Cancel any time in your store.
        </Text>
        <Row gap={0} justify="space-evenly" canWrap>
          <TextButton
            label={isRestoring ? 'Restoring…' : 'Restore'}
            isDisabled={isPurchasing || isRestoring}
            onPress={paywall.restorePurchases}
          />
          <TextButton label="Terms" onPress={() => router.navigate('/legal/terms')} />
          <TextButton label="Privacy" onPress={() => router.navigate('/legal/privacy')} />
        </Row>
      </View>
    </>
  );
}
