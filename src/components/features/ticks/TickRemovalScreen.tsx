import type { ReactElement } from 'react';

import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

import { StartTrackCard } from './StartTrackCard';
import { TickRemovalSection } from './TickRemovalSection';
import { DoctorReminder } from '../triage/DoctorReminder';

export function TickRemovalScreen(): ReactElement {
  return (
    <Screen header={<StackHeader title="Tick removal" subtitle="Works offline" />}>
      <TickRemovalSection />
      <StartTrackCard />
      <DoctorReminder />
    </Screen>
  );
}
