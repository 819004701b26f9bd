import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { SelectionRow } from '@/components/ui/SelectionRow';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { formatPlanDetail, formatPlanPrice, PLAN_TEXT } from '@/content/planText';
import type { Paywall } from '@/hooks/usePaywall';
import type { Plan, PlanId } from '@/types/entitlement';

interface PlanOptionsProps {
  paywall: Paywall;
  selectedPlan: Plan | undefined;
  onSelect: (planId: PlanId) => void;
}

export function PlanOptions({ paywall, selectedPlan, onSelect }: PlanOptionsProps): ReactElement {
  if (paywall.plansStatus === 'pending') {
    return (
      <Card style={styles.placeholder}>
        <Spinner />
        <Text color="textSecondary">Getting prices from the store</Text>
      </Card>
    );
  }
  if (paywall.plansStatus === 'error') {
    return (
      <Card style={styles.placeholder}>
        <IconTile icon={CloudOff} />
        <Text variant="title">Prices aren’t available</Text>
        <Text color="textSecondary" isCentered>
          We couldn’t reach the store. Check your connection and try again.
        </Text>
      </Card>
    );
  }
  return (
    <Column role="radiogroup" aria-label="Plan" gap={8}>
      {paywall.plans.map((plan) => (
        <SelectionRow
          key={plan.id}
          role="radio"
          label={`${PLAN_TEXT[plan.id].name}, ${formatPlanPrice(plan)}`}
          isSelected={plan === selectedPlan}
          isOutlined
          onPress={() => onSelect(plan.id)}
        >
          <Row gap={8}>
            <Column isFlexible>
              <Text variant="title">{PLAN_TEXT[plan.id].name}</Text>
              <Text variant="caption" color="textTertiary">
                {formatPlanDetail(plan)}
              </Text>
            </Column>
            <Column align="flex-end">
              <Text variant="section">{plan.price}</Text>
              <Text variant="caption" color="textTertiary">
                per {PLAN_TEXT[plan.id].period}
              </Text>
            </Column>
          </Row>
        </SelectionRow>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  placeholder: { minHeight: 150, alignItems: 'center', justifyContent: 'center', gap: 6 },
});
