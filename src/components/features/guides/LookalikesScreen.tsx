import { useLocalSearchParams } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';

import { StackHeader } from '@/components/ui/Header';
import { Footnote } from '@/components/ui/IconText';
import { Screen } from '@/components/ui/Screen';
import { parseComparisonCodes } from '@/domain/lookalikes';
import type { SkinTone } from '@/types/content';

import { LookalikeTable } from './LookalikeTable';
import { SkinToneControl } from './SkinToneControl';

export function LookalikesScreen(): ReactElement {
  const parameters = useLocalSearchParams<{ codes?: string }>();
  const codes = parseComparisonCodes(String(parameters.codes));
  const [skinTone, setSkinTone] = useState<SkinTone>('medium');

  return (
    <Screen header={<StackHeader title="Look-alikes" subtitle="Choose a skin tone" />}>
      <SkinToneControl value={skinTone} onChange={setSkinTone} />
      <LookalikeTable codes={codes} skinTone={skinTone} />
      <Footnote icon={Info}>
        {codes.includes('flea') && codes.includes('bedbug')
          ? 'Fleas and bedbugs both bite in threes. Where and when tell you more than the pattern.'
          : 'These are drawings of typical marks. Real ones vary, and only a doctor can confirm.'}
      </Footnote>
    </Screen>
  );
}
