import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';

import { ListCard, TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { ARTICLES } from '@/content/articles';
import { formatDayAndMonth } from '@/content/dateText';
import { formatConfidence, formatScanTitle } from '@/content/scanText';
import { getLikelyCulprit } from '@/domain/ranking';
import { useScanNavigation } from '@/hooks/useScanNavigation';
import type { Scan } from '@/types/scan';

import { CulpritSummary } from '../culprits/CulpritSummary';

export function OriginalResultCard({ scan }: { scan: Scan }): ReactElement {
  const { openScan } = useScanNavigation();
  const label = `Original result · ${formatDayAndMonth(scan.createdAt)}`;
  const culprit = getLikelyCulprit(scan.culprits);

  if (!culprit) {
    return (
      <ListCard>
        <ListRow
          icon={CircleQuestionMark}
          title={label}
          detail={formatScanTitle(scan)}
          onPress={() => openScan(scan)}
        />
      </ListCard>
    );
  }

  const { title } = ARTICLES[culprit.culpritCode];
  return (
    <TouchableCard
      accent="teal"
      label={`${label}, ${title}, ${formatConfidence(culprit.confidence)}`}
      onPress={() => openScan(scan)}
    >
      <Row gap={8}>
        <Column isFlexible>
          <CulpritSummary {...culprit} label={label} title={title} />
        </Column>
        <Icon icon={ChevronRight} size={18} color="textTertiary" />
      </Row>
    </TouchableCard>
  );
}
