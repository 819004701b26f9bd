import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <Row gap={6} align="flex-start">
      <Icon icon={CircleAlert} size={17} color="emergency" />
      <Text role="alert" variant="caption" weight="semibold" color="emergency">
        {message}
      </Text>
    </Row>
  );
}
