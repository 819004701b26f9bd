import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';

interface ProgressStepProps {
  label: string;
  isComplete: boolean;
  isCurrent: boolean;
}

export function ProgressStep({ label, isComplete, isCurrent }: ProgressStepProps): ReactElement {
  const styles = useStyles();
  const incompleteStatus = isCurrent ? 'in progress' : 'waiting';
  return (
    <Row
      accessible
      role="status"
      aria-label={`${label}, ${isComplete ? 'done' : incompleteStatus}`}
      style={styles.step}
    >
      <View style={[styles.marker, !isCurrent && styles.waiting, isComplete && styles.complete]}>
        {isComplete && <Icon icon={Check} size={16} color="onTeal" strokeWidth={3} />}
        {isCurrent && <Spinner />}
      </View>
      <Text weight={isCurrent ? 'bold' : 'medium'}>{label}</Text>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  step: { paddingVertical: 12 },
  marker: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  waiting: { backgroundColor: colors.progressTrack },
  complete: { backgroundColor: colors.teal },
}));
