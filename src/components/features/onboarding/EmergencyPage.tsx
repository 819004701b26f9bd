import { useRouter } from 'expo-router';
import FaceSlightlyFrowning from 'lucide-react-native/icons/face-slightly-frowning';
import Globe from 'lucide-react-native/icons/globe';
import Orbit from 'lucide-react-native/icons/orbit';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Wind from 'lucide-react-native/icons/wind';
import { Fragment, type ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Divider } from '@/components/ui/Divider';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { formatRegion } from '@/content/regionLookup';
import { useSetting } from '@/hooks/useSetting';

import { PageIntroduction } from './PageIntroduction';

const EMERGENCY_SIGNS = [
  { icon: Wind, label: 'Difficulty breathing' },
  { icon: FaceSlightlyFrowning, label: 'Swelling of face, lips or tongue' },
  { icon: Orbit, label: 'Dizziness or fainting' },
];

export function EmergencyPage(): ReactElement {
  const router = useRouter();
  const emergencyNumber = useSetting('emergencyNumber');
  const isConfirmed = useSetting('isEmergencyNumberConfirmed');
  const regionName = formatRegion(useSetting('region'));
  const numberAdvice = isConfirmed
    ? `Your country is set to ${regionName}.`
    : `We couldn’t confirm ${emergencyNumber} for your country.`;

  return (
    <>
      <PageIntroduction
        label="Before you start"
        title={'Some signs\n**can’t wait.**'}
        message="Seek care if symptoms worsen, or you suspect an infection or serious allergy."
      />
      <Banner tone="emergency" icon={PhoneCall} title={`Call ${emergencyNumber} right away for`}>
        {EMERGENCY_SIGNS.map(({ icon, label }) => (
          <Fragment key={label}>
            <Row>
              <IconTile icon={icon} color="emergency" backgroundColor="card" />
              <Text variant="title">{label}</Text>
            </Row>
            <Divider color="emergencyBorder" />
          </Fragment>
        ))}
        <Text color="textSecondary">Don’t wait for a scan. {numberAdvice}</Text>
      </Banner>
      <TextButton
        label="Change country"
        icon={Globe}
        onPress={() => router.navigate('/settings/region')}
      />
    </>
  );
}
