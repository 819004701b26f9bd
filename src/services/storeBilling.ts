import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import {
  getExistingPurchaseOutcome,
  getStoreEntitlement,
  getTokensToAcknowledge,
  mapProductsToPlans,
  PRODUCT_IDS,
} from '@/domain/storePurchases';
import type { StoreEntitlement } from '@/types/entitlement';
import type { Billing } from '@/types/services';

import { StoreBilling } from '../../modules/store-billing';

const SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

async function getEntitlement(): Promise<StoreEntitlement> {
  const purchases = await StoreBilling.getCurrentPurchases();
  // Play refunds a purchase that stays unacknowledged for three days. The next check repeats a
  // failed acknowledgement, so access does not wait for it.
  void Promise.allSettled(
    getTokensToAcknowledge(purchases).map((token) => StoreBilling.acknowledgePurchase(token)),
  );
  return getStoreEntitlement(purchases, new Date());
}

export const storeBilling: Billing = {
  getEntitlement,

  async getPlans() {
    return mapProductsToPlans(await StoreBilling.getProducts(Object.values(PRODUCT_IDS)));
  },

  async purchase(planId) {
    // Play would bill the other plan as a second, concurrent subscription.
    const existingOutcome = getExistingPurchaseOutcome(await StoreBilling.getCurrentPurchases());
    return existingOutcome ?? StoreBilling.purchaseProduct(PRODUCT_IDS[planId]);
  },

  async restore() {
    if (Platform.OS === 'ios') await StoreBilling.syncPurchases();
    return getEntitlement();
  },

  async openSubscriptionManagement() {
    await openURL(SUBSCRIPTIONS_URL);
  },

  subscribeToUpdates(onUpdate) {
    const subscription = StoreBilling.addListener('onPurchasesUpdated', onUpdate);
    return () => subscription.remove();
  },
};
