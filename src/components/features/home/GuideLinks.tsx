import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CulpritIllustration } from '@/components/illustrations/CulpritIllustration';
import { FirstAidIllustration } from '@/components/illustrations/FirstAidIllustration';
import { SkinMarkIllustration } from '@/components/illustrations/SkinMarkIllustration';
import { Text } from '@/components/ui/Text';

import { GuideGrid, GuideTile } from '../guides/GuideTile';

const LINKS = [
  {
    label: 'Tick module',
    href: '/ticks',
    renderImage: (size: number) => <CulpritIllustration culpritCode="tick" size={size * 0.88} />,
  },
  {
    label: 'Look-alikes',
    href: '/lookalikes',
    renderImage: () => <SkinMarkIllustration mark="bedbug" skinTone="medium" />,
  },
  {
    label: 'First aid',
    href: '/guides',
    renderImage: (size: number) => <FirstAidIllustration size={size * 0.88} />,
  },
];

export function GuideLinks(): ReactElement {
  return (
    <>
      <Text role="heading" variant="title" style={styles.heading}>
        Learn more
      </Text>
      <GuideGrid>
        {LINKS.map((link) => (
          <GuideTile key={link.href} maxImageSize={66} {...link} />
        ))}
      </GuideGrid>
    </>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: 6, paddingHorizontal: 4 } });
