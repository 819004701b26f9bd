import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Mascot } from '@/components/illustrations/Mascot';
import { ConcentricRings } from '@/components/ui/ConcentricRings';
import { BulletList } from '@/components/ui/IconText';
import { Column } from '@/components/ui/Layout';
import { Heading } from '@/components/ui/RichText';
import { Text } from '@/components/ui/Text';
import { useScanAccess } from '@/hooks/useEntitlement';

import { CulpritBadge } from '../culprits/CulpritImage';

const BENEFITS = ['Scan for everyone you look after', 'Add follow-up photos as it heals'];

/** On a shorter screen the image and benefits would push the prices out of view. */
const MIN_ILLUSTRATED_HEIGHT = 760;

export function PaywallBenefits({ hasMascot }: { hasMascot: boolean }): ReactElement {
  const access = useScanAccess();
  const isTall = useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT;
  return (
    <Column gap={8} align="center" justify="center" style={styles.container}>
      {hasMascot && isTall && (
        <ConcentricRings size={156}>
          <Mascot size={124} />
          <CulpritBadge culpritCode="mosquito" size={58} left="-30%" top="32%" />
          <CulpritBadge culpritCode="bee_wasp" size={58} left="93%" top="32%" />
        </ConcentricRings>
      )}
      <Text variant="label" color="brand" isCentered>
        {access === 'exhausted' ? 'You’ve used your free scan' : 'Weltwise Unlimited'}
      </Text>
      <Heading variant={isTall ? 'display' : 'heading'} isCentered>
        {'Every bite,\n**unlimited scans.**'}
      </Heading>
      {isTall && (
        <Column gap={6} style={styles.benefits}>
          <BulletList icon={Check} items={BENEFITS} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 }, benefits: { paddingTop: 4 } });
