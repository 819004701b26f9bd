import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useOpenSystemSettings } from '@/hooks/useOpenSystemSettings';

export function ReminderPermissionNotice(): ReactElement | null {
  const { permission, requestPermission } = useNotificationPermission();
  const openSystemSettings = useOpenSystemSettings();
  if (permission === undefined || permission === 'granted') return null;

  return (
    <Notice
      tone="neutral"
      icon={BellOff}
      title="Reminders are off"
      detail="Check-ins that are due still show here and on Home."
      action={
        permission === 'denied' ? (
          <TextButton label="Open Settings" onPress={openSystemSettings} />
        ) : (
          <TextButton label="Turn on reminders" onPress={requestPermission} />
        )
      }
    />
  );
}
