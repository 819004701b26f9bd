import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export function NotFoundScreen(): ReactElement {
  const router = useRouter();
  return (
    <Screen
      header={<StackHeader title="Not found" />}
      footer={<Button label="Go to Home" onPress={() => router.dismissTo('/')} />}
    >
      <EmptyState
        title={'We looked closely.\n**It isn’t here.**'}
        message="It may have been deleted, or the link may be out of date."
      />
    </Screen>
  );
}
