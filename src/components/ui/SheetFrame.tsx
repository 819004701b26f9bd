import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SIZES } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useSheetVisibility } from '@/hooks/useSheetVisibility';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

export interface SheetFrameProps {
  title: string;
  onClose: () => void;
  isFullHeight?: boolean;
  /** For a sheet that opens by itself, and so must never cover another one. */
  isDeferrable?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted. It uses a portal instead of a native modal,
 * because iOS refuses to present a modal during a screen transition or above another modal.
 */
export function SheetFrame({
  title,
  onClose,
  isFullHeight = false,
  isDeferrable = false,
  children,
}: SheetFrameProps): ReactElement | null {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isVisible = useSheetVisibility(isDeferrable);
  useHardwareBack(isVisible, onClose);
  useAnnouncement(isVisible ? title : null);
  if (!isVisible) return null;

  return (
    <Portal>
      <View
        key={title}
        role="dialog"
        aria-label={title}
        aria-modal
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={top + SIZES.blockGap}
          snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
          enableDynamicSizing={!isFullHeight}
          enablePanDownToClose
          onClose={onClose}
          handleComponent={null}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
        >
          {children}
          <View style={styles.handle} />
        </BottomSheet>
      </View>
    </Portal>
  );
}

function Backdrop({ style, ...props }: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel="Close sheet"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, styles.backdrop]}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    position: 'absolute',
    top: 8,
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.controlBorder,
    opacity: 0.45,
  },
}));
