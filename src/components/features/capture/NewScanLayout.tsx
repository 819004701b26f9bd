import { Stack, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { useDraftLifetime } from '@/hooks/useDraftLifetime';
import { draftStore } from '@/stores/draftStore';

/** Holds Capture and Questions, which share one draft. */
export function NewScanLayout(): ReactElement {
  const router = useRouter();
  const hasUnsavedAnswers = useStore(draftStore, (draft) => draft.hasUnsavedAnswers);
  useDraftLifetime();

  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <DiscardGuard
        hasChanges={hasUnsavedAnswers}
        onDiscard={() => draftStore.setState({ hasUnsavedAnswers: false })}
        onKeepEditing={() => router.navigate('/scan/new/questions')}
      />
    </>
  );
}
