import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SheetHost } from '@/components/ui/SheetHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useStartup } from '@/hooks/useStartup';
import { useTheme } from '@/hooks/useTheme';

import { ErrorScreen } from './ErrorScreen';
import { RootStack } from './RootStack';

export function RootLayout(): ReactElement {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
          <SheetHost>
            <StartupGate />
          </SheetHost>
          <ToastHost />
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** No screen mounts before the data has loaded, because its writes would overwrite that data. */
function StartupGate(): ReactElement | null {
  const { status, retry } = useStartup();
  if (status === 'pending') return null;
  return status === 'error' ? <ErrorScreen retry={retry} /> : <RootStack />;
}

/** Most operations are local, so none waits for a connection. Only the user retries. */
function createQueryClient(): QueryClient {
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
