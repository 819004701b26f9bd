import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ConfirmedAction } from '@/components/ui/ConfirmedAction';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { DELETE_ERROR_MESSAGE } from '@/content/errorMessages';
import { formatPersonAndSite } from '@/content/scanText';
import { useGoBack } from '@/hooks/useGoBack';
import { useTickTrack } from '@/hooks/useTickTracks';
import { deleteTrack } from '@/stores/actions/tickTracks';

import { TrackPanel } from './TrackPanel';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { DoctorReminder } from '../triage/DoctorReminder';

export function TrackScreen(): ReactElement {
  const goBack = useGoBack();
  const { trackId } = useLocalSearchParams<{ trackId: string }>();
  const track = useTickTrack(trackId);
  if (!track) return <NotFoundScreen />;

  // A track that belongs to a scan is deleted with that scan, because it affects its triage.
  const deleteButton = track.scanId === null && (
    <ConfirmedAction
      title="Delete this tick track?"
      message="Its check-ins and reminders are removed. This can’t be undone."
      confirmLabel="Delete track"
      errorMessage={DELETE_ERROR_MESSAGE}
      onConfirm={() => {
        goBack();
        return deleteTrack(track);
      }}
    >
      {(requestDeletion) => <IconButton icon={Trash} label="Delete" onPress={requestDeletion} />}
    </ConfirmedAction>
  );

  return (
    <Screen
      header={
        <StackHeader
          title="Tick track"
          subtitle={formatPersonAndSite(track)}
          trailing={deleteButton}
        />
      }
    >
      <TrackPanel track={track} />
      <DoctorReminder />
    </Screen>
  );
}
