import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { GroupLabel, Section } from '@/components/ui/Section';
import { needsAttention, TRACK_DURATION_DAYS } from '@/domain/tickTrack';
import { useTickTracks } from '@/hooks/useTickTracks';
import { useTrackStatus } from '@/hooks/useTrackStatus';

import { BullseyeCard } from './BullseyeCard';
import { StartTrackCard } from './StartTrackCard';
import { TickRemovalSection } from './TickRemovalSection';
import { TrackCard } from './TrackCard';
import { TrackPanel } from './TrackPanel';
import { DoctorReminder } from '../triage/DoctorReminder';

export function TicksScreen(): ReactElement {
  const router = useRouter();
  const tracks = useTickTracks();
  const currentTrack = tracks.find(needsAttention);
  const otherTracks = tracks.filter((track) => track !== currentTrack);
  const { hasBullseyeCard } = useTrackStatus(currentTrack);

  return (
    <Screen
      hasTabBar
      header={<TabHeader title="Ticks" subtitle={`${TRACK_DURATION_DAYS}-day watch`} />}
    >
      {currentTrack ? (
        <TrackPanel key={currentTrack.id} track={currentTrack} />
      ) : (
        <StartTrackCard />
      )}
      {otherTracks.length > 0 && <GroupLabel>Other tick bites</GroupLabel>}
      {otherTracks.map((track) => (
        <TrackCard key={track.id} track={track} />
      ))}
      {currentTrack && (
        <Button
          label="Track another tick bite"
          icon={Plus}
          variant="secondary"
          onPress={() => router.navigate('/tracks/new')}
        />
      )}
      <TickRemovalSection />
      {!hasBullseyeCard && (
        <Section label="In the weeks after" title="Know **the Lyme rash**">
          <BullseyeCard />
        </Section>
      )}
      <DoctorReminder />
    </Screen>
  );
}
