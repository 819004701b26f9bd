import { withTimeout } from '@/services/timeout';
import type { BillingOutcome, Plan, PlanId, StoreEntitlement } from '@/types/entitlement';
import type { Billing } from '@/types/services';

import { entitlementStore, getCurrentScanAccess } from '../entitlementStore';

// Purchase and restore have no timeout, because they wait for the user in the store's own dialog.
const BILLING_TIMEOUT_MS = 10_000;

export async function loadPlans(billing: Billing): Promise<Plan[]> {
  const plans = await withTimeout(billing.getPlans(), BILLING_TIMEOUT_MS);
  if (plans.length === 0) throw new Error('Billing.getPlans returned no plans');
  return [...plans].sort((first, second) => second.priceAmount - first.priceAmount);
}

/** Rejects, and keeps the cached entitlement, when the store is slow or unreachable. */
export async function refreshEntitlement(billing: Billing): Promise<void> {
  await cacheEntitlement(await withTimeout(billing.getEntitlement(), BILLING_TIMEOUT_MS));
}

export async function purchasePlan(billing: Billing, planId: PlanId): Promise<BillingOutcome> {
  const outcome = await billing.purchase(planId).catch(() => 'purchase_failed' as const);
  if (outcome !== 'purchased') return outcome;

  // The payment went through, so a failed check is reported as `unconfirmed`, not as a failure.
  await refreshEntitlement(billing).catch(() => undefined);
  return getCurrentScanAccess() === 'unlimited' ? 'purchased' : 'unconfirmed';
}

export async function restorePurchases(billing: Billing): Promise<BillingOutcome> {
  try {
    await cacheEntitlement(await billing.restore());
  } catch {
    return 'restore_failed';
  }
  return getCurrentScanAccess() === 'unlimited' ? 'restored' : 'nothing_to_restore';
}

function cacheEntitlement(storeEntitlement: StoreEntitlement): Promise<void> {
  return entitlementStore.saveChanges({ ...storeEntitlement, checkedAt: new Date().toISOString() });
}
