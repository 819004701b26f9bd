import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

import { EmergencyCallButton } from '../emergency/EmergencyCallButton';

/** Also the crash boundary, so it must not depend on the navigator or the query client. */
export function ErrorScreen({ retry }: { retry: () => void }): ReactElement {
  return (
    <Screen
      footer={
        <>
          <Button label="Try again" icon={RefreshCw} onPress={retry} />
          <EmergencyCallButton />
        </>
      }
    >
      <EmptyState
        icon={CircleAlert}
        title={'Something went wrong.\n**Nothing was deleted.**'}
        message="Try again, or close and reopen Weltwise. For a severe reaction, call for help now."
      />
    </Screen>
  );
}
