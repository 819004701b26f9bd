import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import type { Advice } from '@/types/content';

interface EmergencyStepsProps {
  title: string;
  steps: readonly Advice[];
}

export function EmergencySteps({ title, steps }: EmergencyStepsProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap={13} style={styles.list}>
      <Text role="heading" variant="label" color="textTertiary">
        {title}
      </Text>
      {steps.map((step, index) => (
        <Row key={step.title} accessible align="flex-start">
          <View style={styles.number}>
            <Text variant="caption" weight="extrabold" color="card">
              {index + 1}
            </Text>
          </View>
          <Column isFlexible>
            <Text variant="title">{step.title}</Text>
            <Text color="textSecondary">{step.detail}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { paddingHorizontal: 20, paddingVertical: 16 },
  number: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.text,
  },
}));
