import { createStore } from 'zustand';

/** The phone's state, as the mocks in libraryMocks.tsx report it. */
export const fakeDevice = createStore(() => ({
  isConnected: true,
  regionCode: 'US' as string | null,
  cameraPermission: { status: 'granted', granted: true, canAskAgain: true },
  isCameraWorking: true,
  isTrackingGranted: true,
}));

export function resetFakeDevice() {
  fakeDevice.setState(fakeDevice.getInitialState());
}
