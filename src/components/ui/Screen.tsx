import type { ComponentRef, ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useBottomPadding } from '@/hooks/useBottomPadding';

import { GradientFill } from './GradientFill';
import { PinnedView } from './PinnedView';

interface FixedScreenProps {
  header?: ReactNode;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen whose content does its own scrolling. */
export function FixedScreen({ header, footer, children }: FixedScreenProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <PinnedView style={[styles.header, { paddingTop: Math.max(top, 8) + 4 }]}>
        {header}
      </PinnedView>
      {children}
      {footer ? (
        <PinnedView style={[styles.footer, { paddingBottom }]}>
          <View style={styles.footerFade}>
            <GradientFill gradient="backgroundFade" />
          </View>
          {footer}
        </PinnedView>
      ) : null}
    </KeyboardAvoidingView>
  );
}

interface ScreenProps extends FixedScreenProps {
  hasTabBar?: boolean;
  scrollRef?: Ref<ComponentRef<typeof ScrollView>>;
}

export function Screen({
  header,
  footer,
  hasTabBar = false,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomPadding({ hasTabBar });
  return (
    <FixedScreen header={header} footer={footer}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !footer && { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </FixedScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { gap: SIZES.blockGap, paddingHorizontal: SIZES.gutter, paddingBottom: 4 },
  content: { flexGrow: 1, gap: SIZES.blockGap, padding: SIZES.gutter, paddingTop: 8 },
  footer: { gap: 8, paddingHorizontal: SIZES.gutter, paddingTop: 2 },
  footerFade: {
    position: 'absolute',
    top: -SIZES.gutter,
    right: 0,
    left: 0,
    height: SIZES.gutter,
    pointerEvents: 'none',
  },
}));
