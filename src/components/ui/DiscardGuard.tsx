import { usePreventRemove } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardGuardProps {
  hasChanges: boolean;
  /** Must make `hasChanges` false. */
  onDiscard: () => void;
  onKeepEditing?: () => void;
}

/** Asks before any navigation, including a back swipe, closes a screen with unsaved input. */
export function DiscardGuard({
  hasChanges,
  onDiscard,
  onKeepEditing,
}: DiscardGuardProps): ReactElement | null {
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  usePreventRemove(hasChanges, setBlockedNavigation);
  if (!blockedNavigation) return null;

  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you entered hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => {
        setBlockedNavigation(null);
        onDiscard();
        blockedNavigation.repeat();
      }}
      onCancel={() => {
        setBlockedNavigation(null);
        onKeepEditing?.();
      }}
    />
  );
}
