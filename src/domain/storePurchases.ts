import type { Plan, PlanId, PurchaseOutcome, StoreEntitlement } from '@/types/entitlement';

import { ENTITLEMENT_CACHE_TTL_MS } from './entitlement';
import type { StoreProduct, StorePurchase } from '../../modules/store-billing/types';

/** One product for each plan, because a Play purchase does not name its base plan. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  weekly: 'weltwise_weekly',
  annual: 'weltwise_annual',
};

const PLAN_IDS_BY_DURATION: PlanId[] = ['weekly', 'annual'];

/** Throws unless the store sells every plan. */
export function mapProductsToPlans(products: StoreProduct[]): Plan[] {
  return PLAN_IDS_BY_DURATION.map((id) => {
    const product = products.find(({ productId }) => productId === PRODUCT_IDS[id]);
    if (!product) throw new Error(`The store did not return productId ${PRODUCT_IDS[id]}`);
    const { price, priceAmount, currencyCode } = product;
    return { id, price, priceAmount, currencyCode };
  });
}

function findLongestPlanPurchase(
  purchases: StorePurchase[],
  state: StorePurchase['state'],
): (StorePurchase & { planId: PlanId }) | undefined {
  return PLAN_IDS_BY_DURATION.flatMap((planId) =>
    purchases
      .filter((purchase) => purchase.productId === PRODUCT_IDS[planId] && purchase.state === state)
      .map((purchase) => ({ ...purchase, planId })),
  ).at(-1);
}

export function getStoreEntitlement(purchases: StorePurchase[], now: Date): StoreEntitlement {
  const purchase = findLongestPlanPurchase(purchases, 'purchased');
  if (!purchase) return { plan: 'free', activeUntil: null, periodEndsAt: null };

  const { planId, expiresAtMs } = purchase;
  if (expiresAtMs !== undefined && expiresAtMs > now.getTime()) {
    const periodEndsAt = new Date(expiresAtMs).toISOString();
    return { plan: planId, activeUntil: periodEndsAt, periodEndsAt };
  }

  // Play gives no expiry date, and StoreKit gives a past one during a billing grace period.
  const leaseEndsAt = new Date(now.getTime() + ENTITLEMENT_CACHE_TTL_MS).toISOString();
  return { plan: planId, activeUntil: leaseEndsAt, periodEndsAt: null };
}

/** Returns null when no plan is active or awaiting payment, so that one may be purchased. */
export function getExistingPurchaseOutcome(purchases: StorePurchase[]): PurchaseOutcome | null {
  if (findLongestPlanPurchase(purchases, 'purchased')) return 'purchased';
  if (findLongestPlanPurchase(purchases, 'pending')) return 'pending';
  return null;
}

/** Play rejects the acknowledgement of a purchase that is not paid for. */
export function getTokensToAcknowledge(purchases: StorePurchase[]): string[] {
  return purchases.flatMap(({ state, unacknowledgedToken }) =>
    state === 'purchased' && unacknowledgedToken ? [unacknowledgedToken] : [],
  );
}
