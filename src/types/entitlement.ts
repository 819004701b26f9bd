import * as v from 'valibot';

import { timestampSchema } from './time';

export const entitlementSchema = v.object({
  plan: v.picklist(['free', 'weekly', 'annual']),
  /** When paid access ends. A 72-hour lease where the store gives no future expiry date. */
  activeUntil: v.nullable(timestampSchema),
  /** The store's own end of the billing period, for display. Null whenever access is a lease. */
  periodEndsAt: v.nullable(timestampSchema),
  /** The last successful check with the store. */
  checkedAt: v.nullable(timestampSchema),
  freeScansUsed: v.number(),
  customerId: v.pipe(v.string(), v.uuid()),
});
export type Entitlement = v.InferOutput<typeof entitlementSchema>;

export type StoreEntitlement = Pick<Entitlement, 'plan' | 'activeUntil' | 'periodEndsAt'>;
export type PlanId = Exclude<Entitlement['plan'], 'free'>;

export interface Plan {
  id: PlanId;
  /** Formatted and localized by the store. */
  price: string;
  /** In major units of `currencyCode`. */
  priceAmount: number;
  currencyCode: string;
}

/** `pending` awaits a parent's approval or a delayed payment, and grants nothing yet. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** How a purchase or restore ended. `unconfirmed` was paid but is not reported as active yet. */
export type BillingOutcome =
  | PurchaseOutcome
  | 'unconfirmed'
  | 'purchase_failed'
  | 'restored'
  | 'nothing_to_restore'
  | 'restore_failed';
