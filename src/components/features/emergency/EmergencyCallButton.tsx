import PhoneCall from 'lucide-react-native/icons/phone-call';
import type { ReactElement } from 'react';

import { FieldError } from '@/components/ui/FieldError';
import { Badge } from '@/components/ui/Frame';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/layout';
import { formatRegion } from '@/content/regionLookup';
import { joinDetails } from '@/content/text';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useEmergencyCall } from '@/hooks/useEmergencyCall';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useSetting } from '@/hooks/useSetting';

export function EmergencyCallButton(): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const { emergencyNumber, openDialer, hasDialerFailed } = useEmergencyCall();
  const regionName = formatRegion(useSetting('region'));
  const isConfirmed = useSetting('isEmergencyNumberConfirmed');
  const details = joinDetails([emergencyNumber, regionName, !isConfirmed && 'unconfirmed']);

  return (
    <Column gap={8}>
      {hasDialerFailed && (
        <FieldError
          message={`The call didn’t start. You can dial ${emergencyNumber} from any phone.`}
        />
      )}
      <Touchable
        aria-label={`Call emergency number, ${details}`}
        onPress={openDialer}
        style={styles.button}
      >
        <Badge size={isCompact ? 40 : 52} color="onEmergency">
          <Icon icon={PhoneCall} size={isCompact ? 20 : 25} color="emergencySolid" />
        </Badge>
        <Column gap={2} isFlexible>
          <Text variant={isCompact ? 'title' : 'section'} color="onEmergency">
            Call emergency number
          </Text>
          <Text variant="title" weight="semibold" color="onEmergency">
            {details}
          </Text>
        </Column>
      </Touchable>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 15,
    borderRadius: RADII.card,
    backgroundColor: colors.emergencySolid,
  },
}));
