import type { ComponentType } from 'react';

import { type ScanInChain, useRouteScan } from '@/hooks/useScans';

import { NotFoundScreen } from '../shell/NotFoundScreen';

/** Supplies the scan named in the route, or shows the not-found screen. */
export function withRouteScan(ScanScreen: ComponentType<ScanInChain>): ComponentType {
  return function ScanRoute() {
    const routeScan = useRouteScan();
    return routeScan ? <ScanScreen key={routeScan.scan.id} {...routeScan} /> : <NotFoundScreen />;
  };
}
