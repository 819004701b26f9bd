import { act } from '@testing-library/react-native';

import { entitlementStore } from '@/stores/entitlementStore';
import { scanStore } from '@/stores/scanStore';

import { buildEntitlement, buildSubscription, getTimestamp } from '../support/factories';
import { advanceTime, renderApp, returnToForeground } from '../support/renderApp';
import { getOnlyScan, server, services } from '../support/testEnvironment';
import {
  expectText,
  fillField,
  findControl,
  pressButtons,
  selectRadio,
  submitScan,
} from '../support/userActions';

const SUBSCRIBE_BUTTON = /^Subscribe for/;
const UNSETTLED_PROMISE = new Promise(() => {});

async function reachPaywall(symptoms = ['Itch']) {
  await renderApp({ entitlement: buildEntitlement({ freeScansUsed: 1 }) });
  await submitScan(symptoms);
  await expectText('You’ve used your free scan');
}

test('a purchase continues the waiting scan with its answers', async () => {
  await reachPaywall(['Blister']);

  await pressButtons(SUBSCRIBE_BUTTON);

  await expectText('Your result');
  expect(getOnlyScan()).toMatchObject({ status: 'done', symptoms: ['blister'] });
});

test('the selected plan is the one purchased', async () => {
  await renderApp({ url: '/paywall' });
  await selectRadio('Weekly, $3.99 a week');

  await pressButtons('Subscribe for $3.99 a week');

  await expectText(/You’re all set/);
  expect(entitlementStore.getValue().plan).toBe('weekly');
});

test('Close returns to the photo and answers, also after reading the terms', async () => {
  await reachPaywall(['Blister']);

  await pressButtons('Terms', 'Back', 'Close');

  await expectText('Your photo is ready');
  expect(await findControl('checkbox', 'Blister')).toBeChecked();
});

test('amber advice stays visible on the Paywall', async () => {
  await reachPaywall(['Fever']);

  await expectText('See a doctor today');
});

test.each([
  ['cancelled', 'Purchase canceled'],
  ['refused', 'The purchase didn’t go through'],
  ['pending', 'Waiting for approval'],
])('a %s purchase stays on the Paywall and sends nothing', async (scenario, expectedText) => {
  await services.billing.setScenario(scenario);
  await reachPaywall();

  await pressButtons(SUBSCRIBE_BUTTON);

  await expectText(expectedText);
  expect(server.uploads).toHaveLength(0);
});

test('an approval that arrives later continues the waiting scan', async () => {
  await services.billing.setScenario('pending');
  await reachPaywall();
  await pressButtons(SUBSCRIBE_BUTTON);

  await act(services.billing.approvePendingPurchase);

  await expectText('Your result');
});

test('a purchase in progress blocks a second one but not Close', async () => {
  jest.spyOn(services.billing, 'purchase').mockReturnValue(UNSETTLED_PROMISE);
  await renderApp({ url: '/paywall' });

  await pressButtons(SUBSCRIBE_BUTTON);

  expect(await findControl('button', SUBSCRIBE_BUTTON)).toBeDisabled();
  expect(await findControl('button', 'Close')).toBeEnabled();
});

test('Restore says when there is nothing to restore', async () => {
  await renderApp({ url: '/paywall' });

  await pressButtons('Restore');

  await expectText('Nothing to restore');
});

test('prices that time out can be retried', async () => {
  jest.spyOn(services.billing, 'getPlans').mockReturnValueOnce(UNSETTLED_PROMISE);
  await renderApp({ url: '/paywall' });
  await expectText('Getting prices from the store');
  await advanceTime(10_000);

  await pressButtons('Retry');

  await expectText('$29.99');
});

describe('with a cached subscription', () => {
  test('unreachable billing keeps unlimited access and shows a toast', async () => {
    await services.billing.setScenario('network_error');

    await renderApp({ entitlement: buildSubscription({ checkedAt: getTimestamp(-71) }) });

    await expectText('Couldn’t reach the store to check your plan.');
    await expectText('Unlimited');
  });

  test('slow billing keeps unlimited access and shows a toast', async () => {
    jest.spyOn(services.billing, 'getEntitlement').mockReturnValue(UNSETTLED_PROMISE);
    await renderApp({ entitlement: buildSubscription() });

    await advanceTime(10_000);

    await expectText('Couldn’t reach the store to check your plan.');
    await expectText('Unlimited');
  });

  test('a cache older than 72 hours saves the scan as pending and says why', async () => {
    await services.billing.setScenario('network_error');
    await renderApp({ entitlement: buildSubscription({ checkedAt: getTimestamp(-73) }) });

    await submitScan();

    await expectText(/Your subscription can’t be confirmed/);
    expect(getOnlyScan().status).toBe('pending');
  });

  test('an expiry is picked up on return to the foreground', async () => {
    await services.billing.purchase('weekly');
    await renderApp({ entitlement: buildEntitlement({ freeScansUsed: 1 }) });
    await expectText('Unlimited');

    await returnToForeground(getTimestamp(8 * 24));

    await expectText('0 free scans');
  });

  test.each([
    [getTimestamp(240), 'Annual · paid through 24 Jun'],
    [null, 'Annual · active'],
  ])('Settings shows a period end of %s as %j', async (periodEndsAt, expectedText) => {
    await services.billing.setScenario('network_error');

    await renderApp({ entitlement: buildSubscription({ periodEndsAt }), url: '/settings' });

    await expectText(expectedText);
  });
});

test('after Close, a new photo of another person does not replace the saved scan', async () => {
  await reachPaywall();
  await pressButtons('Close', 'Retake', 'Take photo');
  await selectRadio('Add a person');
  await fillField('Name', 'Sam');

  await pressButtons('Submit');

  await expectText('You’ve used your free scan');
  expect(scanStore.getItems().map(({ personLabel }) => personLabel)).toEqual([null, 'Sam']);
});
