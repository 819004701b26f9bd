import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { formatCount } from '@/content/text';
import { getDayOffset, getLatestScan } from '@/domain/scanChain';
import type { ScanChain } from '@/types/scan';

import { TimelineEntry } from './TimelineEntry';

interface TimelineSectionProps {
  number: number;
  chain: ScanChain;
}

export function TimelineSection({ number, chain }: TimelineSectionProps): ReactElement {
  const dayCount = getDayOffset(chain, getLatestScan(chain));
  const period = dayCount > 0 ? `in **${formatCount(dayCount, 'day')}**` : '**so far**';
  return (
    <Section
      number={number}
      label="Timeline"
      title={`${formatCount(chain.length, 'photo')} ${period}`}
    >
      <Card>
        {[...chain].reverse().map((scan) => (
          <TimelineEntry key={scan.id} scan={scan} chain={chain} />
        ))}
      </Card>
    </Section>
  );
}
