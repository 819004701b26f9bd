import type { ReactElement } from 'react';

import { AppIcon } from '@/components/illustrations/AppIcon';
import { FadeIn } from '@/components/ui/FadeIn';
import { Frame } from '@/components/ui/Frame';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SIZES } from '@/constants/layout';
import { needsAttention } from '@/domain/tickTrack';
import { useScanChains } from '@/hooks/useScans';
import { useTickTracks } from '@/hooks/useTickTracks';

import { GuideLinks } from './GuideLinks';
import { RecentScans } from './RecentScans';
import { ScanCard } from './ScanCard';
import { EmergencyLink } from '../emergency/EmergencyLink';
import { TrackCard } from '../ticks/TrackCard';

const RECENT_SCAN_COUNT = 3;

export function HomeScreen(): ReactElement {
  const chains = useScanChains();
  const tracks = useTickTracks().filter(needsAttention);
  const appIcon = (
    <Frame size={SIZES.touchTarget}>
      <AppIcon size={SIZES.touchTarget} />
    </Frame>
  );

  return (
    <Screen
      hasTabBar
      header={
        <>
          <TabHeader title="Weltwise" subtitle="Bite and sting guide" leading={appIcon} />
          <EmergencyLink />
        </>
      }
    >
      <FadeIn>
        <ScanCard hasScans={chains.length > 0} />
        {tracks.map((track) => (
          <TrackCard key={track.id} track={track} />
        ))}
      </FadeIn>
      <FadeIn index={1}>
        <RecentScans chains={chains.slice(0, RECENT_SCAN_COUNT)} />
      </FadeIn>
      <FadeIn index={2}>
        <GuideLinks />
      </FadeIn>
    </Screen>
  );
}
