import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';

/**
 * Fractions of the device's zoom range, which is linear on Android and exponential on iOS. The range
 * differs by phone, so no factor is displayed.
 */
const ZOOM_LEVELS = Platform.OS === 'android' ? [0, 0.25, 0.4, 0.55] : [0, 0.1, 0.17, 0.25];

interface ZoomControlProps {
  zoom: number;
  onChange: (zoom: number) => void;
}

export function ZoomControl({ zoom, onChange }: ZoomControlProps): ReactElement {
  const styles = useStyles();
  const lowerZoom = ZOOM_LEVELS.findLast((level) => level < zoom) ?? zoom;
  const higherZoom = ZOOM_LEVELS.find((level) => level > zoom) ?? zoom;
  return (
    <Row justify="center">
      <IconButton
        icon={ZoomOut}
        label="Zoom out"
        surface="photo"
        isDisabled={lowerZoom === zoom}
        onPress={() => onChange(lowerZoom)}
      />
      <Row gap={5}>
        {ZOOM_LEVELS.map((level) => (
          <View key={level} style={[styles.step, level <= zoom && styles.reachedStep]} />
        ))}
      </Row>
      <IconButton
        icon={ZoomIn}
        label="Zoom in"
        surface="photo"
        isDisabled={higherZoom === zoom}
        onPress={() => onChange(higherZoom)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  step: { width: 18, height: 6, borderRadius: 3, backgroundColor: colors.photoControl },
  reachedStep: { backgroundColor: colors.photoAccent },
}));
