import { CameraView } from 'expo-camera';
import { useFocusEffect, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { PinnedView } from '@/components/ui/PinnedView';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { RADII, SIZES } from '@/constants/layout';
import { SCAN_ACCESS_LABELS } from '@/content/planText';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useScanAccess } from '@/hooks/useEntitlement';
import { useGoBack } from '@/hooks/useGoBack';
import type { PhotoCapture } from '@/hooks/usePhotoCapture';
import { playHaptic } from '@/services/haptics';

import { CameraControls } from './CameraControls';
import { CaptureErrorNotice } from './CaptureErrorNotice';
import { FramingCircle } from './FramingCircle';
import { ZoomControl } from './ZoomControl';

export function Viewfinder({ capture }: { capture: PhotoCapture }): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const goBack = useGoBack();
  const access = useScanAccess();
  const isFocused = useIsFocused();
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [zoom, setZoom] = useState(0);

  useFocusEffect(
    useCallback(
      () => () => {
        setIsReady(false);
        setIsTorchOn(false);
      },
      [],
    ),
  );

  function takePhoto(): void {
    playHaptic('shutter');
    capture.takePhoto(async () => (await cameraRef.current?.takePictureAsync())?.uri ?? null);
  }

  return (
    <PinnedView style={styles.screen}>
      {/* The circle is centered on the preview, so its center is also the photo's center. */}
      <Column justify="space-between" isFlexible style={[styles.preview, { paddingTop: top + 10 }]}>
        {isFocused && (
          <>
            <StatusBar style="light" />
            <CameraView
              ref={cameraRef}
              facing="back"
              zoom={zoom}
              enableTorch={isTorchOn}
              onCameraReady={() => setIsReady(true)}
              onMountError={() => capture.setError('camera')}
              style={StyleSheet.absoluteFill}
            />
          </>
        )}
        <FramingCircle />
        <Row justify="space-between">
          <IconButton icon={X} label="Close" surface="photo" onPress={goBack} />
          <View style={styles.status}>
            {capture.keepPhoto ? (
              <TextButton label="Keep last photo" color="onPhoto" onPress={capture.keepPhoto} />
            ) : (
              <Text variant="caption" weight="bold" color="onPhoto" isCentered>
                {SCAN_ACCESS_LABELS[access]}
              </Text>
            )}
          </View>
        </Row>
        {capture.error ? (
          <CaptureErrorNotice error={capture.error} />
        ) : (
          <Column gap={4} style={styles.tip}>
            <Text role="heading" variant="section" color="onPhoto" isCentered>
              {capture.isBusy ? 'Preparing your photo' : 'Center the mark'}
            </Text>
            <Text color="onPhoto" isCentered>
              Tip: fill the circle, good light, include a coin for scale (optional)
            </Text>
          </Column>
        )}
      </Column>
      <ZoomControl zoom={zoom} onChange={setZoom} />
      <CameraControls
        isReady={isReady}
        isBusy={capture.isBusy}
        isTorchOn={isTorchOn}
        onPickPhoto={capture.pickPhoto}
        onTakePhoto={takePhoto}
        onToggleTorch={() => setIsTorchOn(!isTorchOn)}
      />
    </PinnedView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, gap: 8, backgroundColor: colors.photoBackground },
  preview: {
    overflow: 'hidden',
    padding: SIZES.gutter,
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
  },
  status: {
    minHeight: 32,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: RADII.full,
    backgroundColor: colors.photoControl,
  },
  tip: { alignSelf: 'center', maxWidth: 290 },
}));
