import { useIsFocused } from 'expo-router';
import { useEffect, useId } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { registerOpenSheet, sheetStore } from '@/stores/sheetStore';

/** A sheet shows while its screen is focused. A deferrable one also waits for every other sheet. */
export function useSheetVisibility(isDeferrable: boolean): boolean {
  const sheetId = useId();
  const isAnotherSheetOpen = useStore(sheetStore, ({ openSheetIds }) =>
    openSheetIds.some((id) => id !== sheetId),
  );
  const isVisible = useIsFocused() && !(isDeferrable && isAnotherSheetOpen);

  useEffect(() => {
    if (!isVisible) return undefined;

    Keyboard.dismiss();
    return registerOpenSheet(sheetId);
  }, [isVisible, sheetId]);
  return isVisible;
}
