import { useRouter } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmedAction } from '@/components/ui/ConfirmedAction';
import { Row } from '@/components/ui/Layout';
import { isTrackActive } from '@/domain/tickTrack';
import { useAction } from '@/hooks/useAction';
import { useScanNavigation } from '@/hooks/useScanNavigation';
import { endTrack, resumeTrack } from '@/stores/actions/tickTracks';
import type { ScanChain } from '@/types/scan';
import type { TickTrack } from '@/types/tickTrack';

const TILE_PROPS = { variant: 'tile', isInRow: true } as const;

interface TrackActionsProps {
  track: TickTrack;
  chain: ScanChain | undefined;
}

export function TrackActions({ track, chain }: TrackActionsProps): ReactElement {
  const router = useRouter();
  const { openChain, startTrackScan } = useScanNavigation();
  const resume = useAction(() => resumeTrack(track));
  return (
    <Row gap={8} align="stretch" canWrap>
      {chain ? (
        <Button {...TILE_PROPS} label="Photos" icon={Images} onPress={() => openChain(chain)} />
      ) : (
        <Button
          {...TILE_PROPS}
          label="Add photo"
          icon={Camera}
          onPress={() => startTrackScan(track)}
        />
      )}
      <Button
        {...TILE_PROPS}
        label="Edit dates"
        icon={Pencil}
        onPress={() => router.navigate(`/tracks/${track.id}/edit`)}
      />
      {isTrackActive(track) ? (
        <ConfirmedAction
          title="End this tick track?"
          message="Its reminders stop. A rash, fever or aches still need a doctor, whether already reported or appearing later."
          confirmLabel="Yes, end it"
          onConfirm={() => endTrack(track)}
        >
          {(requestEnd) => (
            <Button {...TILE_PROPS} label="End track" icon={BellOff} onPress={requestEnd} />
          )}
        </ConfirmedAction>
      ) : (
        <Button {...TILE_PROPS} label="Resume" icon={RotateCcw} onPress={resume.run} />
      )}
    </Row>
  );
}
