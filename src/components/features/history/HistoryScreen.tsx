import { type ReactElement, useMemo, useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { FixedScreen, Screen } from '@/components/ui/Screen';
import { formatCount } from '@/content/text';
import { filterChains, getPersonOptions, type PersonFilter } from '@/domain/history';
import { useScanChains } from '@/hooks/useScans';
import { useSetting } from '@/hooks/useSetting';

import { HistoryList } from './HistoryList';
import { PersonFilterChips } from './PersonFilterChips';

export function HistoryScreen(): ReactElement {
  const chains = useScanChains();
  const persons = useSetting('persons');
  const options = useMemo(() => getPersonOptions(chains, persons), [chains, persons]);
  const [selection, setSelection] = useState<PersonFilter>(null);
  // The selected person may since have been renamed or removed.
  const filter = selection && options.includes(selection.personLabel) ? selection : null;

  if (chains.length === 0) {
    return (
      <Screen hasTabBar header={<TabHeader title="History" subtitle="No saved scans" />}>
        <EmptyState
          title={'Your saved scans\n**appear here**'}
          message="Every result is saved on this phone, so you can follow how a mark changes."
        />
      </Screen>
    );
  }
  return (
    <FixedScreen
      header={<TabHeader title="History" subtitle={formatCount(chains.length, 'saved scan')} />}
    >
      {options.length > 1 && (
        <PersonFilterChips options={options} filter={filter} onChange={setSelection} />
      )}
      <HistoryList chains={filterChains(chains, filter)} />
    </FixedScreen>
  );
}
