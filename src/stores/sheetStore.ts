import { createStore } from 'zustand';

import { excludeItems } from '@/domain/collections';

/** The sheets on screen. Not persisted. */
export const sheetStore = createStore<{ openSheetIds: string[] }>(() => ({ openSheetIds: [] }));

/** Returns the function that unregisters the sheet. */
export function registerOpenSheet(sheetId: string): () => void {
  sheetStore.setState(({ openSheetIds }) => ({ openSheetIds: [...openSheetIds, sheetId] }));
  return () =>
    sheetStore.setState(({ openSheetIds }) => ({
      openSheetIds: excludeItems(openSheetIds, [sheetId]),
    }));
}
