import { PortalProvider } from '@gorhom/portal';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import { sheetStore } from '@/stores/sheetStore';

import { Column } from './Layout';

/** Draws sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const hasOpenSheet = useStore(sheetStore, ({ openSheetIds }) => openSheetIds.length > 0);
  return (
    <PortalProvider>
      <Column aria-hidden={hasOpenSheet} collapsable={false} isFlexible>
        {children}
      </Column>
    </PortalProvider>
  );
}
