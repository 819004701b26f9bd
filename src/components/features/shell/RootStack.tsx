import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';

import { useDataCleanup } from '@/hooks/useDataCleanup';
import { useEntitlementSync } from '@/hooks/useEntitlementSync';
import { useReminderSync } from '@/hooks/useReminderSync';
import { useSetting } from '@/hooks/useSetting';
import { useTheme } from '@/hooks/useTheme';

// Unlisted routes, such as the country picker, can also be opened during onboarding.
const PUSHED_ROUTES = [
  '(tabs)',
  'scan/[scanId]/index',
  'scan/[scanId]/analyzing',
  'scan/[scanId]/result',
  'scan/[scanId]/photo',
  'scan/[scanId]/measure',
  'tracks/new',
  'tracks/[trackId]/index',
  'tracks/[trackId]/edit',
  'first-aid/[culpritCode]',
  'lookalikes',
  'tick-removal',
  'settings/index',
  'settings/person',
  'legal/[documentId]',
];

// These slide up but are not native modals, which would cover the app's toasts on iOS.
const OVERLAY_ROUTES = ['scan/new', 'paywall'];

export function RootStack(): ReactElement {
  const { colors, colorScheme } = useTheme();
  const disclaimerAccepted = useSetting('disclaimerAccepted');
  useEntitlementSync();
  useReminderSync();
  useDataCleanup();

  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      {/* A full-screen back swipe would take over drags on the measurement circles. */}
      <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        <Stack.Protected guard={disclaimerAccepted}>
          {PUSHED_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
          {OVERLAY_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} options={{ animation: 'slide_from_bottom' }} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!disclaimerAccepted}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
