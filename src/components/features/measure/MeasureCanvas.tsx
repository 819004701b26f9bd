import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SIZES } from '@/constants/layout';
import { CIRCLE_NAMES, getDisplayScale } from '@/domain/measurementGeometry';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import type { MeasurementEditor } from '@/hooks/useMeasurementEditor';
import type { Scan } from '@/types/scan';

import { AdjustableCircle } from './AdjustableCircle';
import { ScanPhoto } from '../scan/ScanPhoto';

/** The header, stepper buttons and footer, which must stay in view beside the photo. */
const CONTROLS_HEIGHT = 330;

interface MeasureCanvasProps {
  scan: Scan;
  editor: MeasurementEditor;
}

export function MeasureCanvas({ scan, editor }: MeasureCanvasProps): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { imageSize } = scan;
  const scale = getDisplayScale(imageSize, {
    width: width - 2 * SIZES.gutter,
    height: Math.min(height - insets.top - insets.bottom - CONTROLS_HEIGHT, height / 2),
  });

  return (
    <View style={styles.canvas}>
      <View style={{ width: imageSize.width * scale, height: imageSize.height * scale }}>
        <ScanPhoto scan={scan} />
        {CIRCLE_NAMES.map((name) => (
          <AdjustableCircle
            key={name}
            name={name}
            editor={editor}
            scale={scale}
            imageSize={imageSize}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  canvas: {
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.photoBackground,
  },
}));
