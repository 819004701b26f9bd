import { useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { BulletList } from '@/components/ui/IconText';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { ARTICLES } from '@/content/articles';
import { isCulpritCode } from '@/domain/lookalikes';
import { useSetting } from '@/hooks/useSetting';

import { AppearanceCard } from './AppearanceCard';
import { ArticleHero } from './ArticleHero';
import { SourceCredit } from './SourceCredit';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { TickRemovalSection } from '../ticks/TickRemovalSection';
import { DoctorReminder } from '../triage/DoctorReminder';

export function ArticleScreen(): ReactElement {
  const { culpritCode } = useLocalSearchParams<{ culpritCode: string }>();
  const emergencyNumber = useSetting('emergencyNumber');
  if (!isCulpritCode(culpritCode)) return <NotFoundScreen />;

  const article = ARTICLES[culpritCode];
  return (
    <Screen header={<StackHeader title="First aid" subtitle="Works offline" />}>
      <ArticleHero article={article} />
      <Banner tone="emergency" icon={PhoneCall} title={`Call ${emergencyNumber} right away for`}>
        <Text color="textSecondary">{article.emergencySigns}</Text>
      </Banner>
      {culpritCode === 'tick' && <TickRemovalSection />}
      <Section number={1} label="Do">
        <Card>
          <BulletList icon={Check} items={[...(article.urgentDos ?? []), ...article.dos]} />
        </Card>
      </Section>
      <Section number={2} label="Don’t">
        <Card>
          <BulletList icon={X} iconColor="text" items={article.donts} />
        </Card>
      </Section>
      <Section number={3} label="Watch for">
        <Banner tone="see_doctor_soon" icon={TriangleAlert} title="See a doctor for">
          <BulletList icon={Eye} iconColor="seeDoctorSoon" items={article.watchFor} />
        </Banner>
      </Section>
      <Section number={4} label="What it looks like">
        <AppearanceCard article={article} />
      </Section>
      <Section number={5} label="Prevention">
        <Card>
          <BulletList icon={ShieldCheck} items={article.prevention} />
          <SourceCredit sources={article.sources} />
        </Card>
      </Section>
      <DoctorReminder />
    </Screen>
  );
}
