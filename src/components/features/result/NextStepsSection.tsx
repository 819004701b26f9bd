import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import FileDown from 'lucide-react-native/icons/file-down';
import PenLine from 'lucide-react-native/icons/pen-line';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';

import { Card, ListCard } from '@/components/ui/Card';
import { BulletItem, BulletList } from '@/components/ui/IconText';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { ARTICLES } from '@/content/articles';
import { formatMarkWidth } from '@/content/scanText';
import { formatCount } from '@/content/text';
import { SAME_DAY_ADVICE } from '@/content/triageText';
import { getLikelyCulprit } from '@/domain/ranking';
import { getOpenReasons } from '@/domain/scanChain';
import { getUrgency } from '@/domain/triage';
import type { ScanInChain } from '@/hooks/useScans';
import { useSetting } from '@/hooks/useSetting';

import { WarningNotice } from '../triage/WarningNotice';

const HOME_CARE_STEP_COUNT = 3;

export function NextStepsSection({ scan, chain }: ScanInChain): ReactElement {
  const router = useRouter();
  const region = useSetting('region');
  const reasons = getOpenReasons(chain);
  const needsCare = reasons.length > 0;
  const { dos } = ARTICLES[getLikelyCulprit(scan.culprits)?.culpritCode ?? 'other'];

  return (
    <Section
      number={2}
      label="Next steps"
      title={needsCare ? 'Until you are seen' : 'What to **do now**'}
    >
      {needsCare ? (
        <Card>
          <WarningNotice reasons={reasons} />
          {getUrgency(reasons) !== 'emergency' && (
            <>
              <BulletItem icon={PenLine}>Trace the edge in pen to see if it grows.</BulletItem>
              <BulletItem icon={FileDown}>Export the PDF to show the clinician.</BulletItem>
            </>
          )}
        </Card>
      ) : (
        <Card>
          <BulletList icon={Check} items={dos.slice(0, HOME_CARE_STEP_COUNT)} />
          <BulletItem icon={Eye}>{SAME_DAY_ADVICE}</BulletItem>
        </Card>
      )}
      <ListCard>
        <ListRow
          icon={Ruler}
          title="Measure"
          detail={
            scan.measurement
              ? `The mark is ${formatMarkWidth(scan.measurement.markWidthMm, region)} across`
              : 'Use a coin in the photo to get its size'
          }
          onPress={() => router.navigate(`/scan/${scan.id}/measure`)}
        />
        {chain.length > 1 && (
          <ListRow
            icon={RotateCcwClock}
            title="See the timeline"
            detail={formatCount(chain.length, 'photo')}
            onPress={() => router.dismissTo(`/scan/${chain[0].id}`)}
          />
        )}
      </ListCard>
    </Section>
  );
}
