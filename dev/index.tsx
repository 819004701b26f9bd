import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { type ReactElement, Suspense, use } from 'react';

import { AppRoot } from '@/AppRoot';

import { createDevServices } from './createDevServices';
import { DevMenu } from './menu/DevMenu';

const servicesPromise = createDevServices();

function DevApp(): ReactElement {
  const services = use(servicesPromise);
  return (
    <>
      <AppRoot services={services} />
      <DevMenu services={services} />
    </>
  );
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
