import { getScanAccess, hasSubscription, type ScanAccess } from '@/domain/entitlement';
import type { BillingOutcome, Entitlement, Plan, PlanId } from '@/types/entitlement';

import { formatDate } from './dateText';
import { joinDetails } from './text';

const WEEKS_PER_YEAR = 52;

export const PLAN_TEXT: Record<PlanId, { name: string; period: string }> = {
  annual: { name: 'Annual', period: 'year' },
  weekly: { name: 'Weekly', period: 'week' },
};

export const SCAN_ACCESS_LABELS: Record<ScanAccess, string> = {
  unlimited: 'Unlimited',
  unconfirmed: 'Plan not confirmed',
  free_scan: '1 free scan',
  exhausted: '0 free scans',
};

export const BILLING_OUTCOME_TEXT: Record<BillingOutcome, { title: string; detail: string }> = {
  purchased: { title: 'You’re subscribed', detail: 'Scans are now unlimited.' },
  restored: { title: 'Subscription restored', detail: 'Scans are unlimited again.' },
  pending: {
    title: 'Waiting for approval',
    detail: 'Your plan starts as soon as the store approves it.',
  },
  unconfirmed: {
    title: 'Waiting for the store',
    detail: 'Your purchase isn’t confirmed yet. Tap Restore in a moment.',
  },
  cancelled: { title: 'Purchase canceled', detail: 'You haven’t been charged.' },
  purchase_failed: {
    title: 'The purchase didn’t go through',
    detail: 'Check your connection and payment method.',
  },
  nothing_to_restore: {
    title: 'Nothing to restore',
    detail: 'This store account has no active subscription.',
  },
  restore_failed: {
    title: 'Couldn’t reach the store',
    detail: 'Check your connection and try again.',
  },
};

export function formatPlanPrice(plan: Plan): string {
  return `${plan.price} a ${PLAN_TEXT[plan.id].period}`;
}

export function formatPlanDetail({ id, priceAmount, currencyCode }: Plan): string {
  if (id === 'weekly') return 'For a trip or one bite';

  const formatter = new Intl.NumberFormat(undefined, { style: 'currency', currency: currencyCode });
  return `About ${formatter.format(priceAmount / WEEKS_PER_YEAR)} a week`;
}

export function formatCurrentPlan(entitlement: Entitlement, now: Date): string {
  const access = getScanAccess(entitlement, now);
  const { plan, periodEndsAt } = entitlement;
  if (plan === 'free' || !hasSubscription(access)) {
    return `Free · ${SCAN_ACCESS_LABELS[access]} left`;
  }
  if (access === 'unconfirmed') return `${PLAN_TEXT[plan].name} · can’t be confirmed right now`;

  const term = periodEndsAt ? `paid through ${formatDate(periodEndsAt, now)}` : 'active';
  return joinDetails([PLAN_TEXT[plan].name, term]);
}
