import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { storeBilling } from '@/services/storeBilling';

import { StoreBilling } from '../../modules/store-billing';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('../../modules/store-billing', () => ({
  StoreBilling: {
    getProducts: jest.fn(),
    purchaseProduct: jest.fn(),
    getCurrentPurchases: jest.fn(),
    syncPurchases: jest.fn(),
    acknowledgePurchase: jest.fn(),
    addListener: jest.fn(),
  },
}));

const nativeModule = jest.mocked(StoreBilling);
const ANNUAL_PURCHASE = { productId: 'weltwise_annual', state: 'purchased' } as const;
const UNACKNOWLEDGED_PURCHASE = { ...ANNUAL_PURCHASE, unacknowledgedToken: 'token' };

beforeEach(() => {
  jest.resetAllMocks();
  nativeModule.getCurrentPurchases.mockResolvedValue([]);
});

test('getPlans returns both plans with the prices of the store', async () => {
  nativeModule.getProducts.mockImplementation(async (productIds) =>
    productIds.map((productId) => ({
      productId,
      price: '¥600',
      priceAmount: 600,
      currencyCode: 'JPY',
    })),
  );

  expect(await storeBilling.getPlans()).toMatchObject([
    { id: 'weekly', price: '¥600' },
    { id: 'annual', price: '¥600' },
  ]);
});

test.each(['purchased', 'pending', 'cancelled'] as const)(
  'purchase returns the outcome %s',
  async (expectedOutcome) => {
    nativeModule.purchaseProduct.mockResolvedValue(expectedOutcome);

    const outcome = await storeBilling.purchase('weekly');

    expect(nativeModule.purchaseProduct).toHaveBeenCalledWith('weltwise_weekly');
    expect(outcome).toBe(expectedOutcome);
  },
);

test('purchase does not sell a second subscription', async () => {
  nativeModule.getCurrentPurchases.mockResolvedValue([ANNUAL_PURCHASE]);

  const outcome = await storeBilling.purchase('weekly');

  expect(outcome).toBe('purchased');
  expect(nativeModule.purchaseProduct).not.toHaveBeenCalled();
});

test('getEntitlement rejects when the store is unreachable', async () => {
  nativeModule.getCurrentPurchases.mockRejectedValue(new Error('responseCode 2'));

  await expect(storeBilling.getEntitlement()).rejects.toThrow('responseCode 2');
});

test('getEntitlement acknowledges a paid purchase', async () => {
  nativeModule.getCurrentPurchases.mockResolvedValue([UNACKNOWLEDGED_PURCHASE]);

  await storeBilling.getEntitlement();

  expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith('token');
});

test('a failed acknowledgement does not deny access', async () => {
  nativeModule.getCurrentPurchases.mockResolvedValue([UNACKNOWLEDGED_PURCHASE]);
  nativeModule.acknowledgePurchase.mockRejectedValue(new Error('responseCode 12'));

  expect(await storeBilling.getEntitlement()).toMatchObject({ plan: 'annual' });
});

test('restore returns the current entitlement', async () => {
  nativeModule.getCurrentPurchases.mockResolvedValue([ANNUAL_PURCHASE]);

  expect(await storeBilling.restore()).toMatchObject({ plan: 'annual' });
});

test('restore synchronizes with the store on iOS only', async () => {
  await storeBilling.restore();

  expect(nativeModule.syncPurchases).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test('getEntitlement never prompts for sign-in', async () => {
  await storeBilling.getEntitlement();

  expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
});

test('openSubscriptionManagement opens the store of the platform', async () => {
  const expectedHost = Platform.OS === 'ios' ? 'apps.apple.com' : 'play.google.com';

  await storeBilling.openSubscriptionManagement();

  expect(openURL).toHaveBeenCalledWith(expect.stringContaining(`https://${expectedHost}/`));
});

test('subscribeToUpdates listens to the native event until it is unsubscribed', () => {
  const onUpdate = jest.fn();
  const subscription = { remove: jest.fn() };
  nativeModule.addListener.mockReturnValue(subscription);

  const unsubscribe = storeBilling.subscribeToUpdates(onUpdate);
  unsubscribe();

  expect(nativeModule.addListener).toHaveBeenCalledWith('onPurchasesUpdated', onUpdate);
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
