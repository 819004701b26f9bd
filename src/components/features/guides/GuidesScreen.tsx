import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { CulpritIllustration } from '@/components/illustrations/CulpritIllustration';
import { TickRemovalIllustration } from '@/components/illustrations/TickRemovalIllustration';
import { TouchableCard } from '@/components/ui/Card';
import { TabHeader } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Heading } from '@/components/ui/RichText';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { ARTICLES } from '@/content/articles';
import { culpritCodeValues } from '@/types/api';

import { GuideGrid, GuideTile } from './GuideTile';
import { SkinMarkStrip } from './SkinMarkStrip';
import { EmergencyLink } from '../emergency/EmergencyLink';

export function GuidesScreen(): ReactElement {
  return (
    <Screen hasTabBar header={<TabHeader title="Guides" subtitle="Works offline" />}>
      <LookalikesCard />
      <EmergencyLink />
      <Section label="First aid" title="What to do, **by cause**">
        <GuideGrid>
          {culpritCodeValues.map((code) => (
            <GuideTile
              key={code}
              label={ARTICLES[code].title}
              href={`/first-aid/${code}`}
              renderImage={(size) => <CulpritIllustration culpritCode={code} size={size * 0.88} />}
            />
          ))}
          <GuideTile
            label="Tick removal"
            href="/tick-removal"
            renderImage={(size) => <TickRemovalIllustration drawing="leave" size={size} />}
          />
        </GuideGrid>
      </Section>
    </Screen>
  );
}

function LookalikesCard(): ReactElement {
  const router = useRouter();
  return (
    <TouchableCard
      accent="teal"
      label="Look-alikes: three bites, side by side"
      onPress={() => router.navigate('/lookalikes')}
    >
      <Row>
        <Column gap={4} isFlexible>
          <Text variant="label" color="brand">
            Look-alikes
          </Text>
          <Heading variant="section">Three bites, **side by side**</Heading>
        </Column>
        <Icon icon={ChevronRight} size={18} color="textTertiary" />
      </Row>
      <SkinMarkStrip marks={{ light: 'flea', medium: 'mosquito', dark: 'bedbug' }} />
    </TouchableCard>
  );
}
