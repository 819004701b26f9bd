import type { ReactElement, ReactNode } from 'react';

import { ConfidenceBar } from '@/components/ui/ConfidenceBar';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatConfidence } from '@/content/scanText';
import type { CulpritCode } from '@/types/api';

import { CulpritImage } from './CulpritImage';

interface CulpritSummaryProps {
  culpritCode: CulpritCode;
  title: string;
  confidence: number;
  label?: string;
  /** Shown below the confidence bar. */
  children?: ReactNode;
}

export function CulpritSummary({
  culpritCode,
  title,
  confidence,
  label,
  children,
}: CulpritSummaryProps): ReactElement {
  return (
    <Row align={children ? 'flex-start' : 'center'}>
      <CulpritImage culpritCode={culpritCode} size={58} />
      <Column gap={6} isFlexible>
        {label !== undefined && (
          <Text variant="label" color="textTertiary">
            {label}
          </Text>
        )}
        <Row accessible gap={6}>
          <Column isFlexible>
            <Text variant="title">{title}</Text>
          </Column>
          <Text variant="title" color="teal">
            {formatConfidence(confidence)}
          </Text>
        </Row>
        <ConfidenceBar confidence={confidence} />
        {children}
      </Column>
    </Row>
  );
}
