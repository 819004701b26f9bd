import Constants from 'expo-constants';
import { useRouter } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { GroupLabel } from '@/components/ui/Section';
import { type Segment, SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { LEGAL_DOCUMENTS } from '@/content/legalDocuments';
import { useSaveSettings, useSetting } from '@/hooks/useSetting';
import type { Settings } from '@/types/settings';

import { PeopleCard } from './PeopleCard';
import { PrivacyCard } from './PrivacyCard';
import { RegionCard } from './RegionCard';
import { SubscriptionCard } from './SubscriptionCard';

const APPEARANCE_SEGMENTS: Segment<Settings['appearance']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const DOCUMENT_ROWS = [
  { documentId: 'disclaimer', icon: Stethoscope },
  { documentId: 'privacy', icon: Lock },
  { documentId: 'terms', icon: FileText },
] as const;

export function SettingsScreen(): ReactElement {
  const router = useRouter();
  const appearance = useSetting('appearance');
  const saveSettings = useSaveSettings();

  return (
    <Screen header={<StackHeader title="Settings" />}>
      <GroupLabel>People</GroupLabel>
      <PeopleCard />
      <GroupLabel>Region</GroupLabel>
      <RegionCard />
      <GroupLabel>Subscription</GroupLabel>
      <SubscriptionCard />
      <GroupLabel>Appearance</GroupLabel>
      <SegmentedControl
        label="Appearance"
        segments={APPEARANCE_SEGMENTS}
        value={appearance}
        onChange={(value) => saveSettings.run({ appearance: value })}
      />
      <GroupLabel>Your data</GroupLabel>
      <PrivacyCard />
      <GroupLabel>About</GroupLabel>
      <ListCard>
        {DOCUMENT_ROWS.map(({ documentId, icon }) => (
          <ListRow
            key={documentId}
            icon={icon}
            title={LEGAL_DOCUMENTS[documentId].title}
            onPress={() => router.navigate(`/legal/${documentId}`)}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="textTertiary" isCentered>
        Weltwise {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
