import {
  getExistingPurchaseOutcome,
  getStoreEntitlement,
  getTokensToAcknowledge,
  mapProductsToPlans,
} from '@/domain/storePurchases';

import type { StorePurchase } from '../../modules/store-billing/types';

const NOW = new Date('2027-01-10T12:00:00.000Z');
const LEASE_END = '2027-01-13T12:00:00.000Z';
const WEEKLY_PRICE = { price: '3,99 €', priceAmount: 3.99, currencyCode: 'EUR' };
const ANNUAL_PRICE = { price: '29,99 €', priceAmount: 29.99, currencyCode: 'EUR' };

function buildPurchase(overrides: Partial<StorePurchase> = {}): StorePurchase {
  return { productId: 'weltwise_weekly', state: 'purchased', ...overrides };
}

describe('mapProductsToPlans', () => {
  test('lists the weekly plan first, with the prices of the store', () => {
    const plans = mapProductsToPlans([
      { productId: 'weltwise_annual', ...ANNUAL_PRICE },
      { productId: 'weltwise_weekly', ...WEEKLY_PRICE },
    ]);

    expect(plans).toEqual([
      { id: 'weekly', ...WEEKLY_PRICE },
      { id: 'annual', ...ANNUAL_PRICE },
    ]);
  });

  test('names a product that the store omits', () => {
    const products = [{ productId: 'weltwise_weekly', ...WEEKLY_PRICE }];

    expect(() => mapProductsToPlans(products)).toThrow('weltwise_annual');
  });
});

describe('getStoreEntitlement', () => {
  test.each([
    ['no purchase', []],
    ['a pending purchase', [buildPurchase({ state: 'pending' })]],
    ['a refunded purchase', [buildPurchase({ state: 'inactive', expiresAtMs: NOW.getTime() + 1 })]],
    ['an unknown product', [buildPurchase({ productId: 'weltwise_monthly' })]],
  ])('grants nothing for %s', (_description, purchases) => {
    expect(getStoreEntitlement(purchases, NOW)).toEqual({
      plan: 'free',
      activeUntil: null,
      periodEndsAt: null,
    });
  });

  test('ends access at a future expiry date', () => {
    const purchases = [buildPurchase({ expiresAtMs: NOW.getTime() + 1 })];

    expect(getStoreEntitlement(purchases, NOW)).toEqual({
      plan: 'weekly',
      activeUntil: '2027-01-10T12:00:00.001Z',
      periodEndsAt: '2027-01-10T12:00:00.001Z',
    });
  });

  test.each([
    ['has no expiry date', undefined],
    ['expires now', NOW.getTime()],
    ['is in a billing grace period', NOW.getTime() - 1],
  ])(
    'grants a 72-hour lease and no period end when a current purchase %s',
    (_description, expiresAtMs) => {
      const entitlement = getStoreEntitlement([buildPurchase({ expiresAtMs })], NOW);

      expect(entitlement).toEqual({ plan: 'weekly', activeUntil: LEASE_END, periodEndsAt: null });
    },
  );

  test.each([
    ['purchased', 'annual'],
    ['pending', 'weekly'],
  ] as const)(
    'with an active weekly plan and a %s annual plan, reports %s',
    (state, expectedPlan) => {
      const purchases = [buildPurchase({ productId: 'weltwise_annual', state }), buildPurchase()];

      expect(getStoreEntitlement(purchases, NOW).plan).toBe(expectedPlan);
    },
  );
});

test.each([
  ['purchased', 'purchased'],
  ['pending', 'pending'],
  ['inactive', null],
] as const)('getExistingPurchaseOutcome maps state %s to %s', (state, expectedOutcome) => {
  expect(getExistingPurchaseOutcome([buildPurchase({ state })])).toBe(expectedOutcome);
});

test('getTokensToAcknowledge selects only paid, unacknowledged purchases', () => {
  const tokens = getTokensToAcknowledge([
    buildPurchase(),
    buildPurchase({ unacknowledgedToken: 'paid' }),
    buildPurchase({ unacknowledgedToken: 'unpaid', state: 'pending' }),
    buildPurchase({ unacknowledgedToken: 'suspended', state: 'inactive' }),
  ]);

  expect(tokens).toEqual(['paid']);
});
