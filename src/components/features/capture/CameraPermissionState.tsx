import { type PermissionResponse, PermissionStatus } from 'expo';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageIcon from 'lucide-react-native/icons/image';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { useOpenSystemSettings } from '@/hooks/useOpenSystemSettings';
import type { PhotoCapture } from '@/hooks/usePhotoCapture';

import { CaptureErrorNotice } from './CaptureErrorNotice';

const PURPOSE = 'Weltwise needs the camera only to photograph the mark.';

interface CameraPermissionStateProps {
  permission: PermissionResponse;
  onRequest: () => void;
  capture: PhotoCapture;
}

export function CameraPermissionState({
  permission,
  onRequest,
  capture,
}: CameraPermissionStateProps): ReactElement {
  const openSystemSettings = useOpenSystemSettings();
  const isDenied = permission.status === PermissionStatus.DENIED;

  const footer = (
    <>
      {capture.error && <CaptureErrorNotice error={capture.error} />}
      {!isDenied && <Button label="Continue" icon={Camera} onPress={onRequest} />}
      <Button
        label="Choose from library"
        icon={ImageIcon}
        variant={isDenied ? 'primary' : 'secondary'}
        isBusy={capture.isBusy}
        onPress={capture.pickPhoto}
      />
      {isDenied && (
        <Row gap={8} canWrap>
          {permission.canAskAgain && (
            <Button label="Ask again" variant="secondary" isInRow onPress={onRequest} />
          )}
          <Button
            label="Open Settings"
            icon={Settings}
            variant="secondary"
            isInRow
            onPress={openSystemSettings}
          />
        </Row>
      )}
      {capture.keepPhoto && <TextButton label="Keep last photo" onPress={capture.keepPhoto} />}
    </>
  );

  return (
    <Screen header={<StackHeader title="New scan" />} footer={footer}>
      {isDenied ? (
        <EmptyState
          icon={CameraOff}
          title={'The camera is off.\n**A saved photo works.**'}
          message={`${PURPOSE} Allow it in Settings, or pick a photo you already have.`}
        />
      ) : (
        <EmptyState
          icon={Camera}
          title={'First, a photo\n**of the mark.**'}
          message={`${PURPOSE} Location is removed and faces are blurred before anything is sent.`}
        />
      )}
    </Screen>
  );
}
