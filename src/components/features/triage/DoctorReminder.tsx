import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { DOCTOR_REMINDER } from '@/content/triageText';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

export function DoctorReminder(): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <Row gap={6} justify="center" style={styles.reminder}>
      <Icon icon={Stethoscope} size={17} />
      <Text variant={isCompact ? 'caption' : 'body'} weight="semibold">
        {DOCTOR_REMINDER}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ reminder: { paddingVertical: 3 } });
