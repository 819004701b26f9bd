import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { GroupLabel } from '@/components/ui/Section';
import { SIZES } from '@/constants/layout';
import { getHistorySections, type HistorySection } from '@/domain/history';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useNow } from '@/hooks/useNow';
import type { ScanChain } from '@/types/scan';

import { SwipeableScanRow } from './SwipeableScanRow';

const SECTION_TITLES: Record<HistorySection['key'], string> = {
  recent: 'Last 7 days',
  earlier: 'Earlier',
};

export function HistoryList({ chains }: { chains: ScanChain[] }): ReactElement {
  const now = useNow();
  const paddingBottom = useBottomPadding({ hasTabBar: true });
  return (
    <SectionList
      sections={getHistorySections(chains, now)}
      keyExtractor={([firstScan]) => firstScan.id}
      renderItem={({ item }) => <SwipeableScanRow chain={item} now={now} />}
      renderSectionHeader={({ section }) => <GroupLabel>{SECTION_TITLES[section.key]}</GroupLabel>}
      stickySectionHeadersEnabled={false}
      initialNumToRender={10}
      windowSize={5}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      ListEmptyComponent={
        <EmptyState
          icon={UserRound}
          title={'No scans for\n**this person yet**'}
          message="Choose their name when you answer the questions for a new scan."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SIZES.gutter, paddingTop: 4 },
});
