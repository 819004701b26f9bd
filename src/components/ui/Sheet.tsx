import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '@/constants/layout';
import { useBottomPadding } from '@/hooks/useBottomPadding';

import { SheetFrame, type SheetFrameProps } from './SheetFrame';
import { Text } from './Text';

/** A sheet with a visible title, sized to its content. */
export function Sheet({
  message,
  children,
  ...frameProps
}: SheetFrameProps & { message?: string }): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <SheetFrame {...frameProps}>
      <BottomSheetScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <View style={styles.text}>
          <Text role="heading" variant="heading">
            {frameProps.title}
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

const styles = StyleSheet.create({
  content: { gap: 8, paddingHorizontal: SIZES.gutter, paddingTop: 32 },
  text: { gap: 8, paddingHorizontal: 4, paddingBottom: 12 },
});
