import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/createThemedStyles';

import { FadeIn } from './FadeIn';
import { Column, Row } from './Layout';
import { Heading } from './RichText';
import { Text } from './Text';

interface SectionProps {
  label: string;
  /** Puts the label in a numbered chip. */
  number?: number;
  title?: string;
  description?: string;
  children: ReactNode;
}

export function Section({
  label,
  number,
  title,
  description,
  children,
}: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <FadeIn index={number}>
      <Column gap={8} align="flex-start" style={styles.header}>
        <Row gap={7} style={number !== undefined && styles.chip}>
          {number !== undefined && (
            <View aria-hidden style={styles.number}>
              <Text variant="micro" weight="extrabold" color="onTeal">
                {number}
              </Text>
            </View>
          )}
          <Text role={title ? undefined : 'heading'} variant="label" color="teal">
            {label}
          </Text>
        </Row>
        {title !== undefined && <Heading variant="section">{title}</Heading>}
        {description !== undefined && <Text color="textSecondary">{description}</Text>}
      </Column>
      {children}
    </FadeIn>
  );
}

/** A small uppercase heading above a group of rows. */
export function GroupLabel({ children }: { children: string }): ReactElement {
  const styles = useStyles();
  return (
    <Text role="heading" variant="label" color="textTertiary" style={styles.groupLabel}>
      {children}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { paddingTop: 14, paddingHorizontal: 4 },
  chip: {
    padding: 3,
    paddingRight: 10,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.tealBorder,
    backgroundColor: colors.tealTint,
  },
  number: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    backgroundColor: colors.teal,
  },
  groupLabel: { paddingTop: 6, paddingHorizontal: 4 },
}));
