import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SIZES } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useBottomPadding } from '@/hooks/useBottomPadding';

import { Text } from './Text';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

interface BaseSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted and its screen is focused. The native modal
 * covers the tab bar, confines the screen reader and handles Android's back button.
 */
export function SheetFrame({
  title,
  onClose,
  isFullHeight = false,
  children,
}: BaseSheetProps & { isFullHeight?: boolean }): ReactElement | null {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  if (!useIsFocused()) return null;

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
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
      </GestureHandlerRootView>
    </Modal>
  );
}

interface SheetProps extends BaseSheetProps {
  message?: string;
}

/** A sheet with a title, sized to its content. */
export function Sheet({ title, message, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return (
    <SheetFrame title={title} onClose={onClose}>
      <BottomSheetScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <View style={styles.text}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="lead" color="textSecondary">
              {message}
            </Text>
          )}
        </View>
        {children}
      </BottomSheetScrollView>
    </SheetFrame>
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
  content: { gap: 8, paddingHorizontal: SIZES.gutter, paddingTop: 32 },
  text: { gap: 8, paddingHorizontal: 4, paddingBottom: 12 },
}));
