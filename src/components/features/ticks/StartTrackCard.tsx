import { useRouter } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Heading } from '@/components/ui/RichText';
import { Text } from '@/components/ui/Text';
import { REMINDER_DAYS_TEXT } from '@/content/trackText';

import { CulpritImage } from '../culprits/CulpritImage';

export function StartTrackCard({ scanId }: { scanId?: string }): ReactElement {
  const router = useRouter();
  return (
    <Card accent="teal">
      <Row>
        <Column gap={4} isFlexible>
          <Text variant="label" color="teal">
            Free tick tracker
          </Text>
          <Heading variant="section">{'Watch the skin\n**for 30 days**'}</Heading>
        </Column>
        <CulpritImage culpritCode="tick" size={84} isRound />
      </Row>
      <Text color="textSecondary">
        Illness from a tick can show weeks later. We’ll remind you to check on {REMINDER_DAYS_TEXT}.
      </Text>
      <Button
        label="Track a tick bite"
        icon={CalendarCheck}
        onPress={() => router.navigate({ pathname: '/tracks/new', params: { scanId } })}
      />
    </Card>
  );
}
