import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import { isFuture } from 'date-fns/isFuture';
import Toast from 'react-native-toast-message';

import type { Plan, PlanId, StoreEntitlement } from '@/types/entitlement';
import type { Billing } from '@/types/services';

export const BILLING_SCENARIOS = [
  'success',
  'cancelled',
  'pending',
  'refused',
  'network_error',
  'slow',
  'annual_to_restore',
] as const;
export type BillingScenario = (typeof BILLING_SCENARIOS)[number];

export interface FakeBilling extends Billing {
  getScenario(): Promise<BillingScenario>;
  setScenario(scenario: BillingScenario): Promise<void>;
  /** Does nothing unless a purchase is pending. */
  approvePendingPurchase(): Promise<void>;
  expireSubscription(): Promise<void>;
}

interface Subscription {
  planId: PlanId;
  expiresAt: string;
}

interface BillingState {
  scenario: BillingScenario;
  subscription: Subscription | null;
  pendingPlanId: PlanId | null;
}

const SLOW_RESPONSE_MS = 8000;
const STORAGE_KEY = 'dev:billing';
const INITIAL_STATE: BillingState = {
  scenario: 'success',
  subscription: null,
  pendingPlanId: null,
};
const BILLING_PERIODS: Record<PlanId, Duration> = { weekly: { weeks: 1 }, annual: { years: 1 } };
const PLANS: Plan[] = [
  { id: 'weekly', price: '$3.99', priceAmount: 3.99, currencyCode: 'USD' },
  { id: 'annual', price: '$29.99', priceAmount: 29.99, currencyCode: 'USD' },
];

async function loadState(): Promise<BillingState> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  return json ? JSON.parse(json) : INITIAL_STATE;
}

async function updateState(changes: Partial<BillingState>): Promise<void> {
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ ...(await loadState()), ...changes }));
}

/** Loads the state as a request to the store would, so it can reject or be slow. */
async function fetchState(): Promise<BillingState> {
  const state = await loadState();
  if (state.scenario === 'network_error') {
    throw new Error('The fake store is unreachable in scenario network_error');
  }
  if (state.scenario === 'slow')
    await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
  return state;
}

function createSubscription(planId: PlanId): Subscription {
  return { planId, expiresAt: add(new Date(), BILLING_PERIODS[planId]).toISOString() };
}

async function getEntitlement(): Promise<StoreEntitlement> {
  const { subscription } = await fetchState();
  if (!subscription || !isFuture(subscription.expiresAt)) {
    return { plan: 'free', activeUntil: null, periodEndsAt: null };
  }
  const { planId, expiresAt } = subscription;
  return { plan: planId, activeUntil: expiresAt, periodEndsAt: expiresAt };
}

export function createFakeBilling(): FakeBilling {
  const listeners = new Set<() => void>();

  async function publishUpdate(changes: Partial<BillingState>): Promise<void> {
    await updateState(changes);
    listeners.forEach((listener) => listener());
  }

  return {
    getEntitlement,

    async getPlans() {
      await fetchState();
      return PLANS;
    },

    async purchase(planId) {
      const { scenario } = await fetchState();
      switch (scenario) {
        case 'refused':
          throw new Error(`The fake store refuses planId ${planId} in scenario refused`);
        case 'cancelled':
          return 'cancelled';
        case 'pending':
          await updateState({ pendingPlanId: planId });
          return 'pending';
        default:
          await updateState({ subscription: createSubscription(planId), pendingPlanId: null });
          return 'purchased';
      }
    },

    async restore() {
      const { scenario } = await fetchState();
      if (scenario === 'annual_to_restore') {
        await updateState({ subscription: createSubscription('annual') });
      }
      return getEntitlement();
    },

    async openSubscriptionManagement() {
      await fetchState();
      Toast.show({ type: 'info', text1: 'A release build opens the store’s subscriptions page' });
    },

    subscribeToUpdates(onUpdate) {
      listeners.add(onUpdate);
      return () => {
        listeners.delete(onUpdate);
      };
    },

    getScenario: async () => (await loadState()).scenario,

    setScenario: (scenario) => updateState({ scenario }),

    async approvePendingPurchase() {
      const { pendingPlanId } = await loadState();
      if (!pendingPlanId) return;
      await publishUpdate({ subscription: createSubscription(pendingPlanId), pendingPlanId: null });
    },

    expireSubscription: () => publishUpdate({ subscription: null }),
  };
}
