import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ConfidenceBar } from '@/components/ui/ConfidenceBar';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/layout';
import { ARTICLES } from '@/content/articles';
import { formatConfidence } from '@/content/scanText';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import type { Culprit, Scan } from '@/types/scan';

import { CulpritLinks } from './CulpritLinks';
import { CulpritImage } from '../culprits/CulpritImage';
import { ScanPhotoButton } from '../scan/ScanPhoto';

export function TopCulpritCard({ scan, culprit }: { scan: Scan; culprit: Culprit }): ReactElement {
  const styles = useStyles();
  const { culpritCode, confidence } = culprit;
  const { title, summary } = ARTICLES[culpritCode];
  const ringSize = useIsCompactLayout() ? 104 : 148;

  return (
    <Card accent="teal">
      <Row gap={16}>
        <ProgressRing fraction={confidence} size={ringSize} strokeWidth={ringSize * 0.085}>
          <CulpritImage culpritCode={culpritCode} size={ringSize * 0.72} isRound />
        </ProgressRing>
        <Column accessible gap={2} isFlexible>
          <Text variant="label" color="textTertiary">
            Most likely
          </Text>
          <Text variant="heading">{title}</Text>
          <Text variant="numericDisplay" color="teal">
            {formatConfidence(confidence)}
          </Text>
          <ConfidenceBar confidence={confidence} />
          <Text variant="caption" color="textTertiary">
            confidence
          </Text>
        </Column>
      </Row>
      <Row style={styles.summary}>
        <ScanPhotoButton scan={scan} size={48} />
        <Text color="textSecondary">{summary}</Text>
      </Row>
      <CulpritLinks scan={scan} culpritCode={culpritCode} appearance="buttons" />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: { padding: 10, borderRadius: RADII.inset, backgroundColor: colors.inset },
}));
