import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Outlasts a screen transition, whose own speech would interrupt the announcement. */
const ANNOUNCEMENT_DELAY_MS = 700;

/** Has the screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (!message) return undefined;

    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [message]);
}
