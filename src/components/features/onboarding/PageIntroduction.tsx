import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FadeIn } from '@/components/ui/FadeIn';
import { Column } from '@/components/ui/Layout';
import { Heading } from '@/components/ui/RichText';
import { Text } from '@/components/ui/Text';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

interface PageIntroductionProps {
  label: string;
  title: string;
  message: string;
}

export function PageIntroduction({ label, title, message }: PageIntroductionProps): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <FadeIn>
      <Column gap={10} style={styles.text}>
        <Text variant="label" color="brand">
          {label}
        </Text>
        <Heading variant={isCompact ? 'heading' : 'display'}>{title}</Heading>
        <Text variant="lead" color="textSecondary">
          {message}
        </Text>
      </Column>
    </FadeIn>
  );
}

const styles = StyleSheet.create({ text: { paddingHorizontal: 8, paddingBottom: 8 } });
