import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { ARTICLES } from '@/content/articles';
import { getLikelyCulprit, MIN_CLEAR_PERCENT } from '@/domain/ranking';
import type { Culprit, Scan } from '@/types/scan';

import { CulpritLinks } from './CulpritLinks';
import { TopCulpritCard } from './TopCulpritCard';
import { CulpritSummary } from '../culprits/CulpritSummary';

export function CausesSection({ scan }: { scan: Scan }): ReactElement {
  const likelyCulprit = getLikelyCulprit(scan.culprits);
  if (!likelyCulprit) {
    return (
      <Section
        number={1}
        label="Possible causes"
        title="Only weak matches"
        description={`None reached ${MIN_CLEAR_PERCENT}%, so don’t rely on this order.`}
      >
        <CulpritList scan={scan} culprits={scan.culprits} />
      </Section>
    );
  }

  const { markName } = ARTICLES[likelyCulprit.culpritCode];
  return (
    <Section number={1} label="Likely causes" title={`It looks most like **${markName}**`}>
      <TopCulpritCard scan={scan} culprit={likelyCulprit} />
      <CulpritList scan={scan} culprits={scan.culprits.slice(1)} />
    </Section>
  );
}

function CulpritList({ scan, culprits }: { scan: Scan; culprits: Culprit[] }): ReactElement | null {
  if (culprits.length === 0) return null;

  return (
    <ListCard>
      {culprits.map(({ id, rank, culpritCode, confidence }) => (
        <View key={id} style={styles.row}>
          <CulpritSummary
            culpritCode={culpritCode}
            title={`${rank}. ${ARTICLES[culpritCode].title}`}
            confidence={confidence}
          >
            <View>
              <Text color="textSecondary">{ARTICLES[culpritCode].summary}</Text>
              <CulpritLinks scan={scan} culpritCode={culpritCode} appearance="links" />
            </View>
          </CulpritSummary>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: 14, paddingBottom: 2 } });
