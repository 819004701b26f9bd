import { Stack, usePreventRemove, useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useDraftLifetime } from '@/hooks/useDraftLifetime';
import { draftStore } from '@/stores/draftStore';

/** Holds Capture and Questions, and asks before unsaved answers are discarded. */
export function NewScanLayout(): ReactElement {
  const router = useRouter();
  const hasUnsavedAnswers = useStore(draftStore, (draft) => draft.hasUnsavedAnswers);
  const [blockedExit, setBlockedExit] = useState<{ repeat: () => void } | null>(null);
  usePreventRemove(hasUnsavedAnswers, setBlockedExit);
  useDraftLifetime();

  function discardDraft(): void {
    draftStore.setState({ hasUnsavedAnswers: false });
    setBlockedExit(null);
    blockedExit?.repeat();
  }

  function resumeEditing(): void {
    setBlockedExit(null);
    router.navigate('/scan/new/questions');
  }

  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      {blockedExit && (
        <ConfirmSheet
          title="Discard your answers?"
          message="What you entered hasn’t been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={discardDraft}
          onCancel={resumeEditing}
        />
      )}
    </>
  );
}
