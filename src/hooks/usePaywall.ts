import { type QueryStatus, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { loadPlans, purchasePlan, restorePurchases } from '@/stores/actions/billing';
import type { BillingOutcome, Plan, PlanId } from '@/types/entitlement';

import { useAction } from './useAction';
import { useServices } from './useServices';

export interface Paywall {
  plans: Plan[];
  plansStatus: QueryStatus;
  reloadPlans: () => void;
  purchasePlan: (planId: PlanId) => void;
  restorePurchases: () => void;
  isPurchasing: boolean;
  isRestoring: boolean;
  /** The outcome of the latest finished purchase or restore. */
  outcome: BillingOutcome | null;
}

export function usePaywall(): Paywall {
  const { billing } = useServices();
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);
  const plansQuery = useQuery({ queryKey: ['plans'], queryFn: () => loadPlans(billing) });

  const purchase = useAction(async (planId: PlanId) => {
    setOutcome(null);
    setOutcome(await purchasePlan(billing, planId));
  });
  const restore = useAction(async () => {
    setOutcome(null);
    setOutcome(await restorePurchases(billing));
  });

  return {
    plans: plansQuery.data ?? [],
    plansStatus: plansQuery.status,
    reloadPlans: () => void plansQuery.refetch(),
    purchasePlan: purchase.run,
    restorePurchases: restore.run,
    isPurchasing: purchase.isRunning,
    isRestoring: restore.isRunning,
    outcome,
  };
}
