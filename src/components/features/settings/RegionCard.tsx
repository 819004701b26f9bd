import { useRouter } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { formatRegion } from '@/content/regionLookup';
import { joinDetails } from '@/content/text';
import { useSetting } from '@/hooks/useSetting';

export function RegionCard(): ReactElement {
  const router = useRouter();
  const region = useSetting('region');
  const emergencyNumber = useSetting('emergencyNumber');
  const isConfirmed = useSetting('isEmergencyNumberConfirmed');
  return (
    <ListCard>
      <ListRow
        icon={Globe}
        title="Country"
        detail={formatRegion(region)}
        onPress={() => router.navigate('/settings/region')}
      />
      <ListRow
        icon={Phone}
        title="Emergency number"
        detail={joinDetails([emergencyNumber, !isConfirmed && 'please confirm'])}
        onPress={() => router.navigate('/settings/emergency-number')}
      />
    </ListCard>
  );
}
