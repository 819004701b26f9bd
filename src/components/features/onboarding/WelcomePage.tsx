import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Mascot } from '@/components/illustrations/Mascot';
import { SkinMarkIllustration } from '@/components/illustrations/SkinMarkIllustration';
import { Card } from '@/components/ui/Card';
import { ConcentricRings } from '@/components/ui/ConcentricRings';
import { Badge, Frame } from '@/components/ui/Frame';
import { Column } from '@/components/ui/Layout';
import { useHeroSize } from '@/hooks/useHeroSize';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

import { PageIntroduction } from './PageIntroduction';
import { CulpritBadge } from '../culprits/CulpritImage';
import { CulpritSummary } from '../culprits/CulpritSummary';

export function WelcomePage(): ReactElement {
  const size = useHeroSize(372);
  const isCompact = useIsCompactLayout();
  return (
    <>
      <Column aria-hidden justify="center" style={styles.image}>
        <ConcentricRings size={size}>
          <Badge size={size * 0.52}>
            <Frame size={size * 0.48} isRound>
              <SkinMarkIllustration mark="flea" skinTone="medium" />
            </Frame>
          </Badge>
          <CulpritBadge culpritCode="bee_wasp" size={size * 0.17} left="3%" top="25%" />
          <CulpritBadge culpritCode="mosquito" size={size * 0.2} left="22%" top="4%" />
          <CulpritBadge culpritCode="tick" size={size * 0.2} left="58%" top="4%" />
          <CulpritBadge culpritCode="bedbug" size={size * 0.17} left="80%" top="25%" />
          <View style={styles.mascot}>
            <Mascot size={size * 0.35} />
          </View>
          {!isCompact && (
            <Card style={styles.example}>
              <CulpritSummary culpritCode="flea" title="Likely flea" confidence={0.62} />
            </Card>
          )}
        </ConcentricRings>
      </Column>
      <PageIntroduction
        label="Welcome to Weltwise"
        title={'No bug needed.\n**Just the bite.**'}
        message="Photograph the mark to see likely causes, what to do, and when to get care."
      />
    </>
  );
}

const styles = StyleSheet.create({
  image: { flexGrow: 1 },
  mascot: { position: 'absolute', left: '60%', top: '49%' },
  example: {
    position: 'absolute',
    left: '5%',
    bottom: 0,
    width: '63%',
    padding: 9,
    paddingRight: 16,
  },
});
