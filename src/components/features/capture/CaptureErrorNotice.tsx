import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { CaptureError } from '@/hooks/usePhotoCapture';
import type { Advice } from '@/types/content';

import { EmergencyLink } from '../emergency/EmergencyLink';

const CAPTURE_ERROR_TEXT: Record<CaptureError, Advice> = {
  camera: {
    title: 'The camera didn’t work',
    detail: 'Try again, or choose a photo from your library.',
  },
  library: {
    title: 'That photo couldn’t be opened',
    detail: 'Try another one, or use the camera.',
  },
  processing: {
    title: 'That photo couldn’t be prepared',
    detail: 'Nothing was sent. Try again, or use another photo.',
  },
  face_at_center: {
    title: 'Move closer to the mark',
    detail: 'Blurring the face would hide it. Nothing was sent.',
  },
};

export function CaptureErrorNotice({ error }: { error: CaptureError }): ReactElement {
  const { title, detail } = CAPTURE_ERROR_TEXT[error];
  useAnnouncement(`${title}. ${detail}`);
  return (
    <Column gap={8}>
      <Notice tone="neutral" icon={CircleAlert} title={title} detail={detail} />
      {/* This photo cannot reach Questions, where facial swelling would be reported. */}
      {error === 'face_at_center' && <EmergencyLink label="Swollen face or lips? Get help now" />}
    </Column>
  );
}
