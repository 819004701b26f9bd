import './consoleGuard';

import { act, configure, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { ServicesContext } from '@/hooks/useServices';

import { buildSettings } from './factories';
import { fakeDevice } from './fakeDevice';
import { seedData, services } from './testEnvironment';

// Simulated time, and below the 30 s upload timeout.
configure({ asyncUtilTimeout: 9000 });

/** Starts the real routes on the given stored data. By default onboarding is complete. */
export async function renderApp({ url = '/', ...storedData }: Record<string, any> = {}) {
  await seedData({ settings: buildSettings(), ...storedData });
  await launchApp(url);
}

/** Starts the real routes on whatever storage holds, which in a new test is nothing. */
export async function launchApp(url = '/') {
  await renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await screen.findAllByRole('heading');
  await advanceTime(100);
}

export async function restartApp(url = '/') {
  await screen.unmount();
  await launchApp(url);
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setConnected(isConnected: boolean) {
  await act(() => fakeDevice.setState({ isConnected }));
}

export async function returnToForeground(time: Date | string = new Date()) {
  jest.setSystemTime(new Date(time));
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0,
  );
  await act(() => activeCalls.forEach(([, listener]) => listener('active')));
  await advanceTime(100);
}
