import { useCameraPermissions } from 'expo-camera';
import type { ReactElement } from 'react';

import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { usePhotoCapture } from '@/hooks/usePhotoCapture';

import { CameraPermissionState } from './CameraPermissionState';
import { Viewfinder } from './Viewfinder';

export function CaptureScreen(): ReactElement | null {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  const capture = usePhotoCapture();
  // The user may have changed the permission in the system settings.
  useForegroundEffect(refreshPermission);

  if (!permission) return null;
  if (permission.granted) return <Viewfinder capture={capture} />;
  return (
    <CameraPermissionState
      permission={permission}
      onRequest={requestPermission}
      capture={capture}
    />
  );
}
