import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useGoBack } from '@/hooks/useGoBack';
import { useTickTrack } from '@/hooks/useTickTracks';
import { editTrack } from '@/stores/actions/tickTracks';

import { TrackForm } from './TrackForm';
import { NotFoundScreen } from '../shell/NotFoundScreen';

export function EditTrackScreen(): ReactElement {
  const goBack = useGoBack();
  const { trackId } = useLocalSearchParams<{ trackId: string }>();
  const track = useTickTrack(trackId);
  if (!track) return <NotFoundScreen />;

  return (
    <TrackForm
      title="Edit tick track"
      submitLabel="Save changes"
      initialDetails={track}
      hasScan={track.scanId !== null}
      onSave={(details) => editTrack(track, details).then(() => track.id)}
      onSaved={goBack}
    />
  );
}
