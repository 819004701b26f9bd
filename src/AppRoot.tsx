import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/types/services';

const ROUTES = require.context('./app', true, /\.tsx$/);

void SplashScreen.preventAutoHideAsync();

export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={ROUTES} />
    </ServicesContext>
  );
}
