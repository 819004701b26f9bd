import { useRouter } from 'expo-router';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import Columns3 from 'lucide-react-native/icons/columns-3';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { TextButton } from '@/components/ui/TextButton';
import { ARTICLES } from '@/content/articles';
import { getComparisonCodes } from '@/domain/lookalikes';
import type { CulpritCode } from '@/types/api';
import type { Scan } from '@/types/scan';

interface CulpritLinksProps {
  scan: Scan;
  culpritCode: CulpritCode;
  appearance: 'buttons' | 'links';
}

export function CulpritLinks({ scan, culpritCode, appearance }: CulpritLinksProps): ReactElement {
  const router = useRouter();
  const { title } = ARTICLES[culpritCode];
  const codes = getComparisonCodes(culpritCode, scan.culprits).join(',');
  const links = [
    {
      label: 'Compare',
      accessibilityLabel: `Compare: ${title}`,
      icon: Columns3,
      onPress: () => router.navigate({ pathname: '/lookalikes', params: { codes } }),
    },
    {
      label: 'First aid',
      accessibilityLabel: `First aid: ${title}`,
      icon: BriefcaseMedical,
      onPress: () => router.navigate(`/first-aid/${culpritCode}`),
    },
  ];

  return appearance === 'buttons' ? (
    <Row gap={8} canWrap>
      {links.map((link) => (
        <Button key={link.label} variant="secondary" isInRow {...link} />
      ))}
    </Row>
  ) : (
    <Row canWrap style={styles.links}>
      {links.map((link) => (
        <TextButton key={link.label} {...link} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ links: { rowGap: 0, columnGap: 10 } });
