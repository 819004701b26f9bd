import { useRouter } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Frame } from '@/components/ui/Frame';
import { Column, Row } from '@/components/ui/Layout';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { PreparedPhoto } from '@/types/scanDraft';

interface DraftPhotoCardProps {
  photo: PreparedPhoto | null;
  isErrorVisible: boolean;
}

/** Shows the whole processed photo, exactly as it will be uploaded. */
export function DraftPhotoCard({ photo, isErrorVisible }: DraftPhotoCardProps): ReactElement {
  const router = useRouter();
  const openCapture = (): void => router.dismissTo('/scan/new/capture');

  if (!photo) {
    return (
      <Card>
        <Button label="Add a photo" icon={Camera} variant="secondary" onPress={openCapture} />
        {isErrorVisible && <FieldError message="Add a photo of the mark." />}
      </Card>
    );
  }
  return (
    <Card accent={photo.hasBlurredFace ? 'teal' : undefined} style={styles.card}>
      <Row>
        <Frame size={104}>
          <Photo uri={photo.uri} fit="contain" />
        </Frame>
        <Column align="flex-start" isFlexible>
          <Text variant="title">
            {photo.hasBlurredFace ? 'We blurred a face' : 'Your photo is ready'}
          </Text>
          <Text variant="caption" color="textSecondary">
            Location removed. This is the only picture that is sent.
          </Text>
          <TextButton label="Retake" icon={Camera} onPress={openCapture} />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 10 } });
