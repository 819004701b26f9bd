import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { getInitialTrackDetails } from '@/domain/tickTrack';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useNow } from '@/hooks/useNow';
import { useRouteScan } from '@/hooks/useScans';
import { startTrack } from '@/stores/actions/tickTracks';

import { TrackForm } from './TrackForm';

export function NewTrackScreen(): ReactElement {
  const router = useRouter();
  const now = useNow();
  const scan = useRouteScan()?.chain[0];
  const { requestPermission } = useNotificationPermission();

  function openNewTrack(trackId: string): void {
    requestPermission();
    router.replace(`/tracks/${trackId}`);
  }

  return (
    <TrackForm
      title="Track a tick bite"
      submitLabel="Start tracking"
      initialDetails={getInitialTrackDetails(scan, now)}
      hasScan={scan !== undefined}
      onSave={(details) => startTrack(scan?.id ?? null, details)}
      onSaved={openNewTrack}
    />
  );
}
