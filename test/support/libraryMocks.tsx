import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { fakeDevice } from './fakeDevice';

export const ORIGINAL_PHOTO_URI = 'file:///cache/original.jpg';
export const RESIZED_PHOTO_URI = 'file:///cache/resized.jpg';

function CameraView({ ref, onCameraReady, ...props }) {
  const reportReady = useEffectEvent(onCameraReady);
  useEffect(() => void reportReady(), []);
  useImperativeHandle(ref, () => ({
    async takePictureAsync() {
      if (!fakeDevice.getState().isCameraWorking) throw new Error('isCameraWorking is false');
      return { uri: ORIGINAL_PHOTO_URI };
    },
  }));
  return <View testID="camera-view" {...props} />;
}

export const camera = {
  CameraView,
  useCameraPermissions() {
    const { cameraPermission } = fakeDevice.getInitialState();
    const grantPermission = async () => fakeDevice.setState({ cameraPermission });
    return [useStore(fakeDevice).cameraPermission, grantPermission, jest.fn()];
  },
};

export const imagePicker = {
  launchImageLibraryAsync: jest.fn(async () => ({ assets: [{ uri: ORIGINAL_PHOTO_URI }] })),
};

const renderedImage = {
  saveAsync: async () => ({ uri: RESIZED_PHOTO_URI, width: 1024, height: 768 }),
  release: jest.fn(),
};

export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({ renderAsync: async () => renderedImage, release: jest.fn() }),
  },
};

export const localization = {
  getLocales: () => [{ regionCode: fakeDevice.getState().regionCode }],
};

export const network = {
  useNetworkState: () => ({ isConnected: useStore(fakeDevice, (device) => device.isConnected) }),
  getNetworkStateAsync: async () => ({ isConnected: fakeDevice.getState().isConnected }),
};

export const tracking = {
  requestTrackingPermissionsAsync: jest.fn(async () => ({
    granted: fakeDevice.getState().isTrackingGranted,
  })),
};
