import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Frame } from '@/components/ui/Frame';
import { Photo, type PhotoProps } from '@/components/ui/Photo';
import { Touchable } from '@/components/ui/Touchable';
import { formatDayAndMonth } from '@/content/dateText';
import { useServices } from '@/hooks/useServices';
import type { Scan } from '@/types/scan';

export function ScanPhoto({ scan, fit }: { scan: Scan } & Pick<PhotoProps, 'fit'>): ReactElement {
  const { fileStorage } = useServices();
  return <Photo uri={fileStorage.getPhotoUri(scan.imageLocalUri)} fit={fit} />;
}

interface ScanPhotoButtonProps {
  scan: Scan;
  size?: number;
}

/** A thumbnail that opens the full-screen photo. */
export function ScanPhotoButton({ scan, size }: ScanPhotoButtonProps): ReactElement {
  const router = useRouter();
  return (
    <Touchable
      aria-label={`View the photo of ${formatDayAndMonth(scan.createdAt)}`}
      onPress={() => router.navigate(`/scan/${scan.id}/photo`)}
    >
      <Frame size={size}>
        <ScanPhoto scan={scan} />
      </Frame>
    </Touchable>
  );
}
